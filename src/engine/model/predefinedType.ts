import type { FieldValues } from '../step/fields/fields';
import type { IfcRecord } from '../step/ifcRecord';

/** Where objects and the kinds of type object name a USERDEFINED type. */
const USER_TYPE_ATTRIBUTES = ['ObjectType', 'ElementType', 'ProcessType', 'ResourceType'];

export const PREDEFINED_TYPE_FIELDS = {
  userType: ['text', ...USER_TYPE_ATTRIBUTES],
  typeItem: ['enum', 'PredefinedType'],
} as const;

/** The user's name for USERDEFINED, and null for NOTDEFINED. */
export function resolvePredefinedType({
  userType,
  typeItem,
}: FieldValues<typeof PREDEFINED_TYPE_FIELDS>): string | null {
  if (typeItem === 'NOTDEFINED') return null;
  return (typeItem === 'USERDEFINED' && userType) || typeItem;
}

/** The record's own predefined type. */
export function readPredefinedType(record: IfcRecord): string | null {
  const userType = USER_TYPE_ATTRIBUTES.map((name) => record.getString(name)).find(Boolean) ?? null;
  return resolvePredefinedType({ userType, typeItem: record.getEnum('PredefinedType') });
}
