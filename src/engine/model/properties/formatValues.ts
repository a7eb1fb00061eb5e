import { convertToSi } from '../units/readUnit';
import type { Property, PropertyValue } from './property';

/** Enough to show any meant value, and few enough to drop an exporter's rounding noise. */
const SIGNIFICANT_DIGITS = 10;
/** Few enough that a change of project units gives the same text. */
const SI_SIGNIFICANT_DIGITS = 6;

export function formatScalar(
  value: PropertyValue['value'],
  digitCount = SIGNIFICANT_DIGITS,
): string {
  const isRounded = typeof value === 'number' && !Number.isInteger(value);
  return String(isRounded ? Number(value.toPrecision(digitCount)) : value);
}

function formatBounds([lower, upper, setPoint]: (string | null)[]): string {
  const range =
    lower && upper ? `${lower} – ${upper}` : lower ? `≥ ${lower}` : upper && `≤ ${upper}`;
  return setPoint && range ? `${setPoint} (${range})` : (setPoint ?? range ?? '');
}

function formatTable(texts: (string | null)[]): string {
  const rows: string[] = [];
  for (let index = 0; index < texts.length; index += 2) {
    rows.push(`${texts[index]}: ${texts[index + 1] ?? '–'}`);
  }
  return rows.join('; ');
}

function joinValues(property: Property, formatItem: (item: PropertyValue) => string): string {
  const texts = property.values.map((item) => item && formatItem(item));
  if (property.kind === 'bounded') return formatBounds(texts);
  return property.kind === 'table' ? formatTable(texts) : texts.join(', ');
}

/** The values of a property as one text, in the file's units. */
export function formatValues(property: Property, includesUnits: boolean): string {
  return joinValues(property, ({ value, unit }) =>
    includesUnits && unit ? `${formatScalar(value)} ${unit.label}` : formatScalar(value),
  );
}

export function formatSiValues(property: Property): string {
  return joinValues(property, ({ value, unit }) =>
    typeof value === 'number'
      ? formatScalar(convertToSi(value, unit), SI_SIGNIFICANT_DIGITS)
      : String(value),
  );
}
