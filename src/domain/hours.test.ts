import { calculateOvertime, listRecentMonths } from './hours';

describe('calculateOvertime', () => {
  it.each([
    [6.1, 6, 0.1],
    [6, 6, 0],
    [2, 6, 0],
  ])('returns for %d of %d hours %d', (hours, contractHours, expectedHours) => {
    expect(calculateOvertime(hours, contractHours)).toBe(expectedHours);
  });
});

describe('listRecentMonths', () => {
  it('returns consecutive months from the 31st, across a year boundary', () => {
    expect(listRecentMonths('2027-03-31', 4)).toEqual(['2027-03', '2027-02', '2027-01', '2026-12']);
  });
});
