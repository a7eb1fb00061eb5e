import { foldCase } from '../foldCase';
import { addHashes, hashText } from '../hashText';
import { memoize } from '../memoize';
import type { PooledProperty, PooledSet } from '../properties/propertyPool';
import {
  chooseQuantities,
  NO_QUANTITIES,
  readQuantities,
  type ElementQuantities,
} from '../quantities';
import type { EntityNode } from '../structure/entityTree';
import { createPropertyCells } from './propertyCells';
import type { RowBuffer } from './rowBuffer';

/** What an entity's row and quantities need to know of a property, a set, or all of its sets. */
export interface PropertyDigest {
  hash: number;
  quantities: ElementQuantities;
}

interface WrittenSet extends PropertyDigest {
  elementCount: number;
}

interface NameUsage {
  unit: string | null;
  elementCount: number;
}

/** Finer than Compare's tolerance of one part in 10⁶, so that equal hashes imply no change. */
const HASHED_DIGIT_COUNT = 8;

function combineDigests(digests: PropertyDigest[]): PropertyDigest {
  let hash = 0;
  let quantities = NO_QUANTITIES;
  for (let index = 0; index < digests.length; index++) {
    hash = addHashes(hash, digests[index].hash);
    quantities = chooseQuantities(quantities, digests[index].quantities);
  }
  return { hash, quantities };
}

/** Writes each distinct set and property when an entity first uses it. */
export class PropertyRowWriter {
  private readonly writtenSets = new Map<PooledSet, WrittenSet>();
  private readonly writePropertyOnce = memoize((item: PooledProperty) => this.writeProperty(item));
  private readonly foldName = memoize((name: string) => foldCase(name.trim()));

  constructor(private readonly buffer: RowBuffer) {}

  writeEntitySets({ record, traits }: EntityNode, sets: PooledSet[]): PropertyDigest {
    const writtenSets = sets.map((set) => this.writtenSets.get(set) ?? this.writeSet(set));
    if (traits.isElement) writtenSets.forEach((writtenSet) => writtenSet.elementCount++);
    if (sets.length > 0) {
      const setIds = sets.map(({ id }) => id);
      this.buffer.addRow('entity_property_sets', [record.id, setIds], setIds.length);
    }
    return combineDigests(writtenSets);
  }

  /** Call once, after the last entity. */
  writePropertyNames(): void {
    const usagesBySetName = new Map<string, Map<string, NameUsage>>();
    this.writtenSets.forEach(({ elementCount }, set) => {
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
        this.buffer.addRow('property_names', row);
      });
    });
  }

  private writeSet(set: PooledSet): WrittenSet {
    const properties = set.ownProperties.concat(set.typeProperties);
    const digest = combineDigests(properties.map(this.writePropertyOnce));
    const hash = hashText(`${digest.hash} ${set.name}`);
    const ownCount = set.ownProperties.length;
    const signedIds = properties.map(({ id }, index) => (index < ownCount ? id : -id));
    this.buffer.addRow('property_sets', [set.id, set.name, set.kind, hash]);
    this.buffer.addRow('set_properties', [set.id, signedIds], signedIds.length);
    const writtenSet = { hash, quantities: digest.quantities, elementCount: 0 };
    this.writtenSets.set(set, writtenSet);
    return writtenSet;
  }

  private writeProperty(property: PooledProperty): PropertyDigest {
    const { id, name } = property;
    const { valueType, value, siValue, foldedValue, unit } = createPropertyCells(property);
    this.buffer.addRow('properties', [
      id,
      name,
      this.foldName(name),
      valueType,
      value,
      siValue,
      foldedValue,
      unit?.label || null,
      siValue === null ? null : (unit?.measure ?? null),
    ]);
    const comparedValue =
      typeof siValue === 'number' ? siValue.toPrecision(HASHED_DIGIT_COUNT) : (siValue ?? value);
    return {
      hash: hashText(`${name}\n${valueType}\n${comparedValue}`),
      quantities: readQuantities(property),
    };
  }
}
