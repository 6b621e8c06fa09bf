import type { eventRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/legacyContext';
import { getActivity } from '../activities/activityQueries';
import { cancelActivity, restoreActivity } from '../activities/cancellation';
import { deleteActivity } from '../activities/deleteActivities';
import { buildEventDetail } from './buildEventDetail';
import { createEvent, updateEvent } from './saveEvent';

export const eventHandlers: RouteHandlers<typeof eventRoutes> = {
  getEvent: async context =>
    buildEventDetail(context, await getActivity(context, 'event', context.params.id)),
  createEvent: async context =>
    buildEventDetail(context, await runInTransaction(context, createEvent)),
  updateEvent: async context =>
    buildEventDetail(context, await runInTransaction(context, updateEvent)),
  cancelEvent: async context => buildEventDetail(context, await cancelActivity(context, 'event')),
  restoreEvent: async context => buildEventDetail(context, await restoreActivity(context, 'event')),
  deleteEvent: context => deleteActivity(context, 'event', context.params.id),
};
