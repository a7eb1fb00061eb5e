import type { IfcRecord } from '../../step/ifcRecord';
import { findClassEntry } from '../classTable';
import { createUnsupportedError } from '../shapeError';

/** The entry of `table` for the record's class, or else for its nearest supertype. */
export function requireClassEntry<Entry>(table: Record<string, Entry>, record: IfcRecord): Entry {
  const entry = findClassEntry(table, record.ifcClass);
  if (!entry) throw createUnsupportedError(record);
  return entry;
}
