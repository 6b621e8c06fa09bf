import { randomUUID } from 'node:crypto';

import {
  canPlanEvents,
  isDeadlineAfterStart,
  type EventChanges,
  type EventInput,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed, createFieldError } from '../../errors';
import { getLocalDate } from '../../localDates';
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

async function authorizeEventTeam(context: MemberContext, teamId: string | null): Promise<void> {
  if (teamId) await assertActiveTeam(context, teamId);
  const owner = teamId ? `team ${teamId}` : 'the club';
  assertAllowed(canPlanEvents(context.caller, teamId), `plan events for ${owner}`);
}

function assertValidFields(
  { teamId, answerDeadline, question, invitesParents }: EventChanges,
  startDate: string,
): void {
  if (isDeadlineAfterStart(answerDeadline, startDate)) {
    throw createFieldError('answerDeadline', 'deadlineAfterStart');
  }
  if (teamId === null && question) throw createFieldError('question', 'teamEventsOnly');
  if (teamId === null && invitesParents) throw createFieldError('invitesParents', 'teamEventsOnly');
}

/** Creates an event and returns its id. A retry changes nothing. */
export async function createEvent(
  context: MemberContext<Transaction>,
  { id = randomUUID(), locationIds, ...fields }: EventInput,
): Promise<string> {
  await authorizeEventTeam(context, fields.teamId);
  const range = parseTimeRange(fields);
  assertValidFields(fields, getLocalDate(range.startsAt, context.club.timeZone));
  const isInserted = await insertActivity(context, {
    ...fields,
    ...range,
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
  { locationIds, locationChanges, keepsReplies = false, ...fields }: EventChanges,
): Promise<void> {
  const before = await lockActivity(context, { itemType: 'event', id });
  assertEditable(context.caller, [before]);
  const {
    teamId = before.teamId,
    answerDeadline = before.answerDeadline,
    question = before.question,
  } = fields;
  if (teamId !== before.teamId) {
    await authorizeEventTeam(context, teamId);
    if (teamId === null || before.teamId === null) throw createFieldError('teamId', 'invalid');
  }
  const range = mergeTimeRange(before, fields);
  const startDate = getLocalDate(range.startsAt, context.club.timeZone);
  assertValidFields({ ...fields, teamId }, startDate);
  await context.db
    .updateTable('activities')
    .set({
      ...fields,
      ...range,
      answerDeadline: isDeadlineAfterStart(answerDeadline, startDate) ? startDate : answerDeadline,
    })
    .where('id', '=', id)
    .execute();
  if (question !== before.question && !(question && keepsReplies)) {
    await context.db.deleteFrom('eventReplies').where('activityId', '=', id).execute();
  }
  await saveLocations(context, id, { locationIds, locationChanges });
  await applySavedChanges(context, [before]);
}
