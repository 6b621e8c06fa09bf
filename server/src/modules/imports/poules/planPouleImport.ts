import { isDeepStrictEqual } from 'node:util';

import type { ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { getPoule } from '../../poules/pouleQueries';
import { listStandingRows, replaceStandingRows } from '../../poules/standingQueries';
import { listChangedFields, type ImportPlan } from '../ImportPlan';
import { loadTeamDirectory } from '../loadTeamDirectory';
import type { ImportTable } from '../table/buildTable';
import { hasResultColumns, type PouleField } from './pouleFormat';
import { readResults } from './readResults';
import { readStandings } from './readStandings';

export async function planPouleImport(
  context: ClubContext<Transaction>,
  table: ImportTable<PouleField>,
  pouleId: string,
): Promise<ImportPlan> {
  const { db, club } = context;
  const poule = await getPoule(context, pouleId);
  const pouleKey = { clubId: club.id, pouleId };
  const directory = await loadTeamDirectory(context);
  const storedRows = await listStandingRows(db, pouleKey);
  const storedRowsByKey = new Map(storedRows.map(row => [directory.createKey(row.teamName), row]));

  const readEntries = hasResultColumns(table.hasColumn) ? readResults : readStandings;
  const entries = readEntries(table.rows, directory, poule.rankingRule);
  const outcomes = entries.map(({ rowNumber, totals }, index) => {
    const stored = storedRowsByKey.get(directory.createKey(totals.teamName));
    const [team, otherTeam] = directory.findTeams(totals.teamName);
    const teamId = stored?.teamId ?? (otherTeam ? null : team?.id) ?? null;
    const row = { ...totals, teamId, position: index + 1 };
    const isChanged = !isDeepStrictEqual({ ...stored, ...row }, stored);
    return {
      row,
      stored,
      rowNumber,
      title: row.teamName,
      position: row.position,
      points: row.points,
      isNew: !stored,
      changedFields: listChangedFields({ standing: isChanged }),
    };
  });

  const retainedRows = new Set(outcomes.map(outcome => outcome.stored));
  const rows = outcomes.map(outcome => outcome.row);
  return {
    outcomes,
    removedTeamNames: storedRows.filter(row => !retainedRows.has(row)).map(row => row.teamName),
    save: () => replaceStandingRows(db, pouleKey, rows),
  };
}
