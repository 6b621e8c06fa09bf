import { screen } from '@testing-library/react-native';

import { buildTrainingItem } from '@dev/fakeServer/fixtures/activities';
import { press, TestApp } from '@dev/testing/TestApp';

it.each(['notFound', 'forbidden'] as const)('offers to go back after %s', async code => {
  const app = new TestApp({ agenda: [buildTrainingItem()] });
  app.server.fail('getTraining', code);
  await app.launch();
  await press(/Dames 2/);

  await press('Go back');

  expect(screen.getByRole('heading', { name: 'Your agenda' })).toBeVisible();
});
