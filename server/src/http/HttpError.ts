import { errorStatuses, type ErrorBody, type ErrorCode } from '@stickside/contract';

/** A refusal. `code` sets the HTTP status and selects the text that the app shows. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> & Record<string, unknown> = {},
  ) {
    super(message);
    this.statusCode = errorStatuses[code];
  }
}

/** Returns `row`, or throws 404. `description` names what was looked up, as in `team ${id}`. */
export function requireFound<Row>(row: Row | undefined | null, description: string): Row {
  if (row === undefined || row === null) {
    throw new HttpError('notFound', `${description} does not exist`);
  }
  return row;
}

/** Throws 403 unless `isAllowed`. `action` completes "The caller may not ...". */
export function assertAllowed(isAllowed: boolean, action: string): asserts isAllowed {
  if (!isAllowed) throw new HttpError('forbidden', `The caller may not ${action}`);
}

/** Creates the 422 for a rule that a schema cannot check. The form shows it beside `fieldName`. */
export function createFieldError(fieldName: string, validationCode: string): HttpError {
  return new HttpError('invalidInput', `${fieldName}: ${validationCode}`, {
    fieldErrors: { [fieldName]: validationCode },
  });
}
