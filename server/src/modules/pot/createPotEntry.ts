import { isTeamManager, type PotEntry, type PotEntryInput } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { ApplicationError, assertAllowed } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';
import { isPotMember } from './permissions';
import { buildPotEntry, findPotEntry } from './potEntries';
import { assertPotMembers } from './potMembers';
import { getPotPrices, requirePrice } from './potPrices';

type ResolvedInput = PotEntryInput & { memberId: string };

async function authorizeEntry(context: MemberContext, input: ResolvedInput): Promise<void> {
  const { caller } = context;
  const { teamId, memberId, kind } = input;
  await getAudienceTeam(context, teamId);
  const isOwnDrink = memberId === caller.memberId && kind !== 'deposit';
  assertAllowed(
    isOwnDrink ? isPotMember(caller, teamId) : isTeamManager(caller, teamId),
    `log kind ${kind} for member ${memberId}`,
  );
  if (memberId !== caller.memberId) await assertPotMembers(context, teamId, [input]);
}

async function calculateAmount(
  context: ClubContext,
  { teamId, kind, units = 1, amountCents = 0, expectedPriceCents }: PotEntryInput,
): Promise<Pick<PotEntry, 'units' | 'amountCents'>> {
  if (kind === 'deposit') return { units: 1, amountCents };
  const prices = await getPotPrices(context, teamId);
  return { units, amountCents: units * requirePrice(prices, { kind, expectedPriceCents }) };
}

async function insertPotEntry(context: MemberContext, input: PotEntryInput): Promise<void> {
  const { db, club, caller, now } = context;
  const { id, teamId, kind, note, memberId = caller.memberId } = input;
  await authorizeEntry(context, { ...input, memberId });
  await db
    .insertInto('potEntries')
    .values({
      ...(await calculateAmount(context, input)),
      id,
      clubId: club.id,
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

/** Stores the edited `note` of a retried deposit while `entry.canVoid` is true. */
async function updateDepositNote(
  { db, club }: ClubContext,
  entry: PotEntry,
  { amountCents, note = null }: PotEntryInput,
): Promise<PotEntry> {
  const isSameDeposit = entry.kind === 'deposit' && entry.amountCents === amountCents;
  if (!isSameDeposit || !entry.canVoid || note === entry.note) return entry;
  await db
    .updateTable('potEntries')
    .set({ note })
    .where(eb => eb.and({ clubId: club.id, id: entry.id }))
    .execute();
  return { ...entry, note };
}

/** A repeated `input.id` returns the stored entry, without checking its price or member again. */
export async function createPotEntry(
  context: MemberContext,
  input: PotEntryInput,
): Promise<PotEntry> {
  if (!(await findPotEntry(context, input.id))) await insertPotEntry(context, input);
  const row = await findPotEntry(context, input.id);
  if (row?.creatorId !== context.caller.memberId || row.teamId !== input.teamId) {
    throw new ApplicationError('conflict', `id ${input.id} belongs to another pot entry`);
  }
  return updateDepositNote(context, buildPotEntry(context, row), input);
}
