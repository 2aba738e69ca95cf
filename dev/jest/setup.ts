import 'react-native-gesture-handler/jestSetup';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React captures a stack for every element, and Jest's limit of 100 frames makes that the main cost.
Error.stackTraceLimit = 10;
// The preset's version is a jest.fn, which would record each of React's many clock readings.
performance.now = Date.now;

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-15T10:00:00Z')});
});

// Warnings of @react-navigation/stack and @gorhom/bottom-sheet that the app cannot act on.
const LIBRARY_WARNINGS =
  /InteractionManager has been deprecated|scrollable node handle id/;
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!LIBRARY_WARNINGS.test(String(parts[0]))) {
    printWarning(...parts);
  }
};
