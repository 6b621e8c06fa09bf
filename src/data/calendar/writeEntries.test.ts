import fc from 'fast-check';
import moment from 'moment';
import { createStore } from 'zustand';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { FakeCalendarLibrary } from '@dev/testing/native/FakeCalendarLibrary';
import {
  buildCalendarEntries,
  getCalendarRange,
  type AgendaItem,
  type DevicePlatform,
} from '@stickside/contract';

import { createCalendarService } from '../../native/calendar/createCalendarService';
import { storedSyncState } from './syncState';
import { writeEntries } from './writeEntries';

const propertyOptions = { seed: 20270311, numRuns: 60 };
const wholeYear = { from: '2027-01-01T00:00:00.000Z', to: '2028-01-01T00:00:00.000Z' };
const interruptionError = new Error('The run was interrupted');

/** An agenda, and the native adapter on the library fake that has the faults of `platform`. */
class SyncSimulation {
  readonly items = new Map<string, AgendaItem>();
  readonly store = createStore(() => storedSyncState.defaultValue);
  readonly library;
  readonly calendar;
  dayIndex = 0;
  writeCount = 0;
  private interruptedWriteNumber = Infinity;

  constructor(platform: DevicePlatform) {
    const library = new FakeCalendarLibrary(platform);
    library.saveCalendar = this.trackWrites(library.saveCalendar.bind(library));
    library.saveEvent = this.trackWrites(library.saveEvent.bind(library));
    library.removeEvent = this.trackWrites(library.removeEvent.bind(library));
    const grantAccess = () => Promise.resolve(true);
    this.library = library;
    this.calendar = createCalendarService({
      platform,
      access: { hasAccess: grantAccess, requestAccess: grantAccess },
      loadLibrary: () => Promise.resolve(library),
    });
  }

  getRange() {
    return getCalendarRange(moment(new Date(2027, 2, 11 + this.dayIndex, 12)));
  }

  getEntries() {
    return buildCalendarEntries([...this.items.values()], this.getRange(), {
      member: memberFixture,
      language: 'en',
      isShared: false,
      getLocalMoment: instant => moment(instant),
    });
  }

  getAppCalendarIds() {
    return [...this.library.calendars.keys()].filter(id => id !== this.library.defaultCalendarId);
  }

  getNativeEvents(calendarIds: string[]) {
    return [...this.library.events.values()].filter(event =>
      calendarIds.includes(event.calendar?.id ?? ''),
    );
  }

  async listAppEvents() {
    const [calendarId = ''] = this.getAppCalendarIds();
    return this.calendar.listEvents(calendarId, wholeYear, [...this.library.events.keys()]);
  }

  /** Stops after `maxWriteCount` writes, before the run receives the result of the last one. */
  async runSync(maxWriteCount = Infinity) {
    this.interruptedWriteNumber = this.writeCount + maxWriteCount;
    try {
      await writeEntries(this.calendar, this.store, {
        member: memberFixture,
        entries: this.getEntries(),
        range: this.getRange(),
      });
    } catch (error) {
      if (error !== interruptionError) throw error;
    }
  }

  private trackWrites<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      const result = await write(...args);
      if (++this.writeCount === this.interruptedWriteNumber) throw interruptionError;
      return result;
    };
  }
}

const stepParametersArbitrary = fc.record({
  index: fc.nat(7),
  dayOffset: fc.oneof(fc.integer({ min: -2, max: 4 }), fc.integer({ min: 5, max: 70 })),
  hour: fc.nat(23),
  isTimeKnown: fc.boolean(),
  status: fc.constantFrom('scheduled', 'cancelled'),
  text: fc.string(),
});

type StepParameters =
  typeof stepParametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepActions: Record<
  string,
  (simulation: SyncSimulation, parameters: StepParameters) => unknown
