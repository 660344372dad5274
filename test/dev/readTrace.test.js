import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readTrace } from '../../dev/replay/readTrace.js';

const folder = mkdtempSync(join(tmpdir(), 'mahatta-'));

afterAll(() => rmSync(folder, { recursive: true }));

const fileWith = (text) => {
  const path = join(folder, 'trace.json');
  writeFileSync(path, text);
  return path;
};

const traceWith = (runs) => {
  const stop = { name: 'Gate', lat: 30, lng: 31, scheduledOffsetMin: 0 };
  return fileWith(JSON.stringify({ line: { name: 'Loop', stops: [stop, stop] }, runs }));
};

test('counts runs from 1', async () => {
  const path = traceWith([{ fixes: [[10, 30, 31]] }, { fixes: [[20, 30, 31]] }]);

  expect(await readTrace(path, 2)).toMatchObject({ fixes: [[20, 30, 31]] });
});

test('says how many runs there are', async () => {
  const path = traceWith([{ fixes: [[0, 30, 31]] }]);

  await expect(readTrace(path, 2)).rejects.toThrow('from 1 to 1');
});

test('says that a file is missing', async () => {
  await expect(readTrace(join(folder, 'none.json'), 1)).rejects.toThrow('no such file');
});

test('says that a file is not JSON', async () => {
  await expect(readTrace(fileWith('seconds,lat,lng'), 1)).rejects.toThrow('is not JSON');
});

test('points at a fix that is off the earth', async () => {
  const path = traceWith([{ fixes: [[0, 130, 31]] }]);

  await expect(readTrace(path, 1)).rejects.toThrow('At runs.0.fixes.0.1');
});
