import type { ErrorReporter } from '@domain/services/ErrorReporter';

export const fatalReportTimeoutMs = 2_000;

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

/**
 * Reports each uncaught error, and passes it to the previous global handler. That handler ends the
 * process after a fatal error, so fatal errors wait for the first one's report.
 */
export function reportUncaughtErrors(reporter: ErrorReporter): void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  let firstFatalReport: Promise<void> | undefined;
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const report = reporter.reportError(error, { kind: isFatal ? 'fatal' : 'unhandled' });
    if (!isFatal) {
      previousHandler(error, isFatal);
      return;
    }
    firstFatalReport ??= Promise.race([
      report,
      new Promise<void>(resolve => setTimeout(resolve, fatalReportTimeoutMs)),
    ]);
    void firstFatalReport.then(() => previousHandler(error, isFatal));
  });
}

/** Replaces Hermes's rejection tracker, which React Native enables only in a debug build. */
export function reportUnhandledRejections(reporter: ErrorReporter): void {
  const { HermesInternal: hermes } = globalThis as { HermesInternal?: HermesRuntime };
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => void reporter.reportError(reason, { kind: 'unhandled' }),
  });
}
