import moment from 'moment';

/** Returns the hours above `contractHours`, rounded to the two decimals that an entry has. */
export function calculateOvertime(hours: number, contractHours: number): number {
  return Math.max(0, Math.round((hours - contractHours) * 100) / 100);
}

/** Returns the month of `today` and those before it as `YYYY-MM`, newest first. */
export function listRecentMonths(today: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_value, index) =>
    moment(today).subtract(index, 'months').format('YYYY-MM'),
  );
}
