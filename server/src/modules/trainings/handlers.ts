import type { trainingRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { RouteContext, RouteHandlers } from '../../http/legacyContext';
import { getActivity } from '../activities/activityQueries';
import { cancelActivity, restoreActivity } from '../activities/cancellation';
import { deleteActivities } from '../activities/deleteActivities';
import { buildTrainingDetail, buildTrainingSummary } from './buildTraining';
import { createTraining, createTrainingSeries } from './createTrainings';
import { listTrainings } from './listTrainings';
import { lockTrainings } from './lockTrainings';
import { updateTrainings } from './updateTrainings';

async function deleteTrainings(context: RouteContext<'deleteTraining'>): Promise<void> {
  await deleteActivities(
    context,
    await lockTrainings(context, context.params.id, context.query.scope),
  );
}

export const trainingHandlers: RouteHandlers<typeof trainingRoutes> = {
  listTrainings,
  getTraining: async context =>
    buildTrainingDetail(context, await getActivity(context, 'training', context.params.id)),
  createTraining: async context =>
    buildTrainingDetail(context, await runInTransaction(context, createTraining)),
  updateTraining: async context =>
    buildTrainingDetail(context, await runInTransaction(context, updateTrainings)),
  cancelTraining: async context =>
    buildTrainingDetail(context, await cancelActivity(context, 'training')),
  restoreTraining: async context =>
    buildTrainingDetail(context, await restoreActivity(context, 'training')),
  deleteTraining: context => runInTransaction(context, deleteTrainings),

  async createTrainingSeries(context) {
    const trainings = await runInTransaction(context, createTrainingSeries);
    return { items: trainings.map(training => buildTrainingSummary(context.caller, training)) };
  },
};
