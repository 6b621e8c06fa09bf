import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  buildEventDetail,
  buildLocation,
  buildOwnRole,
  buildRosterWithCoach,
} from '@dev/fakeServer/fixtures/planning';
import { createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { enterText, pickDateTime, press, setSwitch, TestApp } from '@dev/testing/TestApp';

const youthTeam = { id: createFixtureId(), name: 'MO14-1' };
const pavilion = buildLocation('Beach pavilion', { address: 'Strandslag 1' });
const ground = buildLocation('Sportpark Duinrand');
const pitch = buildLocation('Pitch 1', { parentId: ground.id });

async function launchAsManager(event = buildEventDetail()) {
  const familyRoles = [
    buildOwnRole('manager', youthTeam),
    buildOwnRole('manager'),
    buildOwnRole('player', { id: createFixtureId(), name: 'Veterinnen A' }),
  ];
  const app = new TestApp({ agenda: [event], member: { familyRoles } });
  app.server.respond('getEvent', event);
  app.server.respond('createEvent', event);
  app.server.respond('updateEvent', event);
  app.server.respond('listLocations', { items: [pavilion, ground, pitch], canCreate: true });
  await app.launch();
  return app;
}

async function openEvent(event = buildEventDetail()) {
  const app = await launchAsManager(event);
  await press(/Pancake dinner/);
  return app;
}

async function openEditForm() {
  const app = await openEvent();
  await press('More actions');
  await press('Edit event');
  return app;
}

async function openNewForm() {
  const app = await launchAsManager();
  const team = { ...buildRosterWithCoach().team, canAddEvent: true };
  app.server.respond('getTeamSchedule', { team, items: [] });
  await press(/Pancake dinner/);
  await press(/Dames 2/);
  await press('More actions');
  await press('Add a team event');
  await enterText('Title', 'Team weekend');
  return app;
}

describe('the event detail', () => {
  it("renders its header from the list's summary while it loads", async () => {
    const event = buildEventDetail({ startsAt: getLocalInstant('2027-04-10T18:00') });
    const { server } = await launchAsManager(event);
    server.hang('getEvent');

    await press(/Pancake dinner/);

    expect(screen.getByRole('heading', { name: 'Pancake dinner' })).toBeVisible();
    expect(screen.getByText('Sat 10 April · 18:00–19:30')).toBeVisible();
    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it('sends one getEvent request for the prefetch and the screen', async () => {
    const { server } = await launchAsManager();
    server.hang('getEvent');

    await press(/Pancake dinner/);

    expect(server.getRequests('getEvent')).toHaveLength(1);
  });

  it('shows both dates of an event over several days', async () => {
    await openEvent(buildEventDetail({ endsAt: getLocalInstant('2027-03-14T10:00') }));

    expect(screen.getByText('Fri 12 March 19:00 – Sun 14 March 10:00')).toBeVisible();
  });

  it('lists the sub-locations of a location', async () => {
    const locations = [{ ...ground, subLocations: [pitch] }, pavilion];
    await openEvent(buildEventDetail({ locations }));

    expect(screen.getByText('Pitch 1')).toBeVisible();
  });

  it('has a Navigate button for each location', async () => {
    const locations = [{ ...ground, subLocations: [pitch] }, pavilion];
    const { services } = await openEvent(buildEventDetail({ locations }));

    await press('Navigate to Beach pavilion');

    expect(services.linkOpener.openedDestinations).toMatchObject([{ address: 'Strandslag 1' }]);
  });

  it('opens a link in the description', async () => {
    const description = 'Menu: https://pancakes.example.org/menu';
    const { services } = await openEvent(buildEventDetail({ description }));

    await press(/pancakes/, 'link');

    expect(services.linkOpener.openedUrls).toEqual(['https://pancakes.example.org/menu']);
  });

  it('cancels the event with a reason', async () => {
    const { server } = await openEvent();
    await press('More actions');
    await press('Cancel event');

    await enterText('Reason (optional)', 'Kitchen closed');
    await press('Cancel event');

    expect(server.getRequests('cancelEvent')).toMatchObject([
      { body: { reason: 'Kitchen closed' } },
    ]);
  });
});

describe('a new event', () => {
  it('needs only a title', async () => {
    const { server } = await openNewForm();

    await press('Save');

    expect(server.getRequests('createEvent')[0]?.body).toMatchObject({
      teamId: teamFixture.id,
      title: 'Team weekend',
      startsAt: getLocalInstant('2027-03-12T19:00'),
      endsAt: getLocalInstant('2027-03-12T21:00'),
      invitesParents: false,
    });
    expect(screen.getByRole('heading', { name: 'Attendance' })).toBeVisible();
  });

  it('offers, from Home, only the teams that the user manages', async () => {
    await launchAsManager();
    await press('Add to your agenda');
    await press('Add a team event');

    await press('Team: Choose a team');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText('Veterinnen A')).toBeNull();
  });

  it('invites parents', async () => {
    const { server } = await openNewForm();

    await setSwitch('Invite parents', true);
    await press('Save');

    expect(server.getRequests('createEvent')[0]?.body.invitesParents).toBe(true);
  });

  it('keeps a duration of several days when the start date changes', async () => {
    await openNewForm();
    await pickDateTime(/^End, date/, '2027-03-14');

    await pickDateTime(/^Start, date/, '2027-05-07');

    expect(screen.getByRole('button', { name: 'End, date: Sun 9 May' })).toBeVisible();
  });

  it('rejects an end before the start', async () => {
    const { server } = await openNewForm();

    await pickDateTime(/^End, time/, '18:00');
    await press('Save');

    expect(screen.getByText('The end must be after the start.')).toBeVisible();
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  it('is not saved when the user declines to notify the team', async () => {
    const { server, services } = await openNewForm();
    services.dialogs.isConfirmed = false;

    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ title: 'Save and notify the team?' }]);
    expect(server.getRequests('createEvent')).toEqual([]);
  });

  it('keeps the field values after an offline save', async () => {
    const { server, services } = await openNewForm();
    act(() => services.network.setConnected(false));

    await press('Save');

    expect(server.getRequests('createEvent')).toEqual([]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Team weekend');
  });

  it('sends the same id again after a failed save', async () => {
    const { server } = await openNewForm();
    server.fail('createEvent', 'internal');

    await press('Save');
    await press('Save');

    const ids = server.getRequests('createEvent').map(({ body }) => body.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  });

  it('updates the event with a title edited after a failed save', async () => {
    const { server } = await openNewForm();
    server.fail('createEvent', 'internal');
    await press('Save');
    server.respond('createEvent', buildEventDetail());
    await enterText('Title', 'Pizza night');

    await press('Save');

    const id = server.getRequests('createEvent')[0]?.body.id;
    expect(server.getRequests('updateEvent')).toMatchObject([
      { params: { id }, body: { title: 'Pizza night' } },
    ]);
  });
});

describe('editing an event', () => {
  it('sends only the changed title', async () => {
    const { server } = await openEditForm();

    await enterText('Title', 'Pizza night');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({ title: 'Pizza night' });
  });

  it('ends on the next day when the end time is after midnight', async () => {
    const { server } = await openEditForm();
    await pickDateTime(/^Start, date/, '2027-04-10');

    await pickDateTime(/^Start, time/, '21:00');
    await pickDateTime(/^End, time/, '01:30');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body.endsAt).toBe(
      getLocalInstant('2027-04-11T01:30'),
    );
  });

  it('sends an added location without the whole list', async () => {
    const { server } = await openEditForm();
    await press(/^Locations/);

    await press(/Beach pavilion/, 'checkbox');
    await press('Done');
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({
      locationChanges: { addedIds: [pavilion.id], removedIds: [] },
    });
  });

  it.each([
    [true, "The players' parents are told that they are invited."],
    [false, "The players' parents are told that they are no longer invited."],
  ])('confirms a change of invitesParents to %s', async (invitesParents, message) => {
    const { services } = await openEvent(buildEventDetail({ invitesParents: !invitesParents }));
    await press('More actions');
    await press('Edit event');

    await setSwitch(/parents/i, invitesParents);
    await press('Save');

    expect(services.dialogs.confirmations).toMatchObject([{ message }]);
  });

  it('removes a location that is deselected after a failed save', async () => {
    const { server } = await openEditForm();
    server.fail('updateEvent', 'internal');
    async function togglePavilionAndSave() {
      await press(/^Locations/);
      await press(/Beach pavilion/, 'checkbox');
      await press('Done');
      await press('Save');
    }
    await togglePavilionAndSave();

    await togglePavilionAndSave();

    expect(server.getRequests('updateEvent')[1]?.body).toEqual({
      locationChanges: { addedIds: [], removedIds: [pavilion.id] },
    });
  });

  it('shows no confirmation for a changed title', async () => {
    const { services } = await openEditForm();

    await enterText('Title', 'Pizza night');
    await press('Save');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('says which answers count after a move to another day', async () => {
    const { services } = await openEditForm();

    await pickDateTime(/^Start, date/, '2027-03-19');
    await press('Save');

    expect(services.dialogs.confirmations[0]?.message).toMatch(
      /Only answers given for that day count/,
    );
  });
});

describe('the location picker', () => {
  async function openPicker() {
    const app = await openEditForm();
    await press(/^Locations: /);
    return app;
  }

  it('selects a location and the sub-location of another', async () => {
    await openPicker();

    await press(/Beach pavilion/, 'checkbox');
    await press(/Pitch 1/, 'checkbox');
    await press('Done');

    expect(screen.getByText('Sportpark Duinrand (Pitch 1), Beach pavilion')).toBeVisible();
  });

  it('deselects on a second tap', async () => {
    await openPicker();

    await press(/Pitch 1/, 'checkbox');
    await press(/Pitch 1/, 'checkbox');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  it("finds sub-locations by their location's name", async () => {
    await openPicker();

    await enterText('Search', 'duinrand');

    expect(screen.getByText('Pitch 1')).toBeVisible();
    expect(screen.queryByText('Beach pavilion')).toBeNull();
  });

  it('adds the searched name as a location and selects it before the list refetches', async () => {
    const { server } = await openPicker();
    server.respond('createLocation', ({ body }) => buildLocation(body.name, body));
    server.hang('listLocations');
    await enterText('Search', 'Da Mario');

    await press('Add a new location');
    await enterText('Address', 'Dorpsstraat 1');
    await press('Add');

    expect(server.getRequests('createLocation')[0]?.body.address).toBe('Dorpsstraat 1');
    expect(screen.getByRole('button', { name: 'Locations: Da Mario' })).toBeVisible();
  });
});

describe("a team's location", () => {
  const sleepover = buildLocation('Sleepover', {
    address: 'Dorpsstraat 12',
    teamId: teamFixture.id,
    isPublic: false,
    isTeamOnly: true,
    canEdit: true,
  });
  const otherTeamLocation = {
    ...sleepover,
    id: createFixtureId(),
    name: 'Camping',
    teamId: youthTeam.id,
  };
  const event = buildEventDetail({ locations: [sleepover], locationIds: [sleepover.id] });

  async function openTeamPicker() {
    const app = await openEvent(event);
    app.server.respond('listLocations', {
      items: [otherTeamLocation, pavilion, sleepover],
      canCreate: true,
    });
    await press('More actions');
    await press('Edit event');
    await press(/^Locations/);
    return app;
  }

  it('is marked on the event', async () => {
    await openEvent(event);

    expect(screen.getByText('Dorpsstraat 12 · only the team sees this')).toBeVisible();
  });

  it("is offered first, and another team's not at all", async () => {
    await openTeamPicker();

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Sleepover/);
    expect(screen.queryByText('Camping')).toBeNull();
  });

  it("is created with the event's teamId", async () => {
    const { server } = await openTeamPicker();
    server.respond('createLocation', ({ body }) => buildLocation(body.name, body));

    await press('Add a new location');
    await enterText('Name', 'Da Mario');
    await press('Add');

    expect(server.getRequests('createLocation')).toMatchObject([
      { body: { teamId: teamFixture.id, isPublished: false } },
    ]);
  });

  it('sends only the edited field', async () => {
    const { server } = await openTeamPicker();
    server.respond('updateLocation', sleepover);

    await press('Edit Sleepover');
    await enterText('Address', 'Dorpsstraat 21');
    await press('Save location');

    expect(server.getRequests('updateLocation')[0]?.body).toEqual({ address: 'Dorpsstraat 21' });
  });

  it('causes no second confirmation when the event is saved after its deletion', async () => {
    const { server, services } = await openTeamPicker();
    server.respond('deleteLocation', undefined);
    server.respond('getEvent', { ...event, locations: [], locationIds: [] });
    await press('Edit Sleepover');
    await press('Delete location');
    services.dialogs.isConfirmed = false;

    await press('Save');

    expect(server.getRequests('updateEvent')).toHaveLength(1);
  });

  it('leaves the selection when it is deleted', async () => {
    const { server } = await openTeamPicker();
    server.respond('deleteLocation', undefined);

    await press('Edit Sleepover');
    await press('Delete location');

    expect(server.getRequests('deleteLocation')).toMatchObject([{ params: { id: sleepover.id } }]);
    expect(screen.getByText('Choose locations')).toBeVisible();
  });
});
