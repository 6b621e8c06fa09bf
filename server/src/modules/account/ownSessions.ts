import type { SessionSummary } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { revokeSessions } from '../auth/revokeSessions';
import { getIdleCutoff } from '../auth/sessions';

export async function listOwnSessions({
  db,
  now,
  caller,
}: MemberContext): Promise<SessionSummary[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
    .select(eb =>
      eb
        .selectFrom('devices')
        .select('platform')
        .whereRef('sessionId', '=', 'sessions.id')
        .limit(1)
        .as('platform'),
    )
    .where('memberId', '=', caller.memberId)
    .where('lastSeenAt', '>', getIdleCutoff(now))
    .orderBy(eb => eb('id', '<>', caller.sessionId))
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id')
    .execute();
  return sessions.map(session => ({
    ...session,
    isCurrent: session.id === caller.sessionId,
    platform: session.platform ?? undefined,
    createdAt: session.createdAt.toISOString(),
    lastSeenAt: session.lastSeenAt.toISOString(),
  }));
}

export async function revokeOwnSession(
  { db, caller }: MemberContext<Transaction>,
  sessionId: string,
): Promise<void> {
  const revokedCount = await revokeSessions(db, [caller.memberId], { sessionId });
  if (revokedCount === 0) {
    throw new ApplicationError('notFound', `session ${sessionId} is not a session of the caller`);
  }
}
