import type { PickedFile } from '@domain/services/fileServices';
import { errorStatuses, type ErrorBody, type ErrorCode } from '@stickside/contract';

/**
 * The server's codes, and those of the client:
 * - `offline`: a write that was not sent.
 * - `timeout`, `networkFailure`: a request without a response.
 * - `uploadCancelled`: an upload whose `signal` was aborted.
 * - `alreadyApplied`: the retry of a write that had succeeded, whose response body is lost.
 */
export type ApiErrorCode =
  ErrorCode | 'offline' | 'timeout' | 'networkFailure' | 'uploadCancelled' | 'alreadyApplied';

const unknownOutcomeCodes: readonly ApiErrorCode[] = [
  'timeout',
  'networkFailure',
  'internal',
  'unavailable',
];

const retryableCodes: readonly ApiErrorCode[] = [
  ...unknownOutcomeCodes,
  'offline',
  'rateLimited',
  'updateRequired',
];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: Partial<ErrorBody> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. It is false for an error that is not an `ApiError`. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && retryableCodes.includes(error.code);
}

/** Whether the server rejected the request itself, so that a retry would fail too. */
export function isNonRetryableError(error: unknown): error is ApiError {
  return error instanceof ApiError && !retryableCodes.includes(error.code);
}

/** Whether the server may have applied the write that failed with `error`. */
export function hasUnknownOutcome(error: unknown): boolean {
  return error instanceof ApiError && unknownOutcomeCodes.includes(error.code);
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Converts an error response. One in another format comes from a proxy or a captive portal. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (!isErrorBody(body))
    return new ApiError('unavailable', `The response with status=${status} has no ErrorBody`);
  // A newer server can send a code that this version does not know.
  const fallbackCode = status < 500 ? 'conflict' : 'internal';
  return new ApiError(body.code in errorStatuses ? body.code : fallbackCode, body.message, body);
}

/** Throws `fileTooLarge` before the upload, when `sizeBytes` exceeds `maxBytes`. */
export function assertFileSize({ sizeBytes }: PickedFile, maxBytes: number): void {
  if (sizeBytes === null || sizeBytes <= maxBytes) return;
  throw new ApiError('fileTooLarge', `sizeBytes=${sizeBytes} exceeds maxBytes=${maxBytes}`, {
    limit: maxBytes / 1024 ** 2,
  });
}
