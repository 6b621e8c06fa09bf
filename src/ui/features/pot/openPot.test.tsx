import { screen } from '@testing-library/react-native';

import { buildOwnRole } from '@dev/fakeServer/fixtures/planning';
import { buildPot, potManagerFixture } from '@dev/fakeServer/fixtures/pot';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openPot } from '@dev/testing/openPot';
import { press, TestApp } from '@dev/testing/TestApp';

describe('opening the pot from More', () => {
  it('opens the only pot without a picker', async () => {
    await openPot();

    expect(screen.getByText('− € 6.50')).toBeVisible();
    expect(screen.getByText('Your balance € 5.50')).toBeVisible();
    expect(screen.getByText('− € 12.00')).toBeVisible();
  });

  it('opens the only pot with one request', async () => {
    const { server } = await openPot();

    expect(server.requestedRouteNames.filter(name => name.includes('Pot'))).toEqual(['getPot']);
  });

  it('shows a deleted member without initials or a subtitle', async () => {
    const deletedMember = { ...potManagerFixture, name: null, hasLeft: true, isManager: false };

    await openPot(buildPot({ members: [deletedMember] }));

    expect(screen.getByText('Former member')).toBeVisible();
    expect(screen.queryByText(/^FM$|Left the team/, { includeHiddenElements: true })).toBeNull();
  });

  it('opens the pot selected from several', async () => {
    const otherPot = buildPot({ team: { id: createFixtureId(), name: 'MO14-1' } });
    const { server } = await openPot(otherPot, [buildPot(), otherPot]);

    await press(/MO14-1/);

    expect(server.getRequests('getPot')).toMatchObject([{ params: { id: otherPot.team.id } }]);
  });

  it.each([
    ['en', 'More', /6\.50\s*In the pot/],
    ['nl', 'Meer', /6,50\s*In de pot/],
  ])("labels a team's total in the picker in %s", async (language, tabName, expectedText) => {
    const otherTeam = { id: createFixtureId(), name: 'MO14-1' };
    const familyRoles = [buildOwnRole('player'), buildOwnRole('player', otherTeam)];
    const app = new TestApp({ member: { familyRoles } });
    app.services.locale.languageCodes = [language];
    app.server.respond('listPots', { items: [buildPot()] });
    await app.launch();
    await press(tabName);

    await press('Pot');

    expect(await screen.findByRole('button', { name: /Dames 2/ })).toHaveTextContent(expectedText);
  });

  it("hides the manager's controls when `canManage` is false", async () => {
    await openPot();

    await press('More actions');

    expect(screen.queryByText('Set prices')).toBeNull();
    expect(screen.queryByText('Deposit')).toBeNull();
  });

  it('hides the drink controls when `canLogDrink` is false', async () => {
    await openPot(buildPot({ canLogDrink: false, ownBalanceCents: null }));

    expect(screen.getByText('Balances')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Log/ })).toBeNull();
  });
});
