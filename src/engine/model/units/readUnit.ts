import type { IfcRecord } from '../../step/ifcRecord';
import { findSymbolByFactor, SI_PREFIXES, SI_SYMBOLS } from './unitSymbols';

export interface Unit {
  label: string;
  /** The SI value is `value * factor + offset`. Only temperatures have an offset. */
  factor: number;
  offset: number;
  /** Set for the measures that the metric setting converts. */
  measure: 'length' | 'area' | 'volume' | null;
}

interface UnitPower {
  label: string;
  exponent: number;
}

const MEASURES: Record<string, Unit['measure'] | undefined> = {
  LENGTHUNIT: 'length',
  AREAUNIT: 'area',
  VOLUMEUNIT: 'volume',
};
const ZERO_CELSIUS_IN_KELVIN = 273.15;
const ZERO_FAHRENHEIT_IN_KELVIN = (459.67 * 5) / 9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const PREFIX_POWERS: Record<string, number | undefined> = { SQUARE_METRE: 2, CUBIC_METRE: 3 };
/** Real definitions nest two or three deep. The bound ends a unit that is defined by itself. */
const MAX_DEFINITION_DEPTH = 8;

export function convertToSi(value: number, unit: Unit | null): number {
  return unit ? value * unit.factor + unit.offset : value;
}

/** Reads any member of the IfcUnit select; null for a record of another class. */
export function readUnit(record: IfcRecord): Unit | null {
  if (record.isA('IfcDerivedUnit')) return readDerivedUnit(record);
  if (record.isA('IfcNamedUnit')) return readNamedUnit(record);
  // Currency is an enumeration in IFC2X3 and a label from IFC4.
  const currency = record.getString('Currency') ?? record.getEnum('Currency');
  return currency ? { label: currency, factor: 1, offset: 0, measure: null } : null;
}

function readNamedUnit(record: IfcRecord): Unit {
  if (record.isA('IfcSIUnit')) return readSiUnit(record);
  const name = record.getString('Name') ?? '';
  const factor = readConversionFactor(record, 0);
  if (!factor || !Number.isFinite(factor))
    return { label: name, factor: 1, offset: 0, measure: null };
  const unitType = record.getEnum('UnitType') ?? '';
  const label = findSymbolByFactor(unitType, factor) ?? name;
  // IFC2X3 has no ConversionOffset, and exporters disagree on its sign.
  const offset = label === '°F' ? ZERO_FAHRENHEIT_IN_KELVIN : 0;
  return { label, factor, offset, measure: MEASURES[unitType] ?? null };
}

function readSiUnit(record: IfcRecord): Unit {
  const name = record.getEnum('Name') ?? '';
  const [prefixSymbol, prefixExponent] = SI_PREFIXES[record.getEnum('Prefix') ?? ''] ?? ['', 0];
  // The prefix applies before the power (mm² is 10⁻⁶ m²), and the SI unit of mass is the kilogram.
  const exponent = prefixExponent * (PREFIX_POWERS[name] ?? 1) - (name === 'GRAM' ? 3 : 0);
  return {
    label: prefixSymbol + (SI_SYMBOLS[name] ?? name),
    factor: Number(`1e${exponent}`),
    offset: name === 'DEGREE_CELSIUS' ? ZERO_CELSIUS_IN_KELVIN : 0,
    measure: MEASURES[record.getEnum('UnitType') ?? ''] ?? null,
  };
}

/** NaN when the definition does not lead to an SI unit. */
function readConversionFactor(record: IfcRecord, depth: number): number {
  if (record.isA('IfcSIUnit')) return readSiUnit(record).factor;
  if (depth > MAX_DEFINITION_DEPTH) return NaN;
  const measure = record.getRecord('ConversionFactor');
  if (!measure) return record.getNumber('ConversionFactor') ?? NaN;
  const value = measure.getNumber('ValueComponent') ?? NaN;
  const baseUnit = measure.getRecord('UnitComponent');
  return baseUnit ? value * readConversionFactor(baseUnit, depth + 1) : value;
}

function readDerivedUnit(record: IfcRecord): Unit {
  const powers: UnitPower[] = [];
  let factor = 1;
  for (const element of record.getRecords('Elements')) {
    const unitRecord = element.getRecord('Unit');
    if (!unitRecord) continue;
    const unit = readNamedUnit(unitRecord);
    const exponent = element.getNumber('Exponent') ?? 1;
    factor *= unit.factor ** exponent;
    powers.push({ label: unit.label, exponent });
  }
  const symbol = findSymbolByFactor(record.getEnum('UnitType') ?? '', factor);
  return { label: symbol ?? formatQuotient(powers), factor, offset: 0, measure: null };
}

function formatQuotient(powers: UnitPower[]): string {
  const numerator = powers.filter(({ exponent }) => exponent > 0).map(formatPower);
  const denominator = powers.filter(({ exponent }) => exponent < 0).map(formatPower);
  if (denominator.length === 0) return numerator.join('·');
  const divisor = denominator.length > 1 ? `(${denominator.join('·')})` : denominator[0];
  return `${numerator.join('·') || '1'}/${divisor}`;
}

function formatPower({ label, exponent }: UnitPower): string {
  const digits = String(Math.abs(exponent));
  if (digits === '1') return label;
  const base = /[²³]$/.test(label) ? `(${label})` : label;
  return base + digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}
