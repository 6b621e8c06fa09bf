import { configure } from '@testing-library/react-native';

// Fake timers make `findBy` queries wait in simulated time, so tests neither sleep nor depend on load.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
configure({ asyncUtilTimeout: 5_000 });
