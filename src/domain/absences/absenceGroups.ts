import { groupBy, type AbsencePeriod } from '@stickside/contract';

/** The periods of several family members that have the same dates and reason. */
export interface AbsenceGroup extends Omit<AbsencePeriod, 'memberId'> {
  ids: string[];
  memberIds: string[];
}

export function groupAbsencePeriods(periods: AbsencePeriod[]): AbsenceGroup[] {
  const groups = groupBy(periods, ({ startDate, endDate, reason }) =>
    [startDate, endDate, reason].join(),
  );
  return [...groups.values()].map(group => ({
    ...group[0],
    ids: group.map(period => period.id),
    memberIds: group.map(period => period.memberId),
  }));
}
