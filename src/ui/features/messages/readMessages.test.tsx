import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { authorFixture, buildMessage } from '@dev/fakeServer/fixtures/messages';
import { teamFixture as team } from '@dev/fakeServer/fixtures/session';
import {
  openConversation,
  openConversations,
  openWithOlderPage,
} from '@dev/testing/openConversation';
import { advanceTimers, press } from '@dev/testing/TestApp';

const pollIntervalMs = 3_000;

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
