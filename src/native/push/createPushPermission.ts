import { AuthorizationStatus } from '@notifee/react-native';

import type { KeyValueStorage } from '@domain/services/deviceServices';
import type { PushPermission, PushService } from '@domain/services/PushService';
import type { DevicePlatform } from '@stickside/contract';

interface PermissionSettings {
  authorizationStatus: AuthorizationStatus;
}

interface PermissionLibrary {
  getNotificationSettings(): Promise<PermissionSettings>;
  requestPermission(): Promise<PermissionSettings>;
}

const requestedFlagKey = 'pushPermissionRequested';

function parsePermission({ authorizationStatus }: PermissionSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createPushPermission(
  library: PermissionLibrary,
  platform: DevicePlatform,
  storage: KeyValueStorage,
): Pick<PushService, 'getPermission' | 'requestPermission'> {
  return {
    async getPermission() {
      const permission = parsePermission(await library.getNotificationSettings());
      if (platform === 'ios' || permission !== 'denied') return permission;
      // Android also reports DENIED before the first request.
      return (await storage.getItem(requestedFlagKey)) === null ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const permission = parsePermission(await library.requestPermission());
      await storage.setItem(requestedFlagKey, 'true');
      return permission;
    },
  };
}
