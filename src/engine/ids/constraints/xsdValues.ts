const XSD_DOUBLE = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const XSD_INTEGER = /^[+-]?\d+$/;
const XSD_DATE_TIME = /^(\d{4}-\d\d-\d\d)?T?(\d\d:\d\d:\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;
const XSD_DURATION =
  /^(-)?P(?=.)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/;
/** A mean Gregorian year and month, then a day, an hour, a minute and a second. */
const DURATION_FIELD_SECONDS = [31_556_952, 2_629_746, 86_400, 3600, 60, 1];

/** NaN unless `text` is an `xs:double`, which has no thousands separator or decimal comma. */
export function parseDouble(text: string): number {
  return XSD_DOUBLE.test(text.trim()) ? Number(text) : NaN;
}

export function parseInteger(text: string): number {
  return XSD_INTEGER.test(text.trim()) ? Number(text) : NaN;
}

function parseDateTime(text: string): number {
  const [, date, time, zone] = XSD_DATE_TIME.exec(text) ?? [];
  if (!date && !time) return NaN;
  return Date.parse(`${date ?? '1970-01-01'}T${time ?? '00:00:00'}${zone ?? 'Z'}`);
}

function parseDuration(text: string): number {
  const match = XSD_DURATION.exec(text);
  if (!match) return NaN;
  const [, minusSign, ...fields] = match;
  const seconds = DURATION_FIELD_SECONDS.reduce(
    (total, fieldSeconds, index) => total + fieldSeconds * Number(fields[index] ?? 0),
    0,
  );
  return minusSign ? -seconds : seconds;
}

export function isTemporalType(baseType: string): boolean {
  return ['date', 'dateTime', 'time', 'duration'].includes(baseType);
}

/** A number that orders the values of `baseType`; NaN when `text` is no such value. */
export function parseOrderedValue(text: string, baseType: string): number {
  if (!isTemporalType(baseType)) return parseDouble(text);
  return baseType === 'duration' ? parseDuration(text.trim()) : parseDateTime(text.trim());
}
