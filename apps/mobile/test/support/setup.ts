import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default scheduler is a timer, which would withhold query results from a test that uses fake timers.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

configure({ asyncUtilTimeout: 10_000 });
