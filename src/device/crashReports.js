import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

// The engine words these from the code alone. Any other message may quote what a user typed.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError'];

const removePersonalData = (event) => {
  delete event.user;
  delete event.breadcrumbs;
  delete event.request;
  delete event.extra;
  // People name their phones after themselves.
  delete event.contexts?.device?.name;
  for (const exception of event.exception?.values ?? []) {
    if (!ENGINE_ERRORS.includes(exception.type)) delete exception.value;
  }
  return event;
};

export const startCrashReports = () => {
  const dsn = Constants.expoConfig.extra.sentryDsn;
  if (!dsn) return;

  // A native crash never passes through beforeSend, so breadcrumbs must not be collected at all.
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
};

export const reportCrash = (error) => {
  Sentry.captureException(error);
};
