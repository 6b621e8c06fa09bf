import type { z } from 'zod';

/**
 * A zod error map that yields a code, followed by `:limit` where one applies (`tooLong:120`).
 * The server returns the code in `fieldErrors`, and the app translates it.
 */
export const getValidationCode: z.core.$ZodErrorMap = issue => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return `tooLong:${issue.maximum}`;
    return issue.origin === 'array' ? `tooMany:${issue.maximum}` : `tooLarge:${issue.maximum}`;
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'array' ? 'required' : `tooSmall:${issue.minimum}`;
  }
  return 'invalid';
};

/** Returns the first validation code of each field, keyed by the field's dotted path. */
export function getFieldErrors(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    error.issues.map(issue => [issue.path.join('.') || 'body', issue.message] as const).reverse(),
  );
}
