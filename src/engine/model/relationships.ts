import { FieldReader } from '../step/fields/fieldReader';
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

/** Visits each target that exists, with the sources that it applies to. */
function forEachTarget(
  model: IfcModel,
  [className, sourceAttribute, targetAttribute]: Relationship,
  visitTarget: (targetId: number, sourceIds: number[]) => void,
): void {
  const reader = new FieldReader(model, {
    from: ['referenceIds', sourceAttribute],
    to: ['referenceIds', targetAttribute],
  } as const);
  reader.forEachRow(model.listRows(className), ({ from, to }) => {
    for (let index = 0; index < to.length; index++) {
      if (model.hasRecord(to[index])) visitTarget(to[index], from);
    }
  });
}

/** Maps each source id to all of its targets that exist, in file order. */
export function mapAllTargets(model: IfcModel, relationship: Relationship): Map<number, number[]> {
  const targetIdsBySource = new Map<number, number[]>();
  forEachTarget(model, relationship, (targetId, sourceIds) => {
    for (let index = 0; index < sourceIds.length; index++) {
      const targetIds = targetIdsBySource.get(sourceIds[index]);
      if (targetIds) targetIds.push(targetId);
      else targetIdsBySource.set(sourceIds[index], [targetId]);
    }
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
    forEachTarget(model, relationship, (targetId, sourceIds) => {
      for (let index = 0; index < sourceIds.length; index++) {
        const sourceId = sourceIds[index];
        if (!targetIdBySource.has(sourceId)) targetIdBySource.set(sourceId, targetId);
      }
    });
  }
  return targetIdBySource;
}
