import { captureException, init } from '@sentry/react-native';
import { withoutClientData } from './crashEvent.js';
import { network } from './network.js';

/** Reports go to Sentry if the build has its address, and only while online. */
export function startCrashReports(dsn) {
  if (!dsn) {
    return { report: error => console.error(error) };
  }

  let isOnline = true;
  network.subscribe(online => {
    isOnline = online;
  });
  init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: event => (isOnline ? withoutClientData(event) : null),
  });
  return { report: error => captureException(error) };
}
