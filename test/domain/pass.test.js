import * as fc from 'fast-check';

import { fromBase45, toBase45 } from '../../domain/base45.js';
import { passPublicKey, readPass, signPass } from '../../domain/pass.js';
import { addDaysTo } from '../../domain/time.js';

fc.configureGlobal({ seed: 45, numRuns: 60 });

const SIGNING_KEY = '2b'.repeat(32);
const PUBLIC_KEY = passPublicKey(SIGNING_KEY);
const PASS = {
  subscriptionId: '4289ae76-ac68-46b4-8c5e-31aa6058cee3',
  userId: '3252bd89-7eae-4e63-85da-13334d6d07ec',
  endAt: '2027-03-09',
};
const TOKEN = signPass(PASS, SIGNING_KEY);

const anyPass = fc.record({
  subscriptionId: fc.uuid(),
  userId: fc.uuid(),
  endAt: fc.nat(40_000).map((days) => addDaysTo('2020-01-01', days)),
});

test('reads back whatever was signed', () => {
  fc.assert(
    fc.property(anyPass, (pass) => {
      expect(readPass(signPass(pass, SIGNING_KEY), PUBLIC_KEY)).toEqual(pass);
    })
  );
});

test('never starts or ends with a space', () => {
  fc.assert(
    fc.property(anyPass, (pass) => {
      expect(signPass(pass, SIGNING_KEY)).not.toMatch(/^ | $/);
    })
  );
});

test('fits the 154 alphanumeric characters of a version 6 QR code', () => {
  expect(TOKEN).toMatch(/^[0-9A-Z $%*+./:-]{1,154}$/);
});

test('refuses a pass signed with another key', () => {
  expect(readPass(signPass(PASS, '3c'.repeat(32)), PUBLIC_KEY)).toBeNull();
});

test('refuses a pass with any one character changed', () => {
  const changed = [...TOKEN].map((character, index, characters) =>
    characters.with(index, character === '0' ? '1' : '0').join('')
  );

  expect(changed.filter((token) => readPass(token, PUBLIC_KEY))).toEqual([]);
});

test('refuses random bytes in the form of a pass', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 99, maxLength: 99 }), (bytes) => {
      expect(readPass(`M1:${toBase45(bytes)}`, PUBLIC_KEY)).toBeNull();
    })
  );
});

test('refuses whatever else a camera may read', () => {
  const asLongAsAPass = fc
    .string({ unit: 'binary' })
    .map((text) => `M1:${text}`.padEnd(TOKEN.length, ':'));

  fc.assert(
    fc.property(fc.oneof(fc.anything(), asLongAsAPass), (token) => {
      expect(readPass(token, PUBLIC_KEY)).toBeNull();
    }),
    { numRuns: 500 }
  );
});

test.each([
  ['AB', 'BB8'],
  ['Hello!!', '%69 VD92EX0'],
  ['base-45', 'UJCLQE7W581'],
])('writes %s in Base45 as %s', (text, encoded) => {
  expect(toBase45(new TextEncoder().encode(text))).toBe(encoded);
});

test.each(['GGW', 'ZZ', 'BB8B', 'bb8'])('does not read %s as Base45', (text) => {
  expect(fromBase45(text)).toBeNull();
});
