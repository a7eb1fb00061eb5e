const METRES_PER_INCH = 0.0254;
const INCHES_PER_FOOT = 12;
const UNITS_PER_METRE: Record<string, number> = { m: 1, cm: 100, mm: 1000 };

const DECIMAL = String.raw`\d+[.,]?\d*|[.,]\d+`;
const METRIC_PATTERN = new RegExp(`^(${DECIMAL}) ?(mm|cm|m)?$`);
/** Nobody measures a room to a thousandth of a millimetre, so `3,450 mm` groups thousands. */
const GROUPED_DIGITS_PATTERN = /^([1-9]\d{0,2})[., '](\d{3} ?[mc]m)$/;
const FEET_PATTERN = new RegExp(`^(${DECIMAL}) ?(?:'|ft\\.?|feet|foot)(?: ?- ?| )?`);
const INCH_UNIT_PATTERN = / ?(?:"|in\.?|inch|inches)$/;
const DECIMAL_PATTERN = new RegExp(`^(?:${DECIMAL})$`);
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;

/** Replaces typographic quotes, which phone keyboards insert, and fractions such as ½. */
function normalizeText(text: string): string {
  return text
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseInches(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return parseDecimal(text);
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (!fractionMatch) return null;
  const [, whole = '0', numerator, denominator] = fractionMatch;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Returns inches. After feet, the inch mark may be left out. */
function parseImperial(text: string): number | null {
  const feetMatch = FEET_PATTERN.exec(text);
  if (!feetMatch && !INCH_UNIT_PATTERN.test(text)) return null;
  const inchText = text.replace(FEET_PATTERN, '');
  const inches = inchText === '' ? 0 : parseInches(inchText.replace(INCH_UNIT_PATTERN, ''));
  const feet = feetMatch ? parseDecimal(feetMatch[1]) : 0;
  return inches === null ? null : feet * INCHES_PER_FOOT + inches;
}

/** Returns metres, or null when `typedText` is not a length. A bare number is in metres. */
export function parseLength(typedText: string): number | null {
  const text = normalizeText(typedText).replace(GROUPED_DIGITS_PATTERN, '$1$2');
  const metricMatch = METRIC_PATTERN.exec(text);
  if (metricMatch) return parseDecimal(metricMatch[1]) / UNITS_PER_METRE[metricMatch[2] ?? 'm'];
  const inches = parseImperial(text);
  return inches === null ? null : inches * METRES_PER_INCH;
}
