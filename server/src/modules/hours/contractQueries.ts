import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { compareNames, type Contract } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { CallerContext, ClubContext, MemberContext } from '../../context';
import type { QueryRow, Transaction } from '../../db/database';
import { assertAllowed, requireFound } from '../../errors';
import { getWeekStartDate } from '../../localDates';
import { buildFileLink } from '../files/buildFileLink';

/** Whether `contract` is the caller's. An admin can only read the hours of another member. */
export function canLogHours(caller: Caller, contract: { memberId: string }): boolean {
  return contract.memberId === caller.memberId;
}

function selectContracts({ db, club, now }: ClubContext) {
  const weekStartDate = getWeekStartDate(now, club.timeZone);
  return db
    .selectFrom('contracts')
    .innerJoin('members', 'members.id', 'contracts.memberId')
    .select(['contracts.id', 'memberId', 'members.name as memberName', 'title', 'hoursPerWeek'])
    .select(eb => {
      const entries = eb.selectFrom('hourEntries').whereRef('contractId', '=', 'contracts.id');
      return [
        jsonObjectFrom(
          eb
            .selectFrom('files')
            .select(['files.id', 'files.name', 'files.mediaType', 'files.isPublic'])
            .whereRef('files.id', '=', 'contracts.fileId'),
        ).as('file'),
        entries
          .select(({ fn }) => fn.sum<number | null>('hours').as('totalHours'))
          .where('date', '>=', weekStartDate)
          .where('date', '<', sql<string>`${weekStartDate}::date + 7`)
          .as('currentWeekHours'),
        eb.exists(entries.select('hourEntries.id')).as('hasHours'),
      ];
    })
    .where('contracts.clubId', '=', club.id);
}

function buildContract(
  context: CallerContext,
  { file, ...row }: QueryRow<typeof selectContracts>,
): Contract {
  const document = file && buildFileLink(context, file);
  return {
    ...row,
    document,
    fileUrl: document?.url ?? null,
    currentWeekHours: row.currentWeekHours ?? 0,
    hasHours: Boolean(row.hasHours),
    canLogHours: canLogHours(context.caller, row),
  };
}

/** Returns the contracts in `scope`, by member name and title. */
export async function listContracts(
  context: MemberContext,
  scope: 'own' | 'club' = context.caller.isAdmin ? 'club' : 'own',
): Promise<Contract[]> {
  const { club, caller } = context;
  assertAllowed(scope === 'own' || caller.isAdmin, `list the contracts of club ${club.id}`);
  const rows = await selectContracts(context)
    .$if(scope === 'own', contracts => contracts.where('memberId', '=', caller.memberId))
    .execute();
  return rows
    .map(row => buildContract(context, row))
    .sort(
      (first, second) =>
        compareNames(first.memberName, second.memberName) ||
        compareNames(first.title, second.title),
    );
}

export async function getContract(context: CallerContext, contractId: string): Promise<Contract> {
  const row = await selectContracts(context)
    .where('contracts.id', '=', contractId)
    .executeTakeFirst();
  return buildContract(context, requireFound(row, `contract ${contractId}`));
}

/** Locks a contract of the club and returns its `memberId`, or throws `notFound`. */
export async function lockContract(
  { db, club }: ClubContext<Transaction>,
  contractId: string,
): Promise<{ memberId: string }> {
  const contract = await db
    .selectFrom('contracts')
    .select('memberId')
    .where(eb => eb.and({ clubId: club.id, id: contractId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(contract, `contract ${contractId}`);
}
