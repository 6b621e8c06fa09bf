import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  authorFixture,
  buildMessage,
  buildOwnMessage,
  reportedMessageFixture,
} from '@dev/fakeServer/fixtures/messages';
import { clubFixture, teamFixture as team } from '@dev/fakeServer/fixtures/session';
import { openAdmin } from '@dev/testing/openScreens';
import { advanceTimers, enterText, longPress, press, TestApp } from '@dev/testing/TestApp';

const club = { modules: { ...clubFixture.modules, chat: true } };
const pollIntervalMs = 3_000;

async function openConversations(items = [buildMessage()]) {
  const app = new TestApp({ club });
  app.server.respond('listConversations', {
    items: [{ team, lastMessage: items[0] ?? null, unreadCount: 2 }],
    totalUnreadCount: 2,
  });
  app.server.respond('listMessages', { team, items, hasAcceptedRules: true });
  for (const name of [
    'markMessagesRead',
    'deleteMessage',
    'reportMessage',
    'blockMember',
  ] as const) {
    app.server.respond(name, undefined);
  }
  await app.launch();
  await press('More');
  await press(/^Messages/);
  return app;
}

async function openConversation(items = [buildMessage()]) {
  const app = await openConversations(items);
  await press(/Dames 2/);
  await advanceTimers(50);
  return app;
}

async function openWithOlderPage(olderMessage = buildMessage({ body: 'Older' })) {
  const app = await openConversations();
  const latestPage = { team, items: [buildOwnMessage()], nextCursor: 'older' };
  app.server.respond('listMessages', ({ query }) =>
    query.cursor ? { team, items: [olderMessage] } : latestPage,
  );
  await press(/Dames 2/);
  await screen.findByText(olderMessage.body);
  return app;
}

async function sendText(text: string) {
  await enterText('Message your team', text);
  await press('Send');
}

describe('the conversation list', () => {
  it('shows the last message and the unread count', async () => {
    await openConversations();

    expect(await screen.findByText('Noor: See you on Saturday')).toBeVisible();
    expect(screen.getByText('2 new')).toBeVisible();
  });

  it('unblocks a member', async () => {
    const { server } = await openConversations();
    server.respond('listBlockedMembers', { items: [authorFixture] });

    await press('Blocked members');
    await press('Unblock Noor Bakker');

    expect(server.getRequests('unblockMember')).toMatchObject([
      { params: { id: authorFixture.id } },
    ]);
  });
});

describe('reading', () => {
  it('shows one heading for each day', async () => {
    await openConversation([
      buildMessage(),
      buildMessage(),
      buildMessage({ createdAt: getLocalInstant('2027-03-10T20:00') }),
    ]);

    expect(screen.getAllByRole('heading', { name: /^(Yesterday|Today)$/ })).toHaveLength(2);
  });

  it('opens a link', async () => {
    const { services } = await openConversation([
      buildMessage({ body: 'Menu: https://example.org/menu.' }),
    ]);

    await press('https://example.org/menu', 'link');

    expect(services.linkOpener.openedUrls).toEqual(['https://example.org/menu']);
  });

  it('shows a new message after a poll', async () => {
    const oldMessage = buildMessage();
    const { server } = await openConversation([oldMessage]);
    server.respond('listMessages', {
      team,
      items: [buildMessage({ body: 'Just in' }), oldMessage],
    });

    await advanceTimers(2 * pollIntervalMs);

    expect(screen.getByText('Just in')).toBeVisible();
  });

  it('marks each newest message as read once', async () => {
    const [oldMessage, newMessage] = [buildMessage(), buildMessage()];
    const { server } = await openConversation([oldMessage]);
    server.respond('listMessages', { team, items: [newMessage, oldMessage] });

    await advanceTimers(pollIntervalMs);
    await advanceTimers(pollIntervalMs);

    expect(server.getRequests('markMessagesRead').map(({ params }) => params.id)).toEqual([
      oldMessage.id,
      newMessage.id,
    ]);
  });

  it('polls without refetching older pages', async () => {
    const { server } = await openWithOlderPage();

    await advanceTimers(2 * pollIntervalMs);

    expect(server.getRequests('listMessages').map(({ query }) => query.cursor)).toEqual([
      undefined,
      'older',
      undefined,
      undefined,
    ]);
    expect(screen.getByText('Older')).toBeVisible();
  });

  it.each(['succeeds', 'fails'])(
    'removes a deleted message from an older page when its reload %s',
    async outcome => {
      const [message, olderMessage] = [buildMessage(), buildMessage({ body: 'Older' })];
      const { server } = await openConversation([message, olderMessage]);
      server.respond('listMessages', ({ query }) => {
        if (!query.cursor) return { team, items: [message], nextCursor: 'older', revision: 'new' };
        if (outcome === 'fails') throw new TypeError('Network request failed');
        return { team, items: [{ ...olderMessage, body: '', isDeleted: true }] };
      });

      await advanceTimers(pollIntervalMs);
      await advanceTimers(50);

      expect(screen.getByText(message.body)).toBeVisible();
      expect(screen.queryByText('Older')).toBeNull();
    },
  );

  it('shows no cached page offline after `listConversations` had a new `revision`', async () => {
    const { server, services } = await openConversation();
    const items = [{ team, lastMessage: null, unreadCount: 0, revision: 'new' }];
    server.respond('listConversations', { items, totalUnreadCount: 0 });
    await press('Back');
    await advanceTimers(15_000);
    act(() => services.network.setConnected(false));

    await press(/Dames 2/);

    expect(screen.queryByText('See you on Saturday')).toBeNull();
  });

  it('pauses polling in the background and refetches in the foreground', async () => {
    const { server, services } = await openConversation();

    act(() => services.appLifecycle.foregroundChanged.emit(false));
    await advanceTimers(3 * pollIntervalMs);
    act(() => services.appLifecycle.foregroundChanged.emit(true));
    await advanceTimers(50);

    expect(server.getRequests('listMessages')).toHaveLength(2);
  });

  it('keeps the messages readable offline', async () => {
    const { services } = await openConversation();

    act(() => services.network.setConnected(false));
    await advanceTimers(pollIntervalMs);

    expect(screen.getByText('Offline')).toBeVisible();
    expect(screen.getByText('See you on Saturday')).toBeVisible();
  });

  it('removes the messages and the composer after a `moduleDisabled` response', async () => {
    const { server } = await openConversation();
    server.fail('listMessages', 'moduleDisabled');

    await advanceTimers(pollIntervalMs);

    expect(screen.getByText('Your club has switched this off.')).toBeVisible();
    expect(screen.queryByLabelText('Message your team')).toBeNull();
  });
});

