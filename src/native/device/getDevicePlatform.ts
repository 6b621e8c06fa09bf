import { Platform } from 'react-native';

import type { DevicePlatform } from '@stickside/contract';

export function getDevicePlatform(): DevicePlatform {
  return Platform.OS === 'ios' ? 'ios' : 'android';
}
