import type { DevicePlatform } from './models/notification';
import { absencePeriodErrors } from './routes/absencePeriods';
import { activityErrors } from './routes/activities';
import { attendanceErrors } from './routes/attendance';
import { authErrors } from './routes/auth';
import { dutyErrors } from './routes/dutyFields';
import { fileErrors } from './routes/files';
import { hoursErrors } from './routes/hours';
import { importErrors } from './routes/imports';
import { matchErrors } from './routes/matches';
import { memberErrors } from './routes/members';
import { messageErrors } from './routes/messages';
import { potErrors } from './routes/pot';
import { rotaErrors } from './routes/rota';
import { taskErrors } from './routes/tasks';
import { teamErrors } from './routes/teams';

/** The HTTP status of each error code. The app has a translated text for each code. */
export const errorStatuses = {
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  moduleDisabled: 404,
  conflict: 409,
  stillInUse: 409,
  tooLarge: 413,
  fileTooLarge: 413,
  invalidInput: 422,
  updateRequired: 426,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
  ...absencePeriodErrors,
  ...activityErrors,
  ...attendanceErrors,
  ...authErrors,
  ...dutyErrors,
  ...fileErrors,
  ...hoursErrors,
  ...importErrors,
  ...matchErrors,
  ...memberErrors,
  ...messageErrors,
  ...potErrors,
  ...rotaErrors,
  ...taskErrors,
  ...teamErrors,
};

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English, for developers. */
  message: string;
  /** A validation code for each invalid field. */
  fieldErrors?: Record<string, string>;
  /** The limit that the request exceeded, for the translated text. */
  limit?: number;
  /** With `drinkPriceChanged`: the current price of one unit. */
  priceCents?: number;
  /** With `notPotMember`: the members who are not in the team. */
  memberIds?: string[];
  /** With `updateRequired`: the app's page in each store that the operator has set. */
  storeUrls?: Partial<Record<DevicePlatform, string>>;
}
