import type { KeyValueStorage } from '@domain/services/deviceServices';
import type { ErrorContext, ErrorReporter } from '@domain/services/ErrorReporter';
import type { Services } from '@domain/services/Services';
import { appVersionHeader, errorReportRoutes, type ErrorReport } from '@stickside/contract';

import { describeError } from './describeError';

/** The limit for one launch, and for `storage`. Counting by kind reserves room for a fatal error. */
export const maxReportsPerKind = 5;

/** The server has logged the report, or would refuse it again. */
const finalStatuses = [204, 413, 422];

interface ReporterOptions extends Pick<Services, 'apiBaseUrl' | 'fetch'> {
  environment: Pick<ErrorReport, 'appVersion' | 'platform' | 'osVersion'>;
  /** Holds nothing but the unsent reports. */
  storage: KeyValueStorage;
}

/** Returns a key that starts with `kind`, and is equal for repeats of one error. */
function getReportKey({
  kind,
  appVersion,
  source,
  name,
  code,
  message,
  stack,
}: ErrorReport): string {
  return [kind, appVersion, source, name, code, message, ...stack.slice(0, 5)].join('|');
}

function canAddKey(keys: readonly string[], key: string, kind: ErrorReport['kind']): boolean {
  const keysOfKind = keys.filter(otherKey => otherKey.startsWith(kind));
  return keysOfKind.length < maxReportsPerKind && !keysOfKind.includes(key);
}

/**
 * Sends errors to the server's log. It does not use `ApiClient`, so that it sends no credentials
 * and works before the runtime has loaded. It ignores its own failures, since reporting them could loop.
 */
export class ServerErrorReporter implements ErrorReporter {
  private readonly reportedKeys: string[] = [];
  private pendingWrites = Promise.resolve();

  constructor(private readonly options: ReporterOptions) {}

  reportError(error: unknown, context: ErrorContext): Promise<void> {
    return this.deliverError(error, context).catch(() => undefined);
  }

  /** Makes one attempt for each report that an earlier launch could not send. It never rejects. */
  sendStoredReports(): Promise<void> {
    return this.deliverStoredReports().catch(() => undefined);
  }

  private async deliverError(error: unknown, context: ErrorContext): Promise<void> {
    const { environment, storage } = this.options;
    const report = { ...context, ...environment, ...describeError(error) };
    const key = getReportKey(report);
    if (!canAddKey(this.reportedKeys, key, report.kind)) return;
    this.reportedKeys.push(key);
    // Neither waits for the other, because the process can end at any moment.
    const [isFinal] = await Promise.all([
      this.sendReport(JSON.stringify(report)).catch(() => false),
      this.storeReport(key, report),
    ]);
    if (isFinal) await storage.removeItem(key);
  }

  private async deliverStoredReports(): Promise<void> {
    const { storage } = this.options;
    for (const key of await storage.getAllKeys()) {
      if (this.reportedKeys.includes(key)) continue;
      const body = await storage.getItem(key);
      if (body && (await this.sendReport(body))) await storage.removeItem(key);
    }
  }

  /** Resolves to whether the response has one of `finalStatuses`. */
  private async sendReport(body: string): Promise<boolean> {
    const { apiBaseUrl, fetch, environment } = this.options;
    const { method, path } = errorReportRoutes.createErrorReport;
    const { status } = await fetch(apiBaseUrl + path, {
      method,
      headers: { 'content-type': 'application/json', [appVersionHeader]: environment.appVersion },
      credentials: 'omit',
      body,
    });
    return finalStatuses.includes(status);
  }

  /** Writes run in order, so that each counts those before it. */
  private storeReport(key: string, report: ErrorReport): Promise<void> {
    const { storage } = this.options;
    this.pendingWrites = this.pendingWrites
      .then(async () => {
        if (canAddKey(await storage.getAllKeys(), key, report.kind))
          await storage.setItem(key, JSON.stringify(report));
      })
      .catch(() => undefined);
    return this.pendingWrites;
  }
}
