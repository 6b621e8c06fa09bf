import { fireEvent, screen } from '@testing-library/react-native';

import { createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press } from '@dev/testing/TestApp';

const otherReferee = { id: createFixtureId(), name: 'Bram Kok', photoUrl: null, team: null };
const askedReferee = {
  ...otherReferee,
  id: memberFixture.id,
  state: 'assigned',
  canAccept: true,
  canDecline: true,
} as const;

async function declineWithReason(reason: string) {
  await press('Decline: You referee');
  await enterText(/^Reason/, reason);
  fireEvent.press(screen.getByLabelText('Decline'));
  await advanceTimers(50);
}

it.each([
  ['accepted', 'Confirmed'],
  ['assigned', 'Asked'],
  [undefined, 'Asked'],
] as const)('shows a referee in state %s as %s', async (state, expectedLabel) => {
  await openMatch({ refereeMembers: [{ ...otherReferee, state }] });

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

it('lets a referee accept for the shown date', async () => {
  const { app, match } = await openMatch({ refereeMembers: [askedReferee] });
  app.server.respond('acceptRefereeing', {
    ...match,
    refereeMembers: [{ ...askedReferee, state: 'accepted', canAccept: false }],
  });

  await press('Accept: You referee');

  expect(app.server.getRequests('acceptRefereeing')).toMatchObject([
    { params: { memberId: memberFixture.id }, body: { expectedStartsAt: match.startsAt } },
  ]);
  expect(screen.getByText('Confirmed')).toBeVisible();
});

it('lets a referee decline with a reason', async () => {
  const { app, match } = await openMatch({
    refereeMembers: [askedReferee],
    requiredRefereeCount: 2,
  });
  app.server.respond('declineRefereeing', { ...match, refereeMembers: [] });

  await declineWithReason('Working');

  expect(app.server.getRequests('declineRefereeing')).toMatchObject([
    { body: { reason: 'Working' } },
  ]);
  expect(screen.getByText('Needs 2 referees')).toBeVisible();
});

it('keeps the reason when declining fails', async () => {
  const { app } = await openMatch({ refereeMembers: [askedReferee] });
  app.server.fail('declineRefereeing', 'internal');

  await declineWithReason('Working');

  expect(screen.getByDisplayValue('Working')).toBeOnTheScreen();
});

it('says that a match with one referee needs another, and who declined', async () => {
  await openMatch({
    requiredRefereeCount: 2,
    refereeMembers: [otherReferee],
    refereeDeclines: [{ memberId: createFixtureId(), name: 'Noah Kowalski', reason: 'working' }],
  });

  expect(screen.getByText('Needs 1 more referee')).toBeVisible();
  expect(screen.getByText('Noah Kowalski declined: working')).toBeVisible();
});
