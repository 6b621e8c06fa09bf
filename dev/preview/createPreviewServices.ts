import type { Services } from '@domain/services/Services';

import { createFakeServices, type FakeServices } from '../createFakeServices';
import { offlineKey, pushTokenKey } from '../storageItems';
import { browserDialogs } from './browserDialogs';
import { browserFilePicker, browserFileUploader } from './browserFiles';
import { browserViews } from './browserViews';

type BrowserServiceName = 'clock' | 'dialogs' | 'filePicker';
export type PreviewServices = Omit<FakeServices, BrowserServiceName> &
  Pick<Services, BrowserServiceName>;

declare global {
  interface Window {
    /** Lets end-to-end tests control the fake services. */
    previewServices: PreviewServices;
  }
}

/** A fake phone whose storage, and whose Offline switch, persist across a reload. */
export function createPreviewServices(): PreviewServices {
  const fakes = createFakeServices(
    {
      apiBaseUrl: location.origin,
      fetch: (url, init) => fetch(url, init),
      fileUploader: browserFileUploader,
    },
    localStorage,
  );
  fakes.locale.languageCodes = navigator.languages.map(tag => new Intl.Locale(tag).language);
  fakes.push.token = localStorage.getItem(pushTokenKey) ?? fakes.push.token;
  fakes.network.setConnected(navigator.onLine && localStorage.getItem(offlineKey) !== 'true');
  fakes.network.onStatusChange(isConnected =>
    localStorage.setItem(offlineKey, String(!isConnected)),
  );
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => fakes.network.setConnected(navigator.onLine));
  }
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.foregroundChanged.emit(!document.hidden),
  );
  // Escape stands in for Android's back button. An open confirmation handles the key itself.
  document.addEventListener('keydown', event => {
    if (event.key !== 'Escape' || document.querySelector('dialog')) return;
    event.preventDefault();
    fakes.appLifecycle.backPressed.emit();
  });
  return {
    ...fakes,
    clock: { now: () => new Date() },
    dialogs: browserDialogs,
    filePicker: browserFilePicker,
    views: browserViews,
  };
}
