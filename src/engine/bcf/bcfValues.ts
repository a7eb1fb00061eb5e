/** The simple types of markup.xsd and visinfo.xsd. */

const GUID_PATTERN =
  /^\{?([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})\}?$/i;
const IFC_GUID_PATTERN = /^[\w$]{22}$/;
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

const FNV_128_OFFSET = 0x6c62272e07bb014262b821756295c58dn;
const FNV_128_PRIME = 0x1000000000000000000013bn;

function hashToHex(text: string): string {
  let hash = FNV_128_OFFSET;
  for (const byte of new TextEncoder().encode(text)) {
    hash = BigInt.asUintN(128, (hash ^ BigInt(byte)) * FNV_128_PRIME);
  }
  return hash.toString(16).padStart(32, '0');
}

/** An `identifier` that is not a GUID is hashed to one, so that a second import still matches it. */
export function convertToGuid(identifier: string): string {
  const groups = GUID_PATTERN.exec(identifier)?.slice(1);
  return groups ? groups.join('-') : convertToGuid(hashToHex(identifier));
}

export function convertToIfcGuid(text: string | null | undefined): string | null {
  return text && IFC_GUID_PATTERN.test(text) ? text : null;
}

/** Null when `text` is not a date. */
export function convertToDateTime(text: string | null): string | null {
  if (text === null || Number.isNaN(Date.parse(text))) return null;
  return DATE_TIME_PATTERN.test(text) ? text : new Date(text).toISOString();
}
