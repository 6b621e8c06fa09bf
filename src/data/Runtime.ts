import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';

import { ApiClient } from './api/ApiClient';
import { CalendarSync } from './calendar/CalendarSync';
import { Connectivity } from './Connectivity';
import { DeviceTime } from './DeviceTime';
import { Favourites } from './Favourites';
import { AttendanceOutbox } from './outbox/AttendanceOutbox';
import { writeAnswerToCache } from './outbox/writeAnswerToCache';
import { startConflictInvalidation } from './query/activityCache';
import { createCacheStorage, type CacheStorage } from './query/createCacheStorage';
import { createQueryClient } from './query/createQueryClient';
import { invalidateRoutes } from './query/routeQueries';
import { SessionManager } from './SessionManager';
import { DeviceStorage } from './storage/DeviceStorage';

/** The app's long-lived objects. Components reach them through `useRuntime`. */
export interface Runtime {
  services: Services;
  storage: DeviceStorage;
  session: SessionManager;
  connectivity: Connectivity;
  api: ApiClient;
  queryClient: QueryClient;
  cacheStorage: CacheStorage;
  favourites: Favourites;
  outbox: AttendanceOutbox;
  time: DeviceTime;
  calendarSync: CalendarSync;
}

/** Restores the session, the outbox and the query cache from the device. It uses no network. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const storage = await DeviceStorage.open(services.keyValueStorage);
  const session = await SessionManager.restore(storage, services.tokenStorage);
  const connectivity = new Connectivity();
  const api = new ApiClient({
    ...services,
    getCredentials: () => session.getCredentials(),
    isOnline: () => connectivity.isOnline(),
  });
  const queryClient = createQueryClient();
  const cacheStorage = createCacheStorage(queryClient, services.keyValueStorage);
  if (session.store.getState()) await cacheStorage.restoreCache();
  return {
    services,
    storage,
    session,
    connectivity,
    api,
    queryClient,
    cacheStorage,
    favourites: new Favourites(storage, () => session.getCredentials().clubId),
    outbox: new AttendanceOutbox({
      storage,
      api,
      clock: services.clock,
      getMemberId: () => session.getMemberId(),
    }),
    time: new DeviceTime(services),
    calendarSync: new CalendarSync(services, storage, session),
  };
}

/** Connects the parts of `runtime` to each other and to the device. Returns the function that stops it. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const { services, session, connectivity, api, queryClient, cacheStorage, outbox } = runtime;
  function applyConnectivity(): void {
    onlineManager.setOnline(connectivity.isOnline());
    void outbox.replay();
  }
  outbox.start();
  const subscriptions = [
    cacheStorage.startPersisting(),
    startConflictInvalidation(queryClient),
    runtime.time.start(),
    runtime.calendarSync.start(queryClient),
    connectivity.start(services.network, api),
    connectivity.store.subscribe(applyConnectivity),
    services.appLifecycle.onForegroundChange(isForeground => {
      focusManager.setFocused(isForeground);
      void outbox.replay();
    }),
    api.sessionRejected.subscribe(() => void session.end('expired')),
    session.identityChanged.subscribe(() => {
      api.clearResponses();
      cacheStorage.clearCache();
    }),
    session.store.subscribe(() => void outbox.replay()),
    runtime.favourites.store.subscribe(() => invalidateRoutes(queryClient, ['getHome'])),
    outbox.answerSaved.subscribe(({ answer, saved: { state, reason } }) =>
      writeAnswerToCache(queryClient, { ...answer, state, reason }),
    ),
  ];
  applyConnectivity();
  return () => {
    outbox.stop();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
