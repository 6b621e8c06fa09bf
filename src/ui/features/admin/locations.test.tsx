import { screen } from '@testing-library/react-native';

import { buildClubLocation } from '@dev/fakeServer/fixtures/admin';
import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { openAdmin } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press, setSwitch } from '@dev/testing/TestApp';

const location = buildClubLocation({ lat: 52.1, lng: 4.28 });

async function openLocations(items = [location]) {
  const { server } = await openAdmin();
  server.respond('listLocations', { items, canCreate: true });
  server.respond('createLocation', location);
  server.respond('updateLocation', location);
  await press(/^Locations/);
  return server;
}

it('parses the coordinates from a map link', async () => {
  const server = await openLocations();
  await press('Add a location');
  await enterText('Name', 'Sporthal Noord');

  await enterText(/^Coordinates/, 'https://maps.apple.com/?ll=52.16,4.49');
  await press('Save');

  expect(server.getRequests('createLocation')).toMatchObject([
    { body: { name: 'Sporthal Noord', lat: 52.16, lng: 4.49, parentId: null } },
  ]);
});

it('stays on the list when a save succeeds after the user went back', async () => {
  const responseDelayMs = 5_000;
  const server = await openLocations();
  server.respond('updateLocation', async () => {
    await new Promise<void>(resolve => setTimeout(resolve, responseDelayMs));
    return location;
  });
  await press(location.name);
  await enterText('Name', 'Sporthal Noord');
  await press('Save');
  await press('Back');

  await advanceTimers(responseDelayMs);

  expect(screen.getByText('Saved')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a location' })).toBeVisible();
});

it('rejects a link without coordinates', async () => {
  await openLocations();
  await press(location.name);

  await enterText(/^Coordinates/, 'https://maps.app.goo.gl/aB3dE6');
  await press('Save');

  expect(screen.getByText(/^Enter coordinates like/)).toBeVisible();
});

it('clears both coordinates when the field is emptied', async () => {
  const server = await openLocations();
  await press(location.name);

  await enterText(/^Coordinates/, '');
  await press('Save');

  expect(server.getRequests('updateLocation')).toMatchObject([{ body: { lat: null, lng: null } }]);
});

it.each([
  ['Name', 'Sporthal Noord', { name: 'Sporthal Noord' }],
  [/^Coordinates/, '52.2, 4.28', { lat: 52.2, lng: 4.28 }],
])('sends only the edited field %s', async (label, text, expectedBody) => {
  const server = await openLocations();
  await press(location.name);

  await enterText(label, text);
  await press('Save');

  expect(server.getRequests('updateLocation')[0]?.body).toEqual(expectedBody);
});

it('adds a sub-location from its parent', async () => {
  const server = await openLocations();
  await press(location.name);

  await press('Add a sub-location');
  await enterText('Name', 'Pitch 1');
  await press('Save');

  expect(server.getRequests('createLocation')).toMatchObject([
    { body: { name: 'Pitch 1', parentId: location.id } },
  ]);
});

it('shows `activityLinks` as kept, not as deleted dependents', async () => {
  const server = await openLocations();
  server.respond('getLocationDeletionImpact', {
    canDelete: true,
    dependents: [{ kind: 'activityLinks', count: 4 }],
    blockers: [],
  });
  await press(location.name);

  await press('Delete location');

  expect(screen.getByText(/Nothing else goes with it/)).toBeVisible();
  expect(screen.getByText('4 activities stay, but lose this location.')).toBeVisible();
});

it('returns to the list after deleting an edited location', async () => {
  const app = await openAdmin();
  app.services.dialogs.isConfirmed = false;
  app.server.respond('listLocations', { items: [location], canCreate: true });
  app.server.respond('getLocationDeletionImpact', {
    canDelete: true,
    dependents: [],
    blockers: [],
  });
  app.server.respond('deleteLocation', undefined);
  await press(/^Locations/);
  await press(location.name);
  await enterText('Name', 'Sportpark');

  await press('Delete location');
  await press('Delete for good');

  expect(screen.getByRole('heading', { name: 'Locations' })).toBeVisible();
});

it('publishes a location that is not public', async () => {
  const server = await openLocations([{ ...location, isPublished: false, isPublic: false }]);
  await press(/Not public/);

  await setSwitch('Publish', true);
  await press('Save');

  expect(server.getRequests('updateLocation')[0]?.body).toEqual({ isPublished: true });
});

it("omits the locations of the admin's own team", async () => {
  await openLocations([{ ...location, teamId: teamFixture.id }]);

  expect(screen.getByText('No locations yet')).toBeVisible();
});
