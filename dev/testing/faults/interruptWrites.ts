import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { vi } from 'vitest';

import type { Database } from '@server/db/database';

import { createClubTeam, createLocation } from '../factories/clubs';
import { createTeamMember } from '../factories/members';
import type { TestServer } from '../TestServer';

const writeCount = 3;
const schedule = {
  startsAt: '2090-03-01T17:00:00Z',
  endsAt: '2090-03-01T18:00:00Z',
  repeatUntil: '2090-03-29',
};
export const seriesLength = 5;

interface InterruptedWrites {
  /** The status of each interrupted request; undefined for one that got no response. */
  statuses: (number | undefined)[];
  /** Counts the stored trainings of each series that was acknowledged earlier, or interrupted. */
  countTrainings: () => Promise<Record<'acknowledged' | 'interrupted', number[]>>;
  /** Sends every request again, through `request`. */
  retryWrites: (request: TestServer['request']) => Promise<unknown>;
}

async function countBlockedQueries(db: Database): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
      and query ~ 'insert into "?pending_notifications'`.execute(db);
  return rows.length;
}

/**
 * Creates three training series through `request`, then calls `interrupt` while three more have
 * inserted their trainings and not yet their notification. `server` only provides the database.
 */
export async function interruptWrites(
  server: TestServer,
  request: TestServer['request'],
  interrupt: () => unknown,
): Promise<InterruptedWrites> {
  const { db } = server;
  const team = await createClubTeam(server);
  const as = await createTeamMember(team, 'coach');
  const body = {
    ...schedule,
    teamId: team.id,
    locationIds: [(await createLocation(team.club)).id],
  };
  const acknowledgedIds = Array.from({ length: writeCount }, () => randomUUID());
  const interruptedIds = Array.from({ length: writeCount }, () => randomUUID());

  async function sendWrites(
    send: TestServer['request'],
    ids: string[],
  ): Promise<InterruptedWrites['statuses']> {
    const results = await Promise.allSettled(
      ids.map(id => send('createTrainingSeries', { as, body: { ...body, id } })),
    );
    return results.map(result => (result.status === 'fulfilled' ? result.value.status : undefined));
  }

  await sendWrites(request, acknowledgedIds);
  const { pendingStatuses } = await db.transaction().execute(async transaction => {
    await sql`lock table pending_notifications`.execute(transaction);
    const writes = { pendingStatuses: sendWrites(request, interruptedIds) };
    await vi.waitUntil(async () => (await countBlockedQueries(db)) === writeCount, 20_000);
    await interrupt();
    return writes;
  });

  return {
    statuses: await pendingStatuses,
    retryWrites: send => sendWrites(send, [...acknowledgedIds, ...interruptedIds]),
    async countTrainings() {
      const rows = await db.selectFrom('activities').select('seriesId').execute();
      const countRows = (id: string): number => rows.filter(row => row.seriesId === id).length;
      return {
        acknowledged: acknowledgedIds.map(countRows),
        interrupted: interruptedIds.map(countRows),
      };
    },
  };
}
