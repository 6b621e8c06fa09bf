import { tz } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { createStore, type StoreApi } from 'zustand';

import { getLocalDate } from '@domain/dates';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { Services } from '@domain/services/Services';

const tickIntervalMs = 20_000;

interface TimeReading {
  now: Date;
  today: string;
  timeZone: string;
}

/** The clock as a store, so that screens follow the time, midnight and the device's time zone. */
export class DeviceTime {
  readonly store: StoreApi<TimeReading>;

  constructor(private readonly services: Pick<Services, 'clock' | 'locale' | 'appLifecycle'>) {
    this.store = createStore(() => this.readClock());
  }

  start(): Unsubscribe {
    const updateStore = (): void => {
      this.applyTimeZoneChange();
      this.store.setState(this.readClock());
    };
    const timer = setInterval(updateStore, tickIntervalMs);
    const unsubscribe = this.services.appLifecycle.onForegroundChange(updateStore);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  /** Hermes keeps the zone that it was launched in, so moment is given a new zone explicitly. */
  private applyTimeZoneChange(): void {
    const timeZone = this.services.locale.getTimeZone();
    if (timeZone !== this.store.getState().timeZone) tz.setDefault(timeZone);
  }

  private readClock(): TimeReading {
    const now = this.services.clock.now();
    return { now, today: getLocalDate(now), timeZone: this.services.locale.getTimeZone() };
  }
}
