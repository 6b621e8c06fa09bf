import { randomUUID } from 'node:crypto';

import { isTeamManager } from '@stickside/contract';

import { assertAllowed } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { replaceLocations } from '../activities/activityLinks';
import { getActivity } from '../activities/activityQueries';
import type { ActivityRecord } from '../activities/activityRecord';
import { insertActivity } from '../activities/insertActivity';
import { lockActivity } from '../activities/lockActivities';
import { notifyOncePerMember } from '../activities/notifications/audiences';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import { notifyUpcoming } from '../activities/notifications/notifyUpcoming';
import { assertEditable } from '../activities/permissions';
import { mergeTimeRange, parseTimeRange } from '../activities/timeRange';
import { assertActiveTeam } from '../directory/teamQueries';

async function authorizeEventTeam(context: MemberContext, teamId: string): Promise<void> {
  await assertActiveTeam(context, teamId);
  assertAllowed(isTeamManager(context.caller, teamId), `plan events for team ${teamId}`);
}

export async function createEvent(context: RouteContext<'createEvent'>): Promise<ActivityRecord> {
  const { id = randomUUID(), locationIds, ...fields } = context.body;
  await authorizeEventTeam(context, fields.teamId);
  const range = parseTimeRange(fields);
  const isInserted = await insertActivity(context, { ...fields, ...range, id, type: 'event' });
  if (isInserted) await replaceLocations(context, [id], locationIds);

  const event = await getActivity(context, 'event', id);
  if (isInserted) await notifyUpcoming(context, [event], 'created');
  return event;
}

export async function updateEvent(context: RouteContext<'updateEvent'>): Promise<ActivityRecord> {
  const { id } = context.params;
  const { locationIds, ...fields } = context.body;
  const before = await lockActivity(context, 'event', id);
  assertEditable(context.caller, [before]);
  if (fields.teamId && fields.teamId !== before.teamId)
    await authorizeEventTeam(context, fields.teamId);

  await context.db
    .updateTable('activities')
    .set({ ...fields, ...mergeTimeRange(before, fields) })
    .where('id', '=', id)
    .execute();
  await replaceLocations(context, [id], locationIds);

  const after = await getActivity(context, 'event', id);
  await notifyOncePerMember(context, buildChangeNotifications(context, before, after));
  return after;
}
