import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';

interface SessionFilter {
  /** Limits the revocation to this session. */
  sessionId?: string;
  /** Exempts this session, which is the caller's. */
  keptSessionId?: string;
}

/**
 * Ends the sessions of `memberIds` from elsewhere, with their devices' push tokens and the members'
 * calendar feeds, whose URL any current or former session can have read. Every path other than
 * a sign-out on the phone itself and expiry calls it. Returns the session count.
 */
export async function revokeSessions(
  db: Transaction,
  memberIds: string[],
  { sessionId, keptSessionId }: SessionFilter = {},
): Promise<number> {
  if (memberIds.length === 0) return 0;
  let sessionIds = db
    .selectFrom('sessions')
    .select('id')
    .where('memberId', '=', matchAnyId(memberIds));
  if (sessionId) sessionIds = sessionIds.where('id', '=', sessionId);
  if (keptSessionId) sessionIds = sessionIds.where('id', '<>', keptSessionId);
  await db.deleteFrom('devices').where('sessionId', 'in', sessionIds).execute();
  const result = await db.deleteFrom('sessions').where('id', 'in', sessionIds).executeTakeFirst();
  // After the sessions, whose deletion waits for a request that is creating a feed.
  await db.deleteFrom('calendarFeeds').where('memberId', '=', matchAnyId(memberIds)).execute();
  return Number(result.numDeletedRows);
}
