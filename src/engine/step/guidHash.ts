export const enum Fnv {
  Prime = 0x01000193,
}

/** The hash that the scanner gives a GUID with no escape in an ordinary record. */
export function hashGuid(guid: string): number {
  let hash = 0;
  for (let index = 0; index < guid.length; index++) {
    hash = Math.imul(hash ^ guid.charCodeAt(index), Fnv.Prime);
  }
  return hash;
}
