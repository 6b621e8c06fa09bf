import { z } from 'zod';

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

function createNumberTextSchema(
  parseText: (text: string) => number | undefined,
  validationCode: string,
): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(parseText).pipe(z.number(validationCode));
}

/** The text of a form field, parsed by `parseDecimal`. Pipe it into the number's own schema. */
export const decimalTextSchema = createNumberTextSchema(parseDecimal, 'invalidNumber');

/** The text of a form field, parsed to cents. Its validation codes give the limits in euros. */
export function createAmountTextSchema(
  minCents: number,
  maxCents: number,
): z.ZodType<number, string> {
  return createNumberTextSchema(parseAmountCents, 'invalidAmount').pipe(
    z
      .number()
      .min(minCents, `tooSmall:${minCents / 100}`)
      .max(maxCents, `tooLarge:${maxCents / 100}`),
  );
}
