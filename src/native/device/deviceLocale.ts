import { getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceLocale } from '@domain/services/deviceServices';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
};
