import type { ReactNode } from 'react';

import type { WebPageProps } from '@domain/services/NativeViews';
import type { Services } from '@domain/services/Services';

import { createFakeServices, type FakeServices } from '../createFakeServices';
import { fakeNativeViews } from '../fakeNativeViews';
import { offlineKey, pushTokenKey } from '../storageItems';
import { browserDialogs } from './browserDialogs';
import { browserFilePicker, browserFileUploader } from './browserFiles';

type BrowserServiceName = 'clock' | 'dialogs' | 'filePicker';
export type PreviewServices = Omit<FakeServices, BrowserServiceName> &
  Pick<Services, BrowserServiceName>;

declare global {
  interface Window {
    /** Lets end-to-end tests control the fake services. */
    previewServices: PreviewServices;
  }
}

/** Shows the server's own pages, such as the PDF viewer. Other sites block framing. */
function WebPage(props: WebPageProps): ReactNode {
  const { url, accessibilityLabel, onLoad } = props;
  if (!url.startsWith(location.origin)) return <fakeNativeViews.WebPage {...props} />;
  return (
    <iframe src={url} title={accessibilityLabel} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
  );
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
  return {
    ...fakes,
    clock: { now: () => new Date() },
    dialogs: browserDialogs,
    filePicker: browserFilePicker,
    views: { ...fakeNativeViews, WebPage },
  };
}
