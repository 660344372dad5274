import { checkPortIsFree, LOCAL_API_URL, PHONE_API_URL, PHONE_HOST, PORTS } from './network.js';
import { runCommand } from './runCommand.js';
import { startApi } from './startApi.js';
import { startExpo } from './startExpo.js';

const isOnLan = PHONE_HOST !== '127.0.0.1';

const startMetro = () =>
  startExpo({
    folder: new URL('..', import.meta.url),
    flags: ['--dev-client', '--port', PORTS.METRO_PORT, isOnLan ? '--lan' : '--localhost'],
    env: {
      API_URL: PHONE_API_URL,
      REACT_NATIVE_PACKAGER_HOSTNAME: PHONE_HOST,
      // An iPhone finds Metro by Bonjour alone, which a headless Expo leaves off.
      EXPO_UNSTABLE_BONJOUR: String(isOnLan),
    },
  });

const startPreview = () =>
  startExpo({
    folder: new URL('preview', import.meta.url),
    flags: ['--web', '--port', PORTS.PREVIEW_PORT, '--localhost'],
    env: { EXPO_PUBLIC_API_URL: LOCAL_API_URL, BROWSER: 'none' },
  });

// A process that a signal kills skips its 'exit' listeners, which stop the two bundlers.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await runCommand(async () => {
  await checkPortIsFree('METRO_PORT');
  await checkPortIsFree('PREVIEW_PORT');
  await startApi();
  startMetro();
  startPreview();

  console.log(`
Mahatta is running. Ctrl-C stops it all.
  Browser preview           http://localhost:${PORTS.PREVIEW_PORT}
  Metro, for the phone      http://${PHONE_HOST}:${PORTS.METRO_PORT}
  API                       ${PHONE_API_URL}
`);
});
