import { act, screen } from '@testing-library/react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { advanceTimers, enterText, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';

async function launchAsMember() {
  const app = new TestApp({ agenda: [buildMatchItem()] });
  await app.launch();
  return app;
}

describe('the app', () => {
  it("follows the device's language", async () => {
    const app = new TestApp();
    app.services.locale.languageCodes = ['de', 'nl'];

    await app.launch();

    expect(screen.getByRole('heading', { name: 'Jouw agenda' })).toBeVisible();
  });

  it('hides the launch screen without waiting for the network', async () => {
    const app = new TestApp();
    app.server.hang('getHome');

    await app.launch();

    expect(app.services.appLifecycle.isLaunchScreenVisible).toBe(false);
  });

  it('shows the cached agenda before any response arrives', async () => {
    const app = await launchAsMember();
    app.server.hang('getHome');

    await app.restart();

    expect(screen.getByText('Zwaluwen D3')).toBeVisible();
  });

  it('returns to Welcome after a 401', async () => {
    const { server } = await launchAsMember();
    server.fail('getHome', 'unauthenticated');

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  it('removes the token and personal data from the device on sign-out', async () => {
    const { server, services } = await launchAsMember();
    server.respond('signOut', undefined);
    await press('More');

    await press('Sign out');
    await advanceTimers(2_000);

    expect(JSON.stringify(services.keyValueStorage.items)).not.toMatch(/test-token|Sanne|Zwaluwen/);
  });

  it('shows the Offline bar after a request times out', async () => {
    const { server } = await launchAsMember();
    server.hang('getHome');

    await pullToRefresh();
    await advanceTimers(15_000);

    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('shows the offline error for a write while offline', async () => {
    const app = new TestApp({ user: 'none' });
    await app.launch();
    await press('Sign in');
    await enterText('E-mail address', 'sanne@example.org');
    act(() => app.services.network.setConnected(false));

    await press('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});
