import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getSeasonState, type PlayerSeason, type SeasonActivity } from '@stickside/contract';
import { AttendanceMark } from '@ui/shared/attendance/AttendanceButton';
import { Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';

import type { GridLayout } from '../hooks/useGridLayout';

interface DateColumnsProps {
  players: PlayerSeason[];
  activities: SeasonActivity[];
  layout: GridLayout;
}

/**
 * A scrolling column of marks for each activity, over the rows of the grid. It opens at the latest.
 * Screen readers get these states from a player's row, which leads to a list of them.
 */
export function DateColumns({ players, activities, layout }: DateColumnsProps): ReactNode {
  const { formatPattern } = useFormatters();
  const { rowHeight, dateWidth, totalWidth, visibleDateCount } = layout;
  const cellStyle = [styles.cell, { width: dateWidth, height: rowHeight }];
  return (
    <View
      aria-hidden
      style={[styles.overlay, { right: totalWidth, width: visibleDateCount * dateWidth }]}
    >
      <FlatList
        horizontal
        inverted
        data={activities.map((activity, index) => ({ ...activity, index })).reverse()}
        getItemLayout={(_data, index) => ({ index, length: dateWidth, offset: index * dateWidth })}
        initialNumToRender={visibleDateCount}
        windowSize={5}
        snapToInterval={dateWidth}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: { date, index } }) => (
          <View>
            <View style={cellStyle}>
              {['D', 'MMM'].map(pattern => (
                <Typography key={pattern} variant="label" weight="medium" color="textMuted">
                  {formatPattern(date, pattern)}
                </Typography>
              ))}
            </View>
            {players.map(({ memberId, states }) => {
              const state = getSeasonState(states, index);
              return (
                <View key={memberId} style={cellStyle}>
                  {state && <AttendanceMark state={state} />}
                </View>
              );
            })}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0 },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
