import { screen } from '@testing-library/react-native';

import { buildMessage, buildOwnMessage, chatClubFixture } from '../fakeServer/fixtures/messages';
import { teamFixture as team } from '../fakeServer/fixtures/session';
import { advanceTimers, enterText, press, TestApp } from './TestApp';

export async function openConversations(items = [buildMessage()]): Promise<TestApp> {
  const app = new TestApp({ club: chatClubFixture });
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

export async function openConversation(items = [buildMessage()]): Promise<TestApp> {
  const app = await openConversations(items);
  await press(/Dames 2/);
  await advanceTimers(50);
  return app;
}

export async function openWithOlderPage(
  olderMessage = buildMessage({ body: 'Older' }),
): Promise<TestApp> {
  const app = await openConversations();
  const latestPage = { team, items: [buildOwnMessage()], nextCursor: 'older' };
  app.server.respond('listMessages', ({ query }) =>
    query.cursor ? { team, items: [olderMessage] } : latestPage,
  );
  await press(/Dames 2/);
  await screen.findByText(olderMessage.body);
  return app;
}

export async function sendText(text: string): Promise<void> {
  await enterText('Message your team', text);
  await press('Send');
}
