import type { ChangeContext } from '../../../context';
import { getLocalDate } from '../../../localDates';
import type { ImportPlan } from '../ImportPlan';
import { loadTeamDirectory } from '../loadTeamDirectory';
import type { ImportTable } from '../table/buildTable';
import { buildMatchOutcome } from './buildMatchOutcome';
import { getSeasonYear, identifyMatches } from './identifyMatches';
import { loadRefereeResolver } from './loadRefereeResolver';
import { LocationResolver } from './LocationResolver';
import type { MatchField } from './matchFormat';
import { listStoredMatches, type StoredMatch } from './matchQueries';
import { hasSameTeams, mergeMatch } from './mergeMatch';
import { readMatchEntries, type MatchEntry } from './readMatchEntries';
import { saveMatches } from './saveMatches';

const unqualifiedTeamKeyPattern = /^[a-z]{1,2}\d[\d ]*$/;

/** Whether the update would overwrite an earlier result, or remove one of the club's teams. */
function isOtherMatch(entry: MatchEntry, stored: StoredMatch, today: string): boolean {
  if (stored.status === 'played') {
    if (entry.date !== stored.date && entry.date > today) return true;
    return !hasSameTeams(entry, stored) || getSeasonYear(entry.date) !== getSeasonYear(stored.date);
  }
  return [stored.teamId, stored.opponentTeamId].some(
    teamId => teamId !== null && teamId !== entry.home.teamId && teamId !== entry.away.teamId,
  );
}

/**
 * A match without a team of the club needs a member as referee. A name without a club, such as
 * "MO14-9", is `unknownTeam` even with `hasMemberReferee`.
 */
function validateClubTeam({ row, home, away }: MatchEntry, hasMemberReferee: boolean): void {
  if (home.teamId || away.teamId) return;
  if (unqualifiedTeamKeyPattern.test(away.key)) row.addError('awayTeam', 'unknownTeam');
  else if (unqualifiedTeamKeyPattern.test(home.key)) row.addError('homeTeam', 'unknownTeam');
  else if (!hasMemberReferee) row.addTextError(`${home.name} – ${away.name}`, 'unknownTeam');
}

export async function planMatchImport(
  context: ChangeContext,
  table: ImportTable<MatchField>,
): Promise<ImportPlan> {
  const { timeZone } = context.club;
  const today = getLocalDate(context.now, timeZone);
  const directory = await loadTeamDirectory(context);
  const locations = await LocationResolver.load(context);
  const resolveReferees = await loadRefereeResolver(context);
  const entries = readMatchEntries(table.rows, directory, timeZone);
  const storedByEntry = identifyMatches(entries, await listStoredMatches(context, directory));

  const outcomes = entries.flatMap(entry => {
    const { row } = entry;
    const stored = storedByEntry.get(entry);
    const { refereeMemberIds, refereeNames } = resolveReferees(entry.refereeNames, stored);
    validateClubTeam(entry, refereeMemberIds.length > 0);
    if (!row.hasErrors && stored && isOtherMatch(entry, stored, today)) {
      row.addError('matchNumber', 'matchNumberInUse');
    }
    if (row.hasErrors) return [];
    return buildMatchOutcome({
      entry,
      stored,
      refereeMemberIds,
      columns: { ...mergeMatch(entry, stored, timeZone), refereeNames },
      locationIds: locations.resolveIds(entry, stored?.locationIds ?? []),
    });
  });

  return {
    outcomes,
    newLocationNames: locations.newLocations.map(location => locations.getFullName(location)),
    save: () => saveMatches(context, outcomes, locations.newLocations),
  };
}
