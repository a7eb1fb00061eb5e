/** The checksum of a zip entry, which fflate neither verifies nor exports. */

const POLYNOMIAL = 0xedb88320;

const REMAINDERS = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++)
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  return remainder;
});

/** `checksum` is 0 for the first block, and the previous result for each further one. */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  let state = ~checksum;
  for (let index = 0; index < bytes.length; index++) {
    state = REMAINDERS[(state ^ bytes[index]) & 0xff] ^ (state >>> 8);
  }
  return ~state >>> 0;
}
