import { randomUUID } from 'node:crypto';

import {
  isTeamManager,
  type PotEntry,
  type PotRoundInput,
  type PotRoundKey,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError, assertAllowed } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';
import { listRoundEntries, voidEntries } from './potEntries';
import { assertPotMembers } from './potMembers';
import { getPotPrices, requirePrice } from './potPrices';

/** Waits for a concurrent transaction that inserts the same `id`. */
async function insertRound(
  context: MemberContext<Transaction>,
  { id, teamId }: PotRoundKey,
): Promise<{ isInserted: boolean }> {
  const { db, club } = context;
  await getAudienceTeam(context, teamId);
  return insertIdempotently(db, 'potRounds', { id, clubId: club.id, teamId }, ['teamId']);
}

async function insertRoundEntries(
  context: MemberContext<Transaction>,
  { id: roundId, teamId, drinks }: PotRoundInput,
): Promise<void> {
  const { db, club, caller, now } = context;
  assertAllowed(isTeamManager(caller, teamId), `log a round for team ${teamId}`);
  await assertPotMembers(context, teamId, drinks);
  const prices = await getPotPrices(context, teamId);
  const entries = drinks.map(drink => ({
    id: randomUUID(),
    clubId: club.id,
    teamId,
    roundId,
    memberId: drink.memberId,
    loggedById: drink.memberId === caller.memberId ? null : caller.memberId,
    kind: drink.kind,
    units: drink.units,
    amountCents: drink.units * requirePrice(prices, drink),
    createdAt: now,
  }));
  await db.insertInto('potEntries').values(entries).execute();
}

/** A repeated `input.id` returns the stored entries, without checking their prices or members again. */
export function createPotRound(context: MemberContext, input: PotRoundInput): Promise<PotEntry[]> {
  return runInTransaction(context, async transaction => {
    const { isInserted } = await insertRound(transaction, input);
    if (isInserted) await insertRoundEntries(transaction, input);
    return listRoundEntries(transaction, input.id);
  });
}

/** An unknown `key.id` is stored without entries, so that its delayed `createPotRound` logs nothing. */
export function voidPotRound(context: MemberContext, key: PotRoundKey): Promise<PotEntry[]> {
  return runInTransaction(context, async transaction => {
    await insertRound(transaction, key);
    assertAllowed(isTeamManager(context.caller, key.teamId), `void round ${key.id}`);
    const entries = await listRoundEntries(transaction, key.id);
    if (entries.some(entry => !entry.voided && !entry.canVoid)) {
      throw new ApplicationError('voidPeriodEnded', `the void period of round ${key.id} has ended`);
    }
    await voidEntries(transaction, { roundId: key.id });
    return listRoundEntries(transaction, key.id);
  });
}
