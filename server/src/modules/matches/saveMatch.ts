import { randomUUID } from 'node:crypto';

import type { MatchChanges } from '@stickside/contract';

import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { replaceAssignments, replaceLocations } from '../activities/activityLinks';
import { getActivity } from '../activities/activityQueries';
import type { ActivityRecord } from '../activities/activityRecord';
import { isUpcoming } from '../activities/activityStatus';
import { insertActivity } from '../activities/insertActivity';
import { lockActivity } from '../activities/lockActivities';
import { notifyOncePerMember } from '../activities/notifications/audiences';
import { buildChangeNotifications } from '../activities/notifications/buildChangeNotifications';
import { buildActivityNotification } from '../activities/notifications/buildNotification';
import { selectRequestedSide, type SideRequest } from '../activities/selectSide';
import { buildAssignmentNotifications } from './buildAssignmentNotifications';
import { mergeMatchResult, mergeMatchTeams } from './matchColumns';
import { createMatchSchedule, mergeMatchSchedule } from './matchSchedule';
import { reconcileSides, saveSideChanges } from './matchSides';
import { authorizeMatchChanges, hasSideChanges } from './permissions';

type Context = MemberContext & SideRequest & { body: MatchChanges };

/** Authorizes and saves the request's body. A refusal relies on the transaction's rollback. */
async function applyMatchChanges(
  context: Context,
  before: ActivityRecord,
): Promise<ActivityRecord> {
  const { db, caller, body } = context;
  const { id } = before;
  authorizeMatchChanges(caller, before, body);
  await db
    .updateTable('activities')
    .set({
      ...(await mergeMatchTeams(context, body, before)),
      ...mergeMatchSchedule(before, body, caller.club.timeZone),
      ...mergeMatchResult(before, body),
      opponent: body.opponent,
      isHome: body.isHome,
      isPractice: body.isPractice,
      refereeNames: body.referees,
      refereeCodes: body.refereeCodes,
    })
    .where('id', '=', id)
    .execute();

  // The result needs the same rights, so that staff cannot make it a league match or another team's.
  const match = await getActivity(context, 'match', id);
  authorizeMatchChanges(caller, match, body);

  const side = selectRequestedSide(context, match);
  await reconcileSides(context, before, match);
  if (hasSideChanges(body)) await saveSideChanges(context, match, side, body);
  await replaceLocations(context, [id], body.locationIds);
  await replaceAssignments(context, [id], { role: 'referee', teamId: null }, body.refereeMemberIds);
  return getActivity(context, 'match', id);
}

export async function createMatch(context: RouteContext<'createMatch'>): Promise<ActivityRecord> {
  const { caller, body } = context;
  const { id = randomUUID(), opponent, isPractice, isTimeKnown = true } = body;
  const isInserted = await insertActivity(context, {
    ...(await mergeMatchTeams(context, body)),
    ...createMatchSchedule(new Date(body.startsAt), isTimeKnown, caller.club.timeZone),
    id,
    type: 'match',
    opponent,
    isPractice,
  });
  const storedMatch = await getActivity(context, 'match', id);
  if (!isInserted) return storedMatch;

  const match = await applyMatchChanges(context, storedMatch);
  // League matches are entered a season at a time, so only a practice match is announced.
  const isAnnounced = match.isPractice && isUpcoming(match, context.now);
  await notifyOncePerMember(context, [
    ...buildAssignmentNotifications(context, storedMatch, match),
    ...(isAnnounced ? [buildActivityNotification(caller.club, match, 'created')] : []),
  ]);
  return match;
}

export async function updateMatch(context: RouteContext<'updateMatch'>): Promise<ActivityRecord> {
  const before = await lockActivity(context, 'match', context.params.id);
  const after = await applyMatchChanges(context, before);
  await notifyOncePerMember(context, [
    ...buildAssignmentNotifications(context, before, after),
    ...buildChangeNotifications(context, before, after),
  ]);
  return after;
}
