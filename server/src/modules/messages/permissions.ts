import { isTeamStaff } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { ApplicationError } from '../../errors';

/** Whether the caller is the author or team staff. `deleteMessage` adds an admin's right. */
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
