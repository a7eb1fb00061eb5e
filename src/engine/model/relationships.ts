import { AttributeReferences } from '../step/attributeReferences';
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

/** Visits each pair of a source and a target that exists, in file order. */
function forEachPair(
  model: IfcModel,
  [className, sourceAttribute, targetAttribute]: Relationship,
  visitPair: (sourceId: number, targetId: number) => void,
): void {
  const sources = new AttributeReferences(model, sourceAttribute);
  const targets = new AttributeReferences(model, targetAttribute);
  model.listRows(className).forEach((row) => {
    const sourceCount = sources.readRow(row);
    const targetCount = targets.readRow(row);
    for (let targetIndex = 0; targetIndex < targetCount; targetIndex++) {
      const targetId = targets.ids[targetIndex];
      if (!model.hasRecord(targetId)) continue;
      for (let index = 0; index < sourceCount; index++) visitPair(sources.ids[index], targetId);
    }
  });
}

/** Maps each source id to all of its targets that exist, in file order. */
export function mapAllTargets(model: IfcModel, relationship: Relationship): Map<number, number[]> {
  const targetIdsBySource = new Map<number, number[]>();
  forEachPair(model, relationship, (sourceId, targetId) => {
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
    forEachPair(model, relationship, (sourceId, targetId) => {
      if (!targetIdBySource.has(sourceId)) targetIdBySource.set(sourceId, targetId);
    });
  }
  return targetIdBySource;
}
