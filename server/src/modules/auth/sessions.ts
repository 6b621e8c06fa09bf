import { hash, randomBytes } from 'node:crypto';

import { definePreparedQuery, type Database } from '../../db/database';
import { buildClub, clubRecordSql, type ClubRecord } from '../clubs/clubQueries';
import type { MemberCaller } from './caller';

type SessionRow = Omit<MemberCaller, 'club'> & { club: ClubRecord };

const selectSession = definePreparedQuery<[tokenHash: string], SessionRow>(
  'selectSession',
  `select
    sessions.id as "sessionId",
    members.id as "memberId",
    members.is_admin as "isAdmin",
    ${clubRecordSql} as club,
    (select json_agg(json_build_object('id', id, 'name', name) order by id <> members.id, name)
      from members relatives where id = any(family.ids)) as family,
    (select coalesce(json_agg(
        json_build_object('teamId', team_id, 'memberId', member_id, 'role', role)), '[]')
      from team_roles where member_id = any(family.ids)) as "familyRoles"
  from sessions
  join members on members.id = sessions.member_id and members.status = 'active'
  join clubs on clubs.id = members.club_id
  cross join lateral (
    select array_agg(child_id) || members.id as ids from parent_links where parent_id = members.id
  ) family
  where sessions.token_hash = $1`,
);

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Stores a session for `memberId` and returns its token, of which only the hash is kept. */
export async function createSession(db: Database, memberId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ memberId, tokenHash: hashToken(token), createdAt: now })
    .execute();
  return token;
}

export async function findSessionCaller(
  db: Database,
  token: string,
): Promise<MemberCaller | undefined> {
  const [row] = await selectSession(db, hashToken(token));
  return row && { ...row, club: buildClub(row.club) };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
