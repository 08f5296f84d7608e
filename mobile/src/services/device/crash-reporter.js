import * as Sentry from '@sentry/react-native';
import { sanitizeBreadcrumb, sanitizeEvent } from '../crash-report-sanitizer';

/** Also reports unhandled errors. Sentry stores reports while offline, and drops them without a `dsn`. */
export function createCrashReporter(dsn) {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeBreadcrumb: sanitizeBreadcrumb,
      beforeSend: sanitizeEvent,
    });
  }
  return { reportError: (error, tags) => Sentry.captureException(error, { tags }) };
}
