import { screen } from '@testing-library/react-native';

import { buildParticipant, managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';

const keeper = buildParticipant({
  memberId: createFixtureId(),
  name: 'Roos Demir',
  isKeeper: true,
});
const { memberId } = keeper;

function openIncompleteMatch() {
  return openMatch({
    ...managerPermissions,
    participants: [keeper],
    attendanceCounts: { present: 9, absent: 0, unknown: 1 },
    squad: { requiredPlayerCount: 11, keepers: [{ memberId, state: 'unknown' }] },
  });
}

describe('the squad of a match', () => {
  it.each([
    ['10 of 11, no keeper', 10, 11, 'absent'],
    ['10 of 11', 10, 11, 'present'],
    ['11 of 11, no keeper', 11, 11, 'unknown'],
    ['6 of 6, complete', 6, 6, undefined],
    ['13 players, complete', 13, 11, 'present'],
    ['No keeper', 10, undefined, 'absent'],
  ] as const)('reads "%s"', async (expectedText, present, requiredPlayerCount, state) => {
    await openMatch({
      attendanceCounts: { present, absent: 1, unknown: 1 },
      squad: { requiredPlayerCount, keepers: state ? [{ memberId, state }] : [] },
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('follows an answer before the server responds', async () => {
    const { app } = await openIncompleteMatch();
    app.server.hang('setAttendance');

    await press('Roos Demir: Not answered');

    expect(screen.getByText('10 of 11')).toBeVisible();
  });

  it('replaces the present count on Home', async () => {
    await openIncompleteMatch();

    await press('Back');

    expect(screen.getByText('9 of 11, no keeper')).toBeVisible();
    expect(screen.queryByText('9 present')).toBeNull();
  });

  it('follows a pending answer on Home', async () => {
    const { app } = await openIncompleteMatch();
    await app.setConnected(false);
    await press('Roos Demir: Not answered');

    await press('Back');

    expect(screen.getByText('10 of 11')).toBeVisible();
  });
});

it('opens the suggested substitutes from Find players, and asks for keepers when one is missing', async () => {
  const { app } = await openIncompleteMatch();
  const candidate = { id: createFixtureId(), name: 'Julia Kok', photoUrl: null, team: null };
  const items = [{ ...candidate, isSuggested: true, isKeeper: true }];
  app.server.respond('listMatchCandidates', { items, hasMore: false });

  await press('Find players');

  expect(screen.getByText('Free, in the same category')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /Julia Kok/ })).toHaveTextContent(/Keeper/);
  expect(app.server.getRequests('listMatchCandidates')).toMatchObject([
    { query: { prefersKeepers: true } },
  ]);
});
