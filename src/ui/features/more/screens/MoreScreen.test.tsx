import { act, screen } from '@testing-library/react-native';

import { clubFixture, createFixtureId, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';

const allModules = { chat: true, hours: true, food: true };
const moduleRowPattern = /^(Messages|Hours registration|Food ordering)/;
const privacyPolicyUrl = 'https://example.org/privacy';

const rowTitles = [
  'Calendar sync',
  'Calendar address',
  'Favourite teams',
  'Pot',
  'Notifications',
  'National news',
  'Messages',
  'Hours registration',
  'Food ordering',
  'Admin',
  'Language',
  'Privacy policy',
  'Sign out',
];

function getRowTitles() {
  return screen
    .getAllByText(new RegExp(`^(${rowTitles.join('|')})$`))
    .map(text => text.props.children);
}

async function launchMore(options?: ConstructorParameters<typeof TestApp>[0]) {
  const app = new TestApp(options);
  app.server.respond('listConversations', { items: [], totalUnreadCount: 3 });
  app.server.respond('updateMe', ({ body }) => ({ ...memberFixture, ...body }));
  await app.launch();
  await press('More');
  return app;
}

async function selectLanguage(name: string) {
  await press(/^(Language|Taal)/);
  await press(name, 'radio');
}

it('shows the app version', async () => {
  const app = await launchMore();

  expect(screen.getByText(`Stickside version ${app.services.appVersion}`)).toBeVisible();
});

describe('the rows', () => {
  it('are all shown, in order, to an admin of a club with every module', async () => {
    await launchMore({
      member: { isAdmin: true },
      club: { modules: allModules },
    });

    expect(getRowTitles()).toEqual(rowTitles);
  });

  it('exclude those that need a team, a module or `isAdmin`', async () => {
    await launchMore({ member: { familyRoles: [] } });

    expect(getRowTitles()).toEqual([
      'Calendar sync',
      'Calendar address',
      'Favourite teams',
      'Notifications',
      'National news',
      'Language',
      'Privacy policy',
      'Sign out',
    ]);
  });

  it('include newly enabled modules after a refresh', async () => {
    const app = await launchMore();
    const club = { ...clubFixture, modules: allModules };
    app.server.respond('getHome', { club, member: memberFixture, items: [], unknownTeamIds: [] });

    await pullToRefresh();

    expect(screen.getAllByRole('button', { name: moduleRowPattern })).toHaveLength(3);
  });

  it.each([
    [true, 'Contact details hidden'],
    [false, 'Contact details visible'],
  ])('show contactHidden %s as "%s"', async (contactHidden, expectedText) => {
    await launchMore({ member: { contactHidden } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('count the favourite teams', async () => {
    await launchMore({ favouriteTeamIds: [createFixtureId(), createFixtureId()] });

    expect(screen.getByRole('button', { name: /^Favourite teams/ })).toHaveTextContent(/2/);
  });

  it('count the unread messages', async () => {
    await launchMore({ club: { modules: allModules } });

    expect(screen.getByText('3 new')).toBeVisible();
  });

  it('update the unread count after a refresh', async () => {
    const app = await launchMore({ club: { modules: allModules } });
    app.server.respond('listConversations', { items: [], totalUnreadCount: 0 });

    await pullToRefresh();

    expect(screen.queryByText(/^\d+ new$/)).toBeNull();
  });

  it("open the club's privacy policy", async () => {
    const app = await launchMore({ club: { privacyPolicyUrl } });

    await press('Privacy policy', 'link');

    expect(app.services.linkOpener.openedUrls).toEqual([privacyPolicyUrl]);
  });

  it("open the server's privacy page in the app's language when the club has no policy", async () => {
    const app = await launchMore({ club: { privacyPolicyUrl: null } });
    await selectLanguage('Nederlands');

    await press('Privacybeleid', 'link');

    expect(app.services.linkOpener.openedUrls).toEqual([`${app.server.apiBaseUrl}/privacy#nl`]);
  });
});

describe('a guest', () => {
  it('sees only the rows that need no account', async () => {
    await launchMore({ user: 'guest', club: { modules: allModules } });

    expect(getRowTitles()).toEqual([
      'Favourite teams',
      'Notifications',
      'National news',
      'Language',
      'Privacy policy',
    ]);
  });

  it('can sign in', async () => {
    await launchMore({ user: 'guest' });

    await press('Sign in');

    expect(screen.getByLabelText('E-mail address')).toBeVisible();
  });

  it('can return to Welcome', async () => {
    await launchMore({ user: 'guest' });

    await press(/^Leave guest mode/);

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

describe('the language', () => {
  it('persists across a restart', async () => {
    const app = await launchMore();
    await selectLanguage('Nederlands');

    await app.restart();

    expect(screen.getByRole('heading', { name: 'Jouw agenda' })).toBeVisible();
  });

  it("can be reset to the device's language", async () => {
    await launchMore();
    await selectLanguage('Nederlands');

    await selectLanguage('Zelfde als deze telefoon');

    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });

  it("is sent to the server only when it differs from the member's", async () => {
    const app = await launchMore();

    await selectLanguage('English');
    await selectLanguage('Nederlands');

    expect(app.server.getRequests('updateMe')).toMatchObject([{ body: { language: 'nl' } }]);
  });

  it('is sent after reconnecting', async () => {
    const app = await launchMore();
    act(() => app.services.network.setConnected(false));
    await selectLanguage('Nederlands');

    act(() => app.services.network.setConnected(true));
    await advanceTimers(50);

    expect(app.server.getRequests('updateMe')[0]).toMatchObject({ body: { language: 'nl' } });
  });

  it('is dropped without an error or a retry after a 403', async () => {
    const app = await launchMore();
    app.server.fail('updateMe', 'forbidden');

    await selectLanguage('Nederlands');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.server.getRequests('updateMe')).toHaveLength(1);
  });
});
