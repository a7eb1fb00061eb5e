import { Char, createByteTable } from './characterCodes';
import { HASH_MULTIPLIER, hashBytes } from './textCache';

const GUID_BYTES = createByteTable(/[\w$]/);
const utf8Encoder = new TextEncoder();

/** Returns `hashGuid` of the string at `start` when it has only the characters of a GUID, or else 0. */
export function hashPlainGuid(bytes: Uint8Array, start: number): number {
  const guidBytes = GUID_BYTES;
  let position = start + 1;
  let hash = 0;
  for (let code = bytes[position]; guidBytes[code] === 1; code = bytes[++position]) {
    hash = Math.imul(hash ^ code, HASH_MULTIPLIER);
  }
  const isQuoted = bytes[start] === Char.Apostrophe && bytes[position] === Char.Apostrophe;
  return isQuoted && bytes[position + 1] === Char.Comma ? hash : 0;
}

export function hashGuid(guid: string): number {
  const bytes = utf8Encoder.encode(guid);
  return hashBytes(bytes, 0, bytes.length);
}
