import type { Language } from '@stickside/contract';

const decimalMarks = { en: '.', nl: ',' };

const moneyFormats = {
  en: new Intl.NumberFormat('en', { minimumFractionDigits: 2 }),
  nl: new Intl.NumberFormat('nl', { minimumFractionDigits: 2 }),
};

/** Formats `value` without thousands separators, so that `parseDecimal` reads it back. */
export function formatDecimal(value: number, language: Language, decimalCount?: number): string {
  const text = decimalCount === undefined ? String(value) : value.toFixed(decimalCount);
  return text.replace('.', decimalMarks[language]);
}

/** Returns "€ 4.50" or "− € 4.50", with no-break spaces. */
export function formatMoney(cents: number, language: Language): string {
  const amountText = `€\u00a0${moneyFormats[language].format(Math.abs(cents) / 100)}`;
  return cents < 0 ? `−\u00a0${amountText}` : amountText;
}
