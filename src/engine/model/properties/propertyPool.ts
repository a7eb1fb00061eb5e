import { HASH_MULTIPLIER } from '../../step/textCache';
import { hashNumber, hashText } from '../contentHash';
import { hashProperty } from './hashProperty';
import { InternTable } from './internTable';
import type { Property, PropertySet, PropertyValue } from './property';

/** A distinct property. Ids count up from 1. */
export interface PooledProperty extends Property {
  id: number;
  /** Equal for equal names. Counts up from 0. */
  nameId: number;
  /** See `hashProperty`. */
  hash: number;
}

/** A distinct set. Ids count up from 1. */
export interface PooledSet extends PropertySet {
  id: number;
  ownProperties: PooledProperty[];
  typeProperties: PooledProperty[];
}

function areValuesEqual(first: PropertyValue | null, second: PropertyValue | null): boolean {
  return (
    first?.value === second?.value &&
    first?.typeName === second?.typeName &&
    first?.unit?.label === second?.unit?.label &&
    first?.unit?.factor === second?.unit?.factor
  );
}

function arePropertiesEqual(first: PooledProperty, second: PooledProperty): boolean {
  return (
    first.nameId === second.nameId &&
    first.kind === second.kind &&
    first.isComplexMember === second.isComplexMember &&
    first.values.length === second.values.length &&
    first.values.every((value, index) => areValuesEqual(value, second.values[index]))
  );
}

function hashIds(properties: PooledProperty[], seed: number): number {
  let hash = Math.imul(seed, HASH_MULTIPLIER);
  for (let index = 0; index < properties.length; index++) {
    hash = Math.imul(hash ^ properties[index].id, HASH_MULTIPLIER);
  }
  return hash;
}

function hasSameItems(first: PooledProperty[], second: PooledProperty[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

function areSetsEqual(first: PooledSet, second: PooledSet): boolean {
  return (
    first.name === second.name &&
    first.kind === second.kind &&
    hasSameItems(first.ownProperties, second.ownProperties) &&
    hasSameItems(first.typeProperties, second.typeProperties)
  );
}

/** Keeps one object for each distinct property and set, however often a file repeats it. */
export class PropertyPool {
  private readonly nameIds = new Map<string, number>();
  private readonly properties = new InternTable(arePropertiesEqual);
  private readonly sets = new InternTable(areSetsEqual);
  /** By name id. */
  private readonly nameHashes: number[] = [];
  /** By name id: the last pass of `removeOverridden` that met the name. */
  private readonly lastPasses: number[] = [];
  private pass = 0;

  getProperty(id: number): PooledProperty {
    return this.properties.getItem(id);
  }

  getSet(id: number): PooledSet {
    return this.sets.getItem(id);
  }

  internProperty(property: Property): PooledProperty {
    const { name, kind, isComplexMember, values } = property;
    const nameId = this.internName(name);
    const hash = hashProperty(property, this.nameHashes[nameId]);
    const id = this.properties.size + 1;
    const candidate = { id, nameId, hash, name, kind, isComplexMember, values };
    // `hash` ignores rounding noise, which would put thousands of distinct values on one key.
    const firstValue = values[0]?.value;
    const key = typeof firstValue === 'number' ? hashNumber(firstValue, hash) : hash;
    return this.properties.internItem(candidate, key | 0);
  }

  /** Of properties with one name, an own one wins over the type's, and a later over an earlier. */
  internSet(
    name: string,
    kind: PropertySet['kind'],
    ownCandidates: PooledProperty[],
    typeCandidates: PooledProperty[],
  ): PooledSet {
    this.pass++;
    const ownProperties = this.removeOverridden(ownCandidates);
    const typeProperties = this.removeOverridden(typeCandidates);
    const candidate = { id: this.sets.size + 1, name, kind, ownProperties, typeProperties };
    const key = hashIds(typeProperties, hashIds(ownProperties, this.internName(name)));
    return this.sets.internItem(candidate, key);
  }

  private internName(name: string): number {
    let nameId = this.nameIds.get(name);
    if (nameId === undefined) {
      nameId = this.nameIds.size;
      this.nameIds.set(name, nameId);
      this.nameHashes.push(hashText(name, 0));
      this.lastPasses.push(0);
    }
    return nameId;
  }

  /** Keeps the last property of each name that the current pass has not met yet. */
  private removeOverridden(candidates: PooledProperty[]): PooledProperty[] {
    let overriddenIndexes: Set<number> | undefined;
    for (let index = candidates.length - 1; index >= 0; index--) {
      const { nameId } = candidates[index];
      if (this.lastPasses[nameId] === this.pass) (overriddenIndexes ??= new Set()).add(index);
      this.lastPasses[nameId] = this.pass;
    }
    return overriddenIndexes ? omitIndexes(candidates, overriddenIndexes) : candidates;
  }
}

function omitIndexes<Item>(items: Item[], indexes: Set<number>): Item[] {
  return items.filter((_, index) => !indexes.has(index));
}
