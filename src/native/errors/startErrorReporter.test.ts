import { FakeServer } from '@dev/fakeServer/FakeServer';

import { version } from '../../../package.json';
import { releaseServerUrl } from '../config';
import { startErrorReporter } from './startErrorReporter';

jest.mock('@react-native-async-storage/async-storage', (): unknown =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

function launchBuild({ isDebug }: { isDebug: boolean }) {
  const server = new FakeServer();
  server.respond('createErrorReport', undefined);
  const fetch = jest.fn(server.fetch);
  const enablePromiseRejectionTracker = jest.fn();
  const HermesInternal = { enablePromiseRejectionTracker };
  Object.assign(globalThis, { __DEV__: isDebug, fetch, HermesInternal });
  ErrorUtils.setGlobalHandler(jest.fn());
  startErrorReporter();
  return { server, fetch, enablePromiseRejectionTracker };
}

describe('startErrorReporter', () => {
  it('sends a fatal error of a release build to releaseServerUrl', async () => {
    const { server, fetch } = launchBuild({ isDebug: false });

    ErrorUtils.getGlobalHandler()(new TypeError('undefined is not a function'), true);
    await jest.advanceTimersByTimeAsync(0);

    expect(fetch.mock.calls[0]?.[0]).toBe(`${releaseServerUrl}/error-reports`);
    expect(server.getRequests('createErrorReport')).toMatchObject([
      { body: { kind: 'fatal', appVersion: version, platform: 'ios' } },
    ]);
  });

  it.each([
    [1, false],
    [0, true],
  ])('enables the rejection tracker %i times when __DEV__ is %s', (expectedCount, isDebug) => {
    const { enablePromiseRejectionTracker } = launchBuild({ isDebug });

    expect(enablePromiseRejectionTracker).toHaveBeenCalledTimes(expectedCount);
  });
});
