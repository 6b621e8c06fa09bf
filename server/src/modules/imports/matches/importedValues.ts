import { isDeepStrictEqual } from 'node:util';

import { createTextKey } from '../../../textKeys';
import { formatScore } from '../fixtures/readResult';
import type { ImportedValues, MatchValues } from './MatchEntry';
import type { MatchSide } from './readMatchSides';
import type { RefereeResolver } from './RefereeResolver';

export function buildImportedValues(
  values: MatchValues,
  referees: RefereeResolver,
): ImportedValues {
  const createKey = (text?: string): string | null => (text ? createTextKey(text) : null);
  const findCodes = ({ teamId }: MatchSide): string[] | null =>
    values.clubSides.find(side => side.teamId === teamId)?.codes ?? null;
  return {
    homeKey: values.homeKey,
    awayKey: values.awayKey,
    date: values.date,
    time: values.time ?? null,
    endTime: values.endTime ?? null,
    locationKey: createKey(values.locationName),
    pitchKey: createKey(values.pitchName),
    addressKey: createKey(values.address),
    homeCodes: findCodes(values.home),
    awayCodes: findCodes(values.away),
    refereeCodes: values.refereeCodes ?? null,
    refereeHashes:
      values.refereeNames.length > 0 ? values.refereeNames.map(referees.hashName) : null,
    score: values.score ? formatScore(values.score) : null,
    hasPlaceholderScore: false,
    isCancelled: values.isCancelled ?? null,
    isPractice: values.isPractice ?? null,
  };
}

/** Whether `values` has one of `names`, and it differs from that in `previous`. */
export function hasNewValue(
  values: ImportedValues,
  previous: ImportedValues | undefined,
  ...names: (keyof ImportedValues)[]
): boolean {
  return names.some(
    name => values[name] !== null && !isDeepStrictEqual(values[name], previous?.[name]),
  );
}

/** An empty cell keeps the previous value, unless that belonged to another day or location. */
export function mergeImportedValues(
  values: ImportedValues,
  previous: ImportedValues | undefined,
): ImportedValues {
  if (!previous) return values;
  return {
    ...previous,
    ...(hasNewValue(values, previous, 'date') && { time: null, endTime: null, isCancelled: null }),
    ...(hasNewValue(values, previous, 'locationKey') && { pitchKey: null, addressKey: null }),
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
  };
}
