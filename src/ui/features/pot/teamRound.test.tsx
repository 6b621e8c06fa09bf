import { screen } from '@testing-library/react-native';

import { requestTimeoutMs } from '@data/api/runWithTimeout';
import { probeIntervalMs } from '@data/Connectivity';
import { buildPot, buildPotEntry, potManagerFixture } from '@dev/fakeServer/fixtures/pot';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { acceptEntries, navigateToPot, openPot } from '@dev/testing/openPot';
import { advanceTimers, press, type TestApp } from '@dev/testing/TestApp';
import type { Pot } from '@stickside/contract';

const pot = buildPot({ canManage: true, presentMemberIds: [potManagerFixture.memberId] });
const membersAfterDeparture = pot.members.filter(member => member !== potManagerFixture);

async function openTeamRound() {
  const app = await openPot(pot);
  await press(/^Log for the team/);
  return app;
}

async function enterTwoBeers() {
  const app = await openTeamRound();
  await press('Sofía García: 1 beer more');
  await press('Sanne Visser: 1 beer more');
  return app;
}

async function saveWithTimeout() {
  const app = await enterTwoBeers();
  app.server.hang('createPotRound');
  await press('Save');
  await advanceTimers(requestTimeoutMs + probeIntervalMs);
  acceptEntries(app);
  return app;
}

async function pollPot({ server }: TestApp, overrides: Partial<Pot>) {
  server.respond('getPot', { ...pot, ...overrides });
  await advanceTimers(31_000);
}

function getSentRounds({ server }: TestApp) {
  return server.getRequests('createPotRound').map(({ body }) => body);
}

function getFirstIncreaseButton() {
  return screen.getAllByRole('button', { name: /1 beer more$/ })[0];
}

it('offers no round for the team when `canManage` is false', async () => {
  await openPot();

  expect(screen.queryByText('Log for the team')).toBeNull();
});

it('lists those present today first', async () => {
  await openTeamRound();

  expect(getFirstIncreaseButton()).toHaveAccessibleName(/^Sofía García/);
});

it('keeps the order of the rows when `presentMemberIds` changes after an edit', async () => {
  const app = await enterTwoBeers();

  await pollPot(app, { presentMemberIds: [memberFixture.id] });

  expect(getFirstIncreaseButton()).toHaveAccessibleName(/^Sofía García/);
});

it('disables Save after the last drink is removed', async () => {
  await openTeamRound();
  await press('Sofía García: 1 beer more');

  await press('Sofía García: 1 beer fewer');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('sends both kinds of drink in one request', async () => {
  const app = await openTeamRound();
  await press('One each');
  await press('One each');
  await press(/^Lemonade/, 'radio');
  await press('Sanne Visser: 1 lemonade more');

  await press('Save');

  expect(getSentRounds(app).map(round => round.drinks)).toEqual([
    [
      { memberId: potManagerFixture.memberId, kind: 'beer', units: 2, expectedPriceCents: 150 },
      { memberId: memberFixture.id, kind: 'lemonade', units: 1, expectedPriceCents: 100 },
    ],
  ]);
  expect(screen.getByText('2 beers + 1 lemonade logged')).toBeVisible();
});

it('voids the whole round with Undo in the toast', async () => {
  const app = await enterTwoBeers();
  await press('Save');

  await press('Undo');

  expect(app.server.getRequests('voidPotRound')).toMatchObject([
    { body: { id: getSentRounds(app)[0]?.id } },
  ]);
});

it('keeps the drinks and shows the new total after `drinkPriceChanged`', async () => {
  const { server } = await enterTwoBeers();
  server.fail('createPotRound', 'drinkPriceChanged', { priceCents: 200 });
  server.respond('getPot', { ...pot, prices: { beerCents: 200, lemonadeCents: 100 } });

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/a price has changed/);
  expect(await screen.findByText('2 beers · € 4.00')).toBeVisible();
});

it("removes only the former member's drinks after `notPotMember`", async () => {
  const { server } = await enterTwoBeers();
  server.fail('createPotRound', 'notPotMember', { memberIds: [potManagerFixture.memberId] });
  server.respond('getPot', { ...pot, members: membersAfterDeparture });

  await press('Save');

  expect(await screen.findByText('Left the team')).toBeVisible();
  expect(screen.getByText('1 beer · € 1.50')).toBeVisible();
});

it('skips a member who has left in One each', async () => {
  const app = await enterTwoBeers();
  await pollPot(app, { members: membersAfterDeparture });

  await press('One each');

  expect(screen.getByText('2 beers · € 3.00')).toBeVisible();
});

describe('after a timeout', () => {
  it('repeats the request from the open sheet, also when a member has left since', async () => {
    const app = await saveWithTimeout();
    await pollPot(app, { members: membersAfterDeparture });

    await press('Save');

    const [firstRound, secondRound] = getSentRounds(app);
    expect(secondRound).toEqual(firstRound);
  });

  it('uses a new id for equal drinks after a void with an unknown outcome', async () => {
    const app = await saveWithTimeout();
    app.server.fail('voidPotRound', 'internal');
    await press('Sanne Visser: 1 beer more');
    await press('Save');
    app.server.respond('voidPotRound', { items: [] });
    await press('Sanne Visser: 1 beer fewer');

    await press('Save');

    expect(new Set(getSentRounds(app).map(round => round.id)).size).toBe(2);
  });

  it('repeats the request with Retry after a restart', async () => {
    const app = await saveWithTimeout();
    await app.restart();
    await navigateToPot();

    await press('Retry');

    const [firstRound, secondRound] = getSentRounds(app);
    expect(secondRound).toEqual(firstRound);
  });

  it('confirms the round when `latestEntries` has its `roundId`', async () => {
    const app = await saveWithTimeout();
    await app.restart();
    await navigateToPot();

    await pollPot(app, { latestEntries: [buildPotEntry({ roundId: getSentRounds(app)[0]?.id })] });

    expect(screen.queryByText('Not confirmed')).toBeNull();
  });
});
