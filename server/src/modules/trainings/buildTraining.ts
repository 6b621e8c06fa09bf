import { canPlanTrainings, type TrainingDetail, type TrainingSummary } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import { requireFound } from '../../errors';
import type { ActivitySummaryRecord } from '../activities/records/activityQueries';
import { parseTimeRange } from '../activities/records/timeRange';
import { buildActivityDetail } from '../activities/responses/buildActivityDetail';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { getDetailRecord, type DetailRecord } from '../activities/responses/responseQueries';
import { getSchedule, listKeptFields } from './seriesSchedule';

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

function listFollowingExceptions(
  { club }: CallerContext,
  training: DetailRecord,
): TrainingDetail['followingExceptions'] {
  return training.overriddenTrainings
    .map(following => ({ ...following, ...parseTimeRange(following) }))
    .filter(following => listKeptFields(getSchedule(training), following, club.timeZone).length > 0)
    .map(({ id, startsAt }) => ({ id, startsAt: startsAt.toISOString() }));
}

export function buildTrainingDetail(
  context: CallerContext,
  training: DetailRecord,
): TrainingDetail {
  const trainers = context.caller.memberId === null ? undefined : training.assignedMembers;
  const detail = buildActivityDetail(context, training);
  const teamId = getTrainingTeamId(training);
  const canEditFollowing =
    detail.canEdit &&
    (canPlanTrainings(context.caller, teamId) || Boolean(training.isFollowingTrainer));
  return {
    ...detail,
    teamId,
    followingCount: training.followingCount,
    canEditFollowing,
    followingExceptions: canEditFollowing ? listFollowingExceptions(context, training) : undefined,
    hasUpcomingFollowing: training.hasUpcomingFollowing,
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
