import type { IfcRecord } from '../step/ifcRecord';

/** Where objects and the kinds of type object name a USERDEFINED type. */
const USER_TYPE_ATTRIBUTES = ['ObjectType', 'ElementType', 'ProcessType', 'ResourceType'];

/** The record's own predefined type: the user's name for USERDEFINED, and null for NOTDEFINED. */
export function readPredefinedType(record: IfcRecord): string | null {
  const predefinedType = record.getEnum('PredefinedType');
  if (predefinedType === 'NOTDEFINED') return null;
  if (predefinedType !== 'USERDEFINED') return predefinedType;
  return USER_TYPE_ATTRIBUTES.map((name) => record.getString(name)).find(Boolean) ?? predefinedType;
}
