import { z } from 'zod';

import {
  normalizeEmail,
  normalizeLine,
  normalizePhone,
  normalizeWebUrl,
  removeInvisibleCharacters,
} from './typedText';

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const unstorableCharacterPattern = /[\0\uD800-\uDFFF]/u;

/** React Native's `URL` is not a standard parser, so app and server share this pattern. */
const webUrlPattern = /^https?:\/\/[^\s/?#@\\:]+(:\d{1,5})?([/?#]\S*)?$/i;

const phonePattern = /^\+?(?:[ ()./-]{0,4}\d){7,15}$/;

function isStorable(text: string): boolean {
  return !unstorableCharacterPattern.test(text);
}

function isSupportedYear(isoText: string): boolean {
  return isoText.startsWith('20');
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength).refine(isStorable, 'invalidCharacters');
}

/** Text that `normalize` rewrites before the checks. Text above twice `maxLength` skips it. */
function createNormalizedSchema(
  maxLength: number,
  normalize: (text: string) => string,
): z.ZodString {
  return z
    .string()
    .overwrite(text => (text.length > 2 * maxLength ? text.trim() : normalize(text)))
    .max(maxLength)
    .refine(isStorable, 'invalidCharacters')
    .min(1);
}

/** Makes a text field clearable: `null` and blank text both parse to `null`. */
export function allowBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null> {
  return z
    .string()
    .nullable()
    .transform(text => (text && removeInvisibleCharacters(text).trim() ? text : null))
    .pipe(schema.nullable());
}

export const idSchema = z.guid().toLowerCase();

/** Sorts before every other id. */
export const nilUuid = '00000000-0000-0000-0000-000000000000';

export const idParamsSchema = z.object({ id: idSchema });

/** A dry run returns the response of the write, and saves nothing. */
export const dryRunQuerySchema = z.object({ dryRun: z.stringbool().optional() });

/** An ISO 8601 instant in the years 2000 to 2099. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'invalidDate' })
  .refine(isSupportedYear, 'invalidDate');

/** A calendar day as `YYYY-MM-DD`, in the years 2000 to 2099. */
export const dateSchema = z.iso.date('invalidDate').refine(isSupportedYear, 'invalidDate');

export const emailSchema = createNormalizedSchema(254, normalizeEmail).regex(
  z.regexes.email,
  'invalidEmail',
);

export const phoneSchema = createNormalizedSchema(30, normalizePhone).regex(
  phonePattern,
  'invalidPhone',
);

export const webUrlSchema = createNormalizedSchema(2000, normalizeWebUrl).regex(
  webUrlPattern,
  'invalidUrl',
);

export const nameSchema = createNormalizedSchema(100, normalizeLine);
export const searchTextSchema = createOptionalTextSchema(100);

export const languageSchema = z.enum(['nl', 'en']);
export type Language = z.infer<typeof languageSchema>;

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** The query of a paged route: `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

/** One page of a list. The last page has no `nextCursor`. */
export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return createListSchema(itemSchema).extend({ nextCursor: z.string().optional() });
}
