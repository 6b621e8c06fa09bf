import type { RequestInput, ResponseBody } from './core/defineRoute';
import { absencePeriodRoutes } from './routes/absencePeriods';
import { accountRoutes } from './routes/account';
import { activityRoutes } from './routes/activities';
import { adminRoutes } from './routes/admin';
import { attendanceRoutes } from './routes/attendance';
import { auditRoutes } from './routes/audit';
import { authRoutes } from './routes/auth';
import { calendarFeedRoutes } from './routes/calendarFeed';
import { clubRoutes } from './routes/clubs';
import { errorReportRoutes } from './routes/errorReports';
import { eventRoutes } from './routes/events';
import { fileRoutes } from './routes/files';
import { foodRoutes } from './routes/food';
import { healthRoutes } from './routes/health';
import { homeRoutes } from './routes/home';
import { hoursRoutes } from './routes/hours';
import { importRoutes } from './routes/imports';
import { invitationRoutes } from './routes/invitations';
import { locationRoutes } from './routes/locations';
import { matchRoutes } from './routes/matches';
import { memberRoutes } from './routes/members';
import { messageRoutes } from './routes/messages';
import { nationalNewsRoutes } from './routes/nationalNews';
import { newsRoutes } from './routes/news';
import { notificationRoutes } from './routes/notifications';
import { potRoutes } from './routes/pot';
import { pouleRoutes } from './routes/poules';
import { previewRoutes } from './routes/previews';
import { rotaRoutes } from './routes/rota';
import { seasonAttendanceRoutes } from './routes/seasonAttendance';
import { sponsorRoutes } from './routes/sponsors';
import { taskRoutes } from './routes/tasks';
import { teamRoutes } from './routes/teams';
import { trainingRoutes } from './routes/trainings';

/** Every route of the API, by name. */
export const routes = {
  ...absencePeriodRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...adminRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...calendarFeedRoutes,
  ...clubRoutes,
  ...errorReportRoutes,
  ...eventRoutes,
  ...fileRoutes,
  ...foodRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...hoursRoutes,
  ...importRoutes,
  ...invitationRoutes,
  ...locationRoutes,
  ...matchRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...nationalNewsRoutes,
  ...newsRoutes,
  ...notificationRoutes,
  ...potRoutes,
  ...pouleRoutes,
  ...previewRoutes,
  ...rotaRoutes,
  ...seasonAttendanceRoutes,
  ...sponsorRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...trainingRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = RequestInput<Routes[Name]>;
export type RouteOutput<Name extends RouteName> = ResponseBody<Routes[Name]>;
