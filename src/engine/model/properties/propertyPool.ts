import type { Property, PropertySet } from './property';

/** A distinct property. Ids count up from 1. */
export interface PooledProperty extends Property {
  id: number;
}

/** A distinct set. Ids count up from 1. */
export interface PooledSet extends PropertySet {
  id: number;
  ownProperties: PooledProperty[];
  typeProperties: PooledProperty[];
}

function createPropertyKey({ name, kind, isComplexMember, values }: Property): string {
  const parts: unknown[] = [name, kind, isComplexMember];
  for (const item of values) {
    parts.push(item?.value, item?.typeName, item?.unit?.label, item?.unit?.factor);
  }
  return JSON.stringify(parts);
}

function joinIds(properties: PooledProperty[]): string {
  return properties.map(({ id }) => id).join();
}

/** Keeps one object for each distinct property and set, however often a file repeats it. */
export class PropertyPool {
  private readonly propertiesByKey = new Map<string, PooledProperty>();
  private readonly setsByKey = new Map<string, PooledSet>();
  private setCount = 0;

  internProperty(property: Property): PooledProperty {
    const key = createPropertyKey(property);
    let pooledProperty = this.propertiesByKey.get(key);
    if (!pooledProperty) {
      const { name, kind, isComplexMember, values } = property;
      pooledProperty = { id: this.propertiesByKey.size + 1, name, kind, isComplexMember, values };
      this.propertiesByKey.set(key, pooledProperty);
    }
    return pooledProperty;
  }

  /** Of properties with one name, an own one wins over the type's, and a later over an earlier. */
  internSet(
    name: string,
    kind: PropertySet['kind'],
    ownProperties: PooledProperty[],
    typeProperties: PooledProperty[],
  ): PooledSet {
    const key = [kind, joinIds(ownProperties), joinIds(typeProperties), name].join(' ');
    let set = this.setsByKey.get(key);
    if (set) return set;
    const ownByName = mapByName(ownProperties);
    const typeByName = mapByName(typeProperties.filter((item) => !ownByName.has(item.name)));
    set =
      ownByName.size + typeByName.size === ownProperties.length + typeProperties.length
        ? { id: ++this.setCount, name, kind, ownProperties, typeProperties }
        : this.internSet(name, kind, [...ownByName.values()], [...typeByName.values()]);
    this.setsByKey.set(key, set);
    return set;
  }
}

function mapByName(properties: PooledProperty[]): Map<string, PooledProperty> {
  const propertiesByName = new Map<string, PooledProperty>();
  properties.forEach((property) => propertiesByName.set(property.name, property));
  return propertiesByName;
}
