import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { RouteName } from '@stickside/contract';

import type { DeviceStorage } from '../storage/DeviceStorage';

/** The routes that every launch requests. */
const storedRouteNames: RouteName[] = ['getHome', 'getWeekDetails'];

/** Each stored response is one storage row, and Android cannot read a large row. */
const maxStoredBodyLength = 500_000;

const cachedResponseSchema = z.object({ status: z.int(), bodyText: z.string(), etag: z.string() });
type CachedResponse = z.infer<typeof cachedResponseSchema>;

/**
 * The latest response of each GET route, which is reused after a 304. Those of `storedRouteNames`
 * persist across launches. It has the interface of a `Map`.
 */
export class ResponseCache {
  private readonly responses = new Map<RouteName, CachedResponse>();
  private readonly stores = new Map<RouteName, StoreApi<CachedResponse | null>>();

  constructor(storage: DeviceStorage) {
    const schema = cachedResponseSchema.nullable();
    for (const name of storedRouteNames) {
      this.stores.set(
        name,
        storage.getStore({ key: `response.${name}`, schema, defaultValue: null }),
      );
    }
  }

  get(name: RouteName): CachedResponse | undefined {
    return this.responses.get(name) ?? this.stores.get(name)?.getState() ?? undefined;
  }

  set(name: RouteName, response: CachedResponse): void {
    this.responses.set(name, response);
    const isStorable = response.bodyText.length <= maxStoredBodyLength;
    this.stores.get(name)?.setState(isStorable ? response : null, true);
  }

  clear(): void {
    this.responses.clear();
    for (const store of this.stores.values()) store.setState(null, true);
  }
}
