import { hash, randomBytes } from 'node:crypto';

import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { BaseContext, MemberContext } from '../../context';
import { compileOnce, type GetPlaceholder } from '../../db/compileOnce';
import type { Database } from '../../db/database';
import { buildClub, clubColumns } from '../directory/clubQueries';
import { matchFamilyMember } from '../directory/currentMember';

const maxIdleDurationMs = 180 * 24 * 60 * 60_000;
/** A session is renewed at most this often, so that its other requests only read. */
const renewalIntervalMs = 60 * 60_000;

/** A session whose `lastSeenAt` is at or before the result has expired. */
export function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - maxIdleDurationMs);
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Stores a session for `memberId` and returns its token, of which only the hash is kept. */
export async function createSession(
  db: Database,
  memberId: string,
  now: Date,
  deviceName?: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ memberId, tokenHash: hashToken(token), deviceName, createdAt: now })
    .execute();
  return token;
}

const selectSession = compileOnce((db, getPlaceholder: GetPlaceholder<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select([
      'sessions.id as sessionId',
      'sessions.memberId',
      'sessions.lastSeenAt',
      'members.isAdmin',
      'members.isRefereeCoordinator',
    ])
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

/** Returns the identity of `token` and renews its session, unless that has expired. */
export async function findSession(
  { db, now }: BaseContext,
  token: string,
): Promise<Pick<MemberContext, 'club' | 'caller'> | undefined> {
  const [row] = await selectSession(db, { tokenHash: hashToken(token) });
  if (!row) return undefined;
  const { club, lastSeenAt, ...caller } = row;
  if (lastSeenAt <= getIdleCutoff(now)) return undefined;
  if (now.getTime() - lastSeenAt.getTime() >= renewalIntervalMs) {
    await db
      .updateTable('sessions')
      .set({ renewedAt: now })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return { club: buildClub(club), caller };
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteExpiredSessions({ db, now }: BaseContext): Promise<void> {
  await db.deleteFrom('sessions').where('lastSeenAt', '<=', getIdleCutoff(now)).execute();
}
