import { foldCase } from '../foldCase';
import { addHashes, hashNumber, hashText } from '../contentHash';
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
  name: string;
  properties: PooledProperty[];
  elementCount: number;
}

interface NameForms {
  foldedName: string;
  hash: number;
}

interface NameUsage {
  firstProperty: PooledProperty;
  unit: string | null;
  elementCount: number;
}

function countUsages(
  { properties, elementCount }: WrittenSet,
  usagesByNameId: Map<number, NameUsage>,
): void {
  for (let index = 0; index < properties.length; index++) {
    const property = properties[index];
    let usage = usagesByNameId.get(property.nameId);
    if (!usage) {
      usage = { firstProperty: property, unit: null, elementCount: 0 };
      usagesByNameId.set(property.nameId, usage);
    }
    usage.unit ??= property.values[0]?.unit?.label ?? null;
    usage.elementCount += elementCount;
  }
}

/** Writes each distinct set and property when an entity first uses it. */
export class PropertyRowWriter {
  /** By set id. */
  private readonly writtenSets: (WrittenSet | undefined)[];
  private readonly setsInWrittenOrder: WrittenSet[] = [];
  /** By property id. Unset until the property is written. */
  private readonly propertyHashes: (number | undefined)[];
  /** By name id. */
  private readonly nameForms: (NameForms | undefined)[];
  private readonly readQuantities = createQuantityReader();

  constructor(
    private readonly rows: ModelRows,
    pool: PropertyPool,
  ) {
    this.writtenSets = new Array<WrittenSet | undefined>(pool.sets.length + 1);
    this.propertyHashes = new Array<number | undefined>(pool.properties.length + 1);
    this.nameForms = new Array<NameForms | undefined>(pool.nameCount);
  }

  writeEntitySets({ id, traits }: EntityNode, sets: PooledSet[]): SetDigest {
    if (sets.length === 0) return EMPTY_DIGEST;
    const setIds = new Array<number>(sets.length);
    let hash = 0;
    let hasPropertySet = false;
    let quantities = NO_QUANTITIES;
    for (let index = 0; index < sets.length; index++) {
      const set = sets[index];
      const writtenSet = this.writtenSets[set.id] ?? this.writeSet(set);
      if (traits.isElement) writtenSet.elementCount++;
      setIds[index] = set.id;
      hasPropertySet ||= writtenSet.hasPropertySet;
      hash = addHashes(hash, writtenSet.hash);
      quantities = chooseQuantities(quantities, writtenSet.quantities);
    }
    this.rows.entity_property_sets.push([id, setIds]);
    return { hash, quantities, hasPropertySet };
  }

  /** Call once, after the last entity. */
  writePropertyNames(): void {
    const usagesBySetName = new Map<string, Map<number, NameUsage>>();
    this.setsInWrittenOrder.forEach((set) => {
      const usages = usagesBySetName.get(set.name) ?? new Map<number, NameUsage>();
      usagesBySetName.set(set.name, usages);
      countUsages(set, usages);
    });
    usagesBySetName.forEach((usages, setName) => {
      usages.forEach(({ firstProperty, unit, elementCount }) => {
        const { foldedName } = this.getNameForms(firstProperty);
        this.rows.property_names.push([
          foldedName,
          firstProperty.name,
          setName,
          unit,
          elementCount,
        ]);
      });
    });
  }

  private writeSet(set: PooledSet): WrittenSet {
    const { ownProperties, typeProperties } = set;
    const properties =
      typeProperties.length > 0 ? ownProperties.concat(typeProperties) : ownProperties;
    const signedIds = new Array<number>(properties.length);
    let membersHash = 0;
    for (let index = 0; index < properties.length; index++) {
      const property = properties[index];
      const propertyHash = this.propertyHashes[property.id] ?? this.writeProperty(property);
      signedIds[index] = index < ownProperties.length ? property.id : -property.id;
      membersHash = addHashes(membersHash, propertyHash);
    }
    const hash = hashNumber(membersHash, this.getNameForms(set).hash);
    this.rows.property_sets.push([set.id, set.name, set.kind, hash]);
    this.rows.set_properties.push([set.id, signedIds]);
    const writtenSet = {
      name: set.name,
      properties,
      hash,
      quantities: this.readQuantities(properties),
      hasPropertySet: set.kind === 'property',
      elementCount: 0,
    };
    this.writtenSets[set.id] = writtenSet;
    this.setsInWrittenOrder.push(writtenSet);
    return writtenSet;
  }

  private getNameForms({ name, nameId }: PooledProperty | PooledSet): NameForms {
    return (this.nameForms[nameId] ??= {
      foldedName: foldCase(name.trim()),
      hash: hashText(name, 0),
    });
  }

  /** Returns the property's hash. */
  private writeProperty(property: PooledProperty): number {
    const { id, name } = property;
    const nameForms = this.getNameForms(property);
    const { valueType, value, siValue, foldedValue, unit, siItems } = createPropertyCells(property);
    this.rows.properties.push([
      id,
      name,
      nameForms.foldedName,
      valueType,
      value,
      siValue,
      foldedValue,
      unit?.label || null,
      siValue === null ? null : (unit?.measure ?? null),
      siItems ?? null,
    ]);
    const hash = hashProperty(property, nameForms.hash);
    this.propertyHashes[id] = hash;
    return hash;
  }
}
