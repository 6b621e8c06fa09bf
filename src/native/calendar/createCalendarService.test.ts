import { FakeCalendarLibrary } from '@dev/testing/native/FakeCalendarLibrary';
import { NoCalendarSourceError } from '@domain/services/CalendarService';

import { createCalendarService } from './createCalendarService';

const member = { id: '00000000-0000-4000-8000-0000003f9a1c', name: 'Sanne Visser' };
const namesake = { ...member, id: '00000000-0000-4000-8000-000000b27e40' };
const calendarKey = { memberId: member.id, calendarId: null };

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
    return { library, service, calendarId: await service.ensureCalendar(member, null) };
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

    expect(await createService(library).service.ensureCalendar(member, null)).toBe(calendarId);
  });

  it('gives a member with the same name another calendar', async () => {
    const { service, calendarId } = await setUpCalendar();

    expect(await service.ensureCalendar(namesake, null)).not.toBe(calendarId);
  });

  it("does not remove another member's calendar", async () => {
    const { library, service } = await setUpCalendar();
    const otherCalendarId = await service.ensureCalendar(namesake, null);

    await service.removeCalendar(calendarKey);

    expect([...library.calendars.keys()]).toEqual([library.defaultCalendarId, otherCalendarId]);
  });

  it('reuses the calendar of a renamed member', async () => {
    const { service, calendarId } = await setUpCalendar();

    expect(await service.ensureCalendar({ ...member, name: 'Suus' }, null)).toBe(calendarId);
  });

  it('reuses a known calendar that the user has renamed', async () => {
    const { library, service, calendarId } = await setUpCalendar();
    Object.assign(library.calendars.get(calendarId) ?? {}, { title: 'Hockey' });

    expect(await service.ensureCalendar(member, calendarId)).toBe(calendarId);
  });

  if (platform === 'android') {
    it('ignores a known id that now belongs to another calendar', async () => {
      const { library, service, calendarId } = await setUpCalendar();

      expect(await service.ensureCalendar(member, library.defaultCalendarId)).toBe(calendarId);
    });
  } else {
    it('rejects with NoCalendarSourceError when no source accepts a calendar', async () => {
      const library = new FakeCalendarLibrary(platform);
      library.hasWritableSource = false;

      const creationPromise = createService(library).service.ensureCalendar(member, null);

      await expect(creationPromise).rejects.toThrow(NoCalendarSourceError);
    });
  }

  it('does not use a read-only calendar with the same title', async () => {
    const library = new FakeCalendarLibrary(platform);
    const label = 'Stickside Sanne (3f9a1c)';
    const subscribedId = library.addCalendar({
      title: label,
      source: label,
      allowsModifications: false,
    });

    expect(await createService(library).service.ensureCalendar(member, null)).not.toBe(
      subscribedId,
    );
  });

  it("removes only the app's calendar", async () => {
    const { library, service } = await setUpCalendar();

    await service.removeCalendar(calendarKey);
    await service.removeCalendar(calendarKey);

    expect([...library.calendars.keys()]).toEqual([library.defaultCalendarId]);
  });

  it('does not load the library without access', async () => {
    const { service, loadLibrary } = createService(new FakeCalendarLibrary(platform), false);

    await expect(service.removeCalendar(calendarKey)).rejects.toThrow('not granted');
    await expect(service.ensureCalendar(member, null)).rejects.toThrow('not granted');
    expect(loadLibrary).not.toHaveBeenCalled();
  });
});
