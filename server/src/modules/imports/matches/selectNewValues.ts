import { formatScore, type Score } from '../fixtures/readResult';
import { hasNewValue } from './importedValues';
import type { ImportedValues, MatchEntry, RowSchedule } from './MatchEntry';
import type { StoredMatch } from './matchQueries';
import { hasSwappedTeams } from './mergeMatch';

/** Whether the row changes one of `names` since the previous import. */
type ChangePredicate = (...names: (keyof ImportedValues)[]) => boolean;

function selectSchedule(
  { date, time, endTime }: MatchEntry,
  stored: StoredMatch,
  isNew: ChangePredicate,
): RowSchedule {
  const hasSameStart = date === stored.date && time === stored.time;
  return isNew('date', 'time') || (hasSameStart && isNew('endTime'))
    ? { date, time, endTime }
    : { date: stored.date, time: undefined, endTime: undefined };
}

/**
 * A file restores only a match that a file cancelled. It does not cancel a match that got a score
 * or another day in the app.
 */
function selectIsCancelled(
  { isCancelled, date }: MatchEntry,
  stored: StoredMatch,
  isNew: ChangePredicate,
): boolean | undefined {
  if (!isCancelled) return stored.imported?.isCancelled ? isCancelled : undefined;
  if (stored.status === 'played' && formatScore(stored) !== stored.imported?.score)
    return undefined;
  return isNew('date') || (isNew('isCancelled') && date === stored.date) || undefined;
}

function swapScore({ scoreHome, scoreAway }: Score | StoredMatch): Score | undefined {
  if (scoreHome === null || scoreAway === null) return undefined;
  return { scoreHome: scoreAway, scoreAway: scoreHome };
}

/** Each team keeps its goals when the file or the app has swapped the sides. */
function selectScore(
  entry: MatchEntry,
  stored: StoredMatch,
  isNew: ChangePredicate,
): Score | undefined {
  const { score } = entry;
  const isSwapped = hasSwappedTeams(entry, stored);
  if (isSwapped && isNew('homeKey', 'awayKey')) return score ?? swapScore(stored);
  if (!score || !isNew('score')) return undefined;
  return isSwapped ? swapScore(score) : score;
}

/**
 * Returns `entry` without the values that the previous import already gave for `stored`. Those have
 * been applied once, and applying them again would undo what was edited in the app since.
 */
export function selectNewValues(entry: MatchEntry, stored: StoredMatch): MatchEntry {
  const isNew: ChangePredicate = (...names) =>
    hasNewValue(entry.imported, stored.imported, ...names);
  const { home, away } = isNew('homeKey', 'awayKey') ? entry : stored;
  return {
    ...entry,
    ...selectSchedule(entry, stored, isNew),
    ...(!isNew('locationKey', 'pitchKey') && { locationName: undefined, pitchName: undefined }),
    home,
    away,
    clubSides: entry.clubSides.filter(
      ({ teamId }) =>
        (teamId === home.teamId || teamId === away.teamId) &&
        isNew(teamId === entry.home.teamId ? 'homeCodes' : 'awayCodes'),
    ),
    address: isNew('locationKey', 'addressKey') ? entry.address : undefined,
    refereeCodes: isNew('refereeCodes') ? entry.refereeCodes : undefined,
    score: selectScore(entry, stored, isNew),
    isCancelled: selectIsCancelled(entry, stored, isNew),
    isPractice: isNew('isPractice') ? entry.isPractice : undefined,
  };
}
