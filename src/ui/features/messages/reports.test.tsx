import { act, screen } from '@testing-library/react-native';

import { chatClubFixture as club, reportedMessageFixture } from '@dev/fakeServer/fixtures/messages';
import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { openAdmin } from '@dev/testing/openScreens';
import { press, TestApp } from '@dev/testing/TestApp';

describe.each([
  ['Keep message', 'dismissMessageReports'],
  ['Delete message', 'deleteMessage'],
] as const)('"%s" on a reported message', (label, routeName) => {
  async function openReportedMessages() {
    const { server } = await openAdmin(new TestApp({ club, member: { isAdmin: true } }));
    server.respond('listReportedMessages', { items: [reportedMessageFixture] });
    server.respond(routeName, undefined);
    await press(/^Reported messages/);
    return server;
  }

  it(`sends ${routeName}`, async () => {
    const server = await openReportedMessages();

    await press(label);

    expect(server.getRequests(routeName)).toMatchObject([
      { params: { id: reportedMessageFixture.id } },
    ]);
  });

  it('refetches the list', async () => {
    const server = await openReportedMessages();
    server.respond('listReportedMessages', { items: [] });

    await press(label);

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });
});

describe('an open report', () => {
  async function launchAsAdmin(message = reportedMessageFixture) {
    const app = new TestApp({ club, member: { isAdmin: true } });
    app.server.respond('listConversations', {
      items: [],
      totalUnreadCount: 0,
      reportedMessageCount: 2,
    });
    app.server.respond('listReportedMessages', { items: [message] });
    await app.launch();
    return app;
  }

  function openNotification({ services }: TestApp) {
    act(() => services.push.openNotification({ type: 'reportedMessages', id: clubFixture.id }));
  }

  it('is counted on More', async () => {
    await launchAsAdmin();

    await press('More');

    expect(screen.getByRole('button', { name: /^Reported messages/ })).toHaveTextContent(/2 open/);
  });

  it('opens from its notification', async () => {
    openNotification(await launchAsAdmin());

    expect(await screen.findByText(reportedMessageFixture.body)).toBeVisible();
  });

  it('explains the missing text when `author` is null', async () => {
    const message = { ...reportedMessageFixture, author: null, body: '', isDeleted: true };

    openNotification(await launchAsAdmin(message));

    expect(await screen.findByText(/erased with its author's account/)).toBeVisible();
  });
});
