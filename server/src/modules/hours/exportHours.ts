import { sql } from 'kysely';

import { compareNames, type HoursExportInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Database } from '../../db/database';
import { getCallerLanguage } from '../directory/memberQueries';
import { formatHoursCsv } from './formatHoursCsv';

export type ExportOptions = Required<HoursExportInput>;

export interface HoursExport {
  fileName: string;
  content: string;
}

const fileNamePrefixes = { nl: 'uren', en: 'hours' };

/** Defaults `language` to the caller's. */
export async function resolveExportOptions(
  context: MemberContext,
  { month, language }: HoursExportInput,
): Promise<ExportOptions> {
  return { month, language: language ?? (await getCallerLanguage(context)) };
}

/** Returns the entries of `month` as CSV, by member and date. */
export async function exportHours(
  db: Database,
  clubId: string,
  { month, language }: ExportOptions,
): Promise<HoursExport> {
  const firstDate = `${month}-01`;
  const rows = await db
    .selectFrom('hourEntries')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['date', 'members.name as memberName', 'memberNumber', 'title', 'hours', 'note'])
    .where('contracts.clubId', '=', clubId)
    .where('date', '>=', firstDate)
    .where('date', '<', sql<string>`${firstDate}::date + interval '1 month'`)
    .orderBy('memberId')
    .orderBy('date')
    .orderBy('sequenceNumber')
    .execute();
  rows.sort((first, second) => compareNames(first.memberName, second.memberName));
  const fileName = `${fileNamePrefixes[language]}-${month}.csv`;
  return { fileName, content: await formatHoursCsv(rows, language) };
}
