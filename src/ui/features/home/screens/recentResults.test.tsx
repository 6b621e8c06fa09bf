import { screen } from '@testing-library/react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { press, TestApp } from '@dev/testing/TestApp';

const favouriteSide = { teamId: createFixtureId(), name: 'Duinrand H1' };
const favouriteTeamIds = [favouriteSide.teamId];

function buildResult(overrides = {}) {
  return buildMatchItem({
    status: 'played',
    startsAt: getLocalInstant('2027-03-07T12:45'),
    scoreHome: 2,
    scoreAway: 3,
    positions: { home: 4, away: 1 },
    ...overrides,
  });
}

function buildFavouriteResult() {
  return buildResult({
    fixture: { home: { teamId: null, name: 'Kievit H1' }, away: favouriteSide },
  });
}

describe('the latest results', () => {
  it("show a guest the score and the favourite's position", async () => {
    await new TestApp({
      user: 'guest',
      favouriteTeamIds,
      results: [buildFavouriteResult()],
    }).launch();

    expect(screen.getByRole('button', { name: /Kievit/ })).toHaveTextContent(
      /^Sun 7 March · now 1st.*Kievit H12.*Duinrand H13$/,
    );
  });

  it('show both positions when two followed teams have met', async () => {
    const fixture = { home: { teamId: teamFixture.id, name: 'Duinrand D2' }, away: favouriteSide };

    await new TestApp({ favouriteTeamIds, results: [buildResult({ fixture })] }).launch();

    expect(screen.getByText('Sun 7 March · now 4th and 1st')).toBeVisible();
  });

  it("follow today's activities", async () => {
    const agenda = [
      buildTrainingItem({ startsAt: getLocalInstant('2027-03-11T19:00') }),
      buildTrainingItem(),
    ];

    await new TestApp({ agenda, results: [buildResult()] }).launch();

    const headings = screen.getAllByRole('heading', { name: /Today|Latest results|Tomorrow/ });
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Latest results',
      'Tomorrow',
    ]);
  });

  it("list a personal team's result before a favourite's", async () => {
    await new TestApp({
      favouriteTeamIds,
      results: [buildFavouriteResult(), buildResult()],
    }).launch();

    expect(screen.getAllByRole('button', { name: /7 March/ })[0]).toHaveTextContent(/Duinrand D2/);
  });

  it('keep the empty state of an agenda without activities', async () => {
    await new TestApp({ results: [buildResult()] }).launch();

    expect(screen.getByText('Latest results')).toBeVisible();
    expect(screen.getByText('No activities in the next weeks')).toBeVisible();
  });

  it.each([
    ['All', ['Zwaluwen D3', 'Kievit H1']],
    ['Me', ['Zwaluwen D3']],
    ['Fleur', []],
    ['To answer 1', []],
  ])('under "%s" are %j', async (filterLabel, expectedOpponents) => {
    await new TestApp({
      agenda: [buildTrainingItem()],
      results: [buildResult(), buildFavouriteResult()],
      member: { children: [childFixture] },
      favouriteTeamIds,
    }).launch();

    await press(filterLabel, 'radio');

    expect(['Zwaluwen D3', 'Kievit H1'].filter(name => screen.queryByText(name))).toEqual(
      expectedOpponents,
    );
  });

  it.each([
    ['is older than 7 days', buildResult({ startsAt: getLocalInstant('2027-03-03T19:00') })],
    ['is of a former favourite', buildFavouriteResult()],
  ])('omit a cached result that %s', async (_description, result) => {
    await new TestApp({ results: [result] }).launch();

    expect(screen.queryByText('Latest results')).toBeNull();
  });

  it('open the match', async () => {
    const result = buildResult();
    const app = new TestApp({ results: [result] });
    app.server.hang('getMatch');
    await app.launch();

    await press(/Zwaluwen/);

    expect(app.server.getRequests('getMatch')).toMatchObject([{ params: { id: result.id } }]);
  });
});
