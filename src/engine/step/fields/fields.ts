import type { IfcRecord } from '../ifcRecord';
import { StepTypedValue } from '../stepValue';

type TypedScalar = [typeName: string, value: string | number | boolean];

/** Null for any value but a text, number or boolean in a defined type, such as `IFCLABEL('a')`. */
function getTypedScalar(record: IfcRecord, attributeName: string): TypedScalar | null {
  const item = record.getValue(attributeName);
  if (!(item instanceof StepTypedValue) || typeof item.value === 'object') return null;
  return [item.typeName, item.value];
}

/** Defines what each kind of column holds. */
export const FIELD_GETTERS = {
  text: (record, name): string | null => record.getString(name),
  number: (record, name): number | null => record.getNumber(name),
  enum: (record, name): string | null => record.getEnum(name),
  referenceId: (record, name): number | null => record.getReferenceId(name),
  typedValue: getTypedScalar,
} satisfies Record<string, (record: IfcRecord, attributeName: string) => unknown>;

export type FieldKind = keyof typeof FIELD_GETTERS;

export type FieldValue<Kind extends FieldKind> = ReturnType<(typeof FIELD_GETTERS)[Kind]>;
