import { AttributeReferences } from '../../step/attributeReferences';
import { createColumnReader } from '../../step/fields/columnReader';
import { IdenticalRecords } from '../../step/identicalRecords';
import type { FileClass, IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { memoizeByKey } from '../../memoize';
import { mapAllTargets, RELATIONSHIPS } from '../relationships';
import type { Property } from './property';
import { PropertyPool, type PooledProperty, type PooledSet } from './propertyPool';
import { readAttributeProperties, readComplexMembers, readSimpleProperty } from './readProperties';
import { createScalarPropertyReader } from './scalarProperties';
import { ValueReader } from './valueReader';

const NO_PROPERTIES: PooledProperty[] = [];
const NO_SETS: PooledSet[] = [];

const SET_CLASSES = [
  { className: 'IfcPropertySet', memberAttribute: 'HasProperties', kind: 'property' },
  { className: 'IfcElementQuantity', memberAttribute: 'Quantities', kind: 'quantity' },
  { className: 'IfcMaterialProperties', memberAttribute: 'Properties', kind: 'property' },
  { className: 'IfcProfileProperties', memberAttribute: 'Properties', kind: 'property' },
  {
    className: 'IfcExtendedMaterialProperties',
    memberAttribute: 'ExtendedProperties',
    kind: 'property',
  },
] as const;

/** Resolves the sets of objects. Equal sets are one object, and so are equal properties. */
export class PropertySetResolver {
  /** The property and quantity sets that have no member, whether or not an object uses them. */
  readonly emptySetIds = new Set<number>();
  /**
   * By record row: the pooled id of a set, the negated pooled id of a simple property, or 0 until the
   * record is read. For millions of records this is faster and much smaller than a Map.
   */
  private readonly pooledIds: Int32Array;
  private readonly getComplexMembers = memoizeByKey((id: number) => this.readComplexMembers(id));
  private readonly getTypeSets = memoizeByKey((typeId: number) => this.readTypeSets(typeId));
  readonly pool = new PropertyPool();
  readonly valueReader: ValueReader;
  private readonly setIdsByObject: Map<number, number[]>;

  constructor(private readonly model: IfcModel) {
    this.pooledIds = new Int32Array(model.index.count);
    this.valueReader = new ValueReader(model);
    this.setIdsByObject = mapAllTargets(model, RELATIONSHIPS.properties);
    this.addTypeSetIds();
    this.readScalarProperties();
    for (const setClass of SET_CLASSES) this.readSets(setClass);
  }

  /** The set that one record defines; null when the record is missing or is no set. */
  getSet(setId: number): PooledSet | null {
    const row = this.model.findRowInMemory(setId);
    if (row < 0) return null;
    if (this.pooledIds[row] > 0) return this.pool.getSet(this.pooledIds[row]);
    const set = this.readPredefinedSet(this.model.getRecordAt(row));
    if (set) this.pooledIds[row] = set.id;
    return set;
  }

  /** The sets of an object and of its type. Sets of one name merge, and the object's values win. */
  listSets(objectId: number, typeId: number | null): PooledSet[] {
    const hasTypeSets = typeId !== null && this.setIdsByObject.has(typeId);
    const typeSets = hasTypeSets ? this.getTypeSets(typeId) : NO_SETS;
    const setIds = this.setIdsByObject.get(objectId);
    if (!setIds) return typeSets;
    const { pool } = this;
    const sets: PooledSet[] = [];
    for (let index = 0; index < typeSets.length; index++) pool.addSetByName(sets, typeSets[index]);
    for (let index = 0; index < setIds.length; index++) {
      const set = this.getSet(setIds[index]);
      if (set) pool.addSetByName(sets, set);
    }
    return sets;
  }

  private readTypeSets(typeId: number): PooledSet[] {
    return this.listSets(typeId, null).map(({ name, kind, ownProperties }) =>
      this.pool.internSet(name, kind, NO_PROPERTIES, ownProperties),
    );
  }

  private addTypeSetIds(): void {
    const { model, setIdsByObject } = this;
    const sets = new AttributeReferences(model, 'HasPropertySets');
    model.listRows('IfcTypeObject').forEach((row) => {
      const setCount = sets.readRow(row);
      if (setCount === 0) return;
      const setIds = sets.ids.slice(0, setCount);
      const typeId = model.index.ids[row];
      setIdsByObject.set(typeId, setIds.concat(setIdsByObject.get(typeId) ?? []));
    });
  }

  /** `readRows` gets the rows that repeat no earlier one, and the others share their pooled ids. */
  private readOnce(
    { ifcClass, rows }: FileClass,
    readRows: (distinctRows: Int32Array) => void,
  ): void {
    const { model, pooledIds } = this;
    const records = new IdenticalRecords(model.index, model.store, rows.length);
    const hasGuid = ifcClass.isA('IfcRoot');
    const distinctRows: number[] = [];
    const firstRows = rows.map((row) => {
      const firstRow = hasGuid
        ? records.findIdenticalRowAfterGuid(row)
        : records.findIdenticalRow(row, 0);
      if (firstRow === row) distinctRows.push(row);
      return firstRow;
    });
    readRows(new Int32Array(distinctRows));
    rows.forEach((row, index) => (pooledIds[row] = pooledIds[firstRows[index]]));
  }

  private readScalarProperties(): void {
    const { model, pool, pooledIds } = this;
    const addProperty = (property: Property, row: number): void => {
      pooledIds[row] = -pool.internProperty(property).id;
    };
    for (const fileClass of model.classes) {
      const readRows = createScalarPropertyReader(model, fileClass.ifcClass, this.valueReader);
      if (readRows) this.readOnce(fileClass, (rows) => readRows(rows, addProperty));
    }
  }

  private readSets({ className, memberAttribute, kind }: (typeof SET_CLASSES)[number]): void {
    const { model, pool, pooledIds } = this;
    const fileClass = model.classes.find(({ ifcClass }) => ifcClass.name === className);
    if (!fileClass) return;
    const readNames = createColumnReader(model, className, 'Name', 'text');
    const memberReferences = new AttributeReferences(model, memberAttribute);
    let hasEmptySet = false;
    this.readOnce(fileClass, (rows) =>
      readNames(rows).forEach((name, index) => {
        const row = rows[index];
        const members = this.listMembers(memberReferences.ids, memberReferences.readRow(row));
        hasEmptySet ||= members.length === 0;
        pooledIds[row] = pool.internSet(name ?? '', kind, members, NO_PROPERTIES).id;
      }),
    );
    if (!hasEmptySet || !fileClass.ifcClass.isA('IfcRoot')) return;
    fileClass.rows.forEach((row) => {
      const isEmpty = pool.getSet(pooledIds[row]).ownProperties.length === 0;
      if (isEmpty) this.emptySetIds.add(model.index.ids[row]);
    });
  }

  private listMembers(memberIds: number[], memberCount: number): PooledProperty[] {
    const properties: PooledProperty[] = [];
    for (let index = 0; index < memberCount; index++) {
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
    return this.internProperties(
      readComplexMembers(this.model, complexId, (id) => this.getSimpleProperty(id)),
    );
  }

  private internProperties(properties: Property[]): PooledProperty[] {
    return properties.map((property) => this.pool.internProperty(property));
  }
}
