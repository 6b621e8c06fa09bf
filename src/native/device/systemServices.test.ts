import { BackHandler } from 'react-native';

import { appLifecycle } from './systemServices';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({}));

it('consumes a back press, so that the navigator does not go back too', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  appLifecycle.interceptBackPress(listener);

  const isConsumed = addEventListener.mock.lastCall?.[1]({
    type: 'hardwareBackPress',
    timeStamp: 0,
  });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});
