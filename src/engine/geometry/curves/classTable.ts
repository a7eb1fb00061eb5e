import type { IfcClass } from '../../schema/ifcClass';
import type { IfcRecord } from '../../step/ifcRecord';
import { createUnsupportedError } from '../shapeError';

/** The entry of `table` for the record's class, or else for its nearest supertype. */
export function requireClassEntry<Entry>(table: Record<string, Entry>, record: IfcRecord): Entry {
  for (let ifcClass: IfcClass | null = record.ifcClass; ifcClass; ifcClass = ifcClass.supertype) {
    if (Object.hasOwn(table, ifcClass.name)) return table[ifcClass.name];
  }
  throw createUnsupportedError(record);
}
