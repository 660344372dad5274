import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/curves/utils.js';

import { fromBase45, toBase45 } from './base45.js';
import { addDaysTo, daysBetween } from './time.js';

// A pass is a prefix, then 99 bytes in Base45: its end date as a count of days (3), the
// subscription's id (16), the rider's id (16) and their signature (64). It can hold spaces, but the
// prefix and the odd last byte keep them off both ends, so a reader that trims does it no harm.
const PREFIX = 'M1:';
const PASS_LENGTH = 152;
const DATE_BYTES = 3;
const ID_BYTES = 16;
const MESSAGE_BYTES = DATE_BYTES + 2 * ID_BYTES;
const FIRST_DAY = '2000-01-01';

const idToBytes = (id) => hexToBytes(id.replace(/-/g, ''));

const bytesToId = (bytes) => bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

const dateToBytes = (date) => {
  const hex = daysBetween(FIRST_DAY, date).toString(16);
  return hexToBytes(hex.padStart(2 * DATE_BYTES, '0'));
};

const bytesToDate = (bytes) => addDaysTo(FIRST_DAY, parseInt(bytesToHex(bytes), 16));

export const passPublicKey = (signingKeyHex) =>
  bytesToHex(ed25519.getPublicKey(hexToBytes(signingKeyHex)));

export const signPass = ({ subscriptionId, userId, endAt }, signingKeyHex) => {
  const message = concatBytes(dateToBytes(endAt), idToBytes(subscriptionId), idToBytes(userId));
  const signature = ed25519.sign(message, hexToBytes(signingKeyHex));
  return PREFIX + toBase45(concatBytes(message, signature));
};

/** A token's `message`, `signature` and `fields`, none of them checked yet; or null. */
export const unpackPass = (token) => {
  if (typeof token !== 'string' || token.length !== PASS_LENGTH) return null;
  const bytes = fromBase45(token.slice(PREFIX.length));
  if (!token.startsWith(PREFIX) || !bytes) return null;

  const message = bytes.slice(0, MESSAGE_BYTES);
  const fields = {
    subscriptionId: bytesToId(message.slice(DATE_BYTES, DATE_BYTES + ID_BYTES)),
    userId: bytesToId(message.slice(DATE_BYTES + ID_BYTES)),
    endAt: bytesToDate(message.slice(0, DATE_BYTES)),
  };
  return { message, signature: bytes.slice(MESSAGE_BYTES), fields };
};

/** The `subscriptionId`, `userId` and `endAt` of a pass that the key's owner signed, or null. */
export const readPass = (token, publicKeyHex) => {
  const pass = unpackPass(token);
  if (!pass) return null;
  const isSigned = ed25519.verify(pass.signature, pass.message, hexToBytes(publicKeyHex));
  return isSigned ? pass.fields : null;
};
