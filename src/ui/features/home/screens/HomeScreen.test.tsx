import { screen } from '@testing-library/react-native';

import {
  buildAttendanceEntry,
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import { press, pullToRefresh, TestApp } from '@dev/testing/TestApp';

async function launchWithAgenda(agenda = [buildTrainingItem()]) {
  const app = new TestApp({ agenda });
  await app.launch();
  return app;
}

describe('the agenda', () => {
  it('shows a skeleton while it loads', async () => {
    const app = new TestApp();
    app.server.hang('getHome');

    await app.launch();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('shows an empty state when there are no activities', async () => {
    await launchWithAgenda([]);

    expect(await screen.findByText('No activities in the next weeks')).toBeVisible();
  });

  it('refers a member without familyRoles to a club admin', async () => {
    await new TestApp({ member: { familyRoles: [] } }).launch();

    expect(screen.getByText(/^You aren't in a team yet\. Ask a club admin/)).toBeVisible();
  });

  it.each([
    ['a player', {}],
    ['an admin without familyRoles', { member: { isAdmin: true, familyRoles: [] } }],
  ])('does not refer %s to a club admin', async (_user, options) => {
    await new TestApp(options).launch();

    expect(screen.getByText('No activities in the next weeks')).toBeVisible();
    expect(screen.queryByText(/Ask a club admin/)).toBeNull();
  });

  it('groups activities under day headers', async () => {
    await launchWithAgenda(
      ['11', '12', '13'].map(day =>
        buildTrainingItem({ startsAt: getLocalInstant(`2027-03-${day}T19:00`) }),
      ),
    );

    expect(
      await screen.findAllByRole('heading', { name: /^(Today|Tomorrow|Saturday)$/ }),
    ).toHaveLength(3);
  });

  it('replaces the answer buttons of a cancelled activity with a tag', async () => {
    await launchWithAgenda([buildTrainingItem({ status: 'cancelled', canAnswer: false })]);

    expect(await screen.findByText('Cancelled')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Sanne Visser:/ })).toBeNull();
  });

  it("shows the user's duty", async () => {
    await launchWithAgenda([
      buildMatchItem({ duties: [{ type: 'task', memberId: memberFixture.id, title: 'Driver' }] }),
    ]);

    expect(await screen.findByText('You: Driver')).toBeVisible();
  });

  it('refetches on pull to refresh', async () => {
    const { server } = await launchWithAgenda();

    await pullToRefresh();

    expect(server.getRequests('getHome')).toHaveLength(2);
  });
});

describe('attendance on Home', () => {
  it('cycles through present, absent and present', async () => {
    const { server } = await launchWithAgenda();

    await press('Sanne Visser: Not answered');
    await press('Sanne Visser: Present');
    await press('Sanne Visser: Absent');

    expect(server.getRequests('setAttendance').map(({ body }) => body.state)).toEqual([
      'present',
      'absent',
      'present',
    ]);
  });

  it('shows the answer and the new count before the server responds', async () => {
    const { server } = await launchWithAgenda();
    server.hang('setAttendance');

    await press('Sanne Visser: Not answered');

    expect(screen.getByRole('button', { name: 'Sanne Visser: Present' })).toBeVisible();
    expect(screen.getByText(/1 present/)).toBeVisible();
  });

  it('reverts a rejected answer with a toast', async () => {
    const { server } = await launchWithAgenda();
    server.fail('setAttendance', 'activityCancelled');

    await press('Sanne Visser: Not answered');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /wasn't saved. This activity has been cancelled/,
    );
    expect(screen.getByRole('button', { name: 'Sanne Visser: Not answered' })).toBeVisible();
  });

  it('answers for a child', async () => {
    const childEntry = buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name });
    const { server } = await launchWithAgenda([
      buildTrainingItem({ attendance: [buildAttendanceEntry(), childEntry] }),
    ]);

    await press('Fleur Visser: Not answered');

    expect(server.getRequests('setAttendance')).toMatchObject([
      { body: { memberId: childFixture.id } },
    ]);
  });
});

it.each([
  ['assigned', 'scheduled', 1],
  ['accepted', 'scheduled', 0],
  ['assigned', 'cancelled', 0],
] as const)(
  'asks a referee in state %s of a %s match to answer %i times',
  async (state, status, expectedCount) => {
    const duties = [{ type: 'referee' as const, memberId: createFixtureId(), state }];

    await launchWithAgenda([buildMatchItem({ duties, status })]);

    expect(screen.queryAllByText('Accept or decline')).toHaveLength(expectedCount);
  },
);

describe("a match's meeting time", () => {
  const team = { id: createFixtureId(), name: 'Heren 4' };

  it.each([
    ['the team', { attendance: [] }, 1],
    ['a substitute', { team }, 1],
    ['a referee', { team, attendance: [] }, 0],
  ])('is shown to %s only if they join the meeting', async (_name, overrides, expectedCount) => {
    const meetAt = getLocalInstant('2027-03-12T18:15');

    await launchWithAgenda([buildMatchItem({ meetAt, ...overrides })]);

    expect(screen.queryAllByText('Meet 18:15')).toHaveLength(expectedCount);
  });
});

it("opens Admin from an admin's empty agenda", async () => {
  const app = new TestApp({ member: { isAdmin: true } });
  app.server.hang('getAdminOverview');
  await app.launch();

  await press('Manage your club');

  expect(screen.getByRole('heading', { name: 'Admin' })).toBeVisible();
});
