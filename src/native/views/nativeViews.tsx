import { lazy, Suspense, type ComponentType, type FunctionComponent } from 'react';
import { Platform } from 'react-native';

import type { NativeViews } from '@domain/services/NativeViews';

/** Returns a view whose module, and so its native library, is evaluated on the first render. */
export function createLazyView<Props extends object>(
  loadView: () => Promise<FunctionComponent<Props>>,
): ComponentType<Props> {
  const LoadedView = lazy(async () => ({ default: await loadView() }));
  return function LazyView(props: Props) {
    return (
      <Suspense>
        <LoadedView {...props} />
      </Suspense>
    );
  };
}

export const nativeViews: NativeViews = {
  WebPage: createLazyView(async () => (await import('./WebPage')).WebPage),
  // Android's web view passes a PDF to the download manager.
  hasPdfRenderer: Platform.OS === 'ios',
  VideoPlayer: createLazyView(async () => (await import('./VideoPlayer')).VideoPlayer),
  ImageGallery: createLazyView(async () => (await import('./ImageGallery')).ImageGallery),
  DateTimeDialog: createLazyView(async () =>
    Platform.OS === 'ios'
      ? (await import('./IosDateTimeDialog')).IosDateTimeDialog
      : (await import('./AndroidDateTimeDialog')).AndroidDateTimeDialog,
  ),
};
