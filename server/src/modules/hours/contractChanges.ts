import type { Contract, ContractInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError } from '../../errors';
import { getWeekStartDate } from '../../localDates';
import { assertUsableFile } from '../files/assertUsableFile';
import { getContract, lockContract } from './contractQueries';

async function assertNoHours(context: MemberContext, contractId: string): Promise<void> {
  const { hasHours } = await getContract(context, contractId);
  if (hasHours)
    throw new ApplicationError('contractHasHours', `contract ${contractId} has hour entries`);
}

export async function createContract(
  context: MemberContext,
  input: ContractInput & { id?: string },
): Promise<Contract> {
  const { db, club } = context;
  await assertUsableFile(context, input.fileId, 'contract');
  const values = { ...input, clubId: club.id };
  const { id } = await insertIdempotently(db, 'contracts', values, []);
  return getContract(context, id);
}

/** Stores the current `hoursPerWeek` for the weeks before this one. A week's first call decides. */
async function recordPastHours(
  context: MemberContext<Transaction>,
  contractId: string,
): Promise<void> {
  const { db, club, now } = context;
  const { hoursPerWeek } = await getContract(context, contractId);
  await db
    .insertInto('pastContractHours')
    .values({ contractId, hoursPerWeek, replacedDate: getWeekStartDate(now, club.timeZone) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function updateContract(
  context: MemberContext<Transaction>,
  contractId: string,
  changes: Partial<ContractInput>,
): Promise<Contract> {
  const contract = await lockContract(context, contractId);
  const { memberId = contract.memberId } = changes;
  if (memberId !== contract.memberId) await assertNoHours(context, contractId);
  await assertUsableFile(context, changes.fileId, 'contract');
  if (changes.hoursPerWeek !== undefined) await recordPastHours(context, contractId);
  await context.db
    .updateTable('contracts')
    .set({ ...changes, memberId })
    .where('id', '=', contractId)
    .execute();
  return getContract(context, contractId);
}

export async function deleteContract(
  context: MemberContext<Transaction>,
  contractId: string,
): Promise<void> {
  await lockContract(context, contractId);
  await assertNoHours(context, contractId);
  await context.db.deleteFrom('contracts').where('id', '=', contractId).execute();
}
