import { eventRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { cancelActivity, restoreActivity } from '../activities/changes/cancellation';
import { deleteActivity } from '../activities/changes/deleteActivities';
import { getEventDetail } from './eventDetail';
import { createEvent, updateEvent } from './saveEvent';

const itemType = 'event';

export const eventHandlers: RouteHandlers<typeof eventRoutes> = {
  getEvent: (context, { params }) => getEventDetail(context, params.id),
  async createEvent(context, { body }) {
    const id = await runInTransaction(context, transaction => createEvent(transaction, body));
    return getEventDetail(context, id);
  },
  async updateEvent(context, { params: { id }, body }) {
    await runInTransaction(context, transaction => updateEvent(transaction, id, body));
    return getEventDetail(context, id);
  },
  async cancelEvent(context, { params: { id }, body }) {
    await runInTransaction(context, transaction =>
      cancelActivity(transaction, { ...body, itemType, id }),
    );
    return getEventDetail(context, id);
  },
  async restoreEvent(context, { params: { id } }) {
    await runInTransaction(context, transaction => restoreActivity(transaction, { itemType, id }));
    return getEventDetail(context, id);
  },
  deleteEvent: (context, { params: { id } }) =>
    runInTransaction(context, transaction => deleteActivity(transaction, { itemType, id })),
};
