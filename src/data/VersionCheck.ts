import { createStore } from 'zustand';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';

import type { ApiClient } from './api/ApiClient';
import { combineSubscriptions } from './combineSubscriptions';

interface VersionState {
  isUpdateRequired: boolean;
  /** The app's page in this platform's store, if the operator has set it. */
  storeUrl?: string;
}

/** Tracks whether the server refuses the app's version. It stores nothing, so each launch checks again. */
export class VersionCheck {
  readonly store = createStore<VersionState>(() => ({ isUpdateRequired: false }));

  constructor(private readonly api: ApiClient) {}

  start({ appLifecycle, push }: Pick<Services, 'appLifecycle' | 'push'>): Unsubscribe {
    return combineSubscriptions([
      this.api.versionRejected.subscribe(({ details: { storeUrls } }) =>
        this.store.setState({ isUpdateRequired: true, storeUrl: storeUrls?.[push.platform] }),
      ),
      appLifecycle.onForegroundChange(isForeground => {
        if (isForeground && this.store.getState().isUpdateRequired)
          this.checkVersion().catch(() => undefined);
      }),
    ]);
  }

  /** Clears `isUpdateRequired` if the server accepts the version. Otherwise rejects with an `ApiError`. */
  async checkVersion(): Promise<void> {
    await this.api.request('getHealth', {});
    this.store.setState({ isUpdateRequired: false });
  }
}
