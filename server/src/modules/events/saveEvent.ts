import { randomUUID } from 'node:crypto';

import { canPlanEvents, type EventChanges, type EventInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import {
  insertActivity,
  replaceLocations,
  saveLocations,
} from '../activities/changes/activityWrites';
import {
  applyActivityChanges,
  applySavedChanges,
} from '../activities/changes/applyActivityChanges';
import { assertEditable } from '../activities/permissions';
import { getActivity, lockActivity } from '../activities/records/activityQueries';
import { mergeTimeRange, parseTimeRange } from '../activities/records/timeRange';
import { assertActiveTeam } from '../directory/teamQueries';

async function authorizeEventTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(canPlanEvents(context.caller, teamId), `plan events for team ${teamId}`);
}

/** Creates an event and returns its id. A retry changes nothing. */
export async function createEvent(
  context: MemberContext<Transaction>,
  { id = randomUUID(), locationIds, ...fields }: EventInput,
): Promise<string> {
  await authorizeEventTeam(context, fields.teamId);
  const isInserted = await insertActivity(context, {
    ...fields,
    ...parseTimeRange(fields),
    id,
    type: 'event',
  });
  if (isInserted) {
    await replaceLocations(context, [id], locationIds);
    await applyActivityChanges(context, [
      { after: await getActivity(context, { itemType: 'event', id }) },
    ]);
  }
  return id;
}

export async function updateEvent(
  context: MemberContext<Transaction>,
  id: string,
  { locationIds, locationChanges, ...fields }: EventChanges,
): Promise<void> {
  const before = await lockActivity(context, { itemType: 'event', id });
  assertEditable(context.caller, [before]);
  if (fields.teamId && fields.teamId !== before.teamId) {
    await authorizeEventTeam(context, fields.teamId);
  }
  await context.db
    .updateTable('activities')
    .set({ ...fields, ...mergeTimeRange(before, fields) })
    .where('id', '=', id)
    .execute();
  await saveLocations(context, id, { locationIds, locationChanges });
  await applySavedChanges(context, [before]);
}
