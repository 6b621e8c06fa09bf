import type { Contract } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { assertUsableFile } from '../files/assertUsableFile';
import { getContract, lockContract } from './contractQueries';

async function assertNoHours(context: MemberContext, contractId: string): Promise<void> {
  const { hasHours } = await getContract(context, contractId);
  if (hasHours)
    throw new ApplicationError('contractHasHours', `contract ${contractId} has hour entries`);
}

export async function createContract(context: RouteContext<'createContract'>): Promise<Contract> {
  const { db, caller, body } = context;
  await assertUsableFile(context, body.fileId, 'contract');
  const values = { ...body, clubId: caller.club.id };
  const { id } = await insertIdempotently(db, 'contracts', values, ['memberId']);
  return getContract(context, id);
}

export async function updateContract(context: RouteContext<'updateContract'>): Promise<Contract> {
  const { db, params, body } = context;
  const contract = await lockContract(context, params.id);
  const { memberId = contract.memberId } = body;
  if (memberId !== contract.memberId) await assertNoHours(context, params.id);
  await assertUsableFile(context, body.fileId, 'contract');
  await db
    .updateTable('contracts')
    .set({ ...body, memberId })
    .where('id', '=', params.id)
    .execute();
  return getContract(context, params.id);
}

export async function deleteContract(context: RouteContext<'deleteContract'>): Promise<void> {
  const { db, params } = context;
  await lockContract(context, params.id);
  await assertNoHours(context, params.id);
  await db.deleteFrom('contracts').where('id', '=', params.id).execute();
}
