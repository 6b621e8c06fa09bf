import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { forwardLoggedErrors, logError } from '@domain/errorLog';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';

import { ApiClient } from './api/ApiClient';
import { ResponseCache } from './api/ResponseCache';
import { CalendarSync } from './calendar/CalendarSync';
import { combineSubscriptions } from './combineSubscriptions';
import { Connectivity } from './Connectivity';
import { DeviceTime } from './DeviceTime';
import { Favourites } from './Favourites';
import { AttendanceOutbox } from './outbox/AttendanceOutbox';
import { RejectedAnswers } from './outbox/RejectedAnswers';
import { RemovedReasons } from './outbox/RemovedReasons';
import { writeAnswerToCache } from './outbox/writeAnswerToCache';
import { PendingSignOuts } from './PendingSignOuts';
import { detailRouteNames, startConflictInvalidation } from './query/activityCache';
import { AgendaLoader } from './query/AgendaLoader';
import { createCacheStorage, type CacheStorage } from './query/createCacheStorage';
import { createQueryClient } from './query/createQueryClient';
import { startMessageEviction } from './query/messageCache';
import { invalidateRoutes } from './query/routeQueries';
import { SessionManager } from './SessionManager';
import { DeviceStorage } from './storage/DeviceStorage';
import { VersionCheck } from './VersionCheck';

/** The app's long-lived objects. Components reach them through `useRuntime`. */
export interface Runtime {
  services: Services;
  storage: DeviceStorage;
  session: SessionManager;
  connectivity: Connectivity;
  api: ApiClient;
  responseCache: ResponseCache;
  queryClient: QueryClient;
  cacheStorage: CacheStorage;
  favourites: Favourites;
  agendaLoader: AgendaLoader;
  outbox: AttendanceOutbox;
  pendingSignOuts: PendingSignOuts;
  rejectedAnswers: RejectedAnswers;
  removedReasons: RemovedReasons;
  time: DeviceTime;
  calendarSync: CalendarSync;
  versionCheck: VersionCheck;
}

/** Restores the session, the outbox and the query cache from the device. It uses no network. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const storage = await DeviceStorage.open(services.keyValueStorage);
  const session = await SessionManager.restore(storage, services.tokenStorage);
  const connectivity = new Connectivity();
  const responseCache = new ResponseCache(storage);
  const api = new ApiClient({
    ...services,
    responseCache,
    getCredentials: () => session.getCredentials(),
    hasNetwork: () => connectivity.hasNetwork(),
  });
  const queryClient = createQueryClient();
  const cacheStorage = createCacheStorage(queryClient, services.keyValueStorage);
  if (session.store.getState()) await cacheStorage.restoreCache();
  const favourites = new Favourites(storage, () => session.getCredentials().clubId);
  const outbox = new AttendanceOutbox({
    storage,
    api,
    clock: services.clock,
    getMemberId: () => session.getMemberId(),
  });
  return {
    services,
    storage,
    session,
    connectivity,
    api,
    responseCache,
    queryClient,
    cacheStorage,
    favourites,
    agendaLoader: new AgendaLoader({ api, queryClient, favourites, clock: services.clock }),
    outbox,
    pendingSignOuts: await PendingSignOuts.restore({ ...services, api, connectivity, outbox }),
    rejectedAnswers: new RejectedAnswers(storage),
    removedReasons: new RemovedReasons(storage),
    time: new DeviceTime(services),
    calendarSync: new CalendarSync(services, storage, session),
    versionCheck: new VersionCheck(api),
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
  const unsubscribe = combineSubscriptions([
    forwardLoggedErrors(services.errorReporter),
    cacheStorage.startPersisting(),
    startConflictInvalidation(queryClient),
    startMessageEviction(queryClient),
    runtime.time.start(),
    runtime.rejectedAnswers.start(outbox),
    runtime.calendarSync.start(queryClient),
    connectivity.start(services.network, api),
    runtime.pendingSignOuts.start(),
    runtime.versionCheck.start(services),
    runtime.versionCheck.store.subscribe(({ isUpdateRequired }) => {
      if (isUpdateRequired) return;
      void outbox.replay();
      void queryClient.invalidateQueries();
    }),
    connectivity.store.subscribe(applyConnectivity),
    connectivity.store.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) runtime.agendaLoader.repeatIncompleteRequest();
    }),
    services.appLifecycle.onForegroundChange(isForeground => {
      focusManager.setFocused(isForeground);
      void outbox.replay();
    }),
    api.sessionRejected.subscribe(() => void session.end('expired')),
    api.moduleDisabled.subscribe(moduleName => session.disableModule(moduleName)),
    session.identityChanged.subscribe(() => {
      runtime.agendaLoader.discardIncompleteRequest();
      runtime.responseCache.clear();
      runtime.removedReasons.clear();
      cacheStorage.clearCache();
    }),
    session.ended.subscribe(() => {
      services.push
        .clearDisplayed()
        .catch((error: unknown) => logError('clearDisplayed failed', error));
    }),
    session.store.subscribe(() => void outbox.replay()),
    runtime.favourites.store.subscribe(() => invalidateRoutes(queryClient, ['getHome'])),
    outbox.answerSaved.subscribe(({ answer, saved }) => {
      const { state, reason, reply = '' } = saved;
      writeAnswerToCache(queryClient, { ...answer, state, reason, reply });
      // The cached counts may already include the answer that superseded the default.
      if (answer.isDefault && saved.isSuperseded) {
        invalidateRoutes(queryClient, ['getHome', detailRouteNames[answer.itemType]]);
      }
      runtime.agendaLoader.repeatIncompleteRequest();
    }),
  ]);
  applyConnectivity();
  return () => {
    outbox.stop();
    unsubscribe();
  };
}