> = {
  saveItem({ items, dayIndex }, { index, dayOffset, hour, isTimeKnown, status, text }) {
    const id = `item-${index}`;
    const startsAt = new Date(2027, 2, 11 + dayIndex + dayOffset, hour).toISOString();
    items.set(id, buildMatchItem({ id, startsAt, isTimeKnown, status, cancelReason: text }));
  },
  deleteItem: ({ items }, { index }) => items.delete(`item-${index}`),
  advanceDays: (simulation, { index }) => (simulation.dayIndex += index),
  runSync: simulation => simulation.runSync(),
  interruptSync: (simulation, { index }) => simulation.runSync(1 + (index % 3)),
  reinstallApp: ({ store }) => store.setState(storedSyncState.defaultValue),
  deleteEvent(simulation, { index }) {
    const event = pickAppEvent(simulation, index);
    if (event) simulation.library.events.delete(event.id);
  },
  renameEvent(simulation, { index, text }) {
    const event = pickAppEvent(simulation, index);
    if (event) event.title = text;
  },
  deleteCalendar: simulation =>
    Promise.all(simulation.getAppCalendarIds().map(id => simulation.library.removeCalendar(id))),
  async syncWhileHidden(simulation) {
    for (const id of simulation.getAppCalendarIds()) simulation.library.hiddenCalendarIds.add(id);
    await simulation.runSync();
    simulation.library.hiddenCalendarIds.clear();
  },
};

function pickAppEvent(simulation: SyncSimulation, index: number) {
  const events = simulation.getNativeEvents(simulation.getAppCalendarIds());
  return events[index % events.length];
}

const stepNameArbitrary = fc.oneof(
  fc.constantFrom('saveItem', 'saveItem', 'runSync', 'interruptSync'),
  fc.constantFrom(...Object.keys(stepActions)),
);

const stepsArbitrary = fc.array(fc.tuple(stepNameArbitrary, stepParametersArbitrary), {
  maxLength: 40,
  size: 'max',
});

function sortByItemId<Entry extends { itemId: string }>(entries: Entry[]) {
  return [...entries].sort((first, second) => first.itemId.localeCompare(second.itemId));
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  function assertAfterAnySteps(checkProperty: (simulation: SyncSimulation) => Promise<void>) {
    return fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const simulation = new SyncSimulation(platform);
        for (const [name, parameters] of steps) await stepActions[name]?.(simulation, parameters);
        await checkProperty(simulation);
      }),
      propertyOptions,
    );
  }

  describe('after any agenda changes, user edits and interrupted runs', () => {
    it('one sync leaves exactly one correct event per item', () =>
      assertAfterAnySteps(async simulation => {
        const entries = simulation.getEntries();

        await simulation.runSync();

        const currentEvents = (await simulation.listAppEvents()).filter(
          ({ itemId, endsAt }) =>
            endsAt > simulation.getRange().from || entries.some(entry => entry.itemId === itemId),
        );
        expect(sortByItemId(currentEvents)).toMatchObject(sortByItemId(entries));
      }));

    it('a second sync writes nothing, also while the calendar is hidden', () =>
      assertAfterAnySteps(async simulation => {
        await simulation.runSync();
        const { writeCount } = simulation;
        for (const id of simulation.getAppCalendarIds())
          simulation.library.hiddenCalendarIds.add(id);

        await simulation.runSync();

        expect(simulation.writeCount).toBe(writeCount);
      }));

    it('a sync keeps the events of past items', () =>
      assertAfterAnySteps(async simulation => {
        const itemIds = simulation.getEntries().map(entry => entry.itemId);
        const pastEvents = (await simulation.listAppEvents()).filter(
          ({ itemId, endsAt }) => endsAt <= simulation.getRange().from && !itemIds.includes(itemId),
        );

        await simulation.runSync();

        expect(await simulation.listAppEvents()).toEqual(expect.arrayContaining(pastEvents));
      }));

    it("a sync does not modify the default calendar, even with copies of the app's events", () =>
      assertAfterAnySteps(async simulation => {
        const { events, calendars, defaultCalendarId } = simulation.library;
        const copies = simulation.getNativeEvents(simulation.getAppCalendarIds()).map(event => ({
          ...event,
          id: `copy-${event.id}`,
          calendar: calendars.get(defaultCalendarId),
        }));
        for (const copy of copies) events.set(copy.id, { ...copy });

        await simulation.runSync();

        expect(simulation.getNativeEvents([defaultCalendarId])).toEqual(copies);
      }));
  });
});
