import { describe, expect, it } from 'vitest';

import { getActivityChangeType, isMeetingTimeChange } from './activityChanges';

const now = new Date('2027-03-10T12:00:00Z');
const afterEnd = new Date('2027-03-13T11:30:00Z');
const match = {
  itemType: 'match',
  status: 'scheduled',
  isPractice: false,
  localDate: '2027-03-13',
  startsAt: '2027-03-13T10:00:00.000Z',
  endsAt: '2027-03-13T11:30:00.000Z',
  isTimeKnown: true,
  locationIds: ['pitch-1', 'pitch-2'],
  teamIds: ['team-1'],
} as const;

describe('getActivityChangeType', () => {
  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['moved', { localDate: '2027-03-14' }],
    ['newTime', { startsAt: '2027-03-13T10:15:00.000Z' }],
    ['newTime', { endsAt: '2027-03-13T12:00:00.000Z' }],
    ['newTime', { isTimeKnown: false }],
    ['newLocation', { locationIds: ['pitch-1'] }],
    ['newTimeAndLocation', { isTimeKnown: false, locationIds: [] }],
    ['sidesSwapped', { isHome: false }],
    ['newParentInvitation', { invitesParents: true }],
    ['newTeam', { teamIds: ['team-2'] }],
    [undefined, { locationIds: ['pitch-2', 'pitch-1'] }],
    [undefined, { startsAt: new Date(match.startsAt) }],
    [undefined, { status: 'played' }],
  ] as const)('returns %s for the changes %j', (expectedType, changes) => {
    expect(getActivityChangeType(match, { ...match, ...changes }, now)).toBe(expectedType);
  });

  it('returns restored when the status is no longer cancelled', () => {
    expect(getActivityChangeType({ ...match, status: 'cancelled' }, match, now)).toBe('restored');
  });

  it('returns deleted when after is undefined', () => {
    expect(getActivityChangeType(match, undefined, now)).toBe('deleted');
  });

  it('returns created for a new practice match', () => {
    expect(getActivityChangeType(undefined, { ...match, isPractice: true }, now)).toBe('created');
  });

  it('returns undefined for a new league match', () => {
    expect(getActivityChangeType(undefined, match, now)).toBeUndefined();
  });

  it('returns undefined for a change to an activity that has ended', () => {
    expect(getActivityChangeType(match, { ...match, locationIds: [] }, afterEnd)).toBeUndefined();
  });
});

describe('isMeetingTimeChange', () => {
  it.each([
    [true, '2027-03-13T09:00:00Z', '2027-03-13T09:15:00Z'],
    [false, '2027-03-13T09:00:00Z', '2027-03-13T10:00:00+01:00'],
    [false, null, '2027-03-13T09:00:00Z'],
    [false, '2027-03-13T09:00:00Z', null],
  ])('returns %s from %s to %s', (expectedResult, before, after) => {
    expect(isMeetingTimeChange(before, after)).toBe(expectedResult);
  });
});
