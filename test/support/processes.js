import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export const SERVER_SETTINGS = {
  TOKEN_SECRET: '1a'.repeat(32),
  PASS_SIGNING_KEY: '2b'.repeat(32),
  HOST: '127.0.0.1',
  PORT: '0',
};

// Only PostgreSQL's own variables pass, so that a real WhatsApp account in the shell is never used.
const inherited = Object.entries(process.env).filter(([name]) => /^(PG|USER$)/.test(name));

const spawnNode = (args, settings) =>
  spawn(process.execPath, args, { env: { ...Object.fromEntries(inherited), ...settings } });

/** Runs a script to its end, with `options` as `--name value`. */
export const runScript = async (script, options, { settings, input }) => {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const child = spawnNode([script, ...args], settings);
  child.stdin.end(input);
  const [output, errors] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, output, errors };
};

/** Runs the production entry in its own process, and resolves once it listens. */
export const startServerProcess = async (settings) => {
  const child = spawnNode(['server/index.js'], { ...SERVER_SETTINGS, ...settings });
  const closed = once(child, 'close');
  const errors = text(child.stderr);
  const log = createInterface({ input: child.stdout });

  const nextLogEntry = async (message) => {
    for await (const [line] of on(log, 'line', { close: ['close'] })) {
      const entry = JSON.parse(line);
      if (entry.msg === message) return entry;
    }
    throw new Error(`The server ended: ${await errors}`);
  };

  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  };

  const { port } = await nextLogEntry('Listening');
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, nextLogEntry, stop };
};