describe('sending', () => {
  it('shows the saved message before the next poll', async () => {
    const { server } = await openConversation([]);
    server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
    server.hang('listMessages');

    await sendText(' On my way ');

    expect(await screen.findByText('On my way')).toBeVisible();
  });

  it('clears the composer', async () => {
    const { server } = await openConversation([]);
    server.respond('sendMessage', ({ body }) => buildOwnMessage(body));

    await sendText(' On my way ');

    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('');
  });

  it('sends no blank text', async () => {
    const { server } = await openConversation();

    await sendText(' \n');

    expect(server.getRequests('sendMessage')).toEqual([]);
  });

  describe('after a failure', () => {
    async function openWithFailedSend() {
      const app = await openConversation();
      app.server.fail('sendMessage', 'internal');
      await sendText('On my way');
      return app;
    }

    it('keeps the text', async () => {
      await openWithFailedSend();

      expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
      expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
    });

    it.each([
      ['On my way', 1],
      ['Running late', 2],
    ])('sends "%s" with %d distinct ids in total', async (text, expectedIdCount) => {
      const { server } = await openWithFailedSend();

      await sendText(text);

      const ids = server.getRequests('sendMessage').map(({ body }) => body.id);
      expect(ids).toHaveLength(2);
      expect(new Set(ids).size).toBe(expectedIdCount);
    });

    it('sends the same text with a new id after another message', async () => {
      const { server } = await openWithFailedSend();
      server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
      await sendText('Running late');

      await sendText('On my way');

      expect(new Set(server.getRequests('sendMessage').map(({ body }) => body.id)).size).toBe(3);
    });

    it('asks for confirmation before Back discards the text', async () => {
      const { services } = await openWithFailedSend();

      await press('Back');

      expect(services.dialogs.confirmations).toMatchObject([{ confirmLabel: 'Discard' }]);
    });
  });
});

