/** An attribute's value as JSON. Unset and derived values are null. */
export type RawValue =
  | null
  | boolean
  | number
  | string
  | RawValue[]
  | { kind: 'enum'; name: string }
  /** `typeName` has the schema's spelling, such as `IfcLabel`. */
  | { kind: 'typed'; typeName: string; value: RawValue }
  /** `className` is null when the file lacks the record. */
  | { kind: 'reference'; id: number; className: string | null };

export interface RawRecord {
  id: number;
  className: string;
  /** In STEP order. A value that the schema has no attribute for is named by its position, from 1. */
  attributes: { name: string; value: RawValue }[];
}

export interface RecordListItem {
  id: number;
  /** The Name attribute; null when it is unset or the class has none. */
  name: string | null;
}
