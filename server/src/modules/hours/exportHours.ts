import { sql } from 'kysely';

import { compareNames, type Language } from '@stickside/contract';

import type { MemberContext, PublicContext } from '../../http/context';
import { formatHoursCsv } from './formatHoursCsv';

export interface ExportOptions {
  /** `YYYY-MM` */
  month: string;
  language: Language;
}

const fileNamePrefixes = { nl: 'uren', en: 'hours' };

/** Defaults `language` to the caller's. */
export async function resolveExportOptions(
  { db, caller }: MemberContext,
  { month, language }: { month: string; language?: Language },
): Promise<ExportOptions> {
  if (language) return { month, language };
  const member = await db
    .selectFrom('members')
    .select('language')
    .where('id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  return { month, language: member.language };
}

/** Returns the month's entries as CSV, by member and date, and sets the download's headers. */
export async function exportHours(
  { db, reply }: PublicContext,
  clubId: string,
  { month, language }: ExportOptions,
): Promise<string> {
  const rows = await db
    .selectFrom('hourEntries')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['date', 'members.name as memberName', 'memberNumber', 'title', 'hours', 'note'])
    .where('contracts.clubId', '=', clubId)
    .where(sql`to_char(date, 'YYYY-MM')`, '=', month)
    .orderBy('memberId')
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
  rows.sort((first, second) => compareNames(first.memberName, second.memberName));
  const fileName = `${fileNamePrefixes[language]}-${month}.csv`;
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return formatHoursCsv(rows, language);
}
