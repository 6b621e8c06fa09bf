import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StandingRow } from '@stickside/contract';
import { Card, Inline, Typography } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';
import { useTeamMarker } from '@ui/shared/teams/useTeamMarker';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

import {
  formatStandingValue,
  StandingCell,
  useCellScale,
  type StandingColumn,
} from './StandingCell';

const summaryColumns: StandingColumn[] = ['played', 'goalDifference'];
const detailColumns: StandingColumn[] = ['played', 'won', 'drawn', 'lost', 'goals'];

/** With less than this beside them, the statistics move to a line under the team's name. */
const minTeamNameWidth = 140;

interface TableLineProps {
  name: ReactNode;
  columns: StandingColumn[];
  renderCell: (column: StandingColumn) => ReactNode;
}

/** The header and the rows share this layout, so their columns wrap at the same width. */
function TableLine({ name, columns, renderCell }: TableLineProps): ReactNode {
  const styles = useStyles();
  const flexBasis = minTeamNameWidth * useCellScale();
  return (
    <Inline gap="xs" style={styles.line}>
      {renderCell('position')}
      <View style={styles.middle}>
        <View style={[styles.name, { flexBasis }]}>{name}</View>
        <View style={styles.statistics}>{columns.map(renderCell)}</View>
      </View>
      {renderCell('points')}
    </Inline>
  );
}

function TableRow({ row, columns }: { row: StandingRow; columns: StandingColumn[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const marker = useTeamMarker(row.teamId);
  const describeCell = (column: StandingColumn): string =>
    `${t(`standings.columns.${column}`)} ${formatStandingValue(row, column)}`;
  const labelParts = [
    describeCell('position'),
    marker && t(`common.teamMarkers.${marker}`),
    row.teamName,
    describeCell('points'),
    ...columns.map(describeCell),
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.row, marker === 'personal' && styles.personalRow]}
    >
      <TableLine
        name={<TeamName teamId={row.teamId} name={row.teamName} />}
        columns={columns}
        renderCell={column => <StandingCell key={column} column={column} row={row} />}
      />
    </View>
  );
}

export function StandingsTable({
  rows,
  showsDetails,
}: {
  rows: StandingRow[];
  showsDetails: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const columns = showsDetails ? detailColumns : summaryColumns;
  return (
    <Card>
      <View aria-hidden>
        <TableLine
          name={
            <Typography variant="label" color="textMuted">
              {t('standings.team')}
            </Typography>
          }
          columns={columns}
          renderCell={column => <StandingCell key={column} column={column} />}
        />
      </View>
      <View role="list">
        {rows.map(row => (
          <TableRow key={row.teamName} row={row} columns={columns} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  row: { paddingVertical: spacing.xs, borderTopWidth: 1, borderColor: palette.border },
  personalRow: { backgroundColor: palette.primarySoft },
  line: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  // On a shared line the name takes nearly all free space; on their own line the statistics do.
  name: { paddingEnd: spacing.xs, flexGrow: 100, flexShrink: 1 },
  statistics: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
}));
