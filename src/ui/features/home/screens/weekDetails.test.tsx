import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildMatchDetail } from '@dev/fakeServer/fixtures/matches';
import { buildEventDetail } from '@dev/fakeServer/fixtures/planning';
import {
  clubFixture,
  createFixtureId,
  memberFixture,
  teamFixture,
} from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';
import type { RouteOutput } from '@stickside/contract';

type Week = RouteOutput<'getWeekDetails'>;

const emptyWeek: Week = { matches: [], otherMatchSides: [], trainings: [], events: [] };
const match = buildMatchDetail({ codes: ['1111'], participants: undefined });

function setServerWeek({ server }: TestApp, overrides: Partial<Week>) {
  const week = { ...emptyWeek, ...overrides };
  const items = [...week.matches, ...week.events];
  server.respond('getHome', {
    club: clubFixture,
    member: memberFixture,
    items,
    unknownTeamIds: [],
  });
  server.respond('getWeekDetails', week);
}

async function launchWithWeek(week: Partial<Week>) {
  const app = new TestApp();
  setServerWeek(app, week);
  await app.launch();
  return app;
}

it('loads the agenda and the details of its first week with two requests', async () => {
  const { server } = await launchWithWeek({ matches: [match], events: [buildEventDetail()] });

  await advanceTimers(10_000);

  const readRouteNames = server.requestedRouteNames.filter(name => name.startsWith('get'));
  expect(readRouteNames.sort()).toEqual(['getHome', 'getWeekDetails']);
});

describe('a detail that is opened offline', () => {
  it('shows the match code of the last refresh, after a restart', async () => {
    const app = await launchWithWeek({ matches: [match] });
    setServerWeek(app, { matches: [{ ...match, codes: ['2222'] }] });
    await pullToRefresh();
    await app.setConnected(false);
    await app.restart();

    await press(/Zwaluwen D3/);

    expect(screen.getByText('2222')).toBeVisible();
  });

  it("shows an event's title and answer of the last refresh", async () => {
    const event = buildEventDetail();
    const app = await launchWithWeek({ events: [event] });
    const attendance = match.attendance.map(entry => ({
      ...entry,
      state: 'absent' as const,
      reason: 'Ill',
    }));
    setServerWeek(app, { events: [{ ...event, title: 'Bowling', attendance }] });
    await pullToRefresh();
    await app.setConnected(false);

    await press(/Bowling/);

    expect(screen.queryByText('Pancake dinner')).toBeNull();
    expect(screen.getByText('Absent · Ill')).toBeVisible();
  });

  it('shows the other side of an internal match', async () => {
    const otherTeam = { id: createFixtureId(), name: 'Dames 3' };
    const internalMatch = { ...match, sides: [teamFixture, otherTeam] };
    const app = await launchWithWeek({
      matches: [internalMatch],
      otherMatchSides: [{ ...internalMatch, team: otherTeam, codes: ['3333'] }],
    });
    await app.setConnected(false);
    await press(/Zwaluwen D3/);

    await press('Dames 3', 'radio');

    expect(screen.getByText('3333')).toBeVisible();
  });

  it('keeps an answer that was saved while an older getWeekDetails was in flight', async () => {
    const app = await launchWithWeek({ matches: [match] });
    app.server.respond(
      'getWeekDetails',
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve({ ...emptyWeek, matches: [match] }), 1_000),
        ),
    );
    await pullToRefresh();
    app.server.hang('getWeekDetails');
    await press('Sanne Visser: Not answered');
    await advanceTimers(1_000);
    await app.setConnected(false);

    await press(/Zwaluwen D3/);

    expect(screen.getByRole('button', { name: 'Sanne Visser: Present' })).toBeVisible();
  });
});

it('repeats a failed getWeekDetails after reconnecting', async () => {
  const app = new TestApp();
  app.server.fail('getWeekDetails', 'internal');
  await app.launch();

  await app.setConnected(false);
  await app.setConnected(true);

  expect(app.server.getRequests('getWeekDetails')).toHaveLength(2);
});

describe('a cached match that the refreshed agenda lacks', () => {
  it.each([
    ['of the coming week', 0, {}],
    ['of a later week', 0, { startsAt: getLocalInstant('2027-04-10T10:00') }],
    ['of a team that was never on the agenda', 1, { isPersonal: false }],
  ])('%s has %i readable copies offline', async (_condition, expectedCount, overrides) => {
    const cachedMatch = buildMatchDetail({ codes: ['1111'], ...overrides });
    const app = await launchWithWeek({ matches: cachedMatch.isPersonal ? [cachedMatch] : [] });
    app.server.respond('listMatches', { items: [cachedMatch] });
    app.server.respond('getMatch', cachedMatch);
    for (const name of ['Club', /Zwaluwen D3/, 'Back', 'Home']) await press(name);
    setServerWeek(app, {});
    await app.restart();
    await app.setConnected(false);

    await press('Club');
    await press(/Zwaluwen D3/);

    expect(screen.queryAllByText('1111')).toHaveLength(expectedCount);
  });
});

it('does not restore a detail whose last response was notFound', async () => {
  const app = await launchWithWeek({ matches: [match] });
  app.server.fail('getMatch', 'notFound');
  await press(/Zwaluwen D3/);
  await app.setConnected(false);
  await app.restart();

  await press(/Zwaluwen D3/);

  expect(screen.getByText('This screen needs a connection')).toBeVisible();
});
