import { activityRoutes, attendanceRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { sendReminder } from './attendance/sendReminder';
import { setAttendance } from './attendance/setAttendance';
import { cancelActivities } from './changes/cancellation';
import { getAttendanceList } from './responses/buildActivityDetail';
import { listDayActivities } from './responses/listDayActivities';

export const activityHandlers: RouteHandlers<typeof activityRoutes & typeof attendanceRoutes> = {
  listDayActivities: async (context, { query }) => ({
    items: await listDayActivities(context, query),
  }),
  cancelActivities: async (context, { body }) => ({
    cancelledCount: await runInTransaction(context, transaction =>
      cancelActivities(transaction, body),
    ),
  }),
  getAttendance: (context, { query }) => getAttendanceList(context, { ...query, id: query.itemId }),
  setAttendance: (context, { body }) => setAttendance(context, body),
  sendReminder: async (context, { body }) => ({
    remindedCount: await runInTransaction(context, transaction =>
      sendReminder(transaction, { ...body, id: body.itemId }),
    ),
  }),
};
