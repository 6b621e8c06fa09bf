import { planCalendarSync } from './planCalendarSync';

const rangeStart = '2027-03-11T00:00:00.000Z';

const entry = {
  itemId: 'match-1',
  title: 'Duinrand D2 – Zwaluwen D3',
  startsAt: '2027-03-14T11:45:00.000Z',
  endsAt: '2027-03-14T13:15:00.000Z',
  isAllDay: false,
  location: 'Sportpark Duinrand',
  notes: 'Meet 11:00',
};

const event = { ...entry, eventId: 'event-1' };
const pastEvent = { ...event, startsAt: '2027-03-10T22:30:00.000Z', endsAt: rangeStart };
const emptyPlan = { creations: [], updates: [], removedEventIds: [] };
const updatePlan = { ...emptyPlan, updates: [{ eventId: 'event-1', entry }] };

it('creates an entry that has no event', () => {
  expect(planCalendarSync([entry], [], rangeStart)).toEqual({ ...emptyPlan, creations: [entry] });
});

it('plans nothing when the event equals its entry', () => {
  expect(planCalendarSync([entry], [event], rangeStart)).toEqual(emptyPlan);
});

it.each([
  { title: 'Other' },
  { startsAt: '2027-03-14T11:00:00.000Z' },
  { endsAt: '2027-03-14T14:00:00.000Z' },
  { isAllDay: true },
  { location: '' },
  { notes: '' },
])('updates an event that differs in %j', difference => {
  expect(planCalendarSync([entry], [{ ...event, ...difference }], rangeStart)).toEqual(updatePlan);
});

it('removes an event whose item was deleted', () => {
  expect(planCalendarSync([], [event], rangeStart)).toEqual({
    ...emptyPlan,
    removedEventIds: ['event-1'],
  });
});

it('removes the duplicates of an event', () => {
  const plan = planCalendarSync([entry], [event, { ...event, eventId: 'event-2' }], rangeStart);

  expect(plan).toEqual({ ...emptyPlan, removedEventIds: ['event-2'] });
});

it('keeps a past event', () => {
  expect(planCalendarSync([], [pastEvent], rangeStart)).toEqual(emptyPlan);
});

it('moves the past event of a postponed match', () => {
  expect(planCalendarSync([entry], [pastEvent], rangeStart)).toEqual(updatePlan);
});
