import type { ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { getSeasonState, type PlayerSeason, type SeasonActivity } from '@stickside/contract';
import { AttendanceMark } from '@ui/shared/attendance/AttendanceButton';
import { Typography } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';

import type { GridLayout } from '../hooks/useGridLayout';

interface DateColumnsProps {
  players: PlayerSeason[];
  activities: SeasonActivity[];
  layout: GridLayout;
  /** The columns cover the middle of each player's row, so they repeat its action. */
  onPressPlayer: (player: PlayerSeason) => void;
}

/**
 * A scrolling column of marks for each activity, over the rows of the grid. It opens at the latest.
 * Screen readers get these states from a player's row, which leads to a list of them.
 */
export function DateColumns({
  players,
  activities,
  layout,
  onPressPlayer,
}: DateColumnsProps): ReactNode {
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
            {players.map(player => {
              const state = getSeasonState(player.states, index);
              return (
                <Pressable
                  key={player.memberId}
                  accessible={false}
                  tabIndex={-1}
                  onPress={() => onPressPlayer(player)}
                  style={cellStyle}
                >
                  {state && <AttendanceMark state={state} />}
                </Pressable>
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
