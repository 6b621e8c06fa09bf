import { FakeErrorReporter } from '@dev/FakeErrorReporter';

import {
  fatalReportTimeoutMs,
  reportUncaughtErrors,
  reportUnhandledRejections,
} from './uncaughtErrors';

const error = new TypeError('undefined is not a function');

/** Only the first report takes `reportDurationMs`. */
function installHandler(reportDurationMs: number) {
  const defaultHandler = jest.fn();
  const reportError = jest
    .fn()
    .mockReturnValueOnce(new Promise<void>(resolve => setTimeout(resolve, reportDurationMs)))
    .mockResolvedValue(undefined);
  ErrorUtils.setGlobalHandler(defaultHandler);
  reportUncaughtErrors({ reportError });
  return { handleError: ErrorUtils.getGlobalHandler(), defaultHandler, reportError };
}

describe('reportUncaughtErrors', () => {
  it.each([
    ['fatal', true],
    ['unhandled', false],
  ])('reports the kind %s when isFatal is %s', (kind, isFatal) => {
    const { handleError, reportError } = installHandler(300);

    handleError(error, isFatal);

    expect(reportError).toHaveBeenCalledWith(error, { kind });
  });

  it('passes a non-fatal error on synchronously', () => {
    const { handleError, defaultHandler } = installHandler(300);

    handleError(error, false);

    expect(defaultHandler).toHaveBeenCalledWith(error, false);
  });

  it('passes no fatal error on while the first report is pending', async () => {
    const { handleError, defaultHandler } = installHandler(300);

    handleError(error, true);
    handleError(error, true);
    await jest.advanceTimersByTimeAsync(299);

    expect(defaultHandler).not.toHaveBeenCalled();
  });

  it('passes a fatal error on after its report', async () => {
    const { handleError, defaultHandler } = installHandler(300);

    handleError(error, true);
    await jest.advanceTimersByTimeAsync(300);

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  it('passes a fatal error on after fatalReportTimeoutMs', async () => {
    const { handleError, defaultHandler } = installHandler(60_000);

    handleError(error, true);
    await jest.advanceTimersByTimeAsync(fatalReportTimeoutMs);

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });
});

describe('reportUnhandledRejections', () => {
  it("reports the reason that Hermes's tracker passes", () => {
    const reporter = new FakeErrorReporter();
    const enablePromiseRejectionTracker = jest.fn();
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
    reportUnhandledRejections(reporter);

    enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(0, error);

    expect(reporter.reports).toEqual([{ kind: 'unhandled', error }]);
  });
});
