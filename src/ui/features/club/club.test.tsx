import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatchItem, getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  buildLocation,
  buildOwnRole,
  buildTrainingDetail,
} from '@dev/fakeServer/fixtures/planning';
import { clubFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, pickDateTime, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';

async function openClubTab(app: TestApp, tabName: string) {
  await app.launch();
  await press('Club');
  await press(tabName);
}

describe.each([
  ['Agenda', 'listMatches', 'No matches coming up'],
  ['Results', 'listResults', 'No results yet'],
] as const)('the %s tab', (tabName, routeName, emptyText) => {
  it('shows an empty state when there are no matches', async () => {
    const app = new TestApp();
    app.server.respond(routeName, { items: [] });

    await openClubTab(app, tabName);

    expect(screen.getByText(emptyText)).toBeVisible();
  });

  it('opens a match', async () => {
    const app = new TestApp({ user: 'guest' });
    const match = buildMatchItem();
    app.server.respond(routeName, { items: [match] });
    await openClubTab(app, tabName);

    await press(/Zwaluwen D3/);

    expect(app.server.getRequests('getMatch')[0]).toMatchObject({ params: { id: match.id } });
  });

  it('shows new matches after pull to refresh', async () => {
    const app = new TestApp();
    app.server.respond(routeName, { items: [] });
    await openClubTab(app, tabName);
    app.server.respond(routeName, { items: [buildMatchItem()] });

    await pullToRefresh();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('appends the next page at the end of the list', async () => {
    const app = new TestApp();
    app.server.respond(routeName, ({ query }) => ({
      items: [buildMatchItem()],
      nextCursor: query.cursor ? undefined : 'second-page',
    }));
    await openClubTab(app, tabName);

    for (const list of screen.UNSAFE_getAllByType(FlashList)) fireEvent(list, 'endReached');
    await advanceTimers(50);

    expect(screen.getAllByText('Zwaluwen D3')).toHaveLength(2);
  });
});

it("requests home matches from the start of the device's day", async () => {
  const app = new TestApp();
  app.server.respond('listMatches', { items: [] });
  await openClubTab(app, 'Agenda');

  await press('Home matches', 'radio');

  expect(app.server.getRequests('listMatches').at(-1)?.query).toEqual({
    filter: 'home',
    from: getLocalInstant('2027-03-11T00:00'),
  });
});

describe('going to a day in the agenda', () => {
  function buildMatch(day: string) {
    return buildMatchItem({
      startsAt: getLocalInstant(`${day}T10:00`),
      endsAt: getLocalInstant(`${day}T11:30`),
    });
  }

  /** The first page ends on 20 March, and further pages never arrive. */
  async function openAgenda() {
    const app = new TestApp();
    const matches = ['2027-03-13', '2027-03-20', '2027-05-15'].map(buildMatch);
    app.server.respond('listMatches', ({ query: { from = '', cursor } }) => {
      if (cursor) return new Promise(() => undefined);
      const items = matches.filter(({ startsAt }) => startsAt >= from);
      return { items: items.slice(0, 2), nextCursor: items.length > 2 ? 'next' : undefined };
    });
    await openClubTab(app, 'Agenda');
    return app;
  }

  it('requests a day after the loaded pages', async () => {
    await openAgenda();

    await pickDateTime('Go to a day', '2027-05-14');

    expect(screen.getByText('From 14 May')).toBeVisible();
    expect(await screen.findByText('15 May')).toBeVisible();
    expect(screen.queryByText('13 March')).toBeNull();
  });

  it('reaches a loaded day offline', async () => {
    const app = await openAgenda();
    await app.setConnected(false);

    await pickDateTime('Go to a day', '2027-03-20');

    expect(screen.getByText('20 March')).toBeVisible();
    expect(screen.queryByText('13 March')).toBeNull();
  });

  it('keeps the day when the filter changes', async () => {
    const app = await openAgenda();
    await pickDateTime('Go to a day', '2027-05-14');

    await press('Home matches', 'radio');

    expect(app.server.getRequests('listMatches').map(({ query }) => query)).toContainEqual({
      filter: 'home',
      from: getLocalInstant('2027-05-14T00:00'),
    });
  });

  it('returns to today', async () => {
    await openAgenda();
    await pickDateTime('Go to a day', '2027-05-14');

    await press('Today');

    expect(screen.getByText('13 March')).toBeVisible();
    expect(screen.queryByText(/^From /)).toBeNull();
  });
});

describe('the training schedule', () => {
  async function openSchedule(app = new TestApp()) {
    const trainings = Object.entries({
      'Heren 10': '2027-03-11T19:00',
      'Heren 2': '2027-03-11T19:00',
      'Heren 3': '2027-03-12T00:00',
      'Heren 4': '2027-03-18T19:00',
    }).map(([name, time]) =>
      buildTrainingDetail({
        team: { id: createFixtureId(), name },
        startsAt: getLocalInstant(time),
      }),
    );
    app.server.respond('listTrainings', ({ query: { from, to } }) => ({
      items: trainings.filter(({ startsAt }) => startsAt >= from && startsAt < to),
    }));
    await openClubTab(app, 'Trainings');
    return app;
  }

  function getListedTeamNames() {
    return screen.queryAllByText(/^Heren \d+$/).map(element => element.children[0]);
  }

  it("starts on today, with equal times in the teams' natural order", async () => {
    await openSchedule();

    expect(screen.getByRole('radio', { name: 'Thursday 11 March · Today' })).toBeChecked();
    expect(getListedTeamNames()).toEqual(['Heren 2', 'Heren 10']);
  });

  it('names the trainers', async () => {
    await openSchedule();

    expect(screen.getAllByText(/Pieter Mulder/)).toHaveLength(2);
  });

  it('requests and lists only the selected local day', async () => {
    const { server } = await openSchedule();

    await press('Friday 12 March', 'radio');

    expect(getListedTeamNames()).toEqual(['Heren 3']);
    expect(server.getRequests('listTrainings')[1]?.query).toMatchObject({
      from: getLocalInstant('2027-03-12T00:00'),
      to: getLocalInstant('2027-03-13T00:00'),
    });
  });

  it('keeps the weekday in the next week', async () => {
    await openSchedule();

    await press('Next week');

    expect(getListedTeamNames()).toEqual(['Heren 4']);
  });

  it('returns to today from an empty week', async () => {
    await openSchedule();
    await press('Previous week');
    await screen.findByText('No trainings on this day');

    await press('Today');

    expect(getListedTeamNames()).toEqual(['Heren 2', 'Heren 10']);
  });

  it('selects the new date at midnight', async () => {
    const { services } = await openSchedule();

    services.clock.setTime(getLocalInstant('2027-03-12T00:01'));
    await advanceTimers(20_000);

    expect(getListedTeamNames()).toEqual(['Heren 3']);
  });

  it.each([
    ['a coach', 1, { familyRoles: [buildOwnRole('coach')] }],
    ['an admin', 1, { isAdmin: true }],
    ['a manager', 0, { familyRoles: [buildOwnRole('manager')] }],
  ])('shows %s %i Add button', async (_name, expectedCount, member) => {
    await openSchedule(new TestApp({ member }));

    expect(screen.queryAllByRole('button', { name: 'Add a training' })).toHaveLength(expectedCount);
  });
});

describe('the club info', () => {
  async function openInfo() {
    const app = new TestApp({ user: 'guest' });
    const awayLocations = ['Kievit', 'Meeuwen', 'Reigers'].map(name => ({
      ...buildLocation(name),
      subLocations: [],
    }));
    const subLocations = [buildLocation('Clubhouse'), buildLocation('Pitch 1')];
    app.server.respond('getClubInfo', {
      club: clubFixture,
      locations: [
        ...awayLocations,
        { ...buildLocation('Sportpark Duinrand'), address: 'Zeeweg 12', subLocations },
      ],
      sponsors: [
        {
          id: createFixtureId(),
          clubId: clubFixture.id,
          name: 'Fietsen van Dijk',
          imageFileId: createFixtureId(),
          imageUrl: '/files/banner',
          linkUrl: 'https://fietsen.example.org',
        },
      ],
    });
    await openClubTab(app, 'Info');
    return app;
  }

  it("navigates to the club's address", async () => {
    const { services } = await openInfo();

    await press('Navigate to HC Duinrand');

    expect(services.linkOpener.openedDestinations).toMatchObject([
      { address: clubFixture.address },
    ]);
  });

  it('lists the location with sub-locations before the others', async () => {
    await openInfo();

    expect(screen.getByText('Clubhouse · Pitch 1')).toBeVisible();
    expect(screen.queryByText('Reigers')).toBeNull();
  });

  it('shows the address of a location with sub-locations', async () => {
    await openInfo();

    expect(screen.getByText('Zeeweg 12')).toBeVisible();
  });

  it('shows an empty state for a club without an address, locations or sponsors', async () => {
    const app = new TestApp({ user: 'guest' });
    const club = { ...clubFixture, address: null };
    app.server.respond('getClubInfo', { club, locations: [], sponsors: [] });

    await openClubTab(app, 'Info');

    expect(screen.getByText('No club info yet')).toBeVisible();
  });

  it('shows the untruncated name of a club without an address', async () => {
    const app = new TestApp({ user: 'guest' });
    const club = { ...clubFixture, name: 'Hockey- en Cricketvereniging Duinrand', address: null };
    app.server.respond('getClubInfo', { club, locations: [], sponsors: [] });

    await openClubTab(app, 'Info');

    expect(screen.getByText(club.name).props.numberOfLines).toBeUndefined();
  });

  it('expands to all locations', async () => {
    await openInfo();

    await press('Show all 4 locations');

    expect(screen.getByText('Reigers')).toBeVisible();
  });

  it("opens a sponsor's link", async () => {
    const { services } = await openInfo();

    await press(/Fietsen van Dijk/, 'link');

    expect(services.linkOpener.openedUrls).toEqual(['https://fietsen.example.org']);
  });
});

describe('offline after midnight', () => {
  async function restartOfflineTomorrow(app: TestApp) {
    await app.setConnected(false);
    app.services.clock.setTime(getLocalInstant('2027-03-12T08:00'));
    await app.restart();
    await press('Club');
  }

  it("lists the cached agenda without yesterday's matches", async () => {
    const app = new TestApp();
    const items = ['11', '12'].map(day =>
      buildMatchItem({ startsAt: getLocalInstant(`2027-03-${day}T19:00`) }),
    );
    app.server.respond('listMatches', { items });
    await openClubTab(app, 'Agenda');

    await restartOfflineTomorrow(app);

    expect(screen.getAllByText('Zwaluwen D3')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it("lists the new day's trainings", async () => {
    const app = new TestApp();
    const training = buildTrainingDetail({ startsAt: getLocalInstant('2027-03-12T19:00') });
    app.server.respond('listTrainings', ({ query }) => ({
      items: training.startsAt < query.to ? [training] : [],
    }));
    await openClubTab(app, 'Trainings');

    await restartOfflineTomorrow(app);
    await press('Trainings');

    expect(screen.getByText('Pieter Mulder')).toBeVisible();
  });
});
