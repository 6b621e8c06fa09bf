import { fireEvent, screen } from '@testing-library/react-native';

import { press, TestApp } from '@dev/testing/TestApp';

it.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('closes a sheet on %s', async (_name, eventName) => {
  await new TestApp({ user: 'guest' }).launch();
  await press('More');
  await press(/Language/);

  fireEvent(screen.getByRole('heading', { name: 'Language' }), eventName);

  expect(screen.queryByRole('heading', { name: 'Language' })).toBeNull();
});
