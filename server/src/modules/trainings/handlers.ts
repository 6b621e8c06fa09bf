import { trainingRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteHandlers } from '../../http/routeHandlers';
import { cancelActivity, restoreActivity } from '../activities/changes/cancellation';
import { deleteActivities } from '../activities/changes/deleteActivities';
import { getTrainingDetail } from './buildTraining';
import { createTraining, createTrainingSeries } from './createTrainings';
import { listSeriesTrainings, listTrainings } from './listTrainings';
import { lockEditableTrainings } from './lockEditableTrainings';
import { updateTrainings } from './updateTrainings';

const itemType = 'training';

export const trainingHandlers: RouteHandlers<typeof trainingRoutes> = {
  listTrainings: (context, { query }) => listTrainings(context, query),
  getTraining: (context, { params }) => getTrainingDetail(context, params.id),
  async createTraining(context, { body }) {
    const id = await runInTransaction(context, transaction => createTraining(transaction, body));
    return getTrainingDetail(context, id);
  },
  async createTrainingSeries(context, { body }) {
    const seriesId = await runInTransaction(context, transaction =>
      createTrainingSeries(transaction, body),
    );
    return { items: await listSeriesTrainings(context, seriesId) };
  },
  async updateTraining(context, { params: { id }, body }) {
    await runInTransaction(context, transaction => updateTrainings(transaction, id, body));
    return getTrainingDetail(context, id);
  },
  async cancelTraining(context, { params: { id }, body }) {
    await runInTransaction(context, transaction =>
      cancelActivity(transaction, { ...body, itemType, id }),
    );
    return getTrainingDetail(context, id);
  },
  async restoreTraining(context, { params: { id } }) {
    await runInTransaction(context, transaction => restoreActivity(transaction, { itemType, id }));
    return getTrainingDetail(context, id);
  },
  deleteTraining: (context, { params, query }) =>
    runInTransaction(context, async transaction =>
      deleteActivities(
        transaction,
        await lockEditableTrainings(transaction, params.id, query.scope),
      ),
    ),
};
