import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoize } from '../memoize';
import { RecordMap } from '../recordMap';
import { mapAllTargets, RELATIONSHIPS } from '../relationships';
import type { Property } from './property';
import { PropertyPool, type PooledProperty, type PooledSet } from './propertyPool';
import { readAttributeProperties, readProperties } from './readProperties';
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
  /** What each record read so far defines: a set, or the properties of one member of a set. */
  private readonly definitions: RecordMap<PooledSet | PooledProperty[]>;
  private readonly getTypeSets = memoize((typeId: number) => this.readTypeSets(typeId));
  private readonly pool = new PropertyPool();
  private readonly valueReader: ValueReader;
  private readonly setIdsByObject: Map<number, number[]>;

  constructor(private readonly model: IfcModel) {
    this.definitions = new RecordMap(model);
    this.valueReader = new ValueReader(model);
    this.setIdsByObject = mapAllTargets(model, RELATIONSHIPS.properties);
    for (const type of model.listRecords('IfcTypeObject')) {
      const relatedIds = this.setIdsByObject.get(type.id) ?? [];
      this.setIdsByObject.set(type.id, type.getReferenceIds('HasPropertySets').concat(relatedIds));
    }
  }

  /** The set that one record defines; null when the record is missing or is no set. */
  getSet(setId: number): PooledSet | null {
    const definition = this.definitions.get(setId);
    if (definition) return Array.isArray(definition) ? null : definition;
    const set = this.readSet(setId);
    if (set) this.definitions.set(setId, set);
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
    for (let memberIndex = 0; memberIndex < memberIds.length; memberIndex++) {
      const member = this.getMember(memberIds[memberIndex]);
      for (let index = 0; index < member.length; index++) properties.push(member[index]);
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

  private getMember(propertyId: number): PooledProperty[] {
    const definition = this.definitions.get(propertyId);
    if (definition) return Array.isArray(definition) ? definition : NO_PROPERTIES;
    const properties = this.readMember(propertyId);
    if (properties.length > 0) this.definitions.set(propertyId, properties);
    return properties;
  }

  private readMember(propertyId: number): PooledProperty[] {
    const identicalId = this.model.findIdenticalId(propertyId);
    if (identicalId !== propertyId) return this.getMember(identicalId);
    const record = this.model.getRecord(propertyId);
    return record ? this.internProperties(readProperties(record, this.valueReader)) : [];
  }

  private internProperties(properties: Property[]): PooledProperty[] {
    return properties.map((property) => this.pool.internProperty(property));
  }
}
