/** An error response of a push service that is not about the device's token. */
export class PushServiceError extends Error {
  readonly isRetryable: boolean;
  /** The delay that the response's `Retry-After` header asks for. */
  readonly retryAfterMs: number | undefined;

  constructor(message: string, options: { isRetryable: boolean; retryAfterMs?: number }) {
    super(message);
    this.isRetryable = options.isRetryable;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}
