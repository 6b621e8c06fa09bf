import { sql } from 'kysely';

import { compareNames, type HoursExportInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Database } from '../../db/database';
import { formatCsv, type CsvFile } from '../../formatCsv';
import { getCallerLanguage } from '../directory/memberQueries';

export type ExportOptions = Required<HoursExportInput>;

const fileNamePrefixes = { nl: 'uren', en: 'hours' };

const headersByLanguage = {
  nl: ['Datum', 'Naam', 'Lidnummer', 'Contract', 'Uren', 'Notitie'],
  en: ['Date', 'Name', 'Member number', 'Contract', 'Hours', 'Note'],
};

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
): Promise<CsvFile> {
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
  const records = rows.map(row => [
    row.date,
    row.memberName,
    row.memberNumber,
    row.title,
    row.hours,
    row.note,
  ]);
  const fileName = `${fileNamePrefixes[language]}-${month}.csv`;
  return {
    fileName,
    content: await formatCsv([headersByLanguage[language], ...records], language),
  };
}
