/** Hashes stay below this, so that the sum of two is exact in a double and in SQLite. */
const HASH_RANGE = 2 ** 52;

/** A 52-bit non-cryptographic hash, from two multiply and xor-shift lanes. */
export function hashText(text: string): number {
  let low = 0x811c9dc5 | 0;
  let high = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x5bd1e995);
    low ^= low >>> 15;
    high = Math.imul(high ^ code, 0x27d4eb2f);
    high ^= high >>> 13;
  }
  high = Math.imul(high ^ low, 0x2c1b3c6d);
  low = Math.imul(low ^ (high >>> 12), 0x297a2d39);
  return (high >>> 12) * 2 ** 32 + ((low ^ (low >>> 15)) >>> 0);
}

/** Combines hashes so that their order does not matter. */
export function addHashes(first: number, second: number): number {
  const sum = first + second;
  return sum < HASH_RANGE ? sum : sum - HASH_RANGE;
}
