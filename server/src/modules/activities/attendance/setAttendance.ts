import {
  isClubEvent,
  type AttendanceInput,
  type Club,
  type SavedAttendance,
} from '@stickside/contract';

import type { MemberContext } from '../../../context';
import { runInTransaction } from '../../../db/database';
import { ApplicationError, assertAllowed, requireFound } from '../../../errors';
import { getLocalDate } from '../../../localDates';
import { assertClubMember } from '../../directory/memberQueries';
import {
  getAnswerTarget,
  getStoredAnswer,
  saveReply,
  upsertAnswer,
  type AnswerTarget,
} from './answerQueries';
import { isExpectedPlayer, upsertDropoutAnswer } from './dropouts';
import { canAnswerFor, canReadReason, canSetAttendance, findAnswerErrorCode } from './permissions';

/** Returns the list row that `input` changes, or throws the reason why the caller may not. */
function authorizeAnswer(
  context: MemberContext,
  activity: AnswerTarget,
  input: AttendanceInput,
): AnswerTarget['answers'][number] {
  const { memberId } = input;
  const description = `${input.itemType} ${input.itemId}`;
  const teamIds = [activity.teamId, activity.opponentTeamId]
    .filter(teamId => teamId !== null || isClubEvent(activity))
    .filter(teamId => teamId === (input.teamId ?? teamId));
  if (input.teamId) requireFound(teamIds[0], `team ${input.teamId} of ${description}`);
  assertAllowed(
    teamIds.some(teamId => canAnswerFor(context.caller, activity, { memberId, teamId })),
    `set attendance for member ${memberId}`,
  );

  const rows = activity.answers.filter(row => teamIds.includes(row.teamId));
  const participation = rows.find(row => canSetAttendance(context, activity, row)) ?? rows[0];
  if (!participation) {
    throw new ApplicationError('notParticipant', `member ${memberId} is not in ${description}`);
  }
  const errorCode = findAnswerErrorCode(context, activity, participation);
  if (errorCode) {
    throw new ApplicationError(
      errorCode,
      `${description} takes no answer from the caller: ${errorCode}`,
    );
  }
  return participation;
}

function assertSameDate(club: Club, { localDate }: AnswerTarget, expectedStartsAt: string): void {
  const expectedDate = getLocalDate(new Date(expectedStartsAt), club.timeZone);
  if (expectedDate !== localDate) {
    throw new ApplicationError(
      'activityMoved',
      `The activity moved from ${expectedDate} to ${localDate}`,
    );
  }
}

function assertSameQuestion({ question }: AnswerTarget, expectedQuestion: string): void {
  if (question !== null && question !== expectedQuestion) {
    throw new ApplicationError(
      'questionChanged',
      `The event has question "${question}", expected "${expectedQuestion}"`,
    );
  }
}

/** A reply with the state `unknown` comes from a device that has not seen the stored answer. */
function keepsStoredAnswer(
  { state, reply }: AttendanceInput,
  participation: AnswerTarget['answers'][number],
): boolean {
  const hasAnswer = participation.state !== 'unknown' && participation.awayUntil === null;
  return hasAnswer && state === 'unknown' && reply !== undefined;
}

/** Saves an answer. The activity's end is compared with the time of the tap, not of the request. */
export async function setAttendance(
  context: MemberContext,
  input: AttendanceInput,
): Promise<SavedAttendance> {
  const { db, club, caller, now } = context;
  const { itemType, itemId, memberId, isDefault = false } = input;
  const answeredAt = new Date(now.getTime() - (input.queueDurationMs ?? 0));
  const activity = await getAnswerTarget(db, {
    itemType,
    id: itemId,
    clubId: club.id,
    memberId,
    now: answeredAt,
  });
  if (activity.answers.length === 0) await assertClubMember(context, memberId);
  const participation = authorizeAnswer({ ...context, now: answeredAt }, activity, input);
  const { teamId, group, awayDeclaredAt } = participation;
  // A stored `unknown` overrides no absence period, and gives the response its row.
  const state = isDefault && awayDeclaredAt !== null ? 'unknown' : input.state;
  // A caller who may not read the reason and the reply does not change them either.
  const isReasonReadable = canReadReason(caller, participation);
  const { reason = null } = isReasonReadable ? input : participation;
  if (input.expectedStartsAt) assertSameDate(club, activity, input.expectedStartsAt);
  if (input.reply && input.expectedQuestion) assertSameQuestion(activity, input.expectedQuestion);

  const answer = {
    activityId: itemId,
    localDate: activity.localDate,
    memberId,
    teamId,
    participantGroup: group,
    state,
    reason: state === 'absent' ? reason : null,
    answeredAt,
    sessionId: caller.sessionId,
    sequenceNumber: input.sequenceNumber ?? null,
    isDefault,
  };
  const saveAnswer = (): ReturnType<typeof upsertAnswer> =>
    state === 'absent' && isExpectedPlayer(activity, participation, now)
      ? runInTransaction(context, transaction => upsertDropoutAnswer(transaction, answer))
      : upsertAnswer(db, answer);
  const [savedRow] = keepsStoredAnswer(input, participation) ? [] : await saveAnswer();
  const row = savedRow ?? (await getStoredAnswer(db, answer));
  const reply =
    activity.question && isReasonReadable ? await saveReply(db, answer, input.reply) : undefined;
  const isAway =
    awayDeclaredAt !== null && (isDefault || new Date(awayDeclaredAt) > row.answeredAt);
  const result = isAway ? participation : row;
  return {
    id: row.id,
    itemType,
    itemId,
    memberId,
    state: result.state,
    reason: isReasonReadable ? (result.reason ?? undefined) : undefined,
    reply,
    updatedAt: row.answeredAt.toISOString(),
    isSuperseded: savedRow === undefined || isAway,
  };
}
