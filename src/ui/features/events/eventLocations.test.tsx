import { screen } from '@testing-library/react-native';

import { buildEventDetail, buildLocation } from '@dev/fakeServer/fixtures/planning';
import { createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { openEditForm, openEvent, pavilion, youthTeam } from '@dev/testing/openEvent';
import { enterText, press } from '@dev/testing/TestApp';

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
