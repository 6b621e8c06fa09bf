import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { ErrorReporter } from '@domain/services/ErrorReporter';

import { version } from '../../../package.json';
import { getDevicePlatform } from '../device/getDevicePlatform';
import { getApiBaseUrl } from '../getApiBaseUrl';
import { ServerErrorReporter } from './ServerErrorReporter';
import { reportUncaughtErrors, reportUnhandledRejections } from './uncaughtErrors';

/** Registers the global error handlers, sends the stored reports and returns the reporter. Call it once. */
export function startErrorReporter(): ErrorReporter {
  const reporter = new ServerErrorReporter({
    apiBaseUrl: getApiBaseUrl(),
    fetch: (url, init) => fetch(url, init),
    environment: {
      appVersion: version,
      platform: getDevicePlatform(),
      osVersion: String(Platform.Version),
    },
    storage: createAsyncStorage('errorReports'),
  });
  reportUncaughtErrors(reporter);
  // A debug build keeps React Native's tracker, which shows a rejection in LogBox.
  if (!__DEV__) reportUnhandledRejections(reporter);
  void reporter.sendStoredReports();
  return reporter;
}
