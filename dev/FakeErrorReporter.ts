import type { ErrorContext, ErrorReporter } from '@domain/services/ErrorReporter';

export class FakeErrorReporter implements ErrorReporter {
  readonly reports: (ErrorContext & { error: unknown })[] = [];

  reportError(error: unknown, context: ErrorContext): Promise<void> {
    this.reports.push({ ...context, error });
    return Promise.resolve();
  }
}
