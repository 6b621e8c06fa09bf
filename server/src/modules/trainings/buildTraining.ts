import type { TrainingDetail, TrainingSummary } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { addPhotoUrl } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { buildActivityDetail } from '../activities/buildActivityDetail';
import { buildActivitySummary } from '../activities/buildActivitySummary';

interface TrainingFields {
  followingCount: number;
  trainers: { id: string; name: string; photoFileId: string | null; isCoach: boolean }[];
}

const selectTrainingFields = definePreparedQuery<[id: string], TrainingFields>(
  'selectTrainingFields',
  `select
    (select count(*) from activities later
      where later.series_id = activities.series_id and later.team_id = activities.team_id
        and later.starts_at > activities.starts_at
    ) as "followingCount",
    (select coalesce(json_agg(json_build_object(
        'id', members.id, 'name', name, 'photoFileId', photo_file_id,
        'isCoach', exists (
          select from team_roles
          where team_id = activities.team_id and member_id = members.id and role = 'coach')
      ) order by name), '[]')
      from activity_assignments join members on members.id = member_id
      where activity_id = activities.id
    ) as trainers
  from activities where id = $1`,
);

export function getTrainingTeamId(training: ActivityRecord): string {
  return requireFound(training.teamId, `The team of training ${training.id}`);
}

export function buildTrainingSummary(caller: Caller, training: ActivityRecord): TrainingSummary {
  const summary = buildActivitySummary(caller, training);
  return Object.assign(summary, {
    teamId: getTrainingTeamId(training),
    locationIds: training.locations.map(({ id }) => id),
    trainerIds: summary.trainers?.map(({ id }) => id),
  });
}

export async function buildTrainingDetail(
  context: ClubContext,
  training: ActivityRecord,
): Promise<TrainingDetail> {
  const [detail, [fields]] = await Promise.all([
    buildActivityDetail(context, training),
    selectTrainingFields(context.db, training.id),
  ]);
  const { followingCount, trainers } = requireFound(fields, `training ${training.id}`);
  const readableTrainers = context.caller.memberId === null ? undefined : trainers;
  return {
    ...detail,
    teamId: getTrainingTeamId(training),
    followingCount,
    trainerIds: readableTrainers?.map(({ id }) => id),
    trainers: readableTrainers?.map(trainer => ({
      ...addPhotoUrl(context, trainer),
      role: trainer.isCoach ? 'coach' : 'trainer',
    })),
  };
}
