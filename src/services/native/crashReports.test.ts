import '../../../dev/jest/nativeLibraries';
import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {ApiError} from '../../api/ApiError';
import {createCrashReporter} from './crashReports';

const PERSONAL_MESSAGE = 'Cannot pick up anna@example.com\n  at Hämeenkatu 1';

function recordAndReadError(error) {
  createCrashReporter().recordError(error);
  return recordError.mock.lastCall[1];
}

beforeEach(() => {
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: true});
  global.ErrorUtils = {
    getGlobalHandler: jest.fn(),
    setGlobalHandler: jest.fn(),
  };
});

test('does not use Crashlytics in a build without Firebase', () => {
  getApps.mockReturnValue([]);

  createCrashReporter().recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('removes the message from a recorded error', () => {
  const {message, stack} = recordAndReadError(new TypeError(PERSONAL_MESSAGE));

  expect(message).toBe('TypeError');
  expect(stack).not.toMatch(/anna|Hämeenkatu/);
});

test('keeps the stack frames', () => {
  expect(recordAndReadError(new Error('failure')).stack).toContain(
    'crashReports.test.ts',
  );
});

test('keeps the error code', () => {
  expect(recordAndReadError(new ApiError('network')).message).toBe(
    'Error (network)',
  );
});

test('records a thrown value that is not an Error', () => {
  expect(recordAndReadError(PERSONAL_MESSAGE).message).toBe('Error');
});

test('removes the message from an uncaught error', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.getGlobalHandler.mockReturnValue(crashlyticsHandler);
  createCrashReporter();

  const [handleError] = ErrorUtils.setGlobalHandler.mock.lastCall;
  handleError(new TypeError(PERSONAL_MESSAGE), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('leaves uncaught errors intact while collection is off', () => {
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: false});

  createCrashReporter();

  expect(ErrorUtils.setGlobalHandler).not.toHaveBeenCalled();
});
