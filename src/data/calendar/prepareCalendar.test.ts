import { createStore } from 'zustand';

import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { FakeCalendarLibrary } from '@dev/testing/native/FakeCalendarLibrary';

import { createCalendarService } from '../../native/calendar/createCalendarService';
import { storedSyncState } from './syncState';
import { writeEntries } from './writeEntries';

const range = { from: '2027-03-11T00:00:00.000Z', to: '2027-05-11T00:00:00.000Z' };

function buildEntry(title: string, date: string) {
  const period = { startsAt: `${date}T10:00:00.000Z`, endsAt: `${date}T11:00:00.000Z` };
  return { ...period, itemId: title, title, isAllDay: false, location: '', notes: '' };
}

const pastEntry = buildEntry('past', '2027-03-06');
const upcomingEntry = buildEntry('upcoming', '2027-03-13');
const userEvent = { startDate: upcomingEntry.startsAt, endDate: upcomingEntry.endsAt };

describe.each(['ios', 'android'] as const)('the first sync after 1.0.0 on %s', platform => {
  async function setUpLegacyCalendar() {
    const library = new FakeCalendarLibrary(platform);
    const grantAccess = () => Promise.resolve(true);
    const calendar = createCalendarService({
      platform,
      access: { hasAccess: grantAccess, requestAccess: grantAccess },
      loadLibrary: () => Promise.resolve(library),
    });
    const legacyId = library.addCalendar({ title: 'Stickside', source: 'Stickside' });
    const eventMap = {
      past: await calendar.saveEvent(legacyId, pastEntry),
      upcoming: await calendar.saveEvent(legacyId, upcomingEntry),
    };
    const store = createStore(() => storedSyncState.defaultValue);
    store.setState({ eventMap });
    const content = { member: memberFixture, entries: [upcomingEntry], range };
    const runSync = () => writeEntries(calendar, store, content);
    const listEventLabels = () =>
      [...library.events.values()]
        .map(event => `${event.calendar?.id === legacyId ? 'legacy' : 'member'}: ${event.title}`)
        .sort();
    return { library, calendar, legacyId, store, runSync, listEventLabels };
  }

  it("moves past and upcoming events to the member's calendar", async () => {
    const { runSync, listEventLabels } = await setUpLegacyCalendar();

    await runSync();

    expect(listEventLabels()).toEqual(['member: past', 'member: upcoming']);
  });

  it('removes the emptied calendar', async () => {
    const { library, legacyId, runSync } = await setUpLegacyCalendar();

    await runSync();

    expect(library.calendars.has(legacyId)).toBe(false);
  });

  it.each([false, true])('keeps an event that the user added (isHidden: %s)', async isHidden => {
    const { library, legacyId, runSync, listEventLabels } = await setUpLegacyCalendar();
    await library.saveEvent('Dentist', { ...userEvent, calendarId: legacyId });
    if (isHidden) library.hiddenCalendarIds.add(legacyId);

    await runSync();

    expect(listEventLabels()).toEqual(['legacy: Dentist', 'member: past', 'member: upcoming']);
  });

  it("keeps an event that another member's phone wrote", async () => {
    const { calendar, legacyId, runSync, listEventLabels } = await setUpLegacyCalendar();
    await calendar.saveEvent(legacyId, buildEntry('other', '2027-03-14'));

    await runSync();

    expect(listEventLabels()).toEqual(['legacy: other', 'member: past', 'member: upcoming']);
  });

  it('moves no past event after a reinstall', async () => {
    const { store, runSync, listEventLabels } = await setUpLegacyCalendar();
    store.setState(storedSyncState.defaultValue);

    await runSync();

    expect(listEventLabels()).toEqual(['legacy: past', 'member: upcoming']);
  });

  it.each(['saveEvent', 'removeEvent', 'removeCalendar'] as const)(
    'is completed without duplicates after a failure of %s',
    async methodName => {
      const { library, runSync, listEventLabels } = await setUpLegacyCalendar();
      jest.spyOn(library, methodName).mockRejectedValueOnce(new Error('Interrupted'));
      await expect(runSync()).rejects.toThrow('Interrupted');

      await runSync();

      expect(listEventLabels()).toEqual(['member: past', 'member: upcoming']);
    },
  );
});
