import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';

const findFreePorts = async (count) => {
  const probes = Array.from({ length: count }, () => net.createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => probe.address().port);
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
};

const waitForLine = async (output, words) => {
  for await (const [line] of on(createInterface({ input: output }), 'line', { close: ['close'] })) {
    if (line.includes(words)) return;
  }
  throw new Error('npm run dev ended before it was ready.');
};

/** Runs what `npm run dev` runs, on that database and on free ports. */
export const startDevStack = async (databaseUrl) => {
  const [PORT, METRO_PORT, PREVIEW_PORT] = await findFreePorts(3);
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT, METRO_PORT, PREVIEW_PORT };
  const child = spawn(process.execPath, ['dev/index.js'], {
    // With CI set, Expo watches no files.
    env: { ...process.env, ...settings, NODE_ENV: 'development', CI: '1', FORCE_COLOR: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // The bundlers hold the same output open, so it closes only once they have ended too.
  const closed = once(child, 'close');
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  await waitForLine(child.stdout, `Waiting on ${previewUrl}`);

  const stop = async () => {
    child.kill('SIGINT');
    await closed;
  };
  return { url: `http://127.0.0.1:${PORT}`, previewUrl, stop };
};
