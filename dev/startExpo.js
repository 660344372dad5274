import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without these, Expo calls its servers and downloads DevTools as it starts.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs `expo start` in a folder for as long as this process lives, and the other way round. */
export const startExpo = ({ folder, flags, env }) => {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', ...flags], {
    cwd: folder,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code));
};
