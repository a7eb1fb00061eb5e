import { foldCase } from '../foldCase';
import { formatScalar, formatSiValues, formatValues } from '../properties/formatValues';
import type { Property, PropertyValue } from '../properties/property';
import { convertToSi, type Unit } from '../units/readUnit';
import type { PropertyValueType } from './modelTables';

/** A property's value as the `properties` table stores it. */
interface PropertyCells {
  valueType: PropertyValueType;
  value: string | number | null;
  siValue: string | number | null;
  foldedValue: string | null;
  unit: Unit | null;
  /** A list's items as a JSON array, with numbers unrounded in SI units. */
  siItems?: string;
}

const EMPTY_CELLS: PropertyCells = {
  valueType: 'empty',
  value: null,
  siValue: null,
  foldedValue: null,
  unit: null,
};

function createScalarCells({ value, unit }: PropertyValue): PropertyCells {
  if (typeof value === 'string') {
    return { valueType: 'text', value, siValue: null, foldedValue: foldCase(value), unit };
  }
  const foldedValue = formatScalar(value);
  return typeof value === 'number'
    ? { valueType: 'number', value, siValue: convertToSi(value, unit), foldedValue, unit }
    : { valueType: 'boolean', value: Number(value), siValue: null, foldedValue, unit: null };
}

function getSiValue({ value, unit }: PropertyValue): PropertyValue['value'] {
  return typeof value === 'number' ? convertToSi(value, unit) : value;
}

function createListCells(property: Property, items: PropertyValue[]): PropertyCells {
  const hasOneUnit = items.every(({ unit }) => unit?.label === items[0].unit?.label);
  return {
    valueType: 'list',
    value: formatValues(property, !hasOneUnit),
    siValue: formatSiValues(property),
    foldedValue: foldCase(items.map(({ value }) => formatScalar(value)).join('\n')),
    unit: hasOneUnit ? items[0].unit : null,
    siItems: JSON.stringify(property.values.map((item) => item && getSiValue(item))),
  };
}

/** An enumeration or a list with one item is stored as that item, so that it keeps its type. */
export function createPropertyCells(property: Property): PropertyCells {
  const { values } = property;
  if (values.length === 1 && values[0]) return createScalarCells(values[0]);
  const items = values.filter((item) => item !== null);
  return items.length > 0 ? createListCells(property, items) : EMPTY_CELLS;
}
