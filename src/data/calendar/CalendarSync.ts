import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import {
  buildCalendarEntries,
  getSyncRange,
  type EntryTexts,
} from '@domain/calendar/calendarEntries';
import { EventChannel } from '@domain/EventChannel';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';
import type { AgendaItem, CurrentMember } from '@stickside/contract';

import { subscribeToHomeFetches } from '../query/homeQuery';
import type { SessionManager } from '../SessionManager';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { storedSyncState, type SyncState } from './syncState';
import { writeEntries } from './writeEntries';

type ItemDescriber = (item: AgendaItem, member: CurrentMember) => EntryTexts;

interface FetchedAgenda {
  items: AgendaItem[];
  member: CurrentMember;
  fetchedAt: Date;
}

/** Keeps the app's device calendar equal to the agenda that Home fetches. It sends no requests. */
export class CalendarSync {
  readonly store: StoreApi<SyncState>;
  readonly progressStore = createStore(() => ({ isRunning: false }));
  /** Emits after `enabled` became false because the user revoked calendar access. */
  readonly accessRevoked = new EventChannel();
  /** Never restored from storage: an outdated agenda would remove newer entries. */
  private agenda: FetchedAgenda | null = null;
  private describeItem: ItemDescriber | undefined;
  private isRunQueued = false;
  /** While false, a run only checks access and completes a pending removal. */
  private isWriteDue = false;

  constructor(
    private readonly services: Pick<Services, 'calendar' | 'clock' | 'appLifecycle'>,
    storage: DeviceStorage,
    private readonly session: SessionManager,
  ) {
    this.store = storage.getStore(storedSyncState);
  }

  start(queryClient: QueryClient): Unsubscribe {
    const subscriptions = [
      subscribeToHomeFetches(queryClient, ({ items, member }) => {
        this.agenda = member && { items, member, fetchedAt: this.services.clock.now() };
        this.requestWrite();
      }),
      this.session.identityChanged.subscribe(() => {
        this.agenda = null;
      }),
      this.session.store.subscribe(() => this.disableForOtherUser()),
      // After an expired session, sync resumes when the same member signs in.
      this.session.ended.subscribe(reason => {
        if (reason === 'signedOut') this.disable();
      }),
      this.services.appLifecycle.onForegroundChange(isForeground => {
        if (isForeground) void this.enqueueRun();
      }),
    ];
    this.disableForOtherUser();
    void this.enqueueRun();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Sets the source of the entries' texts, and rewrites the entries whose texts change. */
  setItemDescriber(describeItem: ItemDescriber): void {
    this.describeItem = describeItem;
    this.requestWrite();
  }

  /** Requests calendar access, and enables sync when it is granted. */
  async enable(): Promise<void> {
    const hasAccess = await this.services.calendar.requestAccess().catch(() => false);
    const memberId = this.session.getMemberId();
    if (memberId === undefined) return;
    if (!hasAccess) {
      this.store.setState({ lastResult: { status: 'accessDenied' } });
      return;
    }
    this.store.setState({ enabled: true, memberId, lastResult: null });
    this.requestWrite();
  }

  /** Disables sync and removes the calendar. */
  disable(): void {
    this.store.setState({ ...storedSyncState.defaultValue, isRemovalPending: true });
    void this.enqueueRun();
  }

  clearLastResult(): void {
    this.store.setState({ lastResult: null });
  }

  private disableForOtherUser(): void {
    const session = this.session.store.getState();
    const { memberId } = this.store.getState();
    if (session && memberId !== null && memberId !== session.member?.id) this.disable();
  }

  private requestWrite(): void {
    this.isWriteDue = true;
    void this.enqueueRun();
  }

  /** Runs one at a time. Any number of calls during a run causes one further run. */
  private async enqueueRun(): Promise<void> {
    this.isRunQueued = true;
    if (this.progressStore.getState().isRunning) return;
    this.progressStore.setState({ isRunning: true });
    while (this.isRunQueued) {
      this.isRunQueued = false;
      await this.reconcileCalendar().catch(() =>
        this.store.setState({ lastResult: { status: 'failed' } }),
      );
    }
    this.progressStore.setState({ isRunning: false });
  }

  private async reconcileCalendar(): Promise<void> {
    const { calendar } = this.services;
    const { enabled, isRemovalPending } = this.store.getState();
    if (!enabled && !isRemovalPending) return;
    if (!(await calendar.hasAccess())) {
      this.handleMissingAccess();
      return;
    }
    if (this.store.getState().isRemovalPending) {
      await calendar.removeCalendar();
      this.store.setState({ isRemovalPending: false, eventMap: {}, lastResult: null });
    }
    await this.writeAgenda();
  }

  private handleMissingAccess(): void {
    if (!this.store.getState().enabled) return;
    this.store.setState({ enabled: false, lastResult: { status: 'accessDenied' } });
    this.accessRevoked.emit();
  }

  private async writeAgenda(): Promise<void> {
    const { agenda, describeItem, services, store } = this;
    const { enabled, memberId } = store.getState();
    if (!enabled || !this.isWriteDue || !describeItem || agenda?.member.id !== memberId) return;
    this.isWriteDue = false;
    const { items, member, fetchedAt } = agenda;
    const range = getSyncRange(fetchedAt);
    const entries = buildCalendarEntries(items, range, item => describeItem(item, member));
    await writeEntries(services.calendar, store, entries, range);
    // `syncedAt` is the time of the fetch, because the write can happen much later.
    const syncedAt = fetchedAt.toISOString();
    store.setState({ lastResult: { status: 'synced', itemCount: entries.length, syncedAt } });
  }
}
