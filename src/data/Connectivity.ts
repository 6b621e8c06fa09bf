import { createStore } from 'zustand';

import type { NetworkMonitor, Unsubscribe } from '@domain/services/deviceServices';

import type { ApiClient } from './api/ApiClient';

export const probeIntervalMs = 3_000;

/** The app is online while the device has a network and the server responds. */
export class Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private isConnected = true;

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  /** A write is sent whenever the device has a network, also before the next probe. */
  hasNetwork(): boolean {
    return this.isConnected;
  }

  /** Subscribes to `network`. After `serverUnreachable`, requests `getHealth` until it gets a response. */
  start(network: NetworkMonitor, api: ApiClient): Unsubscribe {
    const unsubscribeNetwork = network.onStatusChange(isConnected => {
      this.isConnected = isConnected;
      this.setOnline(isConnected);
    });
    const unsubscribeApi = api.serverUnreachable.subscribe(() => {
      this.setOnline(false);
      if (this.isConnected)
        this.probeTimer = setTimeout(() => this.probeServer(api), probeIntervalMs);
    });
    const unsubscribeWrites = api.writeSucceeded.subscribe(() => this.setOnline(this.isConnected));
    return () => {
      unsubscribeNetwork();
      unsubscribeApi();
      unsubscribeWrites();
      clearTimeout(this.probeTimer);
    };
  }

  private setOnline(isOnline: boolean): void {
    clearTimeout(this.probeTimer);
    this.probeTimer = undefined;
    if (isOnline !== this.isOnline()) this.store.setState({ isOnline });
  }

  private probeServer(api: ApiClient): void {
    this.probeTimer = undefined;
    // A probe without a response emits `serverUnreachable`, which schedules the next one.
    const finishProbe = (): void => {
      if (this.probeTimer === undefined) this.setOnline(this.isConnected);
    };
    api.request('getHealth', {}).then(finishProbe, finishProbe);
  }
}
