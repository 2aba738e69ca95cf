import 'react-native-gesture-handler/jestSetup';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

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
