import { groupBy } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { matchAnyId } from '../../db/expressions';

/** The devices, guests' too, whose `favouriteTeamIds` has one of `followedTeamIds`. */
export interface FollowerAudience {
  followedTeamIds: string[];
}

/** `sessionId` and `memberId` are null for a guest's device. */
export interface FollowerDevice {
  id: string;
  sessionId: string | null;
  memberId: string | null;
}

export function isFollowerAudience(audience: object | string): audience is FollowerAudience {
  return typeof audience === 'object' && 'followedTeamIds' in audience;
}

/** Lists a row for each device and each unarchived team among `teamIds` that it follows. */
function listFollowerRows({ db, club }: ClubContext, teamIds: string[]) {
  return db
    .selectFrom('devices')
    .innerJoin('teams', join =>
      join.on(eb => eb('teams.id', '=', eb.fn.any('devices.favouriteTeamIds'))),
    )
    .leftJoin('sessions', 'sessions.id', 'devices.sessionId')
    .select(['devices.id', 'devices.sessionId', 'sessions.memberId', 'teams.id as teamId'])
    .where('devices.clubId', '=', club.id)
    .where('teams.id', '=', matchAnyId(teamIds))
    .where('teams.isArchived', 'is', false)
    .execute();
}

/**
 * Loads the devices in `audiences`, and returns a function that lists those of one. A device is
 * listed once for each of its teams in that audience.
 */
export async function loadFollowerResolver(
  context: ClubContext,
  audiences: FollowerAudience[],
): Promise<(audience: FollowerAudience) => FollowerDevice[]> {
  const teamIds = new Set(audiences.flatMap(({ followedTeamIds }) => followedTeamIds));
  const rows = teamIds.size > 0 ? await listFollowerRows(context, [...teamIds]) : [];
  const rowsByTeamId = groupBy(rows, row => row.teamId);
  return ({ followedTeamIds }) => followedTeamIds.flatMap(teamId => rowsByTeamId.get(teamId) ?? []);
}
