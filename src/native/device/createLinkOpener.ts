import { Linking } from 'react-native';

import type { LinkOpener } from '@domain/services/deviceServices';
import type { DevicePlatform } from '@stickside/contract';

import { buildMapsUrl } from './buildMapsUrl';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export function createLinkOpener(platform: DevicePlatform): LinkOpener {
  return {
    openUrl,
    openMaps: destination => openUrl(buildMapsUrl(platform, destination)),
    openAppSettings: () => Linking.openSettings(),
  };
}
