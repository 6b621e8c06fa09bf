import { sql } from 'kysely';

import { compareNames, type Language } from '@stickside/contract';

import type { MemberContext, PublicContext } from '../../http/legacyContext';
import { getCallerLanguage } from '../directory/memberQueries';
import { formatHoursCsv } from './formatHoursCsv';

export interface ExportOptions {
  /** `YYYY-MM` */
  month: string;
  language: Language;
}

const fileNamePrefixes = { nl: 'uren', en: 'hours' };

/** Defaults `language` to the caller's. */
export async function resolveExportOptions(
  context: MemberContext,
  { month, language }: { month: string; language?: Language },
): Promise<ExportOptions> {
  return { month, language: language ?? (await getCallerLanguage(context)) };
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
