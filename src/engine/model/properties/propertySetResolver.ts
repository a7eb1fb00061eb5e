import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoize } from '../memoize';
import { mapAllTargets, RELATIONSHIPS } from '../relationships';
import type { Property } from './property';
import { PropertyPool, type PooledProperty, type PooledSet } from './propertyPool';
import { readAttributeProperties, readProperties } from './readProperties';
import { ValueReader } from './valueReader';

/** Where property sets, quantity sets and a material's sets (IFC4, IFC2X3) list their members. */
const MEMBER_ATTRIBUTES = ['HasProperties', 'Quantities', 'Properties', 'ExtendedProperties'];

/** Resolves the sets of objects. Equal sets are one object, and so are equal properties. */
export class PropertySetResolver {
  /** The set that one record defines; null when the record is missing or is no set. */
  readonly getSet = memoize((setId: number) => this.readSet(setId));

  private readonly getProperties = memoize((propertyId: number) => this.readMember(propertyId));
  private readonly getTypeSets = memoize((typeId: number) => this.readTypeSets(typeId));
  private readonly pool = new PropertyPool();
  private readonly valueReader: ValueReader;
  private readonly setIdsByObject: Map<number, number[]>;

  constructor(private readonly model: IfcModel) {
    this.valueReader = new ValueReader(model);
    this.setIdsByObject = mapAllTargets(model, RELATIONSHIPS.properties);
    for (const type of model.listRecords('IfcTypeObject')) {
      const relatedIds = this.setIdsByObject.get(type.id) ?? [];
      this.setIdsByObject.set(type.id, type.getReferenceIds('HasPropertySets').concat(relatedIds));
    }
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
      this.pool.internSet(name, kind, [], ownProperties),
    );
  }

  private readSet(setId: number): PooledSet | null {
    const record = this.model.getRecord(setId);
    if (!record) return null;
    const { ifcClass } = record;
    const memberAttribute = MEMBER_ATTRIBUTES.find((name) => ifcClass.getAttributeIndex(name) >= 0);
    if (!memberAttribute) return this.readPredefinedSet(record);
    const name = record.getString('Name') ?? '';
    const properties: PooledProperty[] = [];
    const addProperty = (property: PooledProperty): number => properties.push(property);
    record.getReferenceIds(memberAttribute).forEach((memberId) => {
      this.getProperties(this.model.findIdenticalId(memberId)).forEach(addProperty);
    });
    const kind = memberAttribute === 'Quantities' ? 'quantity' : 'property';
    return this.pool.internSet(name, kind, properties, []);
  }

  private readPredefinedSet(record: IfcRecord): PooledSet | null {
    if (!record.isA('IfcPropertySetDefinition')) return null;
    const properties = this.internProperties(readAttributeProperties(record, this.valueReader));
    if (properties.length === 0) return null;
    const name = record.getString('Name') || record.className;
    return this.pool.internSet(name, 'property', properties, []);
  }

  private readMember(propertyId: number): PooledProperty[] {
    const record = this.model.getRecord(propertyId);
    return record ? this.internProperties(readProperties(record, this.valueReader)) : [];
  }

  private internProperties(properties: Property[]): PooledProperty[] {
    return properties.map((property) => this.pool.internProperty(property));
  }
}
