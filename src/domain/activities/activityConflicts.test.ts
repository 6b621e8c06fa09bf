import { buildAttendanceEntry, buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { buildTrainingDetail } from '@dev/fakeServer/fixtures/planning';
import { activitySummarySchema, type AgendaItem } from '@stickside/contract';

import { hasConflict } from './activityConflicts';

const match = buildMatchItem();

describe('hasConflict', () => {
  it.each<Partial<AgendaItem>>([
    { status: 'cancelled' },
    { scoreHome: 2 },
    { meetAt: '2027-03-12T17:00:00Z' },
    { trainers: [{ id: 'trainer', name: 'Bram Kok' }] },
    { attendance: [buildAttendanceEntry({ state: 'absent' })] },
    { attendanceCounts: { present: 2, absent: 0, unknown: 10 } },
  ])('returns true for a copy with %j', changes => {
    expect(hasConflict(match, { ...match, ...changes })).toBe(true);
  });

  it("returns false for a detail and a list's copy of it", () => {
    const detail = buildTrainingDetail();

    expect(hasConflict(detail, activitySummarySchema.parse(detail))).toBe(false);
  });

  it('returns false for the two sides of an internal match', () => {
    const otherSide = {
      ...match,
      team: { id: 'other', name: 'Dames 3' },
      meetAt: '2027-03-12T17:00:00Z',
      attendanceCounts: undefined,
    };

    expect(hasConflict(match, otherSide)).toBe(false);
  });
});
