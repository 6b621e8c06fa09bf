import { buildTrainingItem, getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { childFixture, memberFixture } from '@dev/fakeServer/fixtures/session';

import { getAnnouncement, listTeamsByRole } from './activityPlanning';

const now = new Date('2027-03-11T12:00');
const upcoming = buildTrainingItem({ startsAt: getLocalInstant('2027-03-12T19:00') });
const past = buildTrainingItem({ startsAt: getLocalInstant('2027-03-05T19:00') });
const cancelled = buildTrainingItem({ status: 'cancelled' });

it("lists a team once for the member's own roles, and ignores their child's", () => {
  const familyRoles = [
    { teamId: 'a', teamName: 'MO14-1', memberId: memberFixture.id, role: 'trainer' as const },
    { teamId: 'a', teamName: 'MO14-1', memberId: memberFixture.id, role: 'coach' as const },
    { teamId: 'b', teamName: 'Dames 2', memberId: memberFixture.id, role: 'player' as const },
    { teamId: 'c', teamName: 'JO10-2', memberId: childFixture.id, role: 'trainer' as const },
  ];

  const teams = listTeamsByRole({ ...memberFixture, familyRoles }, ['trainer', 'coach']);

  expect(teams).toEqual([{ id: 'a', name: 'MO14-1' }]);
});

it.each([
  ['a new activity', undefined, upcoming, 'created'],
  ['a new activity in the past', undefined, past, undefined],
  ['a new time', upcoming, { startsAt: getLocalInstant('2027-03-12T18:00') }, 'changed'],
  ['a removed location', upcoming, { locationIds: [] }, 'changed'],
  ['a new day', upcoming, { startsAt: getLocalInstant('2027-03-13T19:00') }, 'moved'],
  ['a move out of the past', past, upcoming, 'moved'],
  ['an unchanged schedule', upcoming, {}, undefined],
  ['a correction to a past activity', past, { locationIds: [] }, undefined],
  ['a change to a cancelled activity', cancelled, { locationIds: [] }, undefined],
])('gets the announcement of %s', (_name, original, changes, expectedAnnouncement) => {
  expect(getAnnouncement(original, changes, now)).toBe(expectedAnnouncement);
});
