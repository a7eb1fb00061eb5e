/** Non-cryptographic 52-bit hashes, so that the sum of two is exact in a double and in SQLite. */
const HASH_RANGE = 2 ** 52;
const WORD_RANGE = 2 ** 32;

const enum Multiplier {
  LowLane = 0x5bd1e995,
  HighLane = 0x27d4eb2f,
}

const doubleBuffer = new Float64Array(1);
const doubleWords = new Int32Array(doubleBuffer.buffer);

function mixLowLane(lane: number, word: number): number {
  const product = Math.imul(lane ^ word, Multiplier.LowLane);
  return product ^ (product >>> 15);
}

function mixHighLane(lane: number, word: number): number {
  const product = Math.imul(lane ^ word, Multiplier.HighLane);
  return product ^ (product >>> 13);
}

function joinLanes(low: number, high: number): number {
  return (mixHighLane(high, low) >>> 12) * WORD_RANGE + (mixLowLane(low, high >>> 7) >>> 0);
}

/** `seed` is another hash, or 0. */
export function hashText(text: string, seed: number): number {
  let low = mixLowLane(seed | 0, ~text.length);
  let high = mixHighLane((seed / WORD_RANGE) | 0, low);
  // The lanes are mixed inline, since this loop mostly runs before it is optimised.
  for (let index = 0; index < text.length; index++) {
    low = Math.imul(low ^ text.charCodeAt(index), Multiplier.LowLane);
    low ^= low >>> 15;
    high = Math.imul(high ^ low, Multiplier.HighLane);
    high ^= high >>> 13;
  }
  return joinLanes(low, high);
}

export function hashNumber(value: number, seed: number): number {
  // Adding zero turns -0 into 0.
  doubleBuffer[0] = value + 0;
  const low = mixLowLane(mixLowLane(seed | 0, doubleWords[0]), doubleWords[1]);
  const high = mixHighLane(mixHighLane((seed / WORD_RANGE) | 0, doubleWords[1]), doubleWords[0]);
  return joinLanes(low, high);
}

/** Combines hashes so that their order does not matter. */
export function addHashes(first: number, second: number): number {
  const sum = first + second;
  return sum < HASH_RANGE ? sum : sum - HASH_RANGE;
}
