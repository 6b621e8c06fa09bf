import moment from 'moment';
import { expect, it } from 'vitest';

import {
  buildAttendanceEntry,
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';

import { describeAgendaItem } from './describeAgendaItem';

const context = {
  language: 'en' as const,
  isShared: false,
  getLocalMoment: (instant: string) => moment(instant),
  member: { ...memberFixture, children: [childFixture] },
};

const meetAt = getLocalInstant('2027-03-12T09:30');

const location = {
  id: createFixtureId(),
  name: 'Sportpark Duinrand',
  address: 'Duinweg 12',
  lat: null,
  lng: null,
  subLocations: [{ id: createFixtureId(), name: 'Pitch 2' }],
};

it.each([
  ['Training Dames 2', buildTrainingItem()],
  ['Duinrand D2 – Zwaluwen D3', buildMatchItem()],
  ['Fish & chips · Dames 2', buildTrainingItem({ itemType: 'event', title: 'Fish & chips' })],
  [
    'Training Dames 2 (Fleur)',
    buildTrainingItem({
      attendance: [buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name })],
    }),
  ],
  [
    'Fleur referees: Duinrand D2 – Zwaluwen D3',
    buildMatchItem({ duties: [{ type: 'referee', memberId: childFixture.id }] }),
  ],
  [
    'Cancelled: You referee: Duinrand D2 – Zwaluwen D3',
    buildMatchItem({
      status: 'cancelled',
      duties: [{ type: 'referee', memberId: memberFixture.id }],
    }),
  ],
])('builds the title "%s"', (expectedTitle, item) => {
  expect(describeAgendaItem(item, context).title).toBe(expectedTitle);
});

it('uses the name and address as the location', () => {
  const item = buildMatchItem({ locations: [location] });

  expect(describeAgendaItem(item, context).location).toBe('Sportpark Duinrand, Duinweg 12');
});

it("lists the meeting time, the family's duties and the pitch in the notes", () => {
  const item = buildMatchItem({
    meetAt,
    locations: [location],
    duties: [
      { type: 'task', memberId: memberFixture.id, title: 'Driver' },
      { type: 'task', memberId: childFixture.id, title: 'Fruit' },
    ],
  });

  expect(describeAgendaItem(item, context).notes).toBe(
    'Meet 09:30\nYou: Driver\nFleur: Fruit\nSportpark Duinrand: Pitch 2',
  );
});

it("omits the team's meeting time for a referee", () => {
  const item = buildMatchItem({
    meetAt,
    team: { id: createFixtureId(), name: 'JO16-1' },
    attendance: [],
    duties: [{ type: 'referee', memberId: memberFixture.id }],
  });

  expect(describeAgendaItem(item, context).notes).toBe('You referee');
});

it('notes that the time of a date-only match is to be announced', () => {
  const item = buildMatchItem({ isTimeKnown: false });

  expect(describeAgendaItem(item, context).notes).toBe('Time to be announced');
});

it('replaces the meeting time of a cancelled match with the reason', () => {
  const item = buildMatchItem({ meetAt, status: 'cancelled', cancelReason: 'Frost' });

  expect(describeAgendaItem(item, context).notes).toBe('Frost');
});

it.each([
  ['Sanne: meet 09:30\nFleur: meet Thursday 22:00', getLocalInstant('2027-03-11T22:00')],
  ['Sanne: meet 09:30', undefined],
  ['Meet 09:30', meetAt],
])('writes the notes %j for a family on both sides', (expectedNotes, childMeetAt) => {
  const childEntry = buildAttendanceEntry({
    memberId: childFixture.id,
    name: childFixture.name,
    teamId: createFixtureId(),
  });
  const attendance = [
    { ...buildAttendanceEntry(), meetAt },
    { ...childEntry, meetAt: childMeetAt },
  ];
  const item = buildMatchItem({
    startsAt: getLocalInstant('2027-03-12T10:15'),
    meetAt,
    attendance,
  });

  expect(describeAgendaItem(item, context).notes).toBe(expectedNotes);
});

it('names the member when `isShared` is true', () => {
  const item = buildMatchItem({
    duties: [
      { type: 'referee', memberId: memberFixture.id },
      { type: 'task', memberId: memberFixture.id, title: 'Driver' },
    ],
  });

  expect(describeAgendaItem(item, { ...context, isShared: true }).notes).toBe(
    'Sanne referees\nSanne: Driver',
  );
});
