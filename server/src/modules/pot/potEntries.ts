import type { PotEntry, RouteOutput } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { slicePage, type PageCursor } from '../../db/paging';
import type { MemberContext } from '../../http/legacyContext';
import { getVoidDeadline, hasVoidRight } from './permissions';

type PotEntryRow = Omit<PotEntry, 'createdAt' | 'canVoid' | 'voidableUntil'> & {
  createdAt: Date;
  creatorId: string;
};

const potEntriesSql = `
  select
    entries.id, team_id as "teamId", member_id as "memberId", kind, units, note, voided,
    amount_cents as "amountCents", entries.created_at as "createdAt",
    coalesce(logged_by_id, member_id) as "creatorId",
    (select name from members where id = member_id and status <> 'deleted') as "memberName",
    (select name from members where id = logged_by_id and status <> 'deleted') as "loggedByName"
  from pot_entries entries
  where club_id = $1`;

const selectPotEntry = definePreparedQuery<[clubId: string, entryId: string], PotEntryRow>(
  'selectPotEntry',
  `${potEntriesSql} and id = $2`,
);

const selectPotEntryPage = definePreparedQuery<
  [clubId: string, teamId: string, limit: number, cursorInstant?: Date, cursorId?: string],
  PotEntryRow
>(
  'selectPotEntryPage',
  `${potEntriesSql} and team_id = $2
    and (created_at, sequence_number) <
      (coalesce($4::timestamptz, 'infinity'), (select sequence_number from pot_entries where id = $5))
  order by created_at desc, sequence_number desc
  limit $3`,
);

export function buildPotEntry({ caller, now }: MemberContext, row: PotEntryRow): PotEntry {
  const voidDeadline = getVoidDeadline(row);
  const canVoid = !row.voided && now <= voidDeadline && hasVoidRight(caller, row);
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    canVoid,
    voidableUntil: canVoid ? voidDeadline.toISOString() : null,
  };
}

export async function findPotEntry(
  { db, caller }: MemberContext,
  entryId: string,
): Promise<PotEntryRow | undefined> {
  const [row] = await selectPotEntry(db, caller.club.id, entryId);
  return row;
}

/** Returns up to `pageSize` entries that precede `cursor`, newest first. */
export async function loadPotEntryPage(
  context: MemberContext,
  teamId: string,
  pageSize: number,
  cursor?: PageCursor,
): Promise<RouteOutput<'listPotEntries'>> {
  const { db, caller } = context;
  const { rows, nextCursor } = slicePage(
    await selectPotEntryPage(db, caller.club.id, teamId, pageSize + 1, cursor?.instant, cursor?.id),
    pageSize,
    row => ({ instant: row.createdAt, id: row.id }),
  );
  return { items: rows.map(row => buildPotEntry(context, row)), nextCursor };
}
