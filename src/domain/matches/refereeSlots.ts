import type { AssignmentLists, PlannedReferee } from '@stickside/contract';

/** A referee who is not a member has only a name. */
export type SlotReferee = Partial<PlannedReferee> & { name: string };

interface RefereedMatch {
  requiredRefereeCount?: number;
  referees?: string[];
  refereeMembers?: SlotReferee[];
}

export function listSlotReferees({
  refereeMembers = [],
  referees = [],
}: RefereedMatch): SlotReferee[] {
  return [...refereeMembers, ...referees.map(name => ({ name }))];
}

export function countOpenSlots(match: RefereedMatch): number {
  return Math.max((match.requiredRefereeCount ?? 0) - listSlotReferees(match).length, 0);
}

export function isSameReferee(first: SlotReferee, second: SlotReferee | undefined): boolean {
  return (first.id ?? first.name) === (second?.id ?? second?.name);
}

/** A referee who enters a slot, one who leaves it, or both. */
export type SlotChange = Partial<Record<'added' | 'removed', SlotReferee>>;

/** Returns `referees` with `change`, which it may already have. */
export function applySlotChange(
  referees: SlotReferee[],
  { added, removed }: SlotChange,
): SlotReferee[] {
  const remainingReferees = referees.filter(referee => !isSameReferee(referee, removed));
  const isNew = added && !remainingReferees.some(referee => isSameReferee(referee, added));
  return isNew ? [...remainingReferees, added] : remainingReferees;
}

export function buildRefereeLists(referee: SlotReferee | undefined): AssignmentLists | undefined {
  if (!referee) return undefined;
  return referee.id ? { refereeMemberIds: [referee.id] } : { referees: [referee.name] };
}
