import type { ErrorReport } from '@stickside/contract';

/** `source` is sent unchanged, so it must be a constant of the program. */
export type ErrorContext = Pick<ErrorReport, 'kind' | 'source'>;

export interface ErrorReporter {
  /** Resolves when the report has been sent, stored for the next launch or dropped. It never rejects. */
  reportError(error: unknown, context: ErrorContext): Promise<void>;
}
