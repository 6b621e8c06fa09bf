import type { ImportChangedField, ImportValueChange } from '@stickside/contract';

import { formatScore } from '../fixtures/readResult';
import { listChangedFields, type ImportOutcome } from '../ImportPlan';
import type { MatchEntry } from './MatchEntry';
import type { MatchColumns, StoredMatch } from './matchQueries';
import { hasSameTeams, mergeMatch } from './mergeMatch';
import type { MatchLookups, MatchPair } from './pairMatches';
import { formatMatchTitle } from './readMatchSides';
import { selectNewValues } from './selectNewValues';

/** `entry` holds only the row's values that apply. The other properties are those after the import. */
export interface MatchOutcome extends MatchPair, ImportOutcome {
  columns: MatchColumns;
  locationIds: string[];
  refereeMemberIds: string[];
  /** The fields that keep an edit from the app, and so differ from the file. */
  retainedFields: ImportChangedField[];
}

/** The values of a match that the preview compares. */
type MatchState = MatchColumns &
  Pick<MatchEntry, 'home' | 'away' | 'clubSides'> &
  Pick<StoredMatch, 'locationIds' | 'refereeMemberIds'>;

function hasSameItems(first: string[], second: string[] = []): boolean {
  return first.length === second.length && first.every(item => second.includes(item));
}

function listDifferences(before: MatchState, after: MatchState): ImportChangedField[] {
  const hasChanged = (...names: (keyof MatchColumns)[]): boolean =>
    names.some(name => after[name]?.valueOf() !== before[name]?.valueOf());
  const hasSameTeamCodes = after.clubSides.every(({ teamId, codes }) =>
    hasSameItems(codes, before.clubSides.find(side => side.teamId === teamId)?.codes),
  );
  return listChangedFields({
    matchNumber: hasChanged('matchNumber'),
    teams: !hasSameTeams(before, after),
    time: hasChanged('startsAt', 'endsAt', 'isTimeKnown'),
    location: !hasSameItems(after.locationIds, before.locationIds),
    referees:
      !hasSameItems(after.refereeMemberIds, before.refereeMemberIds) ||
      !hasSameItems(after.refereeNames, before.refereeNames),
    codes: !hasSameTeamCodes || !hasSameItems(after.refereeCodes, before.refereeCodes),
    score: hasChanged('scoreHome', 'scoreAway'),
    status:
      hasChanged('isPractice') ||
      (before.status === 'cancelled') !== (after.status === 'cancelled'),
  });
}

/** Returns the texts of `match` by field. `status` has only the parts that differ from `otherMatch`. */
function describeMatch(
  match: MatchState,
  otherMatch: MatchState,
  { locations, referees }: MatchLookups,
): Partial<Record<ImportChangedField, (string | null)[]>> {
  const matchType = match.isPractice ? 'practice' : 'league';
  return {
    matchNumber: [match.matchNumber],
    teams: [formatMatchTitle(match)],
    location: locations.listFullNames(match.locationIds),
    referees: referees.listReferees(match).map(referee => referee.name),
    codes: [...match.clubSides.flatMap(side => side.codes), ...match.refereeCodes],
    score: [formatScore(match)],
    status: [
      match.status === otherMatch.status ? null : match.status,
      match.isPractice === otherMatch.isPractice ? null : matchType,
    ],
  };
}

function listValueChanges(
  before: MatchState,
  after: MatchState,
  lookups: MatchLookups,
): ImportValueChange[] {
  return listDifferences(before, after).flatMap(field => {
    const listValues = (match: MatchState, otherMatch: MatchState): { text: string }[] =>
      (describeMatch(match, otherMatch, lookups)[field] ?? []).flatMap(text =>
        text ? { text } : [],
      );
    return field === 'time'
      ? []
      : { field, oldValues: listValues(before, after), newValues: listValues(after, before) };
  });
}

function mergeSides(
  { home, away, clubSides }: MatchEntry,
  stored: StoredMatch,
): Pick<MatchState, 'home' | 'away' | 'clubSides'> {
  const otherSides = stored.clubSides.filter(({ teamId }) =>
    clubSides.every(side => side.teamId !== teamId),
  );
  return { home, away, clubSides: [...clubSides, ...otherSides] };
}

/** Compares `after` with the match that all values of `entry` would give. */
function listRetainedFields(
  entry: MatchEntry,
  stored: StoredMatch,
  after: MatchState,
  { locations, referees, timeZone }: MatchLookups,
): ImportChangedField[] {
  const fields = listDifferences(after, {
    ...mergeMatch(entry, stored, timeZone),
    ...mergeSides(entry, stored),
    ...referees.resolveNames(entry.refereeNames, stored),
    locationIds: after.locationIds,
  });
  return locations.isAtLocation(entry, after.locationIds) ? fields : [...fields, 'location'];
}

/** Merges a row into its match. New locations and addresses are added to `lookups.locations`. */
export function buildMatchOutcome(pair: MatchPair, lookups: MatchLookups): MatchOutcome {
  const { stored } = pair;
  const { locations, referees, timeZone } = lookups;
  const entry = stored ? selectNewValues(pair.entry, stored) : pair.entry;
  const { refereeMemberIds, refereeNames } = referees.mergeNames(entry.refereeNames, stored);
  const columns = { ...mergeMatch(entry, stored, timeZone), refereeNames };
  const locationIds = locations.resolveIds(entry, stored?.locationIds ?? []);
  if (entry.address) locations.addAddress(pair.entry);
  const outcome = {
    ...entry.row.position,
    entry,
    stored,
    columns,
    locationIds,
    refereeMemberIds,
    isNew: !stored,
    title: formatMatchTitle(pair.entry),
    startsAt: columns.startsAt.toISOString(),
    isTimeKnown: columns.isTimeKnown,
  };
  if (!stored) {
    const isCancelled = columns.status === 'cancelled';
    return { ...outcome, isCancelled, changedFields: [], retainedFields: [] };
  }

  const after = { ...columns, ...mergeSides(entry, stored), locationIds, refereeMemberIds };
  const changedFields = listDifferences(stored, after);
  return {
    ...outcome,
    changedFields,
    changes: listValueChanges(stored, after, lookups),
    retainedFields: listRetainedFields(pair.entry, stored, after, lookups),
    ...(changedFields.includes('time') && {
      previousStartsAt: stored.startsAt.toISOString(),
      wasTimeKnown: stored.isTimeKnown,
    }),
  };
}
