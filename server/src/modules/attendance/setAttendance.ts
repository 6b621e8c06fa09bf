import type { SavedAttendance } from '@stickside/contract';

import { ApplicationError, assertAllowed, requireFound } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { getLocalDate } from '../../localDates';
import { assertClubMember } from '../directory/memberQueries';
import {
  selectAnswer,
  selectAttendanceSubject,
  upsertAnswer,
  type MemberAttendanceSubject,
} from './attendanceQueries';
import { listParticipations, type Participation } from './participations';
import { canAnswerFor, canSetAttendance, findAttendanceRefusal } from './permissions';
import { groupRosterEntries } from './rosters';

type Context = RouteContext<'setAttendance'>;

/** Returns the list row that the request changes, or throws the reason why it may not. */
function authorizeAnswer(
  { caller, now, body }: Context,
  activity: MemberAttendanceSubject,
): Participation {
  const { memberId, itemType, itemId } = body;
  const teamIds = activity.teamIds.filter(teamId => teamId === (body.teamId ?? teamId));
  if (body.teamId) requireFound(teamIds[0], `team ${body.teamId} of ${itemType} ${itemId}`);
  assertAllowed(
    teamIds.some(teamId => canAnswerFor(caller, { memberId, teamId })),
    `set attendance for member ${memberId}`,
  );
  const rosters = groupRosterEntries(activity.rosterEntries);
  const rows = teamIds.flatMap(teamId => listParticipations(activity, teamId, rosters, now));
  const participation = rows.find(row => canSetAttendance(caller, activity, row, now)) ?? rows[0];
  if (!participation) {
    throw new ApplicationError(
      'notParticipant',
      `member ${memberId} is not in ${itemType} ${itemId}`,
    );
  }
  const refusal = findAttendanceRefusal(caller, activity, participation, now);
  if (refusal) {
    throw new ApplicationError(
      refusal,
      `${itemType} ${itemId} takes no answer from the caller: ${refusal}`,
    );
  }
  return participation;
}

function assertSameDay({ caller, body }: Context, { localDate }: MemberAttendanceSubject): void {
  if (!body.expectedStartsAt) return;
  const expectedDate = getLocalDate(new Date(body.expectedStartsAt), caller.club.timeZone);
  if (expectedDate !== localDate) {
    throw new ApplicationError(
      'activityMoved',
      `The activity moved from ${expectedDate} to ${localDate}`,
    );
  }
}

export async function setAttendance(context: Context): Promise<SavedAttendance> {
  const { db, caller, now, body } = context;
  const { itemType, itemId, memberId, state } = body;
  const [subject] = await selectAttendanceSubject(db, itemId, caller.club.id, itemType, memberId);
  const activity = requireFound(subject, `${itemType} ${itemId}`);
  const isOnRoster = activity.rosterEntries.some(entry => activity.teamIds.includes(entry.teamId));
  if (!isOnRoster) await assertClubMember(context, memberId);
  const { teamId, group } = authorizeAnswer(context, activity);
  assertSameDay(context, activity);

  const key = [itemId, activity.localDate, memberId] as const;
  const [savedRow] = await upsertAnswer(
    db,
    ...key,
    teamId,
    group,
    state,
    state === 'absent' ? (body.reason ?? null) : null,
    new Date(now.getTime() - (body.queueDurationMs ?? 0)),
    caller.sessionId,
    body.sequenceNumber ?? null,
  );
  const row = requireFound(
    savedRow ?? (await selectAnswer(db, ...key))[0],
    `${itemType} ${itemId}`,
  );
  return {
    id: row.id,
    itemType,
    itemId,
    memberId,
    state: row.state,
    reason: row.reason ?? undefined,
    updatedAt: row.answeredAt.toISOString(),
    isSuperseded: savedRow === undefined,
  };
}
