import { decodeUtf8 } from './stepString';

/** Fibonacci hashing: the top bits of a product with it are well mixed. */
export const HASH_MULTIPLIER = 0x9e3779b1 | 0;

const SLOT_BITS = 12;

function hashBytes(bytes: Uint8Array, start: number, end: number): number {
  let hash = 0;
  for (let position = start; position < end; position++) {
    hash = Math.imul(hash ^ bytes[position], HASH_MULTIPLIER);
  }
  return hash;
}

const cachedTexts = new Array<string>(1 << SLOT_BITS).fill('');

/**
 * Decodes ASCII bytes through a direct-mapped cache. A model repeats the same names and keywords
 * thousands of times, and a cached string costs no call to the decoder and no further memory.
 */
export function decodeAscii(bytes: Uint8Array, start: number, end: number): string {
  const slot = hashBytes(bytes, start, end) >>> (32 - SLOT_BITS);
  const text = cachedTexts[slot];
  if (text.length === end - start) {
    let offset = 0;
    while (offset < text.length && text.charCodeAt(offset) === bytes[start + offset]) offset++;
    if (offset === text.length) return text;
  }
  cachedTexts[slot] = decodeUtf8(bytes, start, end);
  return cachedTexts[slot];
}
