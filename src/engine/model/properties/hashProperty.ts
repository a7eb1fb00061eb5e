import { hashNumber, hashText } from '../contentHash';
import { convertToSi } from '../units/readUnit';
import type { Property, PropertyValue } from './property';

function hashValue(item: PropertyValue | null, seed: number): number {
  if (item === null) return hashText('', hashText('unset', seed));
  const { value, unit } = item;
  if (typeof value === 'string') return hashText(value, seed);
  if (typeof value === 'boolean') return hashNumber(Number(value), hashText('boolean', seed));
  // Compare takes a whole number without a unit for an identifier, which is exact.
  if (unit === null && Number.isInteger(value)) return hashNumber(value, seed);
  // Single precision is finer than Compare's one part in 10⁶, so equal hashes imply no change.
  return hashNumber(Math.fround(convertToSi(value, unit)), seed);
}

/** Hashes a property's name and SI values, so that the result is comparable between models. */
export function hashProperty({ values }: Property, nameHash: number): number {
  let hash = nameHash;
  for (let index = 0; index < values.length; index++) hash = hashValue(values[index], hash);
  return hash;
}
