import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../types';

const STACK_FRAME = /^\s+at /;

/** A message can quote a name, an address or a token, so only the type, code and frames remain. */
function redactError(cause: unknown): Error {
  const error: Error & {code?: unknown} =
    cause instanceof Error ? cause : new Error();
  const summary =
    typeof error.code === 'string'
      ? `${error.name} (${error.code})`
      : error.name;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  return Object.assign(new Error(summary), {
    stack: [summary, ...frames].join('\n'),
  });
}

/** Reports nothing in a build without Firebase's configuration file. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return {recordError: () => {}};
  }
  // This call installs the handler that reports uncaught errors.
  const crashlytics = getCrashlytics();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return {recordError: error => recordError(crashlytics, redactError(error))};
}
