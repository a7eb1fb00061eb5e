import { foldCase } from '../foldCase';
import { addHashes, hashNumber, hashText } from '../contentHash';
import { memoizeByKey } from '../../memoize';
import { hashProperty } from '../properties/hashProperty';
import type { PooledProperty, PooledSet, PropertyPool } from '../properties/propertyPool';
import {
  chooseQuantities,
  NO_QUANTITIES,
  createQuantityReader,
  type ElementQuantities,
} from '../quantities';
import type { EntityNode } from '../structure/entityTree';
import { createPropertyCells } from './propertyCells';
import type { ModelRows } from './modelTables';

/** What an entity's row and its quantity rows need to know of its sets. */
interface SetDigest {
  hash: number;
  quantities: ElementQuantities;
  hasPropertySet: boolean;
}

const EMPTY_DIGEST: SetDigest = { hash: 0, quantities: NO_QUANTITIES, hasPropertySet: false };

interface WrittenSet extends SetDigest {
  set: PooledSet;
  elementCount: number;
}

interface NameUsage {
  unit: string | null;
  elementCount: number;
}

/** Writes each distinct set and property when an entity first uses it. */
export class PropertyRowWriter {
  /** By set id. */
  private readonly writtenSets: (WrittenSet | undefined)[];
  private readonly setsInWrittenOrder: WrittenSet[] = [];
  /** By property id. Unset until the property is written. */
  private readonly propertyHashes: (number | undefined)[];
  private readonly hashName = memoizeByKey((name: string) => hashText(name, 0));
  private readonly readQuantities = createQuantityReader();
  private readonly foldName = memoizeByKey((name: string) => foldCase(name.trim()));

  constructor(
    private readonly rows: ModelRows,
    pool: PropertyPool,
  ) {
    this.writtenSets = new Array<WrittenSet | undefined>(pool.sets.length + 1);
    this.propertyHashes = new Array<number | undefined>(pool.properties.length + 1);
  }

  writeEntitySets({ id, traits }: EntityNode, sets: PooledSet[]): SetDigest {
    if (sets.length === 0) return EMPTY_DIGEST;
    const setIds: number[] = [];
    let hash = 0;
    let hasPropertySet = false;
    let quantities = NO_QUANTITIES;
    for (let index = 0; index < sets.length; index++) {
      const writtenSet = this.writtenSets[sets[index].id] ?? this.writeSet(sets[index]);
      if (traits.isElement) writtenSet.elementCount++;
      setIds.push(sets[index].id);
      hasPropertySet ||= writtenSet.hasPropertySet;
      hash = addHashes(hash, writtenSet.hash);
      quantities = chooseQuantities(quantities, writtenSet.quantities);
    }
    this.rows.entity_property_sets.push([id, setIds]);
    return { hash, quantities, hasPropertySet };
  }

  /** Call once, after the last entity. */
  writePropertyNames(): void {
    const usagesBySetName = new Map<string, Map<string, NameUsage>>();
    this.setsInWrittenOrder.forEach(({ elementCount, set }) => {
      const usages = usagesBySetName.get(set.name) ?? new Map<string, NameUsage>();
      usagesBySetName.set(set.name, usages);
      const countUsage = ({ name, values }: PooledProperty): void => {
        let usage = usages.get(name);
        if (!usage) usages.set(name, (usage = { unit: null, elementCount: 0 }));
        usage.unit ??= values[0]?.unit?.label ?? null;
        usage.elementCount += elementCount;
      };
      set.ownProperties.forEach(countUsage);
      set.typeProperties.forEach(countUsage);
    });
    usagesBySetName.forEach((usages, setName) => {
      usages.forEach(({ unit, elementCount }, name) => {
        const row = [this.foldName(name), name, setName, unit, elementCount];
        this.rows.property_names.push(row);
      });
    });
  }

  private writeSet(set: PooledSet): WrittenSet {
    const { ownProperties, typeProperties } = set;
    const properties =
      typeProperties.length > 0 ? [...ownProperties, ...typeProperties] : ownProperties;
    const signedIds: number[] = [];
    let membersHash = 0;
    for (let index = 0; index < properties.length; index++) {
      const property = properties[index];
      const propertyHash = this.propertyHashes[property.id] ?? this.writeProperty(property);
      signedIds.push(index < ownProperties.length ? property.id : -property.id);
      membersHash = addHashes(membersHash, propertyHash);
    }
    const hash = hashNumber(membersHash, this.hashName(set.name));
    this.rows.property_sets.push([set.id, set.name, set.kind, hash]);
    this.rows.set_properties.push([set.id, signedIds]);
    const writtenSet = {
      set,
      hash,
      quantities: this.readQuantities(properties),
      hasPropertySet: set.kind === 'property',
      elementCount: 0,
    };
    this.writtenSets[set.id] = writtenSet;
    this.setsInWrittenOrder.push(writtenSet);
    return writtenSet;
  }

  /** Returns the property's hash. */
  private writeProperty(property: PooledProperty): number {
    const { id, name } = property;
    const { valueType, value, siValue, foldedValue, unit, siItems } = createPropertyCells(property);
    this.rows.properties.push([
      id,
      name,
      this.foldName(name),
      valueType,
      value,
      siValue,
      foldedValue,
      unit?.label || null,
      siValue === null ? null : (unit?.measure ?? null),
      siItems ?? null,
    ]);
    const hash = hashProperty(property, this.hashName(name));
    this.propertyHashes[id] = hash;
    return hash;
  }
}
