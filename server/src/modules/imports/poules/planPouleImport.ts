import { hash } from 'node:crypto';

import type { Language } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { getPoule } from '../../poules/pouleQueries';
import { listStandingRows, replaceStandingRows } from '../../poules/standingQueries';
import type { ImportPlan } from '../ImportPlan';
import { loadTeamDirectory, type TeamDirectory } from '../loadTeamDirectory';
import { resolveTeamName } from '../questions/resolveTeamName';
import type { ImportTable } from '../table/buildTable';
import { hasResultColumns, type PouleField } from './pouleFormat';
import { readResults } from './readResults';
import { readStandings, type StandingEntry } from './readStandings';
import { planNewTable, planRepeatedTable, type StandingPair } from './tablePlans';

const teamFields = ['team', 'homeTeam', 'awayTeam'] as const;

/** Returns the id of the club's team that a row means. An unknown name with the club's name gets a question. */
function resolveTeamId({ row, totals }: StandingEntry, directory: TeamDirectory): string | null {
  const otherClubOption = { kind: 'otherClub' } as const;
  const option = resolveTeamName(row, directory, {
    name: totals.teamName,
    field: 'team',
    otherOptions: [otherClubOption],
    defaultOption: directory.hasClubName(totals.teamName) ? undefined : otherClubOption,
  });
  return option?.team?.id ?? null;
}

export async function planPouleImport(
  context: ClubContext<Transaction>,
  table: ImportTable<PouleField>,
  pouleId: string,
  language: Language,
): Promise<ImportPlan> {
  const { db, club } = context;
  const { rankingRule } = await getPoule(context, pouleId);
  const pouleKey = { clubId: club.id, pouleId };
  const namesInFile = table.rows.flatMap(row => teamFields.map(field => row.getText(field)));
  const directory = await loadTeamDirectory(context, namesInFile);
  const storedRows = await listStandingRows(db, pouleKey);
  const storedRowsByKey = new Map(storedRows.map(row => [directory.createKey(row.teamName), row]));
  const keysInFile = new Set(namesInFile.map(directory.createKey));
  const unlistedRows = new Set(
    storedRows.filter(row => !keysInFile.has(directory.createKey(row.teamName))),
  );

  const entries = hasResultColumns(table.hasColumn)
    ? readResults(context, table.rows, directory, rankingRule)
    : readStandings(table.rows, directory, rankingRule);
  const pairs = entries.map((entry, index): StandingPair => {
    const sameNameRow = storedRowsByKey.get(directory.createKey(entry.totals.teamName));
    const teamId = sameNameRow?.teamId ?? resolveTeamId(entry, directory);
    // The row of a renamed team keeps its new name.
    const renamedRow = [...unlistedRows].find(
      row => !sameNameRow && teamId && row.teamId === teamId,
    );
    if (renamedRow) unlistedRows.delete(renamedRow);
    const stored = sameNameRow ?? renamedRow;
    const teamName = renamedRow?.teamName ?? entry.totals.teamName;
    const row = { ...entry.totals, teamName, teamId, position: index + 1 };
    return { rowPosition: entry.row.position, row, stored };
  });

  const tableHash = hash('sha256', JSON.stringify(entries.map(entry => entry.totals)));
  const { importedTableHash } = await db
    .selectFrom('poules')
    .select('importedTableHash')
    .where('id', '=', pouleId)
    .executeTakeFirstOrThrow();
  const { rows, ...plan } =
    tableHash === importedTableHash && storedRows.length > 0
      ? planRepeatedTable(pairs, storedRows, language)
      : planNewTable(pairs, storedRows, language);
  return {
    ...plan,
    async save() {
      await replaceStandingRows(db, pouleKey, rows);
      await db
        .updateTable('poules')
        .set({ importedTableHash: tableHash })
        .where('id', '=', pouleId)
        .execute();
    },
  };
}
