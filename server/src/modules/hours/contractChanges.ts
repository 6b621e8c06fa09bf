import type { Contract, ContractInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError } from '../../errors';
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
  const { id } = await insertIdempotently(db, 'contracts', values, ['memberId']);
  return getContract(context, id);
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
