/** An attribute's value as JSON. Unset and derived values are null. */
export type RawValue =
  | null
  | boolean
  | number
  | string
  | RawValue[]
  /** Ends a long list, in place of its last `count` items. */
  | { kind: 'omitted'; count: number }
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
  /** The start of the record's parameters as the file has them, such as `(0.,0.,3000.)`. */
  preview: string;
}
