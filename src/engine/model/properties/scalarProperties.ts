import type { IfcClass } from '../../schema/ifcClass';
import { FieldReader } from '../../step/fields/fieldReader';
import type { IfcModel } from '../../step/ifcModel';
import type { Property } from './property';
import { SCALAR_PROPERTY_CLASSES } from './readProperties';
import { getDeclaredTypeName, type ValueReader } from './valueReader';

type PropertyRowsReader = (
  rows: Int32Array,
  visitProperty: (property: Property, row: number) => void,
) => void;

/**
 * Creates a function that reads, in bulk, the single values or quantities that hold one text, number
 * or boolean, as nearly all properties do. It leaves any other to `readSimpleProperty`. Returns null
 * for any other class.
 */
export function createScalarPropertyReader(
  model: IfcModel,
  ifcClass: IfcClass,
  valueReader: ValueReader,
): PropertyRowsReader | null {
  const scalarClass = SCALAR_PROPERTY_CLASSES.get(ifcClass.name);
  // A class that the file's schema lacks has none of its attributes.
  if (!scalarClass || ifcClass.getAttributeIndex(scalarClass.attributeName) < 0) return null;
  const { kind, attributeName } = scalarClass;
  const declaredTypeName = getDeclaredTypeName(ifcClass, attributeName);
  const reader = new FieldReader(model, {
    name: ['text', 'Name'],
    value: [kind === 'quantity' ? 'number' : 'typedValue', attributeName],
    unit: ['referenceId', 'Unit'],
  } as const);
  return (rows, visitProperty) =>
    reader.forEachRow(rows, ({ name, value, unit }, row) => {
      if (value === null) return;
      const item =
        typeof value === 'number'
          ? valueReader.createValue(value, declaredTypeName, unit)
          : valueReader.createValue(value[1], value[0], unit);
      visitProperty({ name: name ?? '', kind, isComplexMember: false, values: [item] }, row);
    });
}
