// RFC 9285. Its alphabet is the one that QR codes pack most tightly, and includes a space.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';
const BASE = ALPHABET.length;

/** Two bytes become three characters, lowest digit first. A last odd byte becomes two. */
export const toBase45 = (bytes) => {
  let text = '';
  for (let start = 0; start < bytes.length; start += 2) {
    const group = bytes.slice(start, start + 2);
    let value = group.reduce((sum, byte) => sum * 256 + byte, 0);
    for (let place = 0; place <= group.length; place++) {
      text += ALPHABET[value % BASE];
      value = Math.floor(value / BASE);
    }
  }
  return text;
};

/** The bytes, or null if the text is not Base45. */
export const fromBase45 = (text) => {
  const digits = text.split('').map((character) => ALPHABET.indexOf(character));
  if (digits.includes(-1) || digits.length % 3 === 1) return null;

  const bytes = [];
  for (let start = 0; start < digits.length; start += 3) {
    const group = digits.slice(start, start + 3);
    const value = group.reduceRight((sum, digit) => sum * BASE + digit, 0);
    const byteCount = group.length - 1;
    if (value >= 256 ** byteCount) return null;
    if (byteCount === 2) bytes.push(Math.floor(value / 256));
    bytes.push(value % 256);
  }
  return Uint8Array.from(bytes);
};
