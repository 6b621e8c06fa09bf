import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildEventDetail } from '@dev/fakeServer/fixtures/planning';
import { ground, launchAsManager, openEvent, pavilion, pitch } from '@dev/testing/openEvent';
import { enterText, press } from '@dev/testing/TestApp';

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
