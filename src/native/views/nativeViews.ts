import { Platform } from 'react-native';

import type { NativeViews } from '@domain/services/NativeViews';

import { createLazyView } from './createLazyView';

export const nativeViews: NativeViews = {
  WebPage: createLazyView(async () => (await import('./WebPage')).WebPage),
  VideoPlayer: createLazyView(async () => (await import('./VideoPlayer')).VideoPlayer),
  ImageGallery: createLazyView(async () => (await import('./ImageGallery')).ImageGallery),
  DateTimeDialog: createLazyView(async () =>
    Platform.OS === 'ios'
      ? (await import('./IosDateTimeDialog')).IosDateTimeDialog
      : (await import('./AndroidDateTimeDialog')).AndroidDateTimeDialog,
  ),
};
