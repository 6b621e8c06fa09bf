import { screen } from '@testing-library/react-native';

import { press, TestApp } from '@dev/testing/TestApp';

it('removes the menu item of a module after `moduleDisabled`', async () => {
  const app = new TestApp({ club: { modules: { chat: false, hours: false, food: true } } });
  app.server.fail('getFoodOrdering', 'moduleDisabled');
  await app.launch();
  await press('More');
  await press(/food/i);

  await press('Back');

  expect(screen.queryByRole('button', { name: /food/i })).toBeNull();
});
