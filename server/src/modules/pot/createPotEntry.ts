import { isTeamManager, type PotEntry } from '@stickside/contract';

import { ApplicationError, assertAllowed } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { assertClubMember } from '../directory/memberQueries';
import { getAudienceTeam } from '../directory/teamQueries';
import { isPotMember } from './permissions';
import { buildPotEntry, findPotEntry } from './potEntries';
import { listPotMembers } from './potMembers';
import { getPotPrices } from './potPrices';

type Context = RouteContext<'createPotEntry'>;

/** A member who has left takes deposits only, so that their balance can be settled. */
async function assertPotMember(context: Context, memberId: string): Promise<void> {
  const { body } = context;
  const potMembers = await listPotMembers(context, body.teamId);
  const potMember = potMembers.find(member => member.memberId === memberId);
  if (potMember && (!potMember.hasLeft || body.kind === 'deposit')) return;
  await assertClubMember(context, memberId);
  throw new ApplicationError('notPotMember', `member ${memberId} is not in team ${body.teamId}`);
}

async function authorizeEntry(context: Context, memberId: string): Promise<void> {
  const { caller, body } = context;
  await getAudienceTeam(context, body.teamId);
  const isOwnDrink = memberId === caller.memberId && body.kind !== 'deposit';
  assertAllowed(
    isOwnDrink ? isPotMember(caller, body.teamId) : isTeamManager(caller, body.teamId),
    `log kind ${body.kind} for member ${memberId}`,
  );
  if (memberId !== caller.memberId) await assertPotMember(context, memberId);
}

async function calculateAmount(context: Context): Promise<Pick<PotEntry, 'units' | 'amountCents'>> {
  const { teamId, kind, units = 1, amountCents = 0 } = context.body;
  if (kind === 'deposit') return { units: 1, amountCents };
  const prices = await getPotPrices(context, teamId);
  const priceCents = prices[`${kind}Cents`];
  if (priceCents === null) {
    throw new ApplicationError('drinkPriceMissing', `team ${teamId} has no price for kind ${kind}`);
  }
  return { units, amountCents: units * priceCents };
}

async function insertPotEntry(context: Context): Promise<void> {
  const { db, caller, now, body } = context;
  const { id, teamId, kind, note, memberId = caller.memberId } = body;
  await authorizeEntry(context, memberId);
  await db
    .insertInto('potEntries')
    .values({
      ...(await calculateAmount(context)),
      id,
      clubId: caller.club.id,
      teamId,
      memberId,
      loggedById: memberId === caller.memberId ? null : caller.memberId,
      kind,
      note,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Stores the edited `note` of a retried deposit, for as long as the caller can void `entry`. */
async function updateDepositNote(
  { db, caller, body }: Context,
  entry: PotEntry,
): Promise<PotEntry> {
  const note = body.note ?? null;
  const isSameDeposit = entry.kind === 'deposit' && entry.amountCents === body.amountCents;
  if (!isSameDeposit || !entry.canVoid || note === entry.note) return entry;
  await db
    .updateTable('potEntries')
    .set({ note })
    .where(eb => eb.and({ clubId: caller.club.id, id: entry.id }))
    .execute();
  return { ...entry, note };
}

/** A retry returns the stored entry, also when its price or its member has gone since. */
export async function createPotEntry(context: Context): Promise<PotEntry> {
  const { caller, body } = context;
  if (!(await findPotEntry(context, body.id))) await insertPotEntry(context);
  const row = await findPotEntry(context, body.id);
  if (row?.creatorId !== caller.memberId || row.teamId !== body.teamId) {
    throw new ApplicationError('conflict', `id ${body.id} belongs to another pot entry`);
  }
  return updateDepositNote(context, buildPotEntry(context, row));
}
