import type { Unsubscribe } from './services/deviceServices';
import type { ErrorReporter } from './services/ErrorReporter';

const reporters = new Set<ErrorReporter>();

/** Logs an unexpected error that was caught. `description` is reported too, so it must hold no user data. */
export function logError(description: string, error: unknown): void {
  console.error(description, error);
  for (const reporter of reporters)
    void reporter.reportError(error, { kind: 'logged', source: description });
}

/** Passes each error of `logError` to `reporter`. */
export function forwardLoggedErrors(reporter: ErrorReporter): Unsubscribe {
  reporters.add(reporter);
  return () => {
    reporters.delete(reporter);
  };
}
