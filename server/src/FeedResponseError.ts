/** An error response of a feed's server. `retryAfterMs` is the delay of its `Retry-After` header. */
export class FeedResponseError extends Error {
  constructor(
    status: number,
    readonly retryAfterMs?: number,
  ) {
    super(`The feed request failed with status ${status}`);
  }
}
