import { configure } from '@testing-library/react-native';
import { tz } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { forbidNativeComponents } from './forbidNativeComponents';

// Fake timers make `findBy` queries wait in simulated time, so tests neither sleep nor depend on load.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
afterEach(() => {
  tz.setDefault();
});
forbidNativeComponents();
configure({ asyncUtilTimeout: 5_000 });
