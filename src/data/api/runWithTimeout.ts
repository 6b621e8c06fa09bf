import { ApiError } from './ApiError';

export const requestTimeoutMs = 15_000;

interface TimeoutControl {
  signal: AbortSignal;
  restartTimeout: (timeoutMs?: number) => void;
}

/** Runs `send` and aborts it after 15 s. A rejection becomes `timeout` or `networkFailure`. */
export async function runWithTimeout<Result>(
  send: (control: TimeoutControl) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(timeoutMs = requestTimeoutMs): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }
  restartTimeout();
  try {
    return await send({ signal: controller.signal, restartTimeout });
  } catch (error) {
    throw controller.signal.aborted
      ? new ApiError('timeout', 'The request timed out')
      : new ApiError('networkFailure', String(error));
  } finally {
    clearTimeout(timer);
  }
}
