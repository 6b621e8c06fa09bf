import { screen } from '@testing-library/react-native';

import { probeIntervalMs } from '@data/Connectivity';
import { buildClubLocation } from '@dev/fakeServer/fixtures/admin';
import { openAdmin } from '@dev/testing/openScreens';
import { advanceTimers, enterText, press } from '@dev/testing/TestApp';

const location = buildClubLocation();

async function openLocationForm() {
  const { server } = await openAdmin();
  server.respond('listLocations', { items: [location], canCreate: true });
  server.respond('getLocationDeletionImpact', { canDelete: true, dependents: [], blockers: [] });
  await press(/^Locations/);
  await press(location.name);
  return server;
}

async function retryFailedSave() {
  const server = await openLocationForm();
  server.fail('updateLocation', 'unavailable');
  await enterText('Name', 'Sporthal Noord');
  await press('Save');
  server.respond('updateLocation', location);
  await press('Save');
  return server;
}

async function loseDeleteResponse() {
  const server = await openLocationForm();
  server.fail('deleteLocation', 'unavailable');
  await press('Delete location');
  await press('Delete for good');
  return server;
}

it('sends a save that follows a failed one before the next probe', async () => {
  const server = await retryFailedSave();

  expect(server.getRequests('updateLocation')).toHaveLength(2);
});

it('shows no error and no offline bar after a successful retry', async () => {
  await retryFailedSave();

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByText(/offline/i)).toBeNull();
});

it('lists a row whose form is left after a create with an unknown outcome', async () => {
  const savedLocation = buildClubLocation({ name: 'Sporthal Noord' });
  const { server } = await openAdmin();
  server.respond('listLocations', { items: [location], canCreate: true });
  await press(/^Locations/);
  await press('Add a location');
  server.fail('createLocation', 'unavailable');
  server.respond('listLocations', { items: [location, savedLocation], canCreate: true });
  await enterText('Name', savedLocation.name);
  await press('Save');

  await press('Back');
  await advanceTimers(probeIntervalMs);

  expect(screen.getByRole('button', { name: savedLocation.name })).toBeVisible();
});

it('refetches the list after a delete with an unknown outcome', async () => {
  const server = await loseDeleteResponse();
  const fetchCount = server.getRequests('listLocations').length;

  await advanceTimers(probeIntervalMs);

  expect(server.getRequests('listLocations')).toHaveLength(fetchCount + 1);
});

it('completes a retried delete that gets `notFound`', async () => {
  const server = await loseDeleteResponse();
  server.fail('deleteLocation', 'notFound');

  await press('Delete for good');

  expect(screen.queryByText('This no longer exists.')).toBeNull();
  expect(screen.getByRole('button', { name: 'Add a location' })).toBeVisible();
});
