import type { ImportChangedField } from '@stickside/contract';

import { listChangedFields, type ImportOutcome } from '../ImportPlan';
import type { MatchColumns, StoredMatch } from './matchQueries';
import { hasSameTeams } from './mergeMatch';
import type { MatchEntry } from './readMatchEntries';

/** A row, its stored match if it has one, and the values after the import. */
interface PlannedMatch {
  entry: MatchEntry;
  stored: StoredMatch | undefined;
  columns: MatchColumns;
  locationIds: string[];
  refereeMemberIds: string[];
}

export type MatchOutcome = PlannedMatch & ImportOutcome;

function hasSameItems(first: string[], second: string[] = []): boolean {
  return first.length === second.length && first.every(item => second.includes(item));
}

function listMatchChanges(match: PlannedMatch, stored: StoredMatch): ImportChangedField[] {
  const { entry, columns } = match;
  const hasChanged = (...names: (keyof MatchColumns)[]): boolean =>
    names.some(name => columns[name]?.valueOf() !== stored[name]?.valueOf());
  const hasSameTeamCodes = entry.clubSides.every(({ teamId, codes }) =>
    hasSameItems(codes, stored.clubSides.find(side => side.teamId === teamId)?.codes),
  );
  return listChangedFields({
    matchNumber: hasChanged('matchNumber'),
    teams: !hasSameTeams(entry, stored),
    time: hasChanged('startsAt', 'endsAt', 'isTimeKnown'),
    location: !hasSameItems(match.locationIds, stored.locationIds),
    referees:
      !hasSameItems(match.refereeMemberIds, stored.refereeMemberIds) ||
      !hasSameItems(columns.refereeNames, stored.refereeNames),
    codes: !hasSameTeamCodes || !hasSameItems(columns.refereeCodes, stored.refereeCodes),
    score: hasChanged('scoreHome', 'scoreAway'),
    status: hasChanged('isPractice') || (stored.status === 'cancelled' && hasChanged('status')),
  });
}

export function buildMatchOutcome(match: PlannedMatch): MatchOutcome {
  const { entry, stored, columns } = match;
  const changedFields = stored ? listMatchChanges(match, stored) : [];
  return {
    ...match,
    changedFields,
    isNew: !stored,
    ...entry.row.position,
    title: `${entry.home.name} – ${entry.away.name}`,
    startsAt: columns.startsAt.toISOString(),
    isTimeKnown: columns.isTimeKnown,
    ...(changedFields.includes('time') && {
      previousStartsAt: stored?.startsAt.toISOString(),
      wasTimeKnown: stored?.isTimeKnown,
    }),
  };
}
