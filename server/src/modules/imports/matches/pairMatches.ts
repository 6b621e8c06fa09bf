import type { ClubContext } from '../../../context';
import { getLocalDate } from '../../../localDates';
import { createSeasonFilter } from '../fixtures/createSeasonFilter';
import type { TeamDirectory } from '../loadTeamDirectory';
import { identifyMatches } from './identifyMatches';
import { listImportedMatches } from './importedMatchQueries';
import type { LocationResolver } from './LocationResolver';
import type { MatchEntry } from './MatchEntry';
import { listStoredMatches, type StoredMatch } from './matchQueries';
import {
  askOtherClubs,
  createDeletedMatchQuestion,
  createSameMatchQuestion,
  type MatchOption,
} from './matchQuestions';
import { hasSameTeams } from './mergeMatch';
import type { RefereeResolver } from './RefereeResolver';
import { selectNewValues } from './selectNewValues';

export interface MatchLookups {
  directory: TeamDirectory;
  locations: LocationResolver;
  referees: RefereeResolver;
  timeZone: string;
}

/** A row, and its stored match unless it is new. */
export interface MatchPair {
  entry: MatchEntry;
  stored: StoredMatch | undefined;
}

/** Whether the update would overwrite an earlier result, or remove one of the club's teams. */
function isOtherMatch(entry: MatchEntry, stored: StoredMatch, today: string): boolean {
  if (stored.status === 'played') {
    if (entry.date !== stored.date && entry.date > today) return true;
    return !hasSameTeams(entry, stored);
  }
  return [stored.teamId, stored.opponentTeamId].some(
    teamId => teamId !== null && teamId !== entry.home.teamId && teamId !== entry.away.teamId,
  );
}

/** Returns the entries to import with their stored matches, and asks about those that nothing settles. */
export async function pairMatches(
  context: ClubContext,
  entries: MatchEntry[],
  { directory, locations, referees }: MatchLookups,
): Promise<MatchPair[]> {
  const today = getLocalDate(context.now, context.club.timeZone);
  const importedMatches = await listImportedMatches(context);
  const storedMatches = await listStoredMatches(context, directory, importedMatches);
  const storedByEntry = identifyMatches(entries, storedMatches);
  const storedIds = new Set(storedMatches.map(match => match.id));
  const pairedMatches = new Set(storedByEntry.values());
  const deletedMatches = importedMatches.filter(({ matchId }) => !storedIds.has(matchId));
  const unpairedMatches = storedMatches.filter(match => !pairedMatches.has(match));
  const askDeletedMatch = createDeletedMatchQuestion(context, deletedMatches);
  const askSameMatch = createSameMatchQuestion(context, unpairedMatches, locations);
  const isSeasonImported = createSeasonFilter(
    context,
    entries.map(entry => entry.date),
  );

  function askAboutEntry(entry: MatchEntry): MatchOption | undefined {
    const { row, home, away, date, score, refereeNames } = entry;
    const hasClubTeam = home.teamId !== null || away.teamId !== null;
    if (!hasClubTeam && referees.resolveNames(refereeNames).refereeMemberIds.length === 0)
      return askOtherClubs(entry);
    if (score && date <= today && !isSeasonImported(row, date)) return undefined;
    const option = askDeletedMatch(entry);
    return option?.kind === 'new' ? askSameMatch(entry) : option;
  }

  return entries.flatMap(entry => {
    const stored = storedByEntry.get(entry);
    if (stored && isOtherMatch(selectNewValues(entry, stored), stored, today)) {
      entry.row.addError('matchNumber', 'matchNumberInUse');
      return [];
    }
    if (stored) return { entry, stored };
    const option = askAboutEntry(entry);
    if (option?.kind === 'skip') entry.row.markSkipped('answer');
    return option && option.kind !== 'skip' ? { entry, stored: option.stored } : [];
  });
}
