import { z } from 'zod';

/** Parses a typed non-negative integer. An empty field is null. */
export const integerTextSchema = z
  .string()
  .trim()
  .regex(/^\d{0,9}$/, 'invalidInteger')
  .transform(text => (text === '' ? null : Number(text)));
