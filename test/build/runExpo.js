import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const ISOLATED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** What Expo's command line prints, with only those settings. It rejects if the command fails. */
export const runExpo = async (args, settings = {}) => {
  const env = { PATH: process.env.PATH, ...ISOLATED, ...settings };
  const { stdout } = await promisify(execFile)('node_modules/.bin/expo', args, { env });
  return stdout;
};
