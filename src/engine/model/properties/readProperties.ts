import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../../step/unreadableModel';
import type { Property, PropertyKind } from './property';
import type { ValueReader } from './valueReader';

type ValuesReader = (record: IfcRecord, reader: ValueReader) => Property['values'];

/** The attributes of IfcRoot, which come before those that a predefined set holds as properties. */
const ROOT_ATTRIBUTE_COUNT = 4;

/** The classes that hold one value, and the attribute that holds it. */
export const SCALAR_PROPERTY_CLASSES = new Map<
  string,
  { kind: PropertyKind; attributeName: string }
>([
  ['IfcPropertySingleValue', { kind: 'single', attributeName: 'NominalValue' }],
  ...['Length', 'Area', 'Volume', 'Count', 'Weight', 'Time', 'Number'].map(
    (measure) =>
      [`IfcQuantity${measure}`, { kind: 'quantity', attributeName: `${measure}Value` }] as const,
  ),
]);

function createAttributeReader(attributeName: string): ValuesReader {
  return (record, reader) => reader.readValues(record, attributeName);
}

const readEnumeratedValues: ValuesReader = (record, reader) => {
  const values = reader.readValues(record, 'EnumerationValues');
  if (typeof values[0]?.value !== 'number') return values;
  // The unit is declared on the enumeration, and applies to all of its values.
  const enumeration = record.getRecord('EnumerationReference');
  const unit = enumeration && reader.readValues(enumeration, 'EnumerationValues')[0]?.unit;
  return unit ? values.map((value) => ({ ...value, unit })) : values;
};

const readBoundedValues: ValuesReader = (record, reader) =>
  ['LowerBoundValue', 'UpperBoundValue', 'SetPointValue'].map(
    (attributeName) => reader.readValues(record, attributeName)[0] ?? null,
  );

const readTableValues: ValuesReader = (record, reader) => {
  const definedValues = reader.readValues(record, 'DefinedValues', 'DefinedUnit');
  return reader
    .readValues(record, 'DefiningValues', 'DefiningUnit')
    .flatMap((definingValue, index) => [definingValue, definedValues[index] ?? null]);
};

const SIMPLE_PROPERTY_CLASSES = new Map<string, { kind: PropertyKind; read: ValuesReader }>([
  ['IfcPropertyListValue', { kind: 'list', read: createAttributeReader('ListValues') }],
  ['IfcPropertyEnumeratedValue', { kind: 'enumerated', read: readEnumeratedValues }],
  ['IfcPropertyBoundedValue', { kind: 'bounded', read: readBoundedValues }],
  ['IfcPropertyTableValue', { kind: 'table', read: readTableValues }],
  [
    'IfcPropertyReferenceValue',
    { kind: 'reference', read: createAttributeReader('PropertyReference') },
  ],
  ...[...SCALAR_PROPERTY_CLASSES].map(
    ([className, { kind, attributeName }]) =>
      [className, { kind, read: createAttributeReader(attributeName) }] as const,
  ),
]);

/** Reads an IfcSimpleProperty or IfcPhysicalSimpleQuantity; null for any other record. */
export function readSimpleProperty(record: IfcRecord, reader: ValueReader): Property | null {
  const propertyClass = SIMPLE_PROPERTY_CLASSES.get(record.className);
  if (!propertyClass) return null;
  return {
    name: record.getString('Name') ?? '',
    kind: propertyClass.kind,
    isComplexMember: false,
    values: propertyClass.read(record, reader),
  };
}

/** Reads the members of a complex property or quantity, at any depth. */
export function readComplexMembers(
  model: IfcModel,
  complexId: number,
  getSimpleProperty: (id: number) => Property | null,
): Property[] {
  const properties: Property[] = [];
  const visitedIds = new Set<number>();

  function addMembers(id: number, outerPrefix: string, depth: number): void {
    const record = model.getRecord(id);
    if (!record || visitedIds.has(id)) return;
    if (depth >= MAX_NESTING_DEPTH) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('properties'));
    }
    visitedIds.add(id);
    const prefix = `${outerPrefix}${record.getString('Name') ?? ''}.`;
    const memberAttribute = record.isA('IfcProperty') ? 'HasProperties' : 'HasQuantities';
    for (const memberId of record.getReferenceIds(memberAttribute)) {
      const member = getSimpleProperty(memberId);
      if (member) {
        const { name, kind, values } = member;
        properties.push({ name: prefix + name, kind, isComplexMember: true, values });
      } else addMembers(memberId, prefix, depth + 1);
    }
  }

  addMembers(complexId, '', 0);
  return properties;
}

/** Reads a set such as IfcDoorLiningProperties, whose properties are its attributes. */
export function readAttributeProperties(record: IfcRecord, reader: ValueReader): Property[] {
  return record.ifcClass.attributeNames
    .slice(ROOT_ATTRIBUTE_COUNT)
    .filter((name) => record.getValue(name) !== null && record.getReferenceId(name) === null)
    .map((name) => ({
      name,
      kind: 'single',
      isComplexMember: false,
      values: reader.readValues(record, name),
    }));
}
