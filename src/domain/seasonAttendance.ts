import {
  calculateSeasonTotals,
  getPresentPercentage,
  type PlayerSeason,
  type SeasonTotals,
} from '@stickside/contract';

export function sumSeasonTotals(players: readonly SeasonTotals[]): SeasonTotals {
  return {
    presentCount: players.reduce((sum, player) => sum + player.presentCount, 0),
    activityCount: players.reduce((sum, player) => sum + player.activityCount, 0),
  };
}

/** Returns the percentage present among the `players` for whom the activity at `index` counts. */
export function getActivityPercentage(players: readonly PlayerSeason[], index: number): number {
  const codes = players.map(({ states }) => states.charAt(index));
  return getPresentPercentage(calculateSeasonTotals(codes)) ?? 0;
}

/** Highest percentage first, and players without one last. Equal ones keep their order. */
export function sortByPercentage(players: readonly PlayerSeason[]): PlayerSeason[] {
  const getSortKey = (player: PlayerSeason): number => getPresentPercentage(player) ?? -1;
  return [...players].sort((first, second) => getSortKey(second) - getSortKey(first));
}

/**
 * Returns the index of the first of each month's `dates`, which are ascending. It omits an index
 * that is less than `minDistance` before the next one, or before `slotCount`.
 */
export function listMonthLabelIndexes(
  dates: readonly string[],
  slotCount: number,
  minDistance: number,
): number[] {
  const months = dates.map(date => date.slice(0, 'YYYY-MM'.length));
  return months.reduceRight<number[]>((indexes, month, index) => {
    const hasSpace = (indexes[0] ?? slotCount) - index >= minDistance;
    return month !== months[index - 1] && hasSpace ? [index, ...indexes] : indexes;
  }, []);
}
