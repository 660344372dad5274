import { URL } from 'node:url';

// Expo sets NODE_ENV for a release unless the shell has set it. Gradle and Xcode also pass the flag.
const isRelease = (env, argv) =>
  env.NODE_ENV === 'production' || argv.join(' ').includes('--dev false');

const isHttps = (address) => /^https:\/\//i.test(address) && URL.canParse(address);

/** The build's settings. One that is not set is undefined, since Expo would turn a null into {}. */
export const readSettings = ({ env, argv }) => {
  const read = (name) => env[name]?.trim() || undefined;

  const apiUrl = read('API_URL');
  if (isRelease(env, argv) && !isHttps(apiUrl)) {
    throw new Error(
      `A release build needs API_URL to be the server's https:// address, but it is ${apiUrl ?? 'not set'}.`
    );
  }

  return {
    apiUrl: apiUrl?.replace(/\/+$/, '') ?? 'http://localhost:3000',
    androidMapKey: read('GOOGLE_MAPS_API_KEY'),
    sentryDsn: read('SENTRY_DSN'),
    canUploadToSentry: Boolean(read('SENTRY_AUTH_TOKEN')),
  };
};
