import { createI18n } from './resources';
import { translateValidationCode } from './translateError';

it.each([
  ['tooSmall:0.01', 'en', 'Enter at least 0.01.'],
  ['tooSmall:0.01', 'nl', 'Vul minimaal 0,01 in.'],
  ['tooLarge:10000', 'nl', 'Vul maximaal 10000 in.'],
] as const)('formats the limit of %s as it is typed in %s', (code, language, expectedText) => {
  expect(translateValidationCode(createI18n(language).t, code)).toBe(expectedText);
});
