import { buildPlayerSeason } from '@dev/fakeServer/fixtures/seasonAttendance';

import { getActivityPercentage, listMonthLabelIndexes } from './seasonAttendance';

describe('getActivityPercentage', () => {
  it('omits the players for whom the activity does not count', () => {
    const players = ['p', 'u', '-'].map(states => buildPlayerSeason('Noor Bakker', states));

    expect(getActivityPercentage(players, 0)).toBe(50);
  });
});

describe('listMonthLabelIndexes', () => {
  const dates = ['2026-08-25', '2026-09-01', '2026-09-08', '2026-10-06'];

  it('returns the first index of each month', () => {
    expect(listMonthLabelIndexes(dates, 4, 1)).toEqual([0, 1, 3]);
  });

  it('omits a month with fewer slots than minDistance', () => {
    expect(listMonthLabelIndexes(dates, 4, 2)).toEqual([1]);
  });
});
