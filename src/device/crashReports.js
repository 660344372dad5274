import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

export const startCrashReports = () => {
  Sentry.init({ dsn: Constants.expoConfig.extra.sentryDsn, maxBreadcrumbs: 0 });
};

export const reportCrash = (error) => {
  Sentry.captureException(error);
};
