import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';
import { FakeServer } from '@dev/fakeServer/FakeServer';

import { maxReportsPerKind, ServerErrorReporter } from './ServerErrorReporter';

const error = new TypeError('undefined is not a function');

function createPhone() {
  const server = new FakeServer();
  server.respond('createErrorReport', undefined);
  const storage = new FakeKeyValueStorage();
  const fetch = jest.fn(server.fetch);
  const launchReporter = (appVersion = '1.1.0') =>
    new ServerErrorReporter({
      apiBaseUrl: server.apiBaseUrl,
      fetch,
      storage,
      environment: { appVersion, platform: 'android', osVersion: '35' },
    });
  const listReports = () => server.getRequests('createErrorReport').map(({ body }) => body);
  return { server, storage, fetch, launchReporter, listReports };
}

function reportScreenErrors(reporter: ServerErrorReporter, errorCount: number) {
  return Promise.all(
    Array.from({ length: errorCount }, (_, index) =>
      reporter.reportError(error, { kind: 'screen', source: `Screen${index}` }),
    ),
  );
}

describe('reportError', () => {
  it('sends the error with its context and environment', async () => {
    const { launchReporter, listReports } = createPhone();

    await launchReporter().reportError(error, { kind: 'screen', source: 'Home' });

    expect(listReports()).toMatchObject([
      { kind: 'screen', source: 'Home', appVersion: '1.1.0', osVersion: '35', name: 'TypeError' },
    ]);
  });

  it('sends a repeated error once', async () => {
    const { launchReporter, listReports } = createPhone();
    const reporter = launchReporter();
    await reporter.reportError(error, { kind: 'logged' });

    await reporter.reportError(error, { kind: 'logged' });

    expect(listReports()).toHaveLength(1);
  });

  it('sends at most maxReportsPerKind errors of one kind', async () => {
    const { launchReporter, listReports } = createPhone();

    await reportScreenErrors(launchReporter(), 20);

    expect(listReports()).toHaveLength(maxReportsPerKind);
  });

  it('sends a fatal error after another kind has reached its limit', async () => {
    const { launchReporter, listReports } = createPhone();
    const reporter = launchReporter();
    await reportScreenErrors(reporter, 20);

    await reporter.reportError(error, { kind: 'fatal' });

    expect(listReports().at(-1)?.kind).toBe('fatal');
  });

  it('stores at most maxReportsPerKind errors of one kind over several launches', async () => {
    const { launchReporter, server, storage } = createPhone();
    server.fail('createErrorReport', 'unavailable');
    await reportScreenErrors(launchReporter('1.1.0'), maxReportsPerKind - 1);

    await reportScreenErrors(launchReporter('1.2.0'), maxReportsPerKind);

    expect(await storage.getAllKeys()).toHaveLength(maxReportsPerKind);
  });

  it('sends the report when the storage fails', async () => {
    const { launchReporter, listReports, storage } = createPhone();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Disk full'));

    await launchReporter().reportError(error, { kind: 'fatal' });

    expect(listReports()).toHaveLength(1);
  });

  it('has stored the report when it resolves without a network', async () => {
    const { launchReporter, fetch, storage } = createPhone();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    await launchReporter().reportError(error, { kind: 'fatal' });

    expect(await storage.getAllKeys()).toHaveLength(1);
  });

  it('resolves when reading the error throws', async () => {
    const unreadableError = Object.defineProperty(new Error(), 'code', {
      get() {
        throw error;
      },
    });

    const report = createPhone().launchReporter().reportError(unreadableError, { kind: 'fatal' });

    await expect(report).resolves.toBeUndefined();
  });
});

describe('sendStoredReports', () => {
  it('sends a report that had no response, with the version that failed', async () => {
    const { launchReporter, fetch, listReports } = createPhone();
    fetch.mockReturnValueOnce(new Promise(() => undefined));
    void launchReporter('1.1.0').reportError(error, { kind: 'fatal' });
    await jest.advanceTimersByTimeAsync(0);

    await launchReporter('1.2.0').sendStoredReports();

    expect(listReports()).toMatchObject([{ kind: 'fatal', appVersion: '1.1.0' }]);
  });

  it('does not repeat a delivered report', async () => {
    const { launchReporter, fetch, listReports } = createPhone();
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await launchReporter().reportError(error, { kind: 'fatal' });
    await launchReporter().sendStoredReports();

    await launchReporter().sendStoredReports();

    expect(listReports()).toHaveLength(1);
  });

  it.each([
    [2, 'rateLimited'],
    [2, 'notFound'],
    [1, 'invalidInput'],
  ] as const)('makes %i attempts in total after the error %s', async (expectedCount, code) => {
    const { launchReporter, server, listReports } = createPhone();
    server.fail('createErrorReport', code);
    await launchReporter().reportError(error, { kind: 'fatal' });

    await launchReporter().sendStoredReports();

    expect(listReports()).toHaveLength(expectedCount);
  });

  it('resolves when the storage fails', async () => {
    const { launchReporter, storage } = createPhone();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Database locked'));

    await expect(launchReporter().sendStoredReports()).resolves.toBeUndefined();
  });
});
