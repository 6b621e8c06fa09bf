import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { StandingRow } from '@stickside/contract';
import { Typography } from '@ui/shared/components';

const columnWidths = {
  position: 22,
  played: 21,
  won: 21,
  drawn: 21,
  lost: 21,
  goals: 50,
  goalDifference: 40,
  points: 32,
};
export type StandingColumn = keyof typeof columnWidths;

/** The largest text scale at which the columns with details fit 320 pt. */
const maxCellScale = 1.4;

const cellTextProps = {
  header: { variant: 'label', color: 'textMuted' },
  value: { variant: 'caption' },
  points: { weight: 'extraBold' },
} as const;

export function useCellScale(): number {
  return Math.min(useWindowDimensions().fontScale, maxCellScale);
}

export function formatStandingValue(row: StandingRow, column: StandingColumn): string {
  if (column === 'goals') return `${row.goalsFor}–${row.goalsAgainst}`;
  const value = column === 'goalDifference' ? row.goalsFor - row.goalsAgainst : row[column];
  if (value < 0) return `−${-value}`;
  return column === 'goalDifference' && value > 0 ? `+${value}` : String(value);
}

/** Without `row` it is the column's header. */
export function StandingCell({
  column,
  row,
}: {
  column: StandingColumn;
  row?: StandingRow;
}): ReactNode {
  const { t } = useTranslation();
  const minWidth = columnWidths[column] * useCellScale();
  const valueKind = column === 'points' ? 'points' : 'value';
  return (
    <Typography
      {...cellTextProps[row ? valueKind : 'header']}
      align="center"
      maxFontSizeMultiplier={maxCellScale}
      style={{ minWidth }}
    >
      {row ? formatStandingValue(row, column) : t(`standings.abbreviations.${column}`)}
    </Typography>
  );
}
