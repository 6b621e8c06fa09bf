import type { Routes } from '@stickside/contract';

import type { RouteHandlers } from './http/routeHandlers';
import { absenceHandlers } from './modules/absences/handlers';
import { accountHandlers } from './modules/account/handlers';
import { activityHandlers } from './modules/activities/handlers';
import { adminHandlers } from './modules/admin/handlers';
import { auditHandlers } from './modules/audit/handlers';
import { authHandlers } from './modules/auth/handlers';
import { calendarFeedHandlers } from './modules/calendarFeed/handlers';
import { clubHandlers } from './modules/clubs/handlers';
import { errorReportHandlers } from './modules/errorReports/handlers';
import { eventHandlers } from './modules/events/handlers';
import { fileHandlers } from './modules/files/handlers';
import { foodHandlers } from './modules/food/handlers';
import { healthHandlers } from './modules/health/handlers';
import { homeHandlers } from './modules/home/handlers';
import { hoursHandlers } from './modules/hours/handlers';
import { importHandlers } from './modules/imports/handlers';
import { invitationHandlers } from './modules/invitations/handlers';
import { locationHandlers } from './modules/locations/handlers';
import { matchHandlers } from './modules/matches/handlers';
import { memberHandlers } from './modules/members/handlers';
import { messageHandlers } from './modules/messages/handlers';
import { nationalNewsHandlers } from './modules/nationalNews/handlers';
import { newsHandlers } from './modules/news/handlers';
import { notificationHandlers } from './modules/notifications/handlers';
import { potHandlers } from './modules/pot/handlers';
import { pouleHandlers } from './modules/poules/handlers';
import { previewHandlers } from './modules/previews/handlers';
import { rotaHandlers } from './modules/rota/handlers';
import { seasonAttendanceHandlers } from './modules/seasonAttendance/handlers';
import { sponsorHandlers } from './modules/sponsors/handlers';
import { taskHandlers } from './modules/tasks/handlers';
import { teamHandlers } from './modules/teams/handlers';
import { trainingHandlers } from './modules/trainings/handlers';

export const handlers: RouteHandlers<Routes> = {
  ...absenceHandlers,
  ...accountHandlers,
  ...activityHandlers,
  ...adminHandlers,
  ...auditHandlers,
  ...authHandlers,
  ...calendarFeedHandlers,
  ...clubHandlers,
  ...errorReportHandlers,
  ...eventHandlers,
  ...fileHandlers,
  ...foodHandlers,
  ...healthHandlers,
  ...homeHandlers,
  ...hoursHandlers,
  ...importHandlers,
  ...invitationHandlers,
  ...locationHandlers,
  ...matchHandlers,
  ...memberHandlers,
  ...messageHandlers,
  ...nationalNewsHandlers,
  ...newsHandlers,
  ...notificationHandlers,
  ...potHandlers,
  ...pouleHandlers,
  ...previewHandlers,
  ...rotaHandlers,
  ...seasonAttendanceHandlers,
  ...sponsorHandlers,
  ...taskHandlers,
  ...teamHandlers,
  ...trainingHandlers,
};
