import type { IfcClass } from '../schema/ifcClass';

/** The entry of `ifcClass`, or else of its nearest supertype that has one. */
export function findClassEntry<Entry>(
  table: Record<string, Entry | undefined>,
  ifcClass: IfcClass,
): Entry | undefined {
  const { name, supertype } = ifcClass;
  return table[name] ?? (supertype ? findClassEntry(table, supertype) : undefined);
}
