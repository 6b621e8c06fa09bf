import { HttpError } from '../../http/HttpError';
import { isTeamStaff, type Caller } from '../auth/caller';

/** The author and the team's staff. An admin's right depends on a report: see `deleteMessage`. */
export function canDeleteMessage(
  caller: Caller,
  message: { teamId: string; authorId: string },
): boolean {
  return message.authorId === caller.memberId || isTeamStaff(caller, message.teamId);
}

export function assertOtherMember(caller: Caller, memberId: string): void {
  if (memberId === caller.memberId) {
    throw new HttpError('selfModeration', `member ${memberId} cannot report or block themselves`);
  }
}
