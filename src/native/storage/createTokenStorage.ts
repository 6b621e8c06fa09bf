import type { KeyValueStorage, TokenStorage } from '@domain/services/deviceServices';

const installMarkerKey = 'ownsKeychainToken';

/**
 * The iOS keychain persists after an uninstall and `installStorage` does not. A token without the
 * install marker therefore belongs to an earlier installation, and is discarded.
 */
export function createTokenStorage(
  keychain: TokenStorage,
  installStorage: KeyValueStorage,
): TokenStorage {
  return {
    async readToken() {
      try {
        if (await installStorage.getItem(installMarkerKey)) return await keychain.readToken();
        await keychain.clearToken();
      } catch {
        // Android can lose the decryption key. The app then starts signed out instead of failing.
      }
      return null;
    },
    async writeToken(token) {
      await keychain.writeToken(token);
      await installStorage.setItem(installMarkerKey, 'true');
    },
    clearToken: () => keychain.clearToken(),
  };
}
