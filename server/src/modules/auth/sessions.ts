import { hash, randomBytes } from 'node:crypto';

import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { MemberContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import type { Database } from '../../db/database';
import { buildClub, clubColumns } from '../directory/clubQueries';
import { matchFamilyMember } from '../directory/currentMember';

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

const selectSession = compileOnce((db, getPlaceholder: GetPlaceholder<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select(['sessions.id as sessionId', 'sessions.memberId', 'members.isAdmin'])
    .select(eb => [
      jsonObjectFrom(
        eb.selectFrom('clubs').select(clubColumns).whereRef('clubs.id', '=', 'members.clubId'),
      )
        .$notNull()
        .as('club'),
      jsonArrayFrom(
        eb
          .selectFrom('members as relatives')
          .select(['relatives.id', 'relatives.name'])
          .where('relatives.id', '=', matchFamilyMember(eb.ref('members.id')))
          .orderBy(eb => eb('relatives.id', '<>', eb.ref('members.id')))
          .orderBy('relatives.name'),
      ).as('family'),
      jsonArrayFrom(
        eb
          .selectFrom('teamRoles')
          .select(['teamRoles.teamId', 'teamRoles.memberId', 'teamRoles.role'])
          .where('teamRoles.memberId', '=', matchFamilyMember(eb.ref('members.id'))),
      ).as('familyRoles'),
    ])
    .where('sessions.tokenHash', '=', getPlaceholder('tokenHash'))
    .where('members.status', '=', 'active'),
);

export async function findSession(
  db: Database,
  token: string,
): Promise<Pick<MemberContext, 'club' | 'caller'> | undefined> {
  const [row] = await selectSession(db, { tokenHash: hashToken(token) });
  if (!row) return undefined;
  const { club, ...caller } = row;
  return { club: buildClub(club), caller };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
