import { screen } from '@testing-library/react-native';

import {
  buildAttendanceEntry,
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import {
  childFixture,
  createFixtureId,
  memberFixture,
  teamFixture,
} from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';

const favouriteTeam = { id: createFixtureId(), name: 'Heren 1' };
const childEntry = buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name });
const driverDuty = { type: 'task', memberId: memberFixture.id, title: 'Driver' };
const sportsPark = {
  id: createFixtureId(),
  name: 'Sportpark Zuid',
  address: null,
  lat: null,
  lng: null,
  subLocations: [{ id: createFixtureId(), name: 'Pitch 2' }],
};

/** `start` is a day of March 2027 and a time, such as `13T11:00`. */
function buildMatch(opponentName: string, start: string, overrides = {}, team = teamFixture) {
  return buildMatchItem({
    team,
    startsAt: getLocalInstant(`2027-03-${start}`),
    fixture: {
      home: { teamId: team.id, name: team.name },
      away: { teamId: null, name: opponentName },
    },
    ...overrides,
  });
}

function buildFavouriteMatch(opponentName: string, start: string, overrides = {}) {
  const fields = { isPersonal: false, attendance: [], canAnswer: false, ...overrides };
  return buildMatch(opponentName, start, fields, favouriteTeam);
}

function getNextMatchCard() {
  return screen.getByRole('button', { name: /Next match|Now playing/ });
}

