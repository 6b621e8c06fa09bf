import { buildRequestPath, calendarFeedRoutes } from '@stickside/contract';

import { isValidSignature, signResource, type SigningContext } from '../../access/urlSignatures';
import type { MemberContext, PublicContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';

/** A feed's signature does not expire: the deletion of its row invalidates the URL. */
const expiresAt = Number.MAX_SAFE_INTEGER;

const tokenPattern = /^([\da-f-]{36})(.+)$/;

function getResourceId(feedId: string): string {
  return `calendar-feed/${feedId}`;
}

/** The token is in the query string, which the request log omits. */
function buildFeedUrl(context: SigningContext, feedId: string): string {
  const { signature } = signResource(context, getResourceId(feedId), expiresAt);
  const query = { token: feedId + signature };
  return buildRequestPath(calendarFeedRoutes.downloadCalendarFeed.path, { query });
}

export async function findFeedUrl(context: MemberContext): Promise<string | null> {
  const feed = await context.db
    .selectFrom('calendarFeeds')
    .select('id')
    .where('memberId', '=', context.caller.memberId)
    .executeTakeFirst();
  return feed ? buildFeedUrl(context, feed.id) : null;
}

/** Makes a concurrent `revokeSessions` wait, so that it also deletes this transaction's feed. */
async function lockCallerSession({ db, caller }: MemberContext<Transaction>): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', caller.sessionId)
    .forKeyShare()
    .executeTakeFirst();
  if (!session) {
    throw new ApplicationError('unauthenticated', `session ${caller.sessionId} has ended`);
  }
}

/** Returns the URL of the caller's feed. An existing feed is kept, because it can have subscribers. */
export async function ensureFeedUrl(context: MemberContext<Transaction>): Promise<string> {
  const { memberId } = context.caller;
  await lockCallerSession(context);
  const feed = await context.db
    .insertInto('calendarFeeds')
    .values({ memberId })
    // Unlike `doNothing`, an update returns the existing row.
    .onConflict(conflict => conflict.column('memberId').doUpdateSet({ memberId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return buildFeedUrl(context, feed.id);
}

export async function revokeFeed({ db, caller }: MemberContext): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('memberId', '=', caller.memberId).execute();
}

/** Returns undefined when `token` is malformed, has an invalid signature, or is revoked. */
export async function findFeedMemberId(
  context: PublicContext,
  token: string,
): Promise<string | undefined> {
  const [, feedId = '', signature] = tokenPattern.exec(token) ?? [];
  if (!isValidSignature(context, getResourceId(feedId), { expiresAt, signature })) return undefined;
  const feed = await context.db
    .selectFrom('calendarFeeds')
    .select('memberId')
    .where('id', '=', feedId)
    .executeTakeFirst();
  return feed?.memberId;
}
