import { formatDecimal, formatMoney } from './numberFormats';

describe('formatMoney', () => {
  it.each([
    [550, 'en', '€ 5.50'],
    [550, 'nl', '€ 5,50'],
    [-1200, 'en', '− € 12.00'],
    [-0, 'en', '€ 0.00'],
    [123_456, 'en', '€ 1,234.56'],
    [123_456, 'nl', '€ 1.234,56'],
  ] as const)('formats %d cents in %s as "%s"', (cents, language, expectedText) => {
    expect(formatMoney(cents, language)).toBe(expectedText.replaceAll(' ', '\u00a0'));
  });
});

describe('formatDecimal', () => {
  it.each([
    [1.5, 'nl', undefined, '1,5'],
    [8, 'en', undefined, '8'],
    [1000.5, 'nl', 2, '1000,50'],
  ] as const)(
    'formats %d in %s with %s decimals',
    (value, language, decimalCount, expectedText) => {
      expect(formatDecimal(value, language, decimalCount)).toBe(expectedText);
    },
  );
});
