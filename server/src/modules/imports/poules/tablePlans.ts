import { isDeepStrictEqual } from 'node:util';

import type { ImportRowPosition, Language, PouleStandings } from '@stickside/contract';

import type { TeamTotals } from '../../poules/ranking';
import type { UnrankedRow } from '../../poules/standingQueries';
import { listChangedFields, type ImportOutcome, type ImportPlan } from '../ImportPlan';

type StoredRow = PouleStandings['items'][number];

/** A team's row as the file gives it, and as it is stored. */
export interface StandingPair {
  rowPosition: ImportRowPosition;
  row: TeamTotals & { teamId: string | null; position: number };
  stored: StoredRow | undefined;
}

/** `rows` is the table after the import. */
type TablePlan = Omit<ImportPlan, 'save'> & { rows: UnrankedRow[] };

function describeStanding(row: TeamTotals & { position: number }, language: Language): string {
  const { position, played, points, goalsFor, goalsAgainst } = row;
  return {
    en: `No. ${position}, played ${played}, points ${points}, goals ${goalsFor}-${goalsAgainst}`,
    nl: `Nr. ${position}, gespeeld ${played}, punten ${points}, doelpunten ${goalsFor}-${goalsAgainst}`,
  }[language];
}

function hasValues(stored: StoredRow | undefined, values: Partial<StoredRow>): boolean {
  return isDeepStrictEqual({ ...stored, ...values }, stored);
}

function buildOutcome(
  { rowPosition, row, stored }: StandingPair,
  language: Language,
): ImportOutcome {
  return {
    ...rowPosition,
    title: row.teamName,
    position: row.position,
    points: row.points,
    isNew: !stored,
    changedFields: listChangedFields({ standing: !hasValues(stored, row) }),
    changes: stored && [
      {
        field: 'standing',
        oldValues: [{ text: describeStanding(stored, language) }],
        newValues: [{ text: describeStanding(row, language) }],
      },
    ],
  };
}

/** A team links to one row: one of `remainingRows`, or else the first of `pairs` that means it. */
function removeDuplicateLinks(pairs: StandingPair[], remainingRows: StoredRow[]): StandingPair[] {
  const linkedTeamIds = new Set(remainingRows.map(row => row.teamId));
  return pairs.map(pair => {
    const { teamId } = pair.row;
    const isDuplicate = teamId !== pair.stored?.teamId && linkedTeamIds.has(teamId);
    linkedTeamIds.add(teamId);
    return isDuplicate ? { ...pair, row: { ...pair.row, teamId: null } } : pair;
  });
}

/** Replaces the stored table with that of the file. */
export function planNewTable(
  pairs: StandingPair[],
  storedRows: StoredRow[],
  language: Language,
): TablePlan {
  const remainingRows = pairs.flatMap(pair => pair.stored ?? []);
  const removedRows = storedRows.filter(row => !remainingRows.includes(row));
  const linkedPairs = removeDuplicateLinks(pairs, remainingRows);
  return {
    rows: linkedPairs.map(pair => pair.row),
    outcomes: linkedPairs.map(pair => buildOutcome(pair, language)),
    removedTeamNames: removedRows.map(row => row.teamName),
  };
}

/**
 * For a file that gives the same table as the previous import. Every difference is an edit from the
 * app and stays, so the import only links rows to the club's teams.
 */
export function planRepeatedTable(
  pairs: StandingPair[],
  storedRows: StoredRow[],
  language: Language,
): TablePlan {
  const storedPairs = pairs.flatMap(({ rowPosition, row, stored }) =>
    stored ? { rowPosition, stored, row: { ...stored, teamId: row.teamId } } : [],
  );
  const linkedPairs = removeDuplicateLinks(storedPairs, storedRows);
  return {
    rows: storedRows.map(row => linkedPairs.find(pair => pair.stored === row)?.row ?? row),
    outcomes: linkedPairs.map(pair => buildOutcome(pair, language)),
    retainedEdits: pairs.flatMap(({ rowPosition, row, stored }) =>
      hasValues(stored, { ...row, teamId: stored?.teamId, position: stored?.position })
        ? []
        : { ...rowPosition, title: row.teamName, field: 'standing' as const },
    ),
  };
}
