import type { IfcClass } from '../../schema/ifcClass';
import { createColumnReader } from '../../step/fields/columnReader';
import type { IfcModel } from '../../step/ifcModel';
import type { Property } from './property';
import { SCALAR_PROPERTY_CLASSES } from './readProperties';
import { getDeclaredTypeName, type ValueReader } from './valueReader';

/** Few enough that the values of a group die young. */
const GROUP_ROW_COUNT = 512;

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
  const valueKind = kind === 'quantity' ? 'number' : 'typedValue';
  const readNames = createColumnReader(model, ifcClass.name, 'Name', 'text');
  const readValues = createColumnReader(model, ifcClass.name, attributeName, valueKind);
  const readUnitIds = createColumnReader(model, ifcClass.name, 'Unit', 'referenceId');
  return (allRows, visitProperty) => {
    for (let start = 0; start < allRows.length; start += GROUP_ROW_COUNT) {
      const rows = allRows.subarray(start, start + GROUP_ROW_COUNT);
      const names = readNames(rows);
      const unitIds = readUnitIds(rows);
      readValues(rows).forEach((value, index) => {
        if (value === null) return;
        const item =
          typeof value === 'number'
            ? valueReader.createValue(value, declaredTypeName, unitIds[index])
            : valueReader.createValue(value[1], value[0], unitIds[index]);
        const name = names[index] ?? '';
        visitProperty({ name, kind, isComplexMember: false, values: [item] }, rows[index]);
      });
    }
  };
}
