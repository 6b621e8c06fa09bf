import { screen } from '@testing-library/react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, enterText, press, TestApp } from '@dev/testing/TestApp';

const personalDataPattern = /test-token|Sanne|Zwaluwen/;

/** Signs out without a network, with one answer in the outbox. */
async function signOutOffline() {
  const app = new TestApp({ agenda: [buildMatchItem()] });
  app.server.respond('signOut', undefined);
  const fetchSpy = jest.spyOn(app.server, 'fetch');
  await app.launch();
  await app.setConnected(false);
  await press('Sanne Visser: Not answered');
  await press('More');
  await press('Sign out');
  await advanceTimers(2_000);
  fetchSpy.mockClear();
  const listAuthorizedRequests = () =>
    fetchSpy.mock.calls
      .filter(([, init]) => new Headers(init.headers).get('authorization') === 'Bearer test-token')
      .map(([url]) => url.replace(app.server.apiBaseUrl, ''));
  return { app, listAuthorizedRequests };
}

describe('signing out offline', () => {
  it('shows Welcome', async () => {
    await signOutOffline();

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  it('leaves no personal data outside `signOutStorage`', async () => {
    const { app } = await signOutOffline();

    await app.services.signOutStorage.clearToken();

    expect(JSON.stringify(app.services.keyValueStorage.items)).not.toMatch(personalDataPattern);
  });

  it('clears the displayed notifications', async () => {
    const { app } = await signOutOffline();

    expect(app.services.push.clearDisplayedCount).toBe(1);
  });

  it('sends the answer and then the sign-out when the connection returns', async () => {
    const { app, listAuthorizedRequests } = await signOutOffline();

    await app.setConnected(true);

    expect(listAuthorizedRequests()).toEqual(['/attendance', '/auth/sign-out']);
    expect(JSON.stringify(app.services.keyValueStorage.items)).not.toMatch(personalDataPattern);
  });

  it('sends the sign-out after a restart', async () => {
    const { app, listAuthorizedRequests } = await signOutOffline();
    await app.restart();

    await app.setConnected(true);

    expect(listAuthorizedRequests()).toContain('/auth/sign-out');
  });

  it('discards a token that the server no longer accepts', async () => {
    const { app } = await signOutOffline();
    app.server.fail('setAttendance', 'unauthenticated');
    app.server.fail('signOut', 'unauthenticated');

    await app.setConnected(true);

    expect(await app.services.signOutStorage.readToken()).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('retries after a server error, without ending the next session', async () => {
    const { app } = await signOutOffline();
    app.server.fail('signOut', 'internal');
    app.server.respond('requestCode', undefined);
    app.server.respond('verifyCode', {
      token: 'new-token',
      member: memberFixture,
      club: clubFixture,
    });
    await app.setConnected(true);
    await press('Sign in');
    await enterText('E-mail address', 'sanne@example.org');
    await press('Send code');
    await enterText('Six-digit code', '123456');
    app.server.fail('signOut', 'unauthenticated');

    await advanceTimers(30_000);

    expect(app.server.getRequests('signOut')).toHaveLength(2);
    expect(await app.services.tokenStorage.readToken()).toBe('new-token');
  });
});

describe('signing out while an answer is in flight', () => {
  it.each([
    ['rejected', { code: 'forbidden', message: 'forbidden' }, 403],
    ['superseded', { state: 'absent', reason: null, isSuperseded: true }, 200],
  ])('stores no personal data when the answer is then %s', async (_outcome, body, status) => {
    const app = new TestApp({ agenda: [buildMatchItem()] });
    app.server.respond('signOut', undefined);
    const fetchSpy = jest.spyOn(app.server, 'fetch');
    await app.launch();
    let resolveResponse: (response: Response) => void = jest.fn();
    fetchSpy.mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
    await press('Sanne Visser: Not answered');
    await press('More');
    await press('Sign out');

    resolveResponse(Response.json(body, { status }));
    await advanceTimers(2_000);

    expect(JSON.stringify(app.services.keyValueStorage.items)).not.toMatch(personalDataPattern);
  });
});
