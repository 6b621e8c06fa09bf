import { maxTrainerCount, type TrainingChanges } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { createFieldError } from '../../errors';
import {
  applyIdListChanges,
  assertRemovableIds,
  replaceAssignments,
  replaceLocations,
  saveLocations,
} from '../activities/changes/activityWrites';
import { applyActivityChanges } from '../activities/changes/applyActivityChanges';
import { pairActivities } from '../activities/records/ActivityChange';
import {
  getActivity,
  listActivitiesById,
  type ActivityRecord,
} from '../activities/records/activityQueries';
import { addWeeks, mergeTimeRange } from '../activities/records/timeRange';
import { getTrainingTeamId } from './buildTraining';
import { authorizeTrainingTeam } from './createTrainings';
import { lockEditableTrainings } from './lockEditableTrainings';
import { resizeSeries } from './resizeSeries';
import {
  countWeeksBetween,
  getSchedule,
  listDifferentFields,
  listKeptFields,
  seriesFields,
  type SeriesField,
  type TrainingSchedule,
} from './seriesSchedule';

async function transferToTeam(
  context: MemberContext<Transaction>,
  ids: string[],
  teamId: string,
): Promise<void> {
  const { db } = context;
  await authorizeTrainingTeam(context, teamId);
  await db.updateTable('activities').set({ teamId }).where('id', '=', matchAnyId(ids)).execute();
  await db
    .updateTable('activityAssignments')
    .set({ teamId })
    .where('activityId', '=', matchAnyId(ids))
    .execute();
}

function listSentFields(changes: TrainingChanges): SeriesField[] {
  const values = {
    time: changes.startsAt ?? changes.endsAt,
    locations: changes.locationIds ?? changes.locationChanges,
    trainers: changes.trainerIds ?? changes.trainerChanges,
  };
  return seriesFields.filter(field => values[field] !== undefined);
}

async function saveOverrides(db: Transaction, id: string, fields: string[]): Promise<void> {
  const seriesOverrides = [...new Set(fields)];
  await db.updateTable('activities').set({ seriesOverrides }).where('id', '=', id).execute();
}

/** Saves `changes` to one training of team `teamId`, and returns the result. */
async function saveTraining(
  context: MemberContext<Transaction>,
  before: TrainingSchedule,
  teamId: string,
  changes: TrainingChanges,
): Promise<ActivityRecord> {
  const { id } = before;
  await context.db
    .updateTable('activities')
    .set(mergeTimeRange(before, changes))
    .where('id', '=', id)
    .execute();
  await saveLocations(context, id, changes);
  await assertRemovableIds(context, 'members', changes.trainerChanges);
  const trainerIds = changes.trainerChanges
    ? applyIdListChanges(changes.trainerIds ?? before.trainerIds, changes.trainerChanges, {
        fieldName: 'trainerIds',
        maxCount: maxTrainerCount,
      })
    : changes.trainerIds;
  await replaceAssignments(context, [id], { role: 'trainer', teamId }, trainerIds);
  return getActivity(context, { itemType: 'training', id });
}

/** Copies `fields` of the edited training to each of `following` that does not keep its own. */
async function copyToFollowing(
  context: MemberContext<Transaction>,
  { before, after }: { before: TrainingSchedule; after: ActivityRecord },
  following: TrainingSchedule[],
  fields: SeriesField[],
): Promise<void> {
  const { db, club } = context;
  const targets = following.map(training => {
    const keptFields = listKeptFields(before, training, club.timeZone);
    const copiedFields: string[] = fields.filter(field => !keptFields.includes(field));
    return { ...training, copiedFields };
  });
  for (const target of targets) {
    const { id, copiedFields } = target;
    const seriesOverrides = target.seriesOverrides.filter(field => !copiedFields.includes(field));
    const range = addWeeks(after, countWeeksBetween(before, target), club.timeZone);
    await db
      .updateTable('activities')
      .set({ seriesOverrides, ...(copiedFields.includes('time') && range) })
      .where('id', '=', id)
      .execute();
  }
  const listTargetIds = (field: SeriesField): string[] =>
    targets.filter(target => target.copiedFields.includes(field)).map(({ id }) => id);
  const { locationIds, trainerIds } = getSchedule(after);
  const assignment = { role: 'trainer', teamId: after.teamId } as const;
  await replaceLocations(context, listTargetIds('locations'), locationIds);
  await replaceAssignments(
    context,
    [after.id, ...listTargetIds('trainers')],
    assignment,
    trainerIds,
  );
}

export async function updateTrainings(
  context: MemberContext<Transaction>,
  id: string,
  changes: TrainingChanges,
): Promise<void> {
  const { scope, repeatUntil } = changes;
  if (repeatUntil !== undefined && scope !== 'following')
    throw createFieldError('scope', 'required');
  const trainings = await lockEditableTrainings(context, id, scope);
  const [selected, ...followingTrainings] = trainings;
  const teamId = changes.teamId ?? getTrainingTeamId(selected);
  if (teamId !== selected.teamId) {
    await transferToTeam(
      context,
      trainings.map(training => training.id),
      teamId,
    );
  }
  const before = getSchedule(selected);
  const after = await saveTraining(context, before, teamId, changes);

  let following = followingTrainings.map(getSchedule);
  if (repeatUntil !== undefined)
    following = await resizeSeries(context, after, following, repeatUntil);
  if (scope === 'following') {
    const fields = listSentFields(changes);
    await copyToFollowing(context, { before, after }, following, fields);
    const overrides = seriesFields.filter(
      field => before.seriesOverrides.includes(field) && !fields.includes(field),
    );
    await saveOverrides(context.db, id, overrides);
  } else if (selected.seriesId) {
    const changedFields = listDifferentFields(before, getSchedule(after));
    await saveOverrides(context.db, id, [...before.seriesOverrides, ...changedFields]);
  }

  const savedTrainings = await listActivitiesById(context, [
    id,
    ...following.map(training => training.id),
  ]);
  await applyActivityChanges(context, pairActivities(trainings, savedTrainings));
}
