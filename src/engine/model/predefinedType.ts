import { createColumnReader } from '../step/fields/columnReader';
import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';

/** Where objects and the kinds of type object name a USERDEFINED type. */
const USER_TYPE_ATTRIBUTES = ['ObjectType', 'ElementType', 'ProcessType', 'ResourceType'];

/** The user's name for USERDEFINED, and null for NOTDEFINED. */
function resolvePredefinedType(typeItem: string | null, record: IfcRecord): string | null {
  if (typeItem === 'NOTDEFINED') return null;
  if (typeItem !== 'USERDEFINED') return typeItem;
  return USER_TYPE_ATTRIBUTES.map((name) => record.getString(name)).find(Boolean) ?? typeItem;
}

/** The record's own predefined type. */
export function readPredefinedType(record: IfcRecord): string | null {
  return resolvePredefinedType(record.getEnum('PredefinedType'), record);
}

/** Creates a function that gives `readPredefinedType` for many records, most of `className`. */
export function createPredefinedTypeReader(
  model: IfcModel,
  className: string,
): (rows: Int32Array) => (string | null)[] {
  const readItems = createColumnReader(model, className, 'PredefinedType', 'enum');
  return (rows) =>
    readItems(rows).map(
      (item, index) => item && resolvePredefinedType(item, model.getRecordAt(rows[index])),
    );
}
