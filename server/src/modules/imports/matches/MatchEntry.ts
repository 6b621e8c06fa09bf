import type { Selectable } from 'kysely';

import type { ImportedMatches } from '../../../db/tables';
import type { LocalDateTime } from '../fixtures/dateParsers';
import type { FixtureResult } from '../fixtures/readResult';
import type { ImportRow } from '../table/ImportRow';
import type { MatchField } from './matchFormat';
import type { RowSides } from './readMatchSides';

/** A row in the form that is stored for comparison with the next file. An empty cell is null. */
export type ImportedValues = Omit<Selectable<ImportedMatches>, 'clubId' | 'matchId'>;

export interface RowSchedule extends LocalDateTime {
  endTime?: string;
}

/** A match as one row describes it. An empty cell is `undefined` or an empty list. */
export interface MatchValues extends RowSides, RowSchedule, FixtureResult {
  matchNumber?: string;
  locationName?: string;
  address?: string;
  pitchName?: string;
  refereeNames: string[];
  /** The codes of the club's own sides. */
  clubSides: { teamId: string; codes: string[] }[];
  refereeCodes?: string[];
  isCancelled?: boolean;
  isPractice?: boolean;
}

export interface MatchEntry extends MatchValues {
  row: ImportRow<MatchField>;
  imported: ImportedValues;
}
