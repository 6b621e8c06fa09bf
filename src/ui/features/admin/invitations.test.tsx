import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildAdminMemberPage } from '@dev/fakeServer/fixtures/admin';
import { buildPlayerProfile } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press } from '@dev/testing/TestApp';

const counts = { all: 200, notOnApp: 41, noEmail: 6, invitable: 35 };
const invitedAt = getLocalInstant('2027-03-09T10:00');

async function openNotOnApp(statusOverrides = {}, pageOverrides = {}) {
  const member = buildPlayerProfile({
    status: 'active',
    teams: [],
    appStatus: { isOnApp: false, hasEmail: true, canInvite: true, ...statusOverrides },
  });
  const app = await openAdmin();
  const page = buildAdminMemberPage([{ ...member, childNames: ['Mei Bakker'] }], counts);
  app.server.respond('listAdminMembers', { ...page, ...pageOverrides });
  app.server.respond('getMember', member);
  app.server.respond('inviteMembers', { invitedCount: 1 });
  app.server.respond('inviteAllMembers', { invitedCount: 35 });
  await press(/^Members/);
  await press(/^Not on the app \d+$/, 'radio');
  return { member, server: app.server, dialogs: app.services.dialogs };
}

describe('the member list', () => {
  it('makes one request for each filter', async () => {
    const { server } = await openNotOnApp();

    await press('No e-mail 6', 'radio');

    const filters = server.getRequests('listAdminMembers').map(({ query }) => query.filter);
    expect(filters).toEqual(['all', 'notOnApp', 'noEmail']);
  });

  it('rounds the percentage of members on the app down', async () => {
    await openNotOnApp();

    expect(screen.getByText('79%')).toBeVisible();
  });

  it("shows a parent's children and invitation", async () => {
    await openNotOnApp({ invitedAt });

    expect(screen.getByRole('button', { name: /Noor Bakker/ })).toHaveTextContent(
      /Parent of Mei.*Invited 9 Mar/,
    );
  });

  it('invites everyone after a confirmation', async () => {
    const { dialogs } = await openNotOnApp();

    await press('Invite 35 members');

    expect(dialogs.confirmations).toMatchObject([{ title: 'Invite 35 members?' }]);
    expect(screen.getByText(/^35 members invited/)).toBeVisible();
  });

  it('warns when the invitation has no store link', async () => {
    const { dialogs } = await openNotOnApp({}, { hasStoreLink: false });

    await press('Invite 35 members');

    expect(dialogs.confirmations[0]?.message).toContain('no download link');
  });

  it('does not offer to invite everyone during a search', async () => {
    await openNotOnApp();

    await enterText('Search', 'Noor');
    await advanceTimers(300);

    expect(screen.queryByText('Invite 35 members')).toBeNull();
  });

  it('shows an empty state when everyone is on the app', async () => {
    await openNotOnApp({}, { items: [], counts: { ...counts, notOnApp: 0, invitable: 0 } });

    expect(screen.getByText('Everyone is on the app')).toBeVisible();
  });
});

describe('a member who is not on the app', () => {
  it('is invited from their own screen', async () => {
    const { server, member } = await openNotOnApp();
    await press(/Noor Bakker/);

    await press('Invite');

    expect(server.getRequests('inviteMembers')).toMatchObject([
      { body: { memberIds: [member.id] } },
    ]);
  });

  it.each([
    [{ invitedAt }, 'Invited on 9 March. You can invite them again after a week.'],
    [{ hasEmail: false }, 'To invite them, add an e-mail address or a parent.'],
  ])('has a reason instead of the button with %j', async (status, expectedText) => {
    await openNotOnApp({ ...status, canInvite: false });

    await press(/Noor Bakker/);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });
});
