import { isTeamStaff } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { ApplicationError } from '../../errors';

/** The author and the team's staff. An admin's right depends on a report: see `deleteMessage`. */
export function canDeleteMessage(
  caller: Caller,
  message: { teamId: string; authorId: string },
): boolean {
  return message.authorId === caller.memberId || isTeamStaff(caller, message.teamId);
}

export function assertOtherMember(caller: Caller, memberId: string): void {
  if (memberId === caller.memberId) {
    throw new ApplicationError(
      'selfModeration',
      `member ${memberId} cannot report or block themselves`,
    );
  }
}
