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
