import type { TrainingDetail, TrainingSummary } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import { requireFound } from '../../errors';
import type { ActivitySummaryRecord } from '../activities/records/activityQueries';
import { buildActivityDetail } from '../activities/responses/buildActivityDetail';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { getDetailRecord, type DetailRecord } from '../activities/responses/responseQueries';

export function getTrainingTeamId(training: ActivitySummaryRecord): string {
  return requireFound(training.teamId, `The team of training ${training.id}`);
}

export function buildTrainingSummary(
  context: CallerContext,
  training: ActivitySummaryRecord,
): TrainingSummary {
  const summary = buildActivitySummary(context, training);
  return Object.assign(summary, {
    teamId: getTrainingTeamId(training),
    locationIds: training.locations.map(({ id }) => id),
    trainerIds: summary.trainers?.map(({ id }) => id),
  });
}

export function buildTrainingDetail(
  context: CallerContext,
  training: DetailRecord,
): TrainingDetail {
  const trainers = context.caller.memberId === null ? undefined : training.assignedMembers;
  return {
    ...buildActivityDetail(context, training),
    teamId: getTrainingTeamId(training),
    followingCount: training.followingCount,
    trainerIds: trainers?.map(({ id }) => id),
    trainers: trainers?.map(trainer => ({
      ...addPhotoUrl(context, trainer),
      role: trainer.isCoach ? 'coach' : 'trainer',
    })),
  };
}

export async function getTrainingDetail(
  context: CallerContext,
  id: string,
): Promise<TrainingDetail> {
  return buildTrainingDetail(context, await getDetailRecord(context, { itemType: 'training', id }));
}