describe("the next match's card", () => {
  it('shows the meeting time, location, duties and count', async () => {
    const match = buildMatch('Kievit', '13T09:00', {
      meetAt: getLocalInstant('2027-03-13T07:45'),
      locations: [sportsPark],
      duties: [driverDuty],
    });
    await new TestApp({ agenda: [match] }).launch();

    await press('Sanne Visser: Not answered');

    for (const text of [
      'Next match · Home',
      'Meet 07:45',
      'Sportpark Zuid, Pitch 2',
      'You: Driver',
      '1 present',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('shows no time for a match without one, also after its stored start', async () => {
    await new TestApp({
      agenda: [buildMatch('Kievit', '11T12:00', { isTimeKnown: false })],
    }).launch();

    expect(getNextMatchCard()).not.toHaveTextContent(/12:00|Now playing/);
    expect(screen.getByText('Time to be announced')).toBeVisible();
  });

  it.each([/Next match/, /No location yet/])(
    'opens the match from the half with %s',
    async name => {
      const match = buildMatch('Kievit', '13T09:00');
      const app = new TestApp({ agenda: [match] });
      app.server.hang('getMatch');
      await app.launch();

      await press(name);

      expect(app.server.getRequests('getMatch')).toMatchObject([{ params: { id: match.id } }]);
    },
  );

  it("is a guest's first favourite match, with both positions", async () => {
    const agenda = [
      buildFavouriteMatch('Kievit', '13T11:45', { positions: { home: 5, away: 11 } }),
      buildFavouriteMatch('Zwaluwen', '20T11:45'),
    ];

    await new TestApp({ user: 'guest', agenda, favouriteTeamIds: [favouriteTeam.id] }).launch();

    expect(getNextMatchCard()).toHaveTextContent(/Kievit/);
    expect(screen.getByText('5th against 11th')).toBeVisible();
  });
});

describe('the choice of the next match', () => {
  const refereeFields = {
    isPersonal: true,
    duties: [{ type: 'referee', memberId: memberFixture.id }],
  };

  it.each([
    ['a training', buildTrainingItem()],
    ['a cancelled match', buildMatch('Zwaluwen', '12T19:00', { status: 'cancelled' })],
    ['a match with a score', buildMatch('Zwaluwen', '11T11:00', { status: 'played' })],
    ['an ended match', buildMatch('Zwaluwen', '11T09:00')],
    ["a favourite's match", buildFavouriteMatch('Zwaluwen', '12T19:00')],
    ['a match to referee', buildFavouriteMatch('Zwaluwen', '12T19:00', refereeFields)],
  ])('skips %s', async (_description, skippedItem) => {
    const agenda = [
      skippedItem,
      buildMatch('Kievit', '13T09:00'),
      buildMatch('Reigers', '13T11:00'),
    ];

    await new TestApp({ agenda, favouriteTeamIds: [favouriteTeam.id] }).launch();

    expect(getNextMatchCard()).toHaveTextContent(/Kievit/);
  });

  it.each([
    ['stays on a running match', '13T09:00', /Now playing.*Zwaluwen/],
    ['moves from a running match to one later today', '11T13:00', /Next match.*Kievit/],
  ])('%s', async (_description, secondStart, expectedText) => {
    const agenda = [buildMatch('Zwaluwen', '11T11:30'), buildMatch('Kievit', secondStart)];

    await new TestApp({ agenda }).launch();

    expect(getNextMatchCard()).toHaveTextContent(expectedText);
  });

  it('changes when the running match ends', async () => {
    const agenda = [buildMatch('Zwaluwen', '11T11:30'), buildMatch('Kievit', '13T09:00')];
    const app = new TestApp({ agenda });
    await app.launch();

    app.services.clock.setTime(getLocalInstant('2027-03-11T13:00'));
    await advanceTimers(20_000);

    expect(getNextMatchCard()).toHaveTextContent(/Kievit/);
  });

  it('does not depend on the answer', async () => {
    const agenda = [
      buildMatch('Zwaluwen', '13T09:00', {
        attendance: [buildAttendanceEntry({ state: 'present' })],
      }),
      buildMatch('Kievit', '20T09:00'),
    ];
    await new TestApp({ agenda }).launch();

    await press('Sanne Visser: Present');

    expect(getNextMatchCard()).toHaveTextContent(/Zwaluwen/);
  });
});

describe('the next match under a filter', () => {
  async function launchFamilyAgenda() {
    const sibling = { ...childFixture, id: createFixtureId(), name: 'Tijn Visser' };
    const siblingEntry = buildAttendanceEntry({
      memberId: sibling.id,
      name: sibling.name,
      state: 'present',
    });
    const agenda = [
      buildMatch('Zwaluwen', '13T09:00', { attendance: [siblingEntry], duties: [driverDuty] }),
      buildMatch('Kievit', '13T11:00', { attendance: [childEntry] }),
      buildMatch('Reigers', '14T11:00'),
    ];
    await new TestApp({ agenda, member: { children: [childFixture, sibling] } }).launch();
  }

  it.each([
    ['All', /Zwaluwen/],
    ['Fleur', /Kievit/],
    ['Me', /Reigers/],
  ])('"%s" is %s', async (filterLabel, expectedOpponent) => {
    await launchFamilyAgenda();

    await press(filterLabel, 'radio');

    expect(getNextMatchCard()).toHaveTextContent(expectedOpponent);
  });

  it('"To answer" is omitted when it is answered', async () => {
    await launchFamilyAgenda();

    await press('To answer 2', 'radio');

    expect(screen.queryByText(/Next match/)).toBeNull();
  });
});

describe('another match card', () => {
  const ownSide = { teamId: teamFixture.id, name: 'Duinrand D2' };
  const opponentSide = { teamId: null, name: 'Kievit D1' };

  it.each([
    ['Home · Pitch 2 · Meet 10:15', { home: ownSide, away: opponentSide }],
    ['Away · Sportpark Zuid · Meet 10:15', { home: opponentSide, away: ownSide }],
  ])('reads "%s"', async (expectedText, fixture) => {
    const meetAt = getLocalInstant('2027-03-13T10:15');
    const match = buildMatch('Kievit', '13T11:00', { fixture, meetAt, locations: [sportsPark] });

    await new TestApp({ agenda: [buildMatchItem(), match] }).launch();

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
