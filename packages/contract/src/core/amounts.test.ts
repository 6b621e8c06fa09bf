import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createAmountTextSchema,
  decimalTextSchema,
  parseAmountCents,
  parseDecimal,
} from './amounts';
import { getValidationCode } from './validation';

describe('parseDecimal', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 8 ', 8],
    [',25', 0.25],
    ['3,', 3],
    ['-2,5', -2.5],
  ])('parses "%s" as %d', (text, expectedNumber) => {
    expect(parseDecimal(text)).toBe(expectedNumber);
  });

  it.each(['', ' ', ',', '-', 'abc', '1e3', '0x10', '1,2,3', '1 5', '1:30', 'Infinity'])(
    'rejects "%s"',
    text => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );
});

describe('parseAmountCents', () => {
  it.each([
    ['15,38', 1538],
    ['15.38', 1538],
    ['1,5', 150],
    ['10', 1000],
    ['1.15', 115],
    ['-4,35', -435],
  ])('parses "%s" as %d cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['1.000', '1,000', '1.000,50'])('rejects the thousands separator in "%s"', text => {
    expect(parseAmountCents(text)).toBeUndefined();
  });

  it('parses every amount without a rounding error', () => {
    const property = fc.property(
      fc.nat(100_000_000),
      fc.constantFrom(',', '.'),
      (cents, separator) => {
        const text = `${Math.floor(cents / 100)}${separator}${String(cents % 100).padStart(2, '0')}`;

        expect(parseAmountCents(text)).toBe(cents);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('the text schemas', () => {
  const amountSchema = createAmountTextSchema(1, 10_000);

  it.each([
    [' ', 'required', amountSchema],
    ['1.000,50', 'invalidAmount', amountSchema],
    ['0', 'tooSmall:0.01', amountSchema],
    ['100,01', 'tooLarge:100', amountSchema],
    ['1:30', 'invalidNumber', decimalTextSchema],
  ])('reject "%s" with %s', (text, expectedCode, schema) => {
    const { error } = schema.safeParse(text, { error: getValidationCode });

    expect(error?.issues[0]?.message).toBe(expectedCode);
  });
});
