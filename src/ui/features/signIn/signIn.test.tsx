import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { advanceTimers, enterText, press, TestApp } from '@dev/testing/TestApp';

const session = { token: 'new-token', member: memberFixture, club: clubFixture };

async function submitEmail(email = 'sanne@example.org') {
  const app = new TestApp({ user: 'none' });
  app.server.respond('requestCode', undefined);
  app.server.respond('verifyCode', session);
  await app.launch();
  await press('Sign in');
  await enterText('E-mail address', email);
  await press('Send code');
  return app;
}

describe('signing in', () => {
  it('shows an error beside a malformed address', async () => {
    await submitEmail('sanne@');

    expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.org/);
  });

  it('dismisses the keyboard before the code screen opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await submitEmail();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('opens Home after the sixth digit', async () => {
    await submitEmail();

    await enterText('Six-digit code', '123456');

    expect(await screen.findByRole('heading', { name: 'Your agenda' })).toBeVisible();
  });

  it('writes the token to secure storage', async () => {
    const { services } = await submitEmail();

    await enterText('Six-digit code', '123456');

    expect(await services.tokenStorage.readToken()).toBe('new-token');
  });

  it('extracts the digits from pasted text', async () => {
    const { server } = await submitEmail();

    await enterText('Six-digit code', 'Your code is 123 456');

    expect(server.getRequests('verifyCode')).toMatchObject([{ body: { code: '123456' } }]);
  });

  it('shows the error for `codeIncorrect`', async () => {
    const { server } = await submitEmail();
    server.fail('verifyCode', 'codeIncorrect');

    await enterText('Six-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn't right/);
  });

  it('disables Resend during the countdown', async () => {
    await submitEmail();

    expect(screen.getByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();
  });

  it('sends a new code after the countdown', async () => {
    const { server, services } = await submitEmail();
    services.clock.advanceMinutes(1);
    await advanceTimers(1_000);

    await press('Send a new code');

    expect(server.getRequests('requestCode')).toHaveLength(2);
  });

  it('requests no further code while a resend is pending', async () => {
    const { server, services } = await submitEmail();
    services.clock.advanceMinutes(1);
    await advanceTimers(1_000);
    server.hang('requestCode');
    await press('Send a new code');

    await press('Send a new code');

    expect(server.getRequests('requestCode')).toHaveLength(2);
  });

  it('sends `deviceName` with the code', async () => {
    const { server } = await submitEmail();

    await enterText('Six-digit code', '123456');

    expect(server.getRequests('verifyCode')).toMatchObject([{ body: { deviceName: 'iPhone' } }]);
  });
});
