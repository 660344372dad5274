import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupProblem } from './runCommand.js';

const EVERY_INTERFACE = '0.0.0.0';
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|tailscale|wg)/i;

export const HOST = process.env.HOST ?? EVERY_INTERFACE;

export const PORTS = {
  PORT: Number(process.env.PORT ?? 3000),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};

/** This computer's address on its Wi-Fi or cable, where a phone can reach it. */
export const lanAddressAmong = (interfaces) => {
  const lan = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lan?.address ?? '127.0.0.1';
};

const LOCAL_HOST = HOST === EVERY_INTERFACE ? '127.0.0.1' : HOST;
export const PHONE_HOST = HOST === EVERY_INTERFACE ? lanAddressAmong(networkInterfaces()) : HOST;

export const LOCAL_API_URL = `http://${LOCAL_HOST}:${PORTS.PORT}`;
export const PHONE_API_URL = `http://${PHONE_HOST}:${PORTS.PORT}`;

export const checkPortIsFree = async (setting) => {
  const port = PORTS[setting];
  const probe = net.createServer();
  try {
    await once(probe.listen(port, HOST), 'listening');
  } catch (error) {
    const state = error.code === 'EADDRINUSE' ? 'is taken' : `can't be opened on ${HOST}`;
    throw new SetupProblem(`Port ${port} ${state}: free it, or set ${setting} to another.`);
  }
  await once(probe.close(), 'close');
};
