import { buildAttendanceEntry, buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import { childFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import type { AgendaItem } from '@stickside/contract';

import { findOverlaps } from './agenda';

function buildItem(startTime: string, endTime: string, overrides?: Partial<AgendaItem>) {
  return buildTrainingItem({
    startsAt: `2027-03-13T${startTime}:00Z`,
    endsAt: `2027-03-13T${endTime}:00Z`,
    ...overrides,
  });
}

describe('findOverlaps', () => {
  it('flags a long activity and each one inside it', () => {
    const items = [
      buildItem('09:00', '18:00'),
      buildItem('10:00', '11:00'),
      buildItem('15:00', '16:00'),
    ];

    expect([...findOverlaps(items).keys()]).toEqual(items.map(item => item.id));
  });

  it('flags a duty that overlaps an activity', () => {
    const duty = buildItem('10:30', '12:00', {
      attendance: [],
      duties: [{ type: 'referee', memberId: memberFixture.id }],
    });

    expect(findOverlaps([buildItem('10:00', '11:00'), duty]).size).toBe(2);
  });

  it.each([
    ['starts when the first ends', buildItem('11:00', '12:00')],
    ['is cancelled', buildItem('10:30', '12:00', { status: 'cancelled' })],
    ['has isTimeKnown false', buildItem('10:30', '12:00', { isTimeKnown: false })],
    [
      'was declined',
      buildItem('10:30', '12:00', { attendance: [buildAttendanceEntry({ state: 'absent' })] }),
    ],
    [
      "is another person's",
      buildItem('10:30', '12:00', {
        attendance: [buildAttendanceEntry({ memberId: childFixture.id })],
      }),
    ],
  ])('flags nothing when the second activity %s', (_condition, secondItem) => {
    expect(findOverlaps([buildItem('10:00', '11:00'), secondItem]).size).toBe(0);
  });
});
