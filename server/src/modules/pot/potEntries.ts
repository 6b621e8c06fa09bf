import { sql } from 'kysely';

import type { PotEntry, RouteOutput } from '@stickside/contract';

import type { CallerContext, ClubContext, MemberContext } from '../../context';
import type { QueryRow } from '../../db/database';
import { slicePage, type PageCursor } from '../../db/paging';
import { getAudienceTeam } from '../directory/teamQueries';
import { getVoidDeadline, hasVoidRight } from './permissions';

const historyPageSize = 30;

function selectPotEntries({ db, club }: ClubContext) {
  return db
    .selectFrom('potEntries')
    .select([
      'id',
      'teamId',
      'roundId',
      'memberId',
      'kind',
      'units',
      'amountCents',
      'note',
      'loggedById',
      'voided',
      'voidedById',
      'createdAt',
    ])
    .select(eb => {
      const memberNames = eb.selectFrom('members').select('name').where('status', '<>', 'deleted');
      return [
        eb.fn.coalesce('loggedById', 'memberId').as('creatorId'),
        memberNames.whereRef('members.id', '=', 'potEntries.memberId').as('memberName'),
        memberNames.whereRef('members.id', '=', 'potEntries.loggedById').as('loggedByName'),
        memberNames.whereRef('members.id', '=', 'potEntries.voidedById').as('voidedByName'),
      ];
    })
    .where('clubId', '=', club.id);
}

type PotEntryRow = QueryRow<typeof selectPotEntries>;

export function buildPotEntry({ caller, now }: CallerContext, row: PotEntryRow): PotEntry {
  const voidDeadline = getVoidDeadline(row);
  const canVoid = !row.voided && now <= voidDeadline && hasVoidRight(caller, row);
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    isLoggedByCaller: row.loggedById === caller.memberId,
    isVoidedByCaller: row.voidedById === caller.memberId,
    canVoid,
    voidableUntil: canVoid ? voidDeadline.toISOString() : null,
  };
}

export function findPotEntry(
  context: ClubContext,
  entryId: string,
): Promise<PotEntryRow | undefined> {
  return selectPotEntries(context).where('id', '=', entryId).executeTakeFirst();
}

/** Voids the entries that match `key`. One that is already voided keeps its `voidedById`. */
export async function voidEntries(
  { db, caller }: MemberContext,
  key: { id: string } | { roundId: string },
): Promise<void> {
  await db
    .updateTable('potEntries')
    .set({ voided: true, voidedById: caller.memberId })
    .where(eb => eb.and({ ...key, voided: false }))
    .execute();
}

export async function listRoundEntries(
  context: CallerContext,
  roundId: string,
): Promise<PotEntry[]> {
  const rows = await selectPotEntries(context)
    .where('roundId', '=', roundId)
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(row => buildPotEntry(context, row));
}

/** Returns up to `pageSize` entries that precede `cursor`, newest first. */
export async function loadPotEntryPage(
  context: CallerContext,
  teamId: string,
  pageSize: number,
  cursor?: PageCursor,
): Promise<RouteOutput<'listPotEntries'>> {
  let entries = selectPotEntries(context)
    .where('teamId', '=', teamId)
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(sql.lit(pageSize + 1));
  if (cursor) {
    const sequenceNumber = context.db
      .selectFrom('potEntries')
      .select('sequenceNumber')
      .where('id', '=', cursor.id)
      .$asScalar();
    entries = entries.where(eb =>
      eb(eb.refTuple('createdAt', 'sequenceNumber'), '<', eb.tuple(cursor.instant, sequenceNumber)),
    );
  }
  const { rows, nextCursor } = slicePage(await entries.execute(), pageSize, row => ({
    instant: row.createdAt,
    id: row.id,
  }));
  return { items: rows.map(row => buildPotEntry(context, row)), nextCursor };
}

export async function listPotEntries(
  context: MemberContext,
  teamId: string,
  cursor?: PageCursor,
): Promise<RouteOutput<'listPotEntries'>> {
  const team = await getAudienceTeam(context, teamId);
  return loadPotEntryPage(context, team.id, historyPageSize, cursor);
}
