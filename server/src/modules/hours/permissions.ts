import type { Caller } from '../../access/caller';

interface OwnedContract {
  memberId: string;
}

/** Hours are the member's own statement, so admins read them without changing them. */
export function canLogHours(caller: Caller, contract: OwnedContract): boolean {
  return contract.memberId === caller.memberId;
}

export function canReadContract(caller: Caller, contract: OwnedContract): boolean {
  return caller.isAdmin || canLogHours(caller, contract);
}
