import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real SQLite, files and Chromium.
configure({ asyncUtilTimeout: 30_000 });

// Real I/O finishes between a test's steps, where no act() scope can cover its state updates.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
