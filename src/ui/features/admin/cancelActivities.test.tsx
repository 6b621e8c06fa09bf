import { screen } from '@testing-library/react-native';

import {
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, pickDateTime, press } from '@dev/testing/TestApp';

const trainings = [buildTrainingItem(), buildTrainingItem()];
const items = [...trainings, buildMatchItem(), buildTrainingItem({ status: 'cancelled' })];

async function selectTrainings() {
  const { server } = await openAdmin();
  server.respond('listDayActivities', ({ query }) => ({
    items: query.from === getLocalInstant('2027-03-12T00:00') ? items : [],
  }));
  server.respond('cancelActivities', { cancelledCount: 2 });
  await press(/^Cancel activities/);
  await pickDateTime(/^Day/, '2027-03-12');
  await press('All 2 trainings', 'checkbox');
  return server;
}

it('cancels the selection with one reason', async () => {
  const server = await selectTrainings();
  await press('Cancel 2 activities');
  await enterText(/^Reason/, 'Frost');

  await press('Cancel and notify');

  expect(server.getRequests('cancelActivities')).toMatchObject([
    { body: { ids: trainings.map(({ id }) => id), reason: 'Frost' } },
  ]);
});

it('shows `cancelledCount` in a toast', async () => {
  await selectTrainings();
  await press('Cancel 2 activities');

  await press('Cancel and notify');

  expect(screen.getByRole('alert')).toHaveTextContent('2 activities cancelled');
});

it('has no selection after the day changes', async () => {
  await selectTrainings();

  await pickDateTime(/^Day/, '2027-03-13');

  expect(screen.getByRole('button', { name: 'Select what to cancel' })).toBeDisabled();
});
