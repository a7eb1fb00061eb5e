const GUID_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$';
const GUID_LENGTH = 22;

/** Formats 16 bytes as an IfcGloballyUniqueId: one 128-bit number in base 64. */
export function formatGuid(bytes: Uint8Array): string {
  let remainder = bytes.reduce((number, byte) => number * 256n + BigInt(byte), 0n);
  let guid = '';
  while (guid.length < GUID_LENGTH) {
    guid = GUID_DIGITS[Number(remainder % 64n)] + guid;
    remainder /= 64n;
  }
  return guid;
}

export function createRandomGuid(): string {
  return formatGuid(crypto.getRandomValues(new Uint8Array(16)));
}
