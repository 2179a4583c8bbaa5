import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crashReporter';
import { removePersonalData } from './removePersonalData';

export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and native crash reports bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
