import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoize } from '../memoize';
import { mapAllTargets, RELATIONSHIPS } from '../relationships';
import type { Property } from './property';
import { PropertyPool, type PooledProperty, type PooledSet } from './propertyPool';
import { readAttributeProperties, readComplexMembers, readSimpleProperty } from './readProperties';
import { ValueReader } from './valueReader';

const NO_PROPERTIES: PooledProperty[] = [];

/** Where each class of set lists its members. */
const MEMBER_ATTRIBUTES = new Map([
  ['IfcPropertySet', 'HasProperties'],
  ['IfcElementQuantity', 'Quantities'],
  ['IfcMaterialProperties', 'Properties'],
  ['IfcProfileProperties', 'Properties'],
  ['IfcExtendedMaterialProperties', 'ExtendedProperties'],
]);

/** Resolves the sets of objects. Equal sets are one object, and so are equal properties. */
export class PropertySetResolver {
  /**
   * By record row: the pooled id of a set, the negated pooled id of a simple property, or 0 until the
   * record is read. For millions of records this is faster and much smaller than a Map.
   */
  private readonly pooledIds: Int32Array;
  private readonly getComplexMembers = memoize((id: number) => this.readComplexMembers(id));
  private readonly getTypeSets = memoize((typeId: number) => this.readTypeSets(typeId));
  private readonly pool = new PropertyPool();
  private readonly valueReader: ValueReader;
  private readonly setIdsByObject: Map<number, number[]>;

  constructor(private readonly model: IfcModel) {
    this.pooledIds = new Int32Array(model.recordCount);
    this.valueReader = new ValueReader(model);
    this.setIdsByObject = mapAllTargets(model, RELATIONSHIPS.properties);
    for (const type of model.listRecords('IfcTypeObject')) {
      const relatedIds = this.setIdsByObject.get(type.id) ?? [];
      this.setIdsByObject.set(type.id, type.getReferenceIds('HasPropertySets').concat(relatedIds));
    }
  }

  /** The set that one record defines; null when the record is missing or is no set. */
  getSet(setId: number): PooledSet | null {
    const row = this.model.findRowInMemory(setId);
    if (row < 0) return null;
    if (this.pooledIds[row] > 0) return this.pool.getSet(this.pooledIds[row]);
    const set = this.readSet(setId);
    if (set) this.pooledIds[row] = set.id;
    return set;
  }

  /** The sets of an object and of its type. Sets of one name merge, and the object's values win. */
  listSets(objectId: number, typeId: number | null): PooledSet[] {
    const typeSets = typeId === null ? [] : this.getTypeSets(typeId);
    const setIds = this.setIdsByObject.get(objectId);
    if (!setIds) return typeSets;
    const setsByName = new Map<string, PooledSet>();
    typeSets.forEach((set) => setsByName.set(set.name, set));
    setIds.forEach((setId) => {
      const set = this.getSet(setId);
      if (!set) return;
      const earlierSet = setsByName.get(set.name);
      setsByName.set(set.name, earlierSet ? this.mergeSets(earlierSet, set) : set);
    });
    return [...setsByName.values()];
  }

  private mergeSets(earlierSet: PooledSet, laterSet: PooledSet): PooledSet {
    const { name, ownProperties, typeProperties } = earlierSet;
    const kind = earlierSet.kind === laterSet.kind ? laterSet.kind : 'property';
    const mergedProperties = ownProperties.concat(laterSet.ownProperties);
    return this.pool.internSet(name, kind, mergedProperties, typeProperties);
  }

  private readTypeSets(typeId: number): PooledSet[] {
    return this.listSets(typeId, null).map(({ name, kind, ownProperties }) =>
      this.pool.internSet(name, kind, NO_PROPERTIES, ownProperties),
    );
  }

  private readSet(setId: number): PooledSet | null {
    const record = this.model.getRecord(setId);
    if (!record) return null;
    const memberAttribute = MEMBER_ATTRIBUTES.get(record.className);
    if (!memberAttribute) return this.readPredefinedSet(record);
    const name = record.getString('Name') ?? '';
    const properties = this.listMembers(record.getReferenceIds(memberAttribute));
    const kind = memberAttribute === 'Quantities' ? 'quantity' : 'property';
    return this.pool.internSet(name, kind, properties, NO_PROPERTIES);
  }

  private listMembers(memberIds: number[]): PooledProperty[] {
    const properties: PooledProperty[] = [];
    for (let index = 0; index < memberIds.length; index++) {
      const property = this.getSimpleProperty(memberIds[index]);
      if (property) properties.push(property);
      else for (const member of this.getComplexMembers(memberIds[index])) properties.push(member);
    }
    // A copy has no spare capacity, which counts for a hundred thousand short lists.
    return properties.slice();
  }

  private readPredefinedSet(record: IfcRecord): PooledSet | null {
    if (!record.isA('IfcPropertySetDefinition')) return null;
    const properties = this.internProperties(readAttributeProperties(record, this.valueReader));
    if (properties.length === 0) return null;
    const name = record.getString('Name') || record.className;
    return this.pool.internSet(name, 'property', properties, NO_PROPERTIES);
  }

  private getSimpleProperty(propertyId: number): PooledProperty | null {
    const row = this.model.findRowInMemory(propertyId);
    if (row < 0) return null;
    if (this.pooledIds[row] < 0) return this.pool.getProperty(-this.pooledIds[row]);
    const property = this.readSimpleProperty(propertyId);
    if (property) this.pooledIds[row] = -property.id;
    return property;
  }

  private readSimpleProperty(propertyId: number): PooledProperty | null {
    const identicalId = this.model.findIdenticalId(propertyId);
    if (identicalId !== propertyId) return this.getSimpleProperty(identicalId);
    const record = this.model.getRecord(propertyId);
    const property = record && readSimpleProperty(record, this.valueReader);
    return property && this.pool.internProperty(property);
  }

  private readComplexMembers(complexId: number): PooledProperty[] {
    const record = this.model.getRecord(complexId);
    return record ? this.internProperties(readComplexMembers(record, this.valueReader)) : [];
  }

  private internProperties(properties: Property[]): PooledProperty[] {
    return properties.map((property) => this.pool.internProperty(property));
  }
}
