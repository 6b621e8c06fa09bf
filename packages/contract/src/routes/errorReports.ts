import { z } from 'zod';

import { appVersionSchema } from '../core/appVersion';
import { defineRoute } from '../core/defineRoute';
import { devicePlatformSchema } from '../models/notification';

export const maxReportTextLength = 120;
export const maxStackFrameCount = 30;

/** Printable ASCII, so that a printed report can neither imitate a log line nor control a terminal. */
const reportTextSchema = z
  .string()
  .max(maxReportTextLength)
  .regex(/^[ -~]+$/, 'invalidCharacters');

const stackSchema = z.array(reportTextSchema).max(maxStackFrameCount);

export const errorReportSchema = z.object({
  /**
   * - `fatal`: an uncaught error that ends the process.
   * - `screen`: a render error that a screen's boundary caught.
   * - `unhandled`: a promise rejection or non-fatal error without a handler.
   * - `logged`: an unexpected error that the app caught.
   */
  kind: z.enum(['fatal', 'screen', 'unhandled', 'logged']),
  /** The screen's name, or the description of a logged error. */
  source: reportTextSchema.optional(),
  appVersion: appVersionSchema,
  platform: devicePlatformSchema,
  osVersion: reportTextSchema,
  name: reportTextSchema.optional(),
  code: reportTextSchema.optional(),
  message: reportTextSchema.optional(),
  stack: stackSchema,
  componentStack: stackSchema,
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

export const errorReportRoutes = {
  createErrorReport: defineRoute({
    method: 'POST',
    path: '/error-reports',
    summary: "Write an error of the app to the server's log",
    access: 'public',
    body: errorReportSchema,
  }),
};
