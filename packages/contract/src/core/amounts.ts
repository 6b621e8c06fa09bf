/** Parses a number typed with a comma or a point and at most two decimals, such as "1,5". */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : undefined;
}

/** Parses a typed amount of money, such as "15,38" or "15.38", to cents. */
export function parseAmountCents(text: string): number | undefined {
  const amount = parseDecimal(text);
  return amount === undefined ? undefined : Math.round(amount * 100);
}
