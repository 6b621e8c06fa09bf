import { screen } from '@testing-library/react-native';

import { buildCandidate, buildMatchDetail } from '@dev/fakeServer/fixtures/matches';
import { enterText, press, TestApp } from '@dev/testing/TestApp';
import type { PlannedMatch } from '@stickside/contract';

const detail = buildMatchDetail({ requiredRefereeCount: 2 });
const bram = { ...buildCandidate({ name: 'Bram Kok', turnCount: 1 }), state: 'accepted' } as const;
const eva = buildCandidate({ name: 'Eva Smit', turnCount: 2 });
const liam = buildCandidate({
  name: 'Liam Vos',
  clash: { type: 'away', startsAt: detail.startsAt },
});

function buildPlan(overrides?: Partial<PlannedMatch>) {
  const match = { ...detail, requiredRefereeCount: 2, referees: [], refereeDeclines: [] };
  return {
    date: '2027-03-13',
    previousDate: null,
    nextDate: '2027-03-20',
    items: [{ ...match, refereeMembers: [bram], ...overrides }],
  };
}

/** Refetches hang afterwards, so the screen changes only through the app's own cache updates. */
async function openPlanner(overrides?: Partial<PlannedMatch>) {
  const app = new TestApp({ member: { isRefereeCoordinator: true } });
  app.server.respond('getRefereePlan', buildPlan(overrides));
  app.server.respond('listMatchCandidates', { items: [bram, eva, liam], hasMore: false });
  app.server.respond('updateAssignments', { ...detail, refereeMembers: [bram, eva] });
  await app.launch();
  await press('More');
  await press(/^Referees/);
  app.server.hang('getRefereePlan');
  return app;
}

async function fillSlot(name: RegExp) {
  await press(/Add a referee/);
  await press(name, 'radio');
}

it.each([
  [{}, 0],
  [{ isRefereeCoordinator: true }, 1],
  [{ isAdmin: true }, 2],
])('gives a member with %j %i of the rows Referees and Admin', async (member, expectedCount) => {
  await new TestApp({ member }).launch();

  await press('More');

  expect(screen.queryAllByRole('button', { name: /^(Referees|Admin)/ })).toHaveLength(
    expectedCount,
  );
});

it("shows the day's slots and progress from one request", async () => {
  const app = await openPlanner();

  expect(screen.getByText('1 of 2 places filled')).toBeVisible();
  expect(screen.getByRole('button', { name: /Bram Kok, Confirmed/ })).toBeVisible();
  expect(app.server.getRequests('getRefereePlan')).toHaveLength(1);
});

it('steps to the next match day', async () => {
  const app = await openPlanner();
  app.server.respond('getRefereePlan', ({ query }) => ({ ...buildPlan(), date: query.date }));

  await press('Next match day');

  expect(screen.getByText('Saturday 20 March')).toBeVisible();
});

it('fills a slot with two taps and no dialog', async () => {
  const app = await openPlanner();

  await fillSlot(/Eva Smit/);

  expect(app.server.getRequests('updateAssignments')).toMatchObject([
    { body: { add: { refereeMemberIds: [eva.id] }, requiresOpenSlot: true } },
  ]);
  expect(app.services.dialogs.confirmations).toEqual([]);
  expect(screen.getByRole('button', { name: /Eva Smit, Asked/ })).toBeVisible();
});

it('shows the name in its slot while it is being saved', async () => {
  const app = await openPlanner();
  app.server.hang('updateAssignments');

  await fillSlot(/Eva Smit/);

  expect(screen.getByRole('button', { name: /Eva Smit, Saving/ })).toBeDisabled();
});

it("offers referees with their turns, except the match's own", async () => {
  await openPlanner();

  await press(/Add a referee/);

  expect(screen.getByText('2 turns')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Bram Kok/ })).toBeNull();
});

it('confirms a member who is away', async () => {
  const app = await openPlanner();

  await fillSlot(/Liam Vos/);

  expect(app.services.dialogs.confirmations).toMatchObject([
    { message: expect.stringContaining('Liam: Away.') },
  ]);
});

it('fills a slot with a non-member', async () => {
  const app = await openPlanner();

  await press(/Add a referee/);
  await enterText('Search, or type any name', 'J. Visser');
  await press('Add “J. Visser” as a non-member');

  expect(app.server.getRequests('updateAssignments')).toMatchObject([
    { body: { add: { referees: ['J. Visser'] } } },
  ]);
});

it('replaces a referee in one request', async () => {
  const app = await openPlanner();

  await press(/Bram Kok/);
  await press('Choose someone else');
  await press(/Eva Smit/, 'radio');

  expect(app.server.getRequests('updateAssignments')).toMatchObject([
    { body: { add: { refereeMemberIds: [eva.id] }, remove: { refereeMemberIds: [bram.id] } } },
  ]);
});

it("shows another planner's referee after `refereeSlotTaken`", async () => {
  const app = await openPlanner();
  app.server.fail('updateAssignments', 'refereeSlotTaken');
  app.server.respond('getRefereePlan', buildPlan({ referees: ['J. Visser'] }));

  await fillSlot(/Eva Smit/);

  expect(screen.getByText('Someone else has just filled this place.')).toBeOnTheScreen();
  expect(screen.getByText('J. Visser')).toBeVisible();
  expect(screen.queryByText('Eva Smit')).toBeNull();
});

it('marks a match as needing no referees', async () => {
  const app = await openPlanner({ refereeMembers: [] });
  app.server.respond('updateMatch', ({ body }) => ({ ...detail, ...body }));

  await press(/Referees needed/);
  await press('The federation sends the referees', 'radio');

  expect(screen.getAllByText('Not needed')).toHaveLength(2);
});

it('hides a match without open slots under Needs referees', async () => {
  await openPlanner({ requiredRefereeCount: 1 });

  await press('Needs referees 0', 'radio');

  expect(screen.getByText('Every place on this day is filled')).toBeVisible();
});

it('keeps a match listed under Needs referees when it is filled there', async () => {
  await openPlanner();
  await press('Needs referees 1', 'radio');

  await fillSlot(/Eva Smit/);

  expect(screen.getByText('Eva Smit')).toBeVisible();
});
