import { z } from 'zod';

import {
  calculatePoints,
  singleStandingRowSchema,
  type SingleStandingRow,
  type StandingRow,
} from '@stickside/contract';

import { integerTextSchema } from './integerTextSchema';

export type StandingCountName = 'won' | 'drawn' | 'lost' | 'goalsFor' | 'goalsAgainst';

type StandingRowValues = Pick<SingleStandingRow, 'teamName' | 'teamId'> &
  Record<StandingCountName | 'deductedPoints', string>;

/** An empty field counts as 0. */
const countTextSchema = integerTextSchema.transform(count => count ?? 0);

/** Parses the typed values to a row whose name and club team are not among `otherRows`. */
export function createStandingRowSchema(
  otherRows: readonly StandingRow[],
): z.ZodType<SingleStandingRow, StandingRowValues> {
  const { shape } = singleStandingRowSchema;
  return z.object({
    teamName: shape.teamName.refine(
      name => otherRows.every(row => row.teamName.toLowerCase() !== name.toLowerCase()),
      'duplicate',
    ),
    teamId: shape.teamId.refine(
      id => !id || otherRows.every(row => row.teamId !== id),
      'duplicate',
    ),
    won: countTextSchema.pipe(shape.won),
    drawn: countTextSchema.pipe(shape.drawn),
    lost: countTextSchema.pipe(shape.lost),
    goalsFor: countTextSchema.pipe(shape.goalsFor),
    goalsAgainst: countTextSchema.pipe(shape.goalsAgainst),
    deductedPoints: countTextSchema.pipe(shape.deductedPoints.unwrap()),
  });
}

/** The form edits the deduction instead of the points, so a new win keeps an earlier deduction. */
export function getStandingRowValues(row: StandingRow | undefined): StandingRowValues {
  const formatCount = (count = 0): string => (count === 0 ? '' : String(count));
  return {
    teamName: row?.teamName ?? '',
    teamId: row?.teamId ?? null,
    won: formatCount(row?.won),
    drawn: formatCount(row?.drawn),
    lost: formatCount(row?.lost),
    goalsFor: formatCount(row?.goalsFor),
    goalsAgainst: formatCount(row?.goalsAgainst),
    deductedPoints: formatCount(row && calculatePoints(row) - row.points),
  };
}
