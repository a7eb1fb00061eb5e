import { formatScalar } from '../../model/properties/formatValues';
import type { PropertyValue } from '../../model/properties/property';
import { getUnitType } from '../../model/units/projectUnits';
import { convertToSi, type Unit } from '../../model/units/readUnit';
import type { Constraint } from '../constraints/constraint';
import { matchesBoolean, matchesNumber, matchesText } from '../constraints/matchConstraint';
import { quoteText } from '../phrases';
import type { ModelView } from '../view/modelView';

/** Drops the error of a unit conversion, so that 2300 mm is not above a bound of 2.3. */
const SIGNIFICANT_DIGITS = 15;

const SI_UNIT_LABELS: Record<string, string | undefined> = {
  LENGTHUNIT: 'm',
  AREAUNIT: 'm²',
  VOLUMEUNIT: 'm³',
  MASSUNIT: 'kg',
  TIMEUNIT: 's',
  PLANEANGLEUNIT: 'rad',
  FORCEUNIT: 'N',
  POWERUNIT: 'W',
  PRESSUREUNIT: 'Pa',
  THERMODYNAMICTEMPERATUREUNIT: 'K',
  THERMALTRANSMITTANCEUNIT: 'W/(m²·K)',
  VOLUMETRICFLOWRATEUNIT: 'm³/s',
};

export function findSiUnitLabel(typeName: string): string | undefined {
  return SI_UNIT_LABELS[getUnitType(typeName) ?? ''];
}

function convertToIdsUnit(value: number, unit: Unit | null): number {
  const siValue = convertToSi(value, unit);
  return siValue === value ? value : Number(siValue.toPrecision(SIGNIFICANT_DIGITS));
}

/** IDS takes empty text and an unknown logical for no value. */
export function isEmptyValue({ value, typeName }: PropertyValue): boolean {
  return value === '' || (value === 'UNKNOWN' && typeName.endsWith('LOGICAL'));
}

export function matchesValue(
  constraint: Constraint,
  { value, typeName, unit }: PropertyValue,
  view: ModelView,
): boolean {
  if (typeof value === 'string') return matchesText(constraint, value);
  if (typeof value === 'boolean') return matchesBoolean(constraint, value);
  return matchesNumber(constraint, convertToIdsUnit(value, unit), view.isIntegerType(typeName));
}

/** A number keeps all its digits, since 0.899999999 misses a bound of 0.9 and must not print as it. */
export function describeValue({ value, typeName, unit }: PropertyValue): string {
  if (typeof value === 'string') return quoteText(value);
  const figure = formatScalar(value, SIGNIFICANT_DIGITS);
  if (typeof value === 'boolean' || !unit) return figure;
  const siValue = convertToIdsUnit(value, unit);
  if (siValue === value) return `${figure} ${unit.label}`;
  return `${figure} ${unit.label} (${siValue} ${findSiUnitLabel(typeName) ?? 'in SI units'})`;
}
