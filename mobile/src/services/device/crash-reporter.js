import * as Sentry from '@sentry/react-native';

/** Without a `dsn`, reports are dropped. */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({ dsn });
  }
  return { reportError: (error, tags) => Sentry.captureException(error, { tags }) };
}
