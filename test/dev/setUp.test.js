import { once } from 'node:events';
import net from 'node:net';

import { DATABASE_URL } from '../../dev/databases.js';
import { lanAddressAmong } from '../../dev/network.js';
import { runScript } from '../support/processes.js';

const otherProgram = net.createServer((socket) => socket.destroy());
let takenPort;

beforeAll(async () => {
  await once(otherProgram.listen(0, '127.0.0.1'), 'listening');
  takenPort = otherProgram.address().port;
});

afterAll(() => once(otherProgram.close(), 'close'));

const complaintWith = async (settings) => {
  const allSettings = { HOST: '127.0.0.1', PORT: '0', ...settings };
  const { errors } = await runScript('dev/api.js', {}, { settings: allSettings });
  return errors.trim();
};

test('says in a sentence that the port is taken', async () => {
  const complaint = await complaintWith({ PORT: takenPort });

  expect(complaint).toBe(`Port ${takenPort} is taken: free it, or set PORT to another.`);
});

test('says in a sentence that no database server answers', async () => {
  const complaint = await complaintWith({ DATABASE_URL: `postgres://127.0.0.1:${takenPort}/bus` });

  expect(complaint).toMatch(/^No PostgreSQL server answers at .*$/);
});

test('says in a sentence that the database refused the login', async () => {
  const url = new URL(DATABASE_URL);
  url.username = 'stranger';

  const complaint = await complaintWith({ DATABASE_URL: url.href });

  expect(complaint).toMatch(/^PostgreSQL refused the login of "stranger" .*$/);
});

test("gives phones the Wi-Fi's address, not a container network's", () => {
  const address = lanAddressAmong({
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    docker0: [{ address: '172.17.0.1', family: 'IPv4' }],
    wlan0: [{ address: '192.168.1.20', family: 'IPv4' }],
  });

  expect(address).toBe('192.168.1.20');
});
