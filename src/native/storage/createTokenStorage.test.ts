import { FakeKeyValueStorage } from '@dev/FakeKeyValueStorage';

import { createTokenStorage } from './createTokenStorage';

async function setUpStoredToken() {
  const keychainItems = new FakeKeyValueStorage();
  const keychain = {
    readToken: () => keychainItems.getItem('token'),
    writeToken: (token: string) => keychainItems.setItem('token', token),
    clearToken: () => keychainItems.removeItem('token'),
  };
  const installStorage = new FakeKeyValueStorage();
  await createTokenStorage(keychain, installStorage).writeToken('session-token');
  return { keychain, installStorage };
}

describe('createTokenStorage', () => {
  it('keeps the token after a restart', async () => {
    const { keychain, installStorage } = await setUpStoredToken();

    expect(await createTokenStorage(keychain, installStorage).readToken()).toBe('session-token');
  });

  it('discards the token after a reinstall', async () => {
    const { keychain } = await setUpStoredToken();

    const token = await createTokenStorage(keychain, new FakeKeyValueStorage()).readToken();

    expect(token).toBeNull();
    expect(await keychain.readToken()).toBeNull();
  });

  it('resolves null when the keychain cannot decrypt the token', async () => {
    const { keychain, installStorage } = await setUpStoredToken();
    keychain.readToken = () => Promise.reject(new Error('Decryption failed'));

    expect(await createTokenStorage(keychain, installStorage).readToken()).toBeNull();
  });
});
