/** Returns the delay in ms of `Retry-After`: seconds, or a date that is compared with `Date`. */
export function parseRetryAfter(headers: {
  'retry-after'?: string;
  date?: string;
}): number | undefined {
  const { 'retry-after': retryAfter = '', date = '' } = headers;
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * 1000;
  const delayMs = Date.parse(retryAfter) - Date.parse(date);
  return Number.isNaN(delayMs) ? undefined : delayMs;
}
