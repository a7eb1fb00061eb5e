import type { IfcModel } from '../step/ifcModel';

/** An objectified relationship, read from the objects that it applies to. */
type Relationship = readonly [className: string, sourceAttribute: string, targetAttribute: string];

export const RELATIONSHIPS = {
  containment: ['IfcRelContainedInSpatialStructure', 'RelatedElements', 'RelatingStructure'],
  aggregation: ['IfcRelAggregates', 'RelatedObjects', 'RelatingObject'],
  nesting: ['IfcRelNests', 'RelatedObjects', 'RelatingObject'],
  filling: ['IfcRelFillsElement', 'RelatedBuildingElement', 'RelatingOpeningElement'],
  voiding: ['IfcRelVoidsElement', 'RelatedOpeningElement', 'RelatingBuildingElement'],
  adherence: ['IfcRelAdheresToElement', 'RelatedSurfaceFeatures', 'RelatingElement'],
  type: ['IfcRelDefinesByType', 'RelatedObjects', 'RelatingType'],
  properties: ['IfcRelDefinesByProperties', 'RelatedObjects', 'RelatingPropertyDefinition'],
  material: ['IfcRelAssociatesMaterial', 'RelatedObjects', 'RelatingMaterial'],
  classification: ['IfcRelAssociatesClassification', 'RelatedObjects', 'RelatingClassification'],
} as const;

function forEachLink(
  model: IfcModel,
  [className, sourceAttribute, targetAttribute]: Relationship,
  visitLink: (sourceId: number, targetId: number) => void,
): void {
  model.forEachRecord(className, (record) => {
    const sourceIds = record.getReferenceIds(sourceAttribute);
    const targetIds = record.getReferenceIds(targetAttribute);
    for (let targetIndex = 0; targetIndex < targetIds.length; targetIndex++) {
      const targetId = targetIds[targetIndex];
      if (!model.getClass(targetId)) continue;
      for (let index = 0; index < sourceIds.length; index++) visitLink(sourceIds[index], targetId);
    }
  });
}

/** Maps each source id to all of its targets that exist, in file order. */
export function mapAllTargets(model: IfcModel, relationship: Relationship): Map<number, number[]> {
  const targetIdsBySource = new Map<number, number[]>();
  forEachLink(model, relationship, (sourceId, targetId) => {
    const targetIds = targetIdsBySource.get(sourceId);
    if (targetIds) targetIds.push(targetId);
    else targetIdsBySource.set(sourceId, [targetId]);
  });
  return targetIdsBySource;
}

/** Maps each source id to its first target that exists. Earlier `relationships` take precedence. */
export function mapFirstTarget(
  model: IfcModel,
  ...relationships: Relationship[]
): Map<number, number> {
  const targetIdBySource = new Map<number, number>();
  for (const relationship of relationships) {
    forEachLink(model, relationship, (sourceId, targetId) => {
      if (!targetIdBySource.has(sourceId)) targetIdBySource.set(sourceId, targetId);
    });
  }
  return targetIdBySource;
}
