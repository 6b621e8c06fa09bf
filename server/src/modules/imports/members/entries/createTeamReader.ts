import { randomUUID } from 'node:crypto';

import type { Language } from '@stickside/contract';

import type { ClubContext } from '../../../../context';
import { loadTeamDirectory, type ClubTeam, type TeamOption } from '../../loadTeamDirectory';
import { resolveTeamName } from '../../questions/resolveTeamName';
import type { ImportTable } from '../../table/buildTable';
import { createListParser, parseName } from '../../table/cellParsers';
import type { ImportRow } from '../../table/ImportRow';
import { valueRules } from '../../table/valueRules';
import type { MemberField } from '../memberFormat';
import { createCategoryInferrer } from './inferCategory';

type Row = ImportRow<MemberField>;

export interface ListedTeam extends ClubTeam {
  isNew?: boolean;
}

export type TeamReader = (row: Row) => { teams: ListedTeam[]; isResolved: boolean };

const maxTeamsPerRow = 10;
const separatorPattern = /[,;\n]/;
const parseTeamNames = createListParser(separatorPattern, parseName, maxTeamsPerRow);

/** Remembered for each imported name. It selects no option, so the name of a deleted team gets a question. */
const importedNameMarker: TeamOption = { kind: 'import' };

/** Returns a function that reads a row's teams from its team column, or else from its sheet's name. */
export async function createTeamReader(
  context: ClubContext,
  { rows, sheetCount, questions }: ImportTable<MemberField>,
  language: Language,
): Promise<TeamReader> {
  const cellTexts = new Set(rows.map(row => row.getText('team') || (row.sheetName ?? '')));
  const directory = await loadTeamDirectory(
    context,
    [...cellTexts].flatMap(text => text.split(separatorPattern)),
  );
  const inferCategory = createCategoryInferrer(
    directory.teams.map(({ name, category }) => ({ key: directory.createKey(name), category })),
    language,
  );
  const newTeamsByKey = new Map<string, ListedTeam>();

  /** An unknown name is a new team, unless it resembles a stored one or `isTeamName` is false. */
  function resolveName(row: Row, name: string, isTeamName: boolean): TeamOption | undefined {
    const key = directory.createKey(name);
    const hasAnswer = questions.hasAnswer({ type: 'teamName', key });
    const isNewName = isTeamName && !hasAnswer && directory.findSimilarTeams(name).length === 0;
    const option = resolveTeamName(row, directory, {
      name,
      field: 'team',
      otherOptions: [{ kind: 'new' }, { kind: 'none' }],
      defaultOption: isNewName ? { kind: 'new' } : undefined,
    });
    if (!hasAnswer && (option?.kind === 'new' || directory.findTeams(name).length === 1)) {
      questions.rememberAnswer({ type: 'teamName', key }, importedNameMarker);
    }
    if (option?.kind !== 'new') return option;
    const team = newTeamsByKey.get(key) ?? {
      id: randomUUID(),
      name,
      category: row.read('category', parseName) ?? inferCategory(key),
      isNew: true,
    };
    newTeamsByKey.set(key, team);
    return { ...option, team };
  }

  function resolveSheetName(row: Row): (TeamOption | undefined)[] {
    const name = row.sheetName?.trim();
    if (!name) return [];
    const isTeamName = valueRules.teamName.test(name) || directory.findTeams(name).length > 0;
    return isTeamName || sheetCount > 1 ? [resolveName(row, name, isTeamName)] : [];
  }

  return row => {
    const options = row.hasColumn('team')
      ? (row.read('team', parseTeamNames) ?? []).map(name => resolveName(row, name, true))
      : resolveSheetName(row);
    return {
      teams: options.flatMap(option => option?.team ?? []),
      isResolved: options.every(Boolean),
    };
  };
}
