import { buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import { childFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { canPlanTrainings } from '@stickside/contract';

import { getNotificationType, listPermittedTeams } from './activityPlanning';

const context = {
  itemType: 'training',
  timeZone: 'Europe/Amsterdam',
  now: new Date('2027-03-11T11:00:00Z'),
} as const;
const upcoming = { ...buildTrainingItem({ startsAt: '2027-03-12T18:00:00Z' }), locationIds: ['a'] };
const past = { ...buildTrainingItem({ startsAt: '2027-03-05T18:00:00Z' }), locationIds: ['a'] };
const cancelled = { ...upcoming, status: 'cancelled' as const };

it("lists a team once for the member's own roles, and ignores their child's", () => {
  const familyRoles = [
    { teamId: 'a', teamName: 'MO14-1', memberId: memberFixture.id, role: 'trainer' as const },
    { teamId: 'a', teamName: 'MO14-1', memberId: memberFixture.id, role: 'coach' as const },
    { teamId: 'b', teamName: 'Dames 2', memberId: memberFixture.id, role: 'player' as const },
    { teamId: 'c', teamName: 'JO10-2', memberId: childFixture.id, role: 'trainer' as const },
  ];

  const teams = listPermittedTeams({ ...memberFixture, familyRoles }, canPlanTrainings);

  expect(teams).toEqual([{ id: 'a', name: 'MO14-1' }]);
});

it.each([
  ['a new activity', undefined, upcoming, 'created'],
  ['a new activity in the past', undefined, past, undefined],
  ['a new time', upcoming, { ...upcoming, startsAt: '2027-03-12T17:00:00Z' }, 'newTime'],
  ['a removed location', upcoming, { ...upcoming, locationIds: [] }, 'newLocation'],
  ['a new team', upcoming, { ...upcoming, opponentTeamId: 'b' }, 'newTeam'],
  ['a new date', upcoming, buildTrainingItem({ startsAt: '2027-03-13T18:00:00Z' }), 'moved'],
  [
    "a start after midnight in the club's time zone",
    upcoming,
    buildTrainingItem({ startsAt: '2027-03-12T23:30:00Z' }),
    'moved',
  ],
  ['a move out of the past', past, upcoming, 'moved'],
  ['an unchanged schedule', upcoming, upcoming, undefined],
  ['a correction to a past activity', past, { ...past, locationIds: [] }, undefined],
  ['a change to a cancelled activity', cancelled, { ...cancelled, locationIds: [] }, undefined],
])('returns the notification type of %s', (_name, original, values, expectedType) => {
  expect(getNotificationType({ ...context, original, values })).toBe(expectedType);
});
