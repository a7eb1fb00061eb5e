import { RELATIONSHIPS, type mapAllTargets } from '../../model/relationships';
import type { PartRelation } from '../document/idsDocument';

export type Relationship = Parameters<typeof mapAllTargets>[1];

const { aggregation, classification, containment, filling, nesting, voiding } = RELATIONSHIPS;
const grouping: Relationship = ['IfcRelAssignsToGroup', 'RelatedObjects', 'RelatingGroup'];

export const PART_RELATIONSHIPS: Record<PartRelation, Relationship[]> = {
  aggregation: [aggregation],
  group: [grouping],
  containment: [containment],
  nesting: [nesting],
  opening: [filling, voiding],
  any: [aggregation, containment, nesting, filling, voiding, grouping],
};

/** Rooted objects, then materials and other resources in IFC4, then materials in IFC2X3. */
export const CLASSIFICATION_RELATIONSHIPS: Relationship[] = [
  classification,
  ['IfcExternalReferenceRelationship', 'RelatedResourceObjects', 'RelatingReference'],
  ['IfcMaterialClassificationRelationship', 'ClassifiedMaterial', 'MaterialClassifications'],
];

/** The sets of a material or a profile refer to their owner directly. */
export const RESOURCE_PROPERTY_OWNERS = [
  ['IfcMaterialProperties', 'Material'],
  ['IfcProfileProperties', 'ProfileDefinition'],
] as const;
