import type { IfcRecord } from '../ifcRecord';
import { StepTypedValue } from '../stepValue';

type TypedScalar = [typeName: string, value: string | number | boolean];

/** Null for any value but a text, number or boolean in a defined type, such as `IFCLABEL('a')`. */
function getTypedScalar(record: IfcRecord, attributeName: string): TypedScalar | null {
  const item = record.getValue(attributeName);
  if (!(item instanceof StepTypedValue) || typeof item.value === 'object') return null;
  return [item.typeName, item.value];
}

/** Defines what each kind of field holds. */
export const FIELD_GETTERS = {
  text: (record, name): string | null => record.getString(name),
  number: (record, name): number | null => record.getNumber(name),
  enum: (record, name): string | null => record.getEnum(name),
  referenceId: (record, name): number | null => record.getReferenceId(name),
  typedValue: getTypedScalar,
} satisfies Record<string, (record: IfcRecord, attributeName: string) => unknown>;

type FieldKind = keyof typeof FIELD_GETTERS;

/** By key: how to read the first of the attributes that a record's class has. */
export type Fields = Record<string, readonly [kind: FieldKind, ...attributeNames: string[]]>;

export type FieldValues<SomeFields extends Fields> = {
  [Key in keyof SomeFields]: ReturnType<(typeof FIELD_GETTERS)[SomeFields[Key][0]]>;
};

/** A field as one class has it. */
export interface ClassField {
  key: string;
  kind: FieldKind;
  attributeName: string;
  /** -1 when the class lacks the attribute. */
  attributeIndex: number;
}

/** In the order of the attributes. */
export function listClassFields(fields: Fields, attributeNames: readonly string[]): ClassField[] {
  return Object.keys(fields)
    .map((key) => {
      const field = fields[key];
      const attributeName = field.slice(1).find((name) => attributeNames.includes(name)) ?? '';
      const attributeIndex = attributeNames.indexOf(attributeName);
      return { key, kind: field[0], attributeName, attributeIndex };
    })
    .sort((first, second) => first.attributeIndex - second.attributeIndex);
}
