import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './runExpo.js';

const folder = mkdtempSync(join(tmpdir(), 'mahatta-'));

afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('expo export stops without an API address', async () => {
  const build = runExpo(['export', '--output-dir', folder]);

  await expect(build).rejects.toThrow('A release build needs API_URL');
});

test('the bundling step of a native release stops at a plain HTTP address', async () => {
  const output = join(folder, 'index.bundle');
  const args = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--bundle-output',
    output,
  ];

  const build = runExpo(args, { API_URL: 'http://bus.example' });

  await expect(build).rejects.toThrow('A release build needs API_URL');
});
