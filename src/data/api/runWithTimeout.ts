import { ApiError } from './ApiError';

export const requestTimeoutMs = 15_000;

interface TimeoutControl {
  signal: AbortSignal;
  restartTimeout: (timeoutMs?: number) => void;
}

/**
 * Runs `send` and aborts it after `requestTimeoutMs`. `send` must do only network I/O, because each
 * rejection becomes a retryable `timeout` or `networkFailure`, unless `cancelSignal` has aborted.
 */
export async function runWithTimeout<Result>(
  requestLabel: string,
  send: (control: TimeoutControl) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  cancelSignal?.addEventListener('abort', () => controller.abort());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentTimeoutMs = requestTimeoutMs;
  function restartTimeout(timeoutMs = requestTimeoutMs): void {
    currentTimeoutMs = timeoutMs;
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }
  restartTimeout();
  try {
    return await send({ signal: controller.signal, restartTimeout });
  } catch (error) {
    if (cancelSignal?.aborted)
      throw new ApiError('uploadCancelled', `${requestLabel} was cancelled`);
    throw controller.signal.aborted
      ? new ApiError('timeout', `${requestLabel} exceeded timeoutMs=${currentTimeoutMs}`)
      : new ApiError('networkFailure', `${requestLabel} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
