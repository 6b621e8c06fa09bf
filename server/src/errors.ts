import type { ErrorBody, ErrorCode } from '@stickside/contract';

/** An expected failure. `code` selects the response's status and the text that the app shows. */
export class ApplicationError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> & Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Returns `row`, or throws `notFound`. `description` names the row, as in `team ${id}`. */
export function requireFound<Row>(row: Row | undefined | null, description: string): Row {
  if (row === undefined || row === null) {
    throw new ApplicationError('notFound', `${description} does not exist`);
  }
  return row;
}

/** Throws `forbidden` unless `isAllowed`. `action` completes "The caller may not ...". */
export function assertAllowed(isAllowed: boolean, action: string): asserts isAllowed {
  if (!isAllowed) throw new ApplicationError('forbidden', `The caller may not ${action}`);
}

/** Creates the error for a rule that a schema cannot check. The form shows it beside `fieldName`. */
export function createFieldError(fieldName: string, validationCode: string): ApplicationError {
  return new ApplicationError('invalidInput', `${fieldName}: ${validationCode}`, {
    fieldErrors: { [fieldName]: validationCode },
  });
}
