import type { IfcClass } from '../schema/ifcClass';
import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import { ANY_VALUE } from './constraints/constraint';
import { matchesText } from './constraints/matchConstraint';
import type { EntityFacet, Facet } from './document/idsDocument';
import { listMatchingAttributes } from './facets/attributeFacet';
import { checkFacet } from './facets/checkFacet';
import type { ClassCount } from './idsResult';
import type { ModelView } from './view/modelView';
import { listMappedClassNames } from './view/typeMapping';

/** The classes that can have properties or classifications. IFC2X3 has no IfcMaterialDefinition. */
const DESCRIBABLE_CLASSES = [
  'IfcObjectDefinition',
  'IfcMaterialDefinition',
  'IfcMaterial',
  'IfcProfileDef',
];

function canMatchClass(facet: Facet, ifcClass: IfcClass): boolean {
  switch (facet.kind) {
    case 'entity': {
      const classNames = [ifcClass.name.toUpperCase(), ...listMappedClassNames(ifcClass)];
      return classNames.some((className) => matchesText(facet.name, className));
    }
    case 'attribute':
      return listMatchingAttributes(facet, ifcClass).length > 0;
    case 'property':
    case 'classification':
      return DESCRIBABLE_CLASSES.some((className) => ifcClass.isA(className));
    case 'material':
    case 'partOf':
      return ifcClass.isA('IfcObjectDefinition');
  }
}

/** False when no record of exactly `ifcClass` can match all of `facets`. */
export function canApplyToClass(facets: Facet[], ifcClass: IfcClass): boolean {
  return facets.every((facet) => canMatchClass(facet, ifcClass));
}

function listMatchingRecords(
  facets: Facet[],
  ifcClass: IfcClass,
  model: IfcModel,
  view: ModelView,
): IfcRecord[] {
  const records: IfcRecord[] = [];
  model.forEachRecord(ifcClass.name, (record) => {
    if (record.ifcClass !== ifcClass) return;
    if (facets.every((facet) => checkFacet(facet, record, view).outcome === 'match'))
      records.push(record);
  });
  return records;
}

export function listApplicableRecords(
  facets: Facet[],
  model: IfcModel,
  view: ModelView,
): IfcRecord[] {
  return model
    .listClassCounts()
    .filter(({ ifcClass }) => canApplyToClass(facets, ifcClass))
    .flatMap(({ ifcClass }) => listMatchingRecords(facets, ifcClass, model, view));
}

function hasMatchingSupertype(facet: EntityFacet, { supertype }: IfcClass): boolean {
  if (!supertype) return false;
  return (
    matchesText(facet.name, supertype.name.toUpperCase()) || hasMatchingSupertype(facet, supertype)
  );
}

/** Counts the records that `facets` leave out only because their class is a subtype. */
export function countUncheckedSubtypes(
  facets: Facet[],
  model: IfcModel,
  view: ModelView,
): ClassCount[] {
  const entityFacet = facets.find((facet) => facet.kind === 'entity');
  if (!entityFacet) return [];
  const widenedFacets = facets.map((facet) =>
    facet === entityFacet ? { ...entityFacet, name: ANY_VALUE } : facet,
  );
  return model
    .listClassCounts()
    .filter(
      ({ ifcClass }) =>
        !canMatchClass(entityFacet, ifcClass) && hasMatchingSupertype(entityFacet, ifcClass),
    )
    .map(({ ifcClass }) => ({
      className: ifcClass.name,
      count: listMatchingRecords(widenedFacets, ifcClass, model, view).length,
    }))
    .filter(({ count }) => count > 0);
}
