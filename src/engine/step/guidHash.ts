import { Char, createByteTable } from './characterCodes';
import type { IfcModel } from './ifcModel';
import { Page } from './recordStore';
import { HASH_MULTIPLIER, hashBytes } from './textCache';

const GUID_BYTES = createByteTable(/[\w$]/);
const utf8Encoder = new TextEncoder();

/** Returns `hashGuid` of the string at `start` when it has only the characters of a GUID, or else 0. */
function hashPlainGuid(bytes: Uint8Array, start: number): number {
  const guidBytes = GUID_BYTES;
  let position = start + 1;
  let hash = 0;
  for (let code = bytes[position]; guidBytes[code] === 1; code = bytes[++position]) {
    hash = Math.imul(hash ^ code, HASH_MULTIPLIER);
  }
  const isQuoted = bytes[start] === Char.Apostrophe && bytes[position] === Char.Apostrophe;
  return isQuoted && bytes[position + 1] === Char.Comma ? hash : 0;
}

function hashGuid(guid: string): number {
  const bytes = utf8Encoder.encode(guid);
  return hashBytes(bytes, 0, bytes.length);
}

/** A 32-bit hash of each IfcRoot's GUID, however it is escaped. A usual one is not decoded. */
export function hashGuids(model: IfcModel, rows: Int32Array): Int32Array {
  const { addresses } = model.index;
  const { pages } = model.store;
  return rows.map((row) => {
    const address = addresses[row];
    return (
      hashPlainGuid(pages[address >>> Page.Bits], (address & Page.PositionMask) + 1) ||
      hashGuid(model.getRecordAt(row).getString('GlobalId') ?? '')
    );
  });
}
