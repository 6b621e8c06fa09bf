import type { AcceptanceBody, DeclineBody } from '@stickside/contract';

import { isInFamily } from '../../../access/caller';
import type { MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { requireFound } from '../../../errors';
import {
  findDecline,
  findReferee,
  getRefereeDuty,
  type DutyRecord,
} from '../../activities/duties/dutyRecords';
import { acceptDuty, declineDuty } from '../../activities/duties/respondToDuty';
import { lockActivity, type ActivityRecord } from '../../activities/records/activityQueries';
import { assertKnownSide } from '../../activities/selectSide';

interface RefereeKey {
  id: string;
  memberId: string;
  /** The side from which the response shows the match. */
  teamId?: string;
}

async function lockMatch(
  context: MemberContext<Transaction>,
  { id, teamId }: RefereeKey,
): Promise<ActivityRecord> {
  const match = await lockActivity(context, { itemType: 'match', id });
  // An unknown `teamId` must fail before the change commits.
  assertKnownSide(match, teamId);
  return match;
}

function requireDuty(match: ActivityRecord, memberId: string, now: Date): DutyRecord {
  const referee = requireFound(
    findReferee(match, memberId),
    `referee ${memberId} of match ${match.id}`,
  );
  return getRefereeDuty(match, referee, now);
}

export async function acceptRefereeing(
  context: MemberContext<Transaction>,
  key: RefereeKey,
  body: AcceptanceBody,
): Promise<void> {
  const match = await lockMatch(context, key);
  await acceptDuty(context, requireDuty(match, key.memberId, context.now), body);
}

/** Declining again changes nothing. */
export async function declineRefereeing(
  context: MemberContext<Transaction>,
  key: RefereeKey,
  body: DeclineBody,
): Promise<void> {
  const match = await lockMatch(context, key);
  const { memberId } = key;
  const hasDeclined = findDecline(match, { memberId, taskId: null }) !== undefined;
  if (hasDeclined && isInFamily(context.caller, memberId)) return;
  await declineDuty(context, requireDuty(match, memberId, context.now), body);
}
