import { FakeCalendarLibrary } from '@dev/testing/native/FakeCalendarLibrary';

import { createCalendarService } from './createCalendarService';

const range = { from: '2027-03-01T00:00:00.000Z', to: '2027-11-30T00:00:00.000Z' };

const entry = {
  itemId: 'match-1',
  title: 'Duinrand H2 - Kievit H3',
  startsAt: '2027-03-14T11:45:00.000Z',
  endsAt: '2027-03-14T13:15:00.000Z',
  isAllDay: false,
  location: 'Sportpark Duinrand',
  notes: 'Meet at 11:30\nDriver',
};

const userEvent = { startDate: entry.startsAt, endDate: entry.endsAt, allDay: false };

function createAllDayEntry(month: number, day: number) {
  return {
    ...entry,
    isAllDay: true,
    startsAt: new Date(2027, month - 1, day).toISOString(),
    endsAt: new Date(2027, month - 1, day + 1).toISOString(),
  };
}

describe.each(['ios', 'android'] as const)('createCalendarService on %s', platform => {
  function createService(library: FakeCalendarLibrary, isGranted = true) {
    const getAccess = () => Promise.resolve(isGranted);
    const loadLibrary = jest.fn(() => Promise.resolve(library));
    const access = { hasAccess: getAccess, requestAccess: getAccess };
    return { service: createCalendarService({ platform, access, loadLibrary }), loadLibrary };
  }

  async function setUpCalendar() {
    const library = new FakeCalendarLibrary(platform);
    const { service } = createService(library);
    return { library, service, calendarId: await service.ensureCalendar() };
  }

  async function setUpSavedEvent(savedEntry = entry) {
    const context = await setUpCalendar();
    return { ...context, eventId: await context.service.saveEvent(context.calendarId, savedEntry) };
  }

  it.each([
    ['a timed entry', entry],
    ['empty texts', { ...entry, location: '', notes: '' }],
    ['notes with trailing line breaks', { ...entry, notes: 'Driver\n\n' }],
    ['notes that contain a marker', { ...entry, notes: '[Stickside other-item]' }],
    ['an all-day entry', createAllDayEntry(6, 12)],
    ['an all-day entry at the start of European summer time', createAllDayEntry(3, 28)],
    ['an all-day entry at the end of European summer time', createAllDayEntry(10, 31)],
  ])('lists %s as saved', async (_description, savedEntry) => {
    const { service, calendarId, eventId } = await setUpSavedEvent(savedEntry);

    expect(await service.listEvents(calendarId, range, [])).toEqual([{ ...savedEntry, eventId }]);
  });

  it('saves an instant with an offset as UTC', async () => {
    const savedEntry = { ...entry, startsAt: '2027-03-14T12:45:00+01:00' };
    const { service, calendarId } = await setUpSavedEvent(savedEntry);

    expect(await service.listEvents(calendarId, range, [])).toMatchObject([entry]);
  });

  it('rejects an entry that ends before it starts', async () => {
    const { service, calendarId } = await setUpCalendar();

    const savePromise = service.saveEvent(calendarId, { ...entry, endsAt: range.from });

    await expect(savePromise).rejects.toThrow('Invalid period');
  });

  it('omits a known all-day event that ends where the range starts', async () => {
    const pastEntry = createAllDayEntry(6, 12);
    const { service, calendarId, eventId } = await setUpSavedEvent(pastEntry);
    const laterRange = { ...range, from: pastEntry.endsAt };

    expect(await service.listEvents(calendarId, laterRange, [eventId])).toEqual([]);
  });

  it('lists a known event of a hidden calendar once', async () => {
    const { library, service, calendarId, eventId } = await setUpSavedEvent();
    library.hiddenCalendarIds.add(calendarId);

    expect(await service.listEvents(calendarId, range, [eventId])).toEqual([{ ...entry, eventId }]);
  });

  it("omits the user's own event in the app's calendar", async () => {
    const { library, service, calendarId } = await setUpCalendar();
    await library.saveEvent('Dentist', { ...userEvent, calendarId });

    expect(await service.listEvents(calendarId, range, [])).toEqual([]);
  });

  it("omits other calendars' events when the calendar is deleted", async () => {
    const { library, service, calendarId } = await setUpCalendar();
    const copiedEventId = await service.saveEvent(library.defaultCalendarId, entry);
    await library.removeCalendar(calendarId);

    expect(await service.listEvents(calendarId, range, [copiedEventId])).toEqual([]);
  });

  it('keeps the eventId of an updated event', async () => {
    const { service, calendarId, eventId } = await setUpSavedEvent();
    const changedEntry = { ...entry, title: 'Cancelled', location: '' };

    await service.saveEvent(calendarId, changedEntry, eventId);

    expect(await service.listEvents(calendarId, range, [])).toEqual([{ ...changedEntry, eventId }]);
  });

  it('keeps the times of an all-day event that becomes timed', async () => {
    const { service, calendarId, eventId } = await setUpSavedEvent(createAllDayEntry(3, 14));

    await service.saveEvent(calendarId, entry, eventId);

    expect(await service.listEvents(calendarId, range, [])).toMatchObject([entry]);
  });

  it('recreates a deleted event', async () => {
    const { library, service, calendarId, eventId } = await setUpSavedEvent();
    await library.removeEvent(eventId);

    await service.saveEvent(calendarId, entry, eventId);

    expect(await service.listEvents(calendarId, range, [])).toMatchObject([entry]);
  });

  it('writes nothing when the calendar is deleted', async () => {
    const { library, service, calendarId } = await setUpCalendar();
    await library.removeCalendar(calendarId);

    await expect(service.saveEvent(calendarId, entry)).rejects.toThrow('does not exist');
    expect(library.events.size).toBe(0);
  });

  it("does not update another calendar's event", async () => {
    const { library, service, calendarId } = await setUpCalendar();
    const userEventId = await library.saveEvent('Dentist', userEvent);

    await service.saveEvent(calendarId, entry, userEventId);

    expect(library.events.get(userEventId)?.title).toBe('Dentist');
  });

  it("does not remove another calendar's event", async () => {
    const { library, service, calendarId } = await setUpCalendar();
    const userEventId = await library.saveEvent('Dentist', userEvent);

    await service.removeEvent(calendarId, userEventId);

    expect(library.events.has(userEventId)).toBe(true);
  });

  it('removes an event idempotently', async () => {
    const { library, service, calendarId, eventId } = await setUpSavedEvent();

    await service.removeEvent(calendarId, eventId);
    await service.removeEvent(calendarId, eventId);

    expect(library.events.size).toBe(0);
  });

  it('reuses the calendar after a reinstall', async () => {
    const { library, calendarId } = await setUpCalendar();

    expect(await createService(library).service.ensureCalendar()).toBe(calendarId);
  });

  it('does not use a read-only calendar with the same title', async () => {
    const library = new FakeCalendarLibrary(platform);
    const subscribedId = library.addCalendar({ title: 'Stickside', allowsModifications: false });

    expect(await createService(library).service.ensureCalendar()).not.toBe(subscribedId);
  });

  it("removes only the app's calendar", async () => {
    const { library, service } = await setUpCalendar();

    await service.removeCalendar();
    await service.removeCalendar();

    expect([...library.calendars.keys()]).toEqual([library.defaultCalendarId]);
  });

  it('does not load the library without access', async () => {
    const { service, loadLibrary } = createService(new FakeCalendarLibrary(platform), false);

    await expect(service.removeCalendar()).rejects.toThrow('not granted');
    await expect(service.ensureCalendar()).rejects.toThrow('not granted');
    expect(loadLibrary).not.toHaveBeenCalled();
  });
});
