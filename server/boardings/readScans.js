import { webcrypto } from 'node:crypto';

import { unpackPass } from '../../domain/pass.js';
import { scanSchema } from '../../domain/schemas/boardings.js';

const { subtle } = webcrypto;

// Node checks a signature off the event loop. The phone's `readPass` would check it on the loop,
// and a batch of those would hold up every bus position.
const readScan = async (input, publicKey) => {
  const { success, data: scan } = scanSchema.safeParse(input);
  if (!success) return null;
  if (!scan.passToken) return scan;

  const pass = unpackPass(scan.passToken);
  if (!pass) return null;
  const isSigned = await subtle.verify('Ed25519', publicKey, pass.signature, pass.message);
  return isSigned ? { ...scan, subscriptionId: pass.fields.subscriptionId } : null;
};

/** Each scan with its `subscriptionId`. Of a malformed or forged one, only the `id` is left. */
export const readScans = async (inputs, passPublicKey) => {
  const keyBytes = Buffer.from(passPublicKey, 'hex');
  const publicKey = await subtle.importKey('raw', keyBytes, 'Ed25519', false, ['verify']);

  const scans = [];
  for (const input of inputs) {
    const scan = await readScan(input, publicKey);
    scans.push(scan ?? { id: input.id });
  }
  return scans;
};
