import { readClassification, type Classification } from '../../model/classifications';
import { forEachMaterialDefinition } from '../../model/materials';
import { memoizeByKey } from '../../memoize';
import { readPredefinedType } from '../../model/predefinedType';
import type { PropertySet } from '../../model/properties/property';
import { PropertySetResolver } from '../../model/properties/propertySetResolver';
import { ValueReader } from '../../model/properties/valueReader';
import { mapAllTargets, RELATIONSHIPS } from '../../model/relationships';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { StepReference, StepTypedValue } from '../../step/stepValue';
import type { PartRelation } from '../document/idsDocument';
import {
  CLASSIFICATION_RELATIONSHIPS,
  PART_RELATIONSHIPS,
  RESOURCE_PROPERTY_OWNERS,
  type Relationship,
} from './idsRelationships';
import type { AttributeValue, ModelView } from './modelView';
import { listMappedClassNames } from './typeMapping';

const MATERIAL_LABEL_ATTRIBUTES = ['Name', 'LayerSetName', 'Category'];

function readMaterialLabels(definition: IfcRecord | null): string[] {
  const labels: string[] = [];
  if (!definition) return labels;
  forEachMaterialDefinition(definition, (record) => {
    labels.push(...MATERIAL_LABEL_ATTRIBUTES.flatMap((name) => record.getString(name) || []));
  });
  return labels;
}

function mapResourceSetIds(model: IfcModel): Map<number | null, number[]> {
  const setIdsByOwner = new Map<number | null, number[]>();
  for (const [className, ownerAttribute] of RESOURCE_PROPERTY_OWNERS) {
    model.forEachRecord(className, (set) => {
      const ownerId = set.getReferenceId(ownerAttribute);
      setIdsByOwner.set(ownerId, [...(setIdsByOwner.get(ownerId) ?? []), set.id]);
    });
  }
  return setIdsByOwner;
}

/** Builds each index on first use, so an IDS pays only for the facets that it has. */
export class LazyModelView implements ModelView {
  private readonly getTargetMap = memoizeByKey((relationship: Relationship) =>
    mapAllTargets(this.model, relationship),
  );
  private readonly getClassification = memoizeByKey((id: number) =>
    readClassification(this.model.getRecord(id)),
  );
  private readonly getMaterialLabels = memoizeByKey((id: number) =>
    readMaterialLabels(this.model.getRecord(id)),
  );
  private readonly getUpperCaseName = memoizeByKey((name: string) => name.toUpperCase());
  private readonly getMappedClassNames = memoizeByKey(listMappedClassNames);
  private readonly setsByRecordId = new Map<number, PropertySet[]>();
  private readonly valueReader: ValueReader;
  private setResolver?: PropertySetResolver;
  private resourceSetIds?: Map<number | null, number[]>;

  constructor(private readonly model: IfcModel) {
    this.valueReader = new ValueReader(model);
  }

  listClassNames(record: IfcRecord): string[] {
    const className = this.getUpperCaseName(record.className);
    const mappedNames = this.getMappedClassNames(record.ifcClass);
    if (this.model.schemaName !== 'IFC2X3' || mappedNames.length === 0) return [className];
    const typeClassName = this.getUpperCaseName(this.findType(record)?.className ?? '');
    return [className, ...mappedNames.filter((name) => `${name}TYPE` === typeClassName)];
  }

  listPredefinedTypes(record: IfcRecord): string[] {
    const type = this.findType(record);
    const source = type && readPredefinedType(type) !== null ? type : record;
    const names = new Set([readPredefinedType(source), source.getEnum('PredefinedType')]);
    return [...names].filter((name) => name !== null);
  }

  readAttribute(record: IfcRecord, attributeName: string): AttributeValue {
    const value = record.getValue(attributeName);
    if (value === null) return 'unset';
    if (Array.isArray(value)) return value.length > 0 ? 'object' : 'empty';
    if (value instanceof StepReference) return this.model.getClass(value.id) ? 'object' : 'unset';
    if (value instanceof StepTypedValue) return 'object';
    return this.valueReader.readValues(record, attributeName)[0];
  }

  listPropertySets(record: IfcRecord): PropertySet[] {
    const sets = this.setsByRecordId.get(record.id) ?? this.readPropertySets(record);
    this.setsByRecordId.set(record.id, sets);
    return sets;
  }

  /** An occurrence overrides its type's classification system by system. */
  listClassifications(record: IfcRecord): Classification[] {
    const ownItems = this.listOwnClassifications(record.id);
    const inheritedItems = this.listOwnClassifications(this.findTypeId(record)).filter(
      ({ system }) => !ownItems.some((ownItem) => ownItem.system === system),
    );
    return [...ownItems, ...inheritedItems];
  }

  listMaterialLabels(record: IfcRecord): string[] | null {
    let ids = this.listTargetIds(record.id, RELATIONSHIPS.material);
    if (ids.length === 0) ids = this.listTargetIds(this.findTypeId(record), RELATIONSHIPS.material);
    if (ids.length === 0) return null;
    return ids.flatMap((id) => this.getMaterialLabels(this.model.findIdenticalId(id)));
  }

  listWholes(record: IfcRecord, relation: PartRelation): IfcRecord[] {
    // Iterating a Set visits the items added on the way, each once, so a cycle ends the search.
    const visitedIds = new Set([record.id]);
    for (const id of visitedIds) {
      for (const relationship of PART_RELATIONSHIPS[relation]) {
        this.listTargetIds(id, relationship).forEach((wholeId) => visitedIds.add(wholeId));
      }
    }
    return [...visitedIds].slice(1).flatMap((id) => this.model.getRecord(id) ?? []);
  }

  isIntegerType(typeName: string): boolean {
    const type = this.model.schema.findType(typeName);
    return (type?.kind === 'defined' ? type.baseTypeName : typeName) === 'INTEGER';
  }

  getSchemaSpelling(name: string): string {
    const { schema } = this.model;
    return (schema.findClass(name) ?? schema.findType(name))?.name ?? name;
  }

  private readPropertySets(record: IfcRecord): PropertySet[] {
    const resolver = (this.setResolver ??= new PropertySetResolver(this.model));
    if (record.isA('IfcRoot')) return resolver.listSets(record.id, this.findTypeId(record));
    this.resourceSetIds ??= mapResourceSetIds(this.model);
    return (this.resourceSetIds.get(record.id) ?? []).flatMap((id) => resolver.getSet(id) ?? []);
  }

  private listTargetIds(sourceId: number | null, relationship: Relationship): number[] {
    return sourceId === null ? [] : (this.getTargetMap(relationship).get(sourceId) ?? []);
  }

  private findTypeId(record: IfcRecord): number | null {
    return this.listTargetIds(record.id, RELATIONSHIPS.type).at(0) ?? null;
  }

  private findType(record: IfcRecord): IfcRecord | null {
    const typeId = this.findTypeId(record);
    return typeId === null ? null : this.model.getRecord(typeId);
  }

  private listOwnClassifications(id: number | null): Classification[] {
    // An external reference can also be a document or a library.
    return CLASSIFICATION_RELATIONSHIPS.flatMap((relationship) =>
      this.listTargetIds(id, relationship),
    )
      .filter((targetId) => this.model.getClass(targetId)?.name.startsWith('IfcClassification'))
      .map(this.getClassification);
  }
}
