import { Linking } from 'react-native';

import type { MapDestination, LinkOpener } from '@domain/services/deviceServices';
import type { DevicePlatform } from '@stickside/contract';

/** Also encodes parentheses, which delimit the label in a `geo:` URL. */
function encodeQuery(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

export function buildMapsUrl(platform: DevicePlatform, destination: MapDestination): string {
  const { name, address, lat, lng } = destination;
  if (lat === null || lng === null) {
    const query = encodeQuery(address || name);
    return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
  }
  const label = encodeQuery(name);
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:0,0?q=${lat},${lng}(${label})`;
}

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
