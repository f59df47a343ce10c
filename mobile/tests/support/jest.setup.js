const { format } = require('node:util');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-video', () => require('./expoVideoMock'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Without measurements FlashList mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurer(900),
    measureFirstChildLayout: createMeasurer(900),
    measureItemLayout: createMeasurer(100),
  };
});

require('fast-check').configureGlobal({ seed: 1 });
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The five-minute timers that evict unused queries must not keep Jest's process alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// An unexpected console.error fails its test. A test that expects one mocks console.error itself.
let consoleErrors = [];
beforeEach(() => {
  consoleErrors = [];
  console.error = (...args) => consoleErrors.push(format(...args));
});
afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`Unexpected console.error: ${consoleErrors[0]}`);
});
