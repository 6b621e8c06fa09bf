import { screen } from '@testing-library/react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import {
  buildAdminMemberPage,
  buildClubLocation,
  clubSettingsFixture,
} from '@dev/fakeServer/fixtures/admin';
import { buildContract } from '@dev/fakeServer/fixtures/hours';
import {
  buildPlayerProfile,
  buildTeam,
  buildTeamMember,
  pouleFixture as poule,
} from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, press, TestApp } from '@dev/testing/TestApp';

const team = buildTeam();
const member = buildPlayerProfile({ status: 'active', canEdit: true, teams: [] });
const location = buildClubLocation();

async function openAdminWithFixtures() {
  const modules = { chat: false, hours: true, food: true };
  const { server } = await openAdmin(new TestApp({ member: { isAdmin: true }, club: { modules } }));
  server.respond('listTeams', { items: [team] });
  server.respond('getTeamPlayers', { team, items: [buildTeamMember(member.name, ['player'])] });
  server.respond('updateTeam', team);
  server.respond('removeTeamRole', undefined);
  server.respond('listAdminMembers', buildAdminMemberPage([{ ...member, teams: [team] }]));
  server.respond('getMember', member);
  server.respond('updateMember', member);
  server.respond('listPoules', { items: [{ ...poule, teams: [], rowCount: 0 }] });
  server.respond('updatePoule', poule);
  server.respond('listLocations', { items: [location], canCreate: true });
  server.respond('updateLocation', location);
  server.respond('getClubSettings', { ...clubSettingsFixture, modules });
  server.respond('updateClub', { ...clubSettingsFixture, modules });
  server.respond('listMatches', { items: [buildMatchItem()] });
  server.respond('listContracts', { items: [buildContract()] });
  server.respond('getFoodOrdering', { orderingUrl: null, videoId: null });
  return server;
}

/** Presses each of `labels` to open nested screens, and returns to the current screen. */
async function visitScreens(...labels: (string | RegExp)[]) {
  for (const label of labels) await press(label);
  await pressBack(labels.length);
}

async function pressBack(screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await press('Back');
}

async function saveName(name: string) {
  await enterText('Name', name);
  await press('Save');
}

async function renameMember(name: string) {
  await press(/^Members/);
  await press(new RegExp(member.name));
  await press('Edit member');
  await saveName(name);
  await pressBack(2);
}

describe('a screen with cached data', () => {
  it('shows a renamed team in the member list', async () => {
    const server = await openAdminWithFixtures();
    await visitScreens(/^Members/);
    server.respond(
      'listAdminMembers',
      buildAdminMemberPage([{ ...member, teams: [{ ...team, name: 'Heren 9' }] }]),
    );

    await press(/^Teams/);
    await press(team.name);
    await press('Edit team');
    await saveName('Heren 9');
    await pressBack(2);
    await press(/^Members/);

    expect(await screen.findByText('Heren 9')).toBeVisible();
  });

  it('omits the team of a removed role from the member list', async () => {
    const server = await openAdminWithFixtures();
    await visitScreens(/^Members/);
    server.respond('listAdminMembers', buildAdminMemberPage([member]));

    await press(/^Teams/);
    await press(team.name);
    await press(new RegExp(member.name));
    await press('Remove from team');
    await pressBack(2);
    await press(/^Members/);

    expect(screen.getByRole('button', { name: new RegExp(member.name) })).not.toHaveTextContent(
      new RegExp(team.name),
    );
  });

  it("shows a renamed member in a team's roster", async () => {
    const server = await openAdminWithFixtures();
    await visitScreens(/^Teams/, team.name);
    server.respond('getTeamPlayers', { team, items: [buildTeamMember('Noor Smit', ['player'])] });

    await renameMember('Noor Smit');
    await press(/^Teams/);
    await press(team.name);

    expect(await screen.findByText('Noor Smit')).toBeVisible();
  });

  it('shows a renamed member in the contract list', async () => {
    const server = await openAdminWithFixtures();
    await visitScreens('Contracts');
    server.respond('listContracts', { items: [buildContract({ memberName: 'Noor Smit' })] });

    await renameMember('Noor Smit');
    await press('Contracts');

    expect(await screen.findByText('Noor Smit')).toBeVisible();
  });

  it("shows a renamed poule on a team's screen", async () => {
    const server = await openAdminWithFixtures();
    await visitScreens(/^Teams/, team.name);
    server.respond('getTeamPlayers', { team: { ...team, pouleName: 'Poule F' }, items: [] });

    await press(/^Poules/);
    await press(`Actions for ${poule.name}`);
    await press('Edit');
    await saveName('Poule F');
    await pressBack();
    await press(/^Teams/);
    await press(team.name);

    expect(await screen.findByText(/Poule F/)).toBeVisible();
  });

  it('shows a renamed location in the match list', async () => {
    const server = await openAdminWithFixtures();
    await visitScreens('Matches');
    const locations = [{ ...location, name: 'Sporthal Noord', subLocations: [] }];
    server.respond('listMatches', { items: [buildMatchItem({ locations })] });

    await press(/^Locations/);
    await press(new RegExp(location.name));
    await saveName('Sporthal Noord');
    await pressBack();
    await press('Matches');

    expect(await screen.findByText(/Sporthal Noord/)).toBeVisible();
  });

  it('shows the ordering page after `foodOrderingUrl` is saved', async () => {
    const orderingUrl = 'https://example.org/order';
    const server = await openAdminWithFixtures();
    await pressBack();
    await visitScreens('Food ordering');
    server.respond('getFoodOrdering', { orderingUrl, videoId: null });

    await press('Admin');
    await press('Club settings');
    await enterText(/^Ordering page/, orderingUrl);
    await press('Save');
    await pressBack();
    await press('Food ordering');

    expect(await screen.findByLabelText('Ordering page')).toBeVisible();
  });
});
