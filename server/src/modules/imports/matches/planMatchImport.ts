import { isDeepStrictEqual } from 'node:util';

import type { MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { createPlaceholderPredicate } from '../fixtures/createPlaceholderPredicate';
import type { ImportPlan } from '../ImportPlan';
import { loadTeamDirectory } from '../loadTeamDirectory';
import type { ImportTable } from '../table/buildTable';
import { buildMatchOutcome, type MatchOutcome } from './buildMatchOutcome';
import { saveImportedMatches, type ImportedMatch } from './importedMatchQueries';
import { mergeImportedValues } from './importedValues';
import { LocationResolver } from './LocationResolver';
import type { MatchEntry } from './MatchEntry';
import type { MatchField } from './matchFormat';
import { pairMatches } from './pairMatches';
import { readMatchEntries } from './readMatchEntries';
import { listTeamNames } from './readMatchSides';
import { RefereeResolver } from './RefereeResolver';
import { saveMatches } from './saveMatches';

function removePlaceholderScore(entry: MatchEntry): MatchEntry {
  const imported = { ...entry.imported, score: null, hasPlaceholderScore: true };
  return { ...entry, imported, score: undefined };
}

function listChangedImports(outcomes: MatchOutcome[]): ImportedMatch[] {
  return outcomes.flatMap(({ entry, stored, columns }) => {
    const values = mergeImportedValues(entry.imported, stored?.imported);
    return isDeepStrictEqual(values, stored?.imported) ? [] : { matchId: columns.id, values };
  });
}

export async function planMatchImport(
  context: MemberContext<Transaction>,
  { rows }: ImportTable<MatchField>,
): Promise<ImportPlan> {
  const directory = await loadTeamDirectory(context, rows.flatMap(listTeamNames));
  const locations = await LocationResolver.load(context);
  const referees = await RefereeResolver.load(context);
  const lookups = { directory, locations, referees, timeZone: context.club.timeZone };
  const entries = readMatchEntries(rows, context.club, directory, referees);
  const isPlaceholder = createPlaceholderPredicate(context, entries);

  const outcomes = (await pairMatches(context, entries, lookups)).map(({ entry, stored }) => {
    const hasPlaceholder = isPlaceholder(entry, stored?.imported?.hasPlaceholderScore);
    return buildMatchOutcome(
      { entry: hasPlaceholder ? removePlaceholderScore(entry) : entry, stored },
      lookups,
    );
  });

  return {
    outcomes,
    newLocationNames: locations.newLocations.map(location => locations.getFullName(location)),
    addedAddresses: locations.updatedLocations.map(({ name, address }) => ({
      locationName: name,
      address: address ?? '',
    })),
    retainedEdits: outcomes.flatMap(({ entry, title, retainedFields }) =>
      retainedFields.map(field => ({ ...entry.row.position, title, field })),
    ),
    async save() {
      await locations.saveLocations(context);
      await saveMatches(context, outcomes);
      await saveImportedMatches(context, listChangedImports(outcomes));
    },
  };
}