describe('the rules', () => {
  const firstRule = 'Keep it sporting';

  async function sendFirstMessage(page: object = { hasAcceptedRules: false }) {
    const app = await openConversations();
    app.server.respond('listMessages', { team, items: [], ...page });
    app.server.respond('acceptMessageRules', undefined);
    app.server.respond('sendMessage', ({ body }) => buildOwnMessage(body));
    await press(/Dames 2/);
    await sendText('On my way');
    return app;
  }

  function getSentTexts({ server }: TestApp) {
    return server.getRequests('sendMessage').map(({ body }) => body.body);
  }

  it.each([false, undefined])(
    'are shown instead of a send when `hasAcceptedRules` is %s',
    async hasAcceptedRules => {
      const app = await sendFirstMessage({ hasAcceptedRules });

      expect(screen.getByText(firstRule)).toBeVisible();
      expect(getSentTexts(app)).toEqual([]);
    },
  );

  it('dismiss the keyboard', async () => {
    await sendFirstMessage();
    await press('Close');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await press('Send');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('send the typed text once they are accepted', async () => {
    const app = await sendFirstMessage();

    await press('Accept and send');

    expect(app.server.getRequests('acceptMessageRules')).toHaveLength(1);
    expect(getSentTexts(app)).toEqual(['On my way']);
  });

  it('are not shown for a second message that precedes the next poll', async () => {
    const app = await sendFirstMessage();
    app.server.hang('listMessages');
    await press('Accept and send');

    await sendText('Running late');

    expect(getSentTexts(app)).toEqual(['On my way', 'Running late']);
  });

  it("keep the text and store nothing after Android's back button", async () => {
    const { server, services } = await sendFirstMessage();

    act(() => services.appLifecycle.backPressed.emit());

    expect(screen.queryByText(firstRule)).toBeNull();
    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
    expect(server.getRequests('acceptMessageRules')).toEqual([]);
  });

  it('show an error and send no message when the acceptance fails', async () => {
    const app = await sendFirstMessage();
    app.server.fail('acceptMessageRules', 'internal');

    await press('Accept and send');

    expect(screen.getAllByRole('alert')).not.toEqual([]);
    expect(getSentTexts(app)).toEqual([]);
  });

  it('send one message when the acceptance is repeated after a lost response', async () => {
    const app = await sendFirstMessage();
    app.server.hang('acceptMessageRules');
    await press('Accept and send');
    await advanceTimers(16_000);
    app.server.respond('acceptMessageRules', undefined);

    await press('Accept and send');

    expect(getSentTexts(app)).toEqual(['On my way']);
  });

  it('send no message when they are closed while the acceptance is pending', async () => {
    const app = await sendFirstMessage();
    app.server.respond(
      'acceptMessageRules',
      () => new Promise(resolve => setTimeout(() => resolve(undefined), 5_000)),
    );
    await press('Accept and send');

    await press('Close');
    await advanceTimers(5_000);

    expect(getSentTexts(app)).toEqual([]);
  });

  it('keep the text when its send fails after the acceptance', async () => {
    const { server } = await sendFirstMessage();
    server.fail('sendMessage', 'internal');

    await press('Accept and send');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
    expect(screen.getByLabelText('Message your team')).toHaveDisplayValue('On my way');
  });

  it('open from the conversation list', async () => {
    await openConversations();

    await press(/^Rules for messages/);

    expect(screen.getByText(firstRule)).toBeVisible();
  });

  it("open from a conversation's menu", async () => {
    await openConversation();

    await press('More actions');
    await press('Rules for messages');

    expect(await screen.findByText(firstRule)).toBeVisible();
  });
});

describe("a message's bubble", () => {
  const url = 'https://example.org/menu';

  function runAccessibilityAction(label: string) {
    const bubble = screen.getByRole('group', { name: /Message from Noor Bakker/ });
    const actions: { name: string; label: string }[] = bubble.props.accessibilityActions;
    const actionName = actions.find(action => action.label === label)?.name;
    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } });
    return advanceTimers(50);
  }

  it('explains the long press after a tap', async () => {
    await openConversation();

    await press(/Message from Noor Bakker/, 'group');

    expect(screen.getByText('Press and hold a message for options')).toBeVisible();
  });

  it('opens the menu instead of the link after a long press on a link', async () => {
    const { services } = await openConversation([buildMessage({ body: `Menu: ${url}` })]);

    await userEvent.longPress(screen.getByRole('link', { name: url }), { duration: 600 });

    expect(screen.getByText('Report to the admins')).toBeVisible();
    expect(services.linkOpener.openedUrls).toEqual([]);
  });

  it('opens the menu with a screen reader action', async () => {
    await openConversation();

    await runAccessibilityAction('Show options');

    expect(screen.getByText('Report to the admins')).toBeVisible();
  });

  it('opens a link with a screen reader action', async () => {
    const { services } = await openConversation([buildMessage({ body: `Menu: ${url}` })]);

    await runAccessibilityAction(`Open ${url}`);

    expect(services.linkOpener.openedUrls).toEqual([url]);
  });
});

describe("a message's menu", () => {
  it('has no Delete action when `canDelete` is false', async () => {
    await openConversation();

    await longPress(/Message from Noor Bakker/, 'group');

    expect(screen.getByText('Copy text')).toBeVisible();
    expect(screen.queryByText('Delete message')).toBeNull();
  });

  it('deletes a message on an older page', async () => {
    await openWithOlderPage(buildMessage({ body: 'Older', canDelete: true }));

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Delete message');

    expect(await screen.findByText('Message deleted')).toBeVisible();
    expect(screen.queryByText('Older')).toBeNull();
  });

  it("removes a blocked author's messages from older pages", async () => {
    await openWithOlderPage();

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Block Noor Bakker');

    expect(await screen.findByText('Noor Bakker is blocked')).toBeVisible();
    expect(screen.queryByText('Older')).toBeNull();
  });

  it('reports a message with a reason', async () => {
    const message = buildMessage();
    const { server } = await openConversation([message]);

    await longPress(/Message from Noor Bakker/, 'group');
    await press('Report to the admins');
    await enterText(/^What is wrong/, 'Unkind');
    await press('Report');

    expect(server.getRequests('reportMessage')).toMatchObject([
      { params: { id: message.id }, body: { reason: 'Unkind' } },
    ]);
  });
});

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
