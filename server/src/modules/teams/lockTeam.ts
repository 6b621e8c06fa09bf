import type { Team } from '@stickside/contract';

import type { MemberContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';

/** Locks a team of the caller's club until the transaction ends and returns it, or throws 404. */
export async function lockTeam({ db, caller }: MemberContext, teamId: string): Promise<Team> {
  const team = await db
    .selectFrom('teams')
    .selectAll()
    .where(eb => eb.and({ id: teamId, clubId: caller.club.id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(team, `team ${teamId}`);
}
