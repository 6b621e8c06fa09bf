import { groupBy } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import { createTextKey } from '../table/cellText';

export interface Referees {
  refereeMemberIds: string[];
  refereeNames: string[];
}

/** Returns the referees that a match has after the import. Empty `names` return `stored`. */
type RefereeResolver = (names: string[], stored?: Referees) => Referees;

/** A name resolves to a member when exactly one has it, or when that member is already assigned. */
export async function loadRefereeResolver({ db, club }: ClubContext): Promise<RefereeResolver> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'name'])
    .where(eb => eb.and({ clubId: club.id, status: 'active' }))
    .execute();
  const membersByName = groupBy(members, member => createTextKey(member.name));

  return (names, stored) => {
    if (names.length === 0 && stored) return stored;
    const memberIds = new Set<string>();
    const otherNames = new Set<string>();
    for (const name of names) {
      const sameNameMembers = membersByName.get(createTextKey(name)) ?? [];
      const member = sameNameMembers.find(
        ({ id }) => sameNameMembers.length === 1 || stored?.refereeMemberIds.includes(id),
      );
      if (member) memberIds.add(member.id);
      else otherNames.add(name);
    }
    return { refereeMemberIds: [...memberIds], refereeNames: [...otherNames] };
  };
}
