import { act, screen } from '@testing-library/react-native';

import { buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import { buildNewsItem } from '@dev/fakeServer/fixtures/news';
import { clubFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, press, TestApp } from '@dev/testing/TestApp';

const newsItem = buildNewsItem();
const newsTarget = { type: 'news', id: newsItem.id } as const;

function createApp(options?: ConstructorParameters<typeof TestApp>[0]) {
  const app = new TestApp(options);
  app.server.respond('getNewsItem', newsItem);
  app.server.respond('listNews', { items: [], sponsors: [], canCreate: false });
  return app;
}

async function launchApp(options?: ConstructorParameters<typeof TestApp>[0]) {
  const app = createApp(options);
  await app.launch();
  return app;
}

async function emitEvent(emit: () => void) {
  act(emit);
  await advanceTimers(50);
}

describe('registration', () => {
  it.each(['member', 'guest'] as const)("registers a %s's device at each launch", async user => {
    const app = await launchApp({ user });

    await app.restart();

    const body = {
      platform: 'ios',
      token: 'fake-push-token',
      clubId: clubFixture.id,
      language: 'en',
    };
    expect(app.server.getRequests('registerDevice')).toMatchObject([{ body }, { body }]);
  });

  it("subscribes Android with the server's VAPID key", async () => {
    const app = createApp();
    app.services.push.platform = 'android';
    app.server.respond('getPushConfig', { vapidPublicKey: 'public-key' });

    await app.launch();

    expect(app.services.push.vapidPublicKey).toBe('public-key');
  });

  it('registers after reconnecting', async () => {
    const app = createApp();
    app.services.network.setConnected(false);
    await app.launch();

    await emitEvent(() => app.services.network.setConnected(true));

    expect(app.server.getRequests('registerDevice')).toHaveLength(1);
  });

  it('registers again after a change of language', async () => {
    const app = await launchApp({ user: 'guest' });
    await press('More');
    await press(/^Language/);

    await press('Nederlands', 'radio');

    expect(app.server.getRequests('registerDevice').at(-1)?.body.language).toBe('nl');
  });

  it('retries a failed registration silently on return to the foreground', async () => {
    const app = createApp();
    app.services.push.canRegister = false;
    await app.launch();
    expect(screen.queryByRole('alert')).toBeNull();
    app.services.push.canRegister = true;

    await emitEvent(() => app.services.appLifecycle.foregroundChanged.emit(true));

    expect(app.server.getRequests('registerDevice')).toHaveLength(1);
  });
});

describe('the permission sheet', () => {
  async function launchWithoutPermission() {
    const app = createApp();
    app.services.push.permission = 'undetermined';
    await app.launch();
    return app;
  }

  it('lists the notification kinds before the system prompt', async () => {
    const { services } = await launchWithoutPermission();

    expect(screen.getByText('Cancelled and moved activities')).toBeVisible();
    expect(services.push.permission).toBe('undetermined');
  });

  it('opens the system prompt on accept', async () => {
    const { services } = await launchWithoutPermission();

    await press('Turn on notifications');

    expect(services.push.permission).toBe('granted');
  });

  it.each(['Not now', 'Turn on notifications'])(
    'is not shown again when permission is not granted after "%s"',
    async name => {
      const app = await launchWithoutPermission();
      app.services.push.promptResult = 'denied';
      await press(name);

      await app.restart();

      expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
      expect(screen.queryByText('Be the first to know')).toBeNull();
    },
  );

  it('is not shown when permission is granted', async () => {
    await launchApp();

    expect(screen.queryByText('Be the first to know')).toBeNull();
  });
});

describe('a tapped notification', () => {
  it('opens its news item from a cold start, with Back leading to Home', async () => {
    const app = createApp();
    app.services.push.launchTarget = newsTarget;

    await app.launch();
    expect(await screen.findByText(newsItem.body)).toBeVisible();
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
  });

  it.each(['match', 'training', 'event', 'conversation'] as const)('opens its %s', async type => {
    const routeNames = {
      match: 'getMatch',
      training: 'getTraining',
      event: 'getEvent',
      conversation: 'listMessages',
    } as const;
    const app = await launchApp({ club: { modules: { ...clubFixture.modules, chat: true } } });
    const id = createFixtureId();

    await emitEvent(() => app.services.push.openNotification({ type, id }));

    expect(app.server.getRequests(routeNames[type])).toMatchObject([{ params: { id } }]);
  });

  it('returns to Home for the agenda', async () => {
    const { services } = await launchApp();
    await press('News');
    await emitEvent(() => services.push.openNotification(newsTarget));

    await emitEvent(() => services.push.openNotification({ type: 'agenda', id: clubFixture.id }));

    expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
  });

  it('refreshes the item that is already open, without a second screen', async () => {
    const { services, server } = await launchApp();
    await emitEvent(() => services.push.openNotification(newsTarget));
    server.respond('getNewsItem', { ...newsItem, body: 'Corrected text' });

    await emitEvent(() => services.push.openNotification(newsTarget));
    expect(screen.getByText('Corrected text')).toBeVisible();
    await press('Back');

    expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
  });

  it('pushes a second screen for another item of the same type', async () => {
    const { services, server } = await launchApp();
    const otherItem = buildNewsItem({ body: 'Other text' });
    server.respond('getNewsItem', ({ params }) =>
      params.id === otherItem.id ? otherItem : newsItem,
    );
    await emitEvent(() => services.push.openNotification(newsTarget));

    await emitEvent(() => services.push.openNotification({ type: 'news', id: otherItem.id }));
    await screen.findByText(otherItem.body);
    await press('Back');

    expect(screen.getByText(newsItem.body)).toBeVisible();
  });

  it.each(['event', 'conversation', 'duties', 'member', 'pot', 'reportedMessages'] as const)(
    'opens no %s for a guest',
    async type => {
      const { services } = await launchApp({ user: 'guest' });

      await emitEvent(() => services.push.openNotification({ type, id: createFixtureId() }));

      expect(screen.getByRole('alert')).toHaveTextContent('Sign in to open this notification.');
      expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    },
  );
});

describe('a received notification', () => {
  it('refreshes the news list', async () => {
    const { services, server } = await launchApp();
    await press('News');
    server.respond('listNews', { items: [newsItem], sponsors: [], canCreate: false });

    await emitEvent(() => services.push.receiveNotification(newsTarget));

    expect(screen.getByRole('button', { name: /New turf/ })).toBeVisible();
  });

  it('refreshes the agenda', async () => {
    const training = buildTrainingItem();
    const { services } = await launchApp({ agenda: [training] });
    training.status = 'cancelled';

    await emitEvent(() => services.push.receiveNotification({ type: 'training', id: training.id }));

    expect(screen.getByText('Cancelled')).toBeVisible();
  });
});
