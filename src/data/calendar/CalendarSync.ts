import type { QueryClient } from '@tanstack/react-query';
import moment from 'moment';
import { createStore, type StoreApi } from 'zustand';

import { logError } from '@domain/errorLog';
import { EventChannel } from '@domain/EventChannel';
import { legacyCalendarKey, NoCalendarSourceError } from '@domain/services/CalendarService';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';
import {
  buildCalendarEntries,
  getCalendarRange,
  type AgendaItem,
  type CurrentMember,
  type Language,
} from '@stickside/contract';

import { combineSubscriptions } from '../combineSubscriptions';
import { subscribeToHomeFetches } from '../query/homeQuery';
import type { SessionManager } from '../SessionManager';
import type { DeviceStorage } from '../storage/DeviceStorage';
import { storedSyncState, type SyncState } from './syncState';
import { writeEntries } from './writeEntries';

interface FetchedAgenda {
  items: AgendaItem[];
  member: CurrentMember;
  fetchedAt: Date;
}

/** Keeps the member's device calendar equal to the agenda that Home fetches. It sends no requests. */
export class CalendarSync {
  readonly store: StoreApi<SyncState>;
  readonly progressStore = createStore(() => ({ isRunning: false }));
  /** Emits after `enabled` became false because the user revoked calendar access. */
  readonly accessRevoked = new EventChannel();
  /** Never restored from storage: an outdated agenda would remove newer entries. */
  private agenda: FetchedAgenda | null = null;
  private language: Language | undefined;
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
    const unsubscribe = combineSubscriptions([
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
    ]);
    this.disableForOtherUser();
    void this.enqueueRun();
    return unsubscribe;
  }

  /** Sets the language of the entries, and rewrites those whose texts change. */
  setLanguage(language: Language): void {
    this.language = language;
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

  /** Disables sync and removes the member's calendar. */
  disable(): void {
    const { memberId, calendarId, ownsLegacyCalendar, pendingRemovals } = this.store.getState();
    this.store.setState({
      ...storedSyncState.defaultValue,
      pendingRemovals: [
        ...pendingRemovals,
        ...(memberId === null ? [] : [{ memberId, calendarId }]),
        ...(ownsLegacyCalendar ? [legacyCalendarKey] : []),
      ],
    });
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
      await this.reconcileCalendar().catch((error: unknown) => {
        const status = error instanceof NoCalendarSourceError ? 'noSource' : 'failed';
        if (status === 'failed') logError('reconcileCalendar failed', error);
        this.store.setState({ lastResult: { status } });
      });
    }
    this.progressStore.setState({ isRunning: false });
  }

  private async reconcileCalendar(): Promise<void> {
    const { enabled, pendingRemovals } = this.store.getState();
    if (!enabled && pendingRemovals.length === 0) return;
    if (!(await this.services.calendar.hasAccess())) {
      this.handleMissingAccess();
      return;
    }
    await this.completePendingRemovals();
    await this.writeAgenda();
  }

  private async completePendingRemovals(): Promise<void> {
    for (const key of this.store.getState().pendingRemovals) {
      await this.services.calendar.removeCalendar(key);
      // Also clears what a run stored after `disable` was called.
      this.store.setState(({ pendingRemovals }) => ({
        pendingRemovals: pendingRemovals.slice(1),
        calendarId: null,
        eventMap: {},
        lastResult: null,
      }));
    }
  }

  private handleMissingAccess(): void {
    if (!this.store.getState().enabled) return;
    this.store.setState({ enabled: false, lastResult: { status: 'accessDenied' } });
    this.accessRevoked.emit();
  }

  private async writeAgenda(): Promise<void> {
    const { agenda, language, services, store } = this;
    const { enabled, memberId, pendingRemovals } = store.getState();
    // A removal that was added during this run has queued another run.
    if (pendingRemovals.length > 0) return;
    if (!enabled || !this.isWriteDue || !language || agenda?.member.id !== memberId) return;
    this.isWriteDue = false;
    const { items, member, fetchedAt } = agenda;
    const range = getCalendarRange(moment(fetchedAt));
    const entries = buildCalendarEntries(items, range, {
      member,
      language,
      isShared: false,
      getLocalMoment: instant => moment(instant),
    });
    await writeEntries(services.calendar, store, { member, entries, range });
    // `syncedAt` is the time of the fetch, because the write can happen much later.
    const syncedAt = fetchedAt.toISOString();
    store.setState({ lastResult: { status: 'synced', itemCount: entries.length, syncedAt } });
  }
}
