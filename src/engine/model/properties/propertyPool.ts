import { HASH_MULTIPLIER } from '../../step/textCache';
import { memoizeByKey } from '../../memoize';
import type { Property, PropertySet, PropertyValue } from './property';

/** A distinct property. Ids count up from 1. */
export interface PooledProperty extends Property {
  id: number;
  /** Equal for equal names. Counts up from 0. */
  nameId: number;
  /** An earlier property with the same name and key. */
  previous: PooledProperty | undefined;
}

/** A distinct set. Ids count up from 1. */
export interface PooledSet extends PropertySet {
  id: number;
  nameId: number;
  ownProperties: PooledProperty[];
  typeProperties: PooledProperty[];
  /** An earlier set with the same key. */
  previous: PooledSet | undefined;
}

interface PooledName {
  id: number;
  text: string;
  lastPropertiesByKey: Map<PropertyValue['value'], PooledProperty>;
}

function areValuesEqual(first: PropertyValue | null, second: PropertyValue | null): boolean {
  if (!first || !second) return first === second;
  if (first.value !== second.value || first.typeName !== second.typeName) return false;
  return (
    first.unit === second.unit ||
    (first.unit?.label === second.unit?.label && first.unit?.factor === second.unit?.factor)
  );
}

function hasSameContent(
  first: PooledProperty,
  { kind, isComplexMember, values }: Property,
): boolean {
  if (first.kind !== kind || first.isComplexMember !== isComplexMember) return false;
  if (first.values.length !== values.length) return false;
  for (let index = 0; index < values.length; index++) {
    if (!areValuesEqual(first.values[index], values[index])) return false;
  }
  return true;
}

function getValuesKey(values: Property['values']): PropertyValue['value'] {
  if (values.length === 1 && values[0]) return values[0].value;
  return values.map((item) => item?.value).join();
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
    first.nameId === second.nameId &&
    first.kind === second.kind &&
    hasSameItems(first.ownProperties, second.ownProperties) &&
    hasSameItems(first.typeProperties, second.typeProperties)
  );
}

/** Keeps one object for each distinct property and set, however often a file repeats it. */
export class PropertyPool {
  readonly properties: PooledProperty[] = [];
  readonly sets: PooledSet[] = [];
  private readonly lastSetsByKey = new Map<number, PooledSet>();
  private readonly internName = memoizeByKey((text: string) => this.createName(text));
  /** By name id: where `addSetByName` last put a set of that name. */
  private readonly lastSetIndexes: number[] = [];
  /** By name id: the last pass of `removeOverridden` that met the name. */
  private readonly lastPasses: number[] = [];
  private pass = 0;
  /** By the earlier set, which is a type's. Its elements often repeat the same merge. */
  private readonly lastMerges = new Map<PooledSet, { laterSet: PooledSet; mergedSet: PooledSet }>();

  get nameCount(): number {
    return this.lastPasses.length;
  }

  getProperty(id: number): PooledProperty {
    return this.properties[id - 1];
  }

  getSet(id: number): PooledSet {
    return this.sets[id - 1];
  }

  internProperty(property: Property): PooledProperty {
    const { id: nameId, text: name, lastPropertiesByKey } = this.internName(property.name);
    const key = getValuesKey(property.values);
    const previous = lastPropertiesByKey.get(key);
    for (let candidate = previous; candidate; candidate = candidate.previous) {
      if (hasSameContent(candidate, property)) return candidate;
    }
    const { kind, isComplexMember, values } = property;
    const id = this.properties.length + 1;
    const pooledProperty = { id, nameId, name, kind, isComplexMember, values, previous };
    this.properties.push(pooledProperty);
    lastPropertiesByKey.set(key, pooledProperty);
    return pooledProperty;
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
    const nameId = this.internName(name).id;
    // The shift keeps the key a small integer, which needs no memory of its own.
    const key = hashIds(typeProperties, hashIds(ownProperties, nameId)) >> 2;
    const previous = this.lastSetsByKey.get(key);
    const set = {
      id: this.sets.length + 1,
      nameId,
      name,
      kind,
      ownProperties,
      typeProperties,
      previous,
    };
    for (let candidate = previous; candidate; candidate = candidate.previous) {
      if (areSetsEqual(candidate, set)) return candidate;
    }
    this.sets.push(set);
    this.lastSetsByKey.set(key, set);
    return set;
  }

  /** Appends `set`, or merges it into the set of its name. Only one list can be built at a time. */
  addSetByName(sets: PooledSet[], set: PooledSet): void {
    const index = this.lastSetIndexes[set.nameId];
    if (index < sets.length && sets[index].nameId === set.nameId) {
      sets[index] = this.mergeSets(sets[index], set);
    } else {
      this.lastSetIndexes[set.nameId] = sets.push(set) - 1;
    }
  }

  private mergeSets(earlierSet: PooledSet, laterSet: PooledSet): PooledSet {
    const lastMerge = this.lastMerges.get(earlierSet);
    if (lastMerge?.laterSet === laterSet) return lastMerge.mergedSet;
    const { name, ownProperties, typeProperties } = earlierSet;
    const kind = earlierSet.kind === laterSet.kind ? laterSet.kind : 'property';
    const mergedSet = this.internSet(
      name,
      kind,
      ownProperties.concat(laterSet.ownProperties),
      typeProperties,
    );
    this.lastMerges.set(earlierSet, { laterSet, mergedSet });
    return mergedSet;
  }

  private createName(text: string): PooledName {
    this.lastSetIndexes.push(0);
    return { id: this.lastPasses.push(0) - 1, text, lastPropertiesByKey: new Map() };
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
