import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { findClassEntry } from '../classTable';
import type { Shape } from './shape';

/**
 * An item or a representation map, shared by all that use it. It is built once, and freed along
 * with the last product that refers to it.
 */
export interface ShapeNode {
  record: IfcRecord;
  /** What a map, a surface model or a geometric set holds; null for an item with a builder. */
  members: ShapeUse[] | null;
  useCount: number;
  isBuilding: boolean;
  shape: Shape | null;
}

export interface ShapeUse {
  /** Null when the file lacks the record, or nests it too deeply. */
  node: ShapeNode | null;
  /** The IfcMappedItem that places `node`, if any. */
  mappedItem: IfcRecord | null;
}

const MEMBER_ATTRIBUTES = new Map([
  ['IfcFaceBasedSurfaceModel', 'FbsmFaces'],
  ['IfcShellBasedSurfaceModel', 'SbsmBoundary'],
  ['IfcGeometricSet', 'Elements'],
]);

const CLASSES_WITHOUT_SURFACE = {
  IfcAnnotationFillArea: true,
  IfcCartesianPointList: true,
  IfcCurve: true,
  IfcEdge: true,
  IfcGeometricCurveSet: true,
  IfcLightSource: true,
  IfcPlacement: true,
  IfcPoint: true,
  IfcSegment: true,
  IfcStyledItem: true,
  IfcTextLiteral: true,
  IfcVertex: true,
};

/** Finds what is shared before anything is built, so repeated shapes are known from their first use. */
export class ShapeGraph {
  private readonly nodesById = new Map<number, ShapeNode>();

  constructor(private readonly model: IfcModel) {}

  addUses(itemIds: readonly number[], depth = 0): ShapeUse[] {
    const uses: ShapeUse[] = [];
    for (let index = 0; index < itemIds.length; index++) {
      const item = this.model.getRecord(itemIds[index]);
      if (item?.className === 'IfcMappedItem') {
        uses.push({ node: this.addNode(item.getRecord('MappingSource'), depth), mappedItem: item });
      } else if (!item || !findClassEntry(CLASSES_WITHOUT_SURFACE, item.ifcClass)) {
        uses.push({ node: this.addNode(item, depth), mappedItem: null });
      }
    }
    return uses;
  }

  private addNode(record: IfcRecord | null, depth: number): ShapeNode | null {
    if (!record || depth > MAX_NESTING_DEPTH) return null;
    let node = this.nodesById.get(record.id);
    if (!node) {
      node = { record, members: null, useCount: 0, isBuilding: false, shape: null };
      this.nodesById.set(record.id, node);
      const memberIds = listMemberIds(record);
      node.members = memberIds && this.addUses(memberIds, depth + 1);
    }
    node.useCount++;
    return node;
  }
}

function listMemberIds(record: IfcRecord): number[] | null {
  if (record.className === 'IfcRepresentationMap') {
    return record.getRecord('MappedRepresentation')?.getReferenceIds('Items') ?? null;
  }
  const attributeName = MEMBER_ATTRIBUTES.get(record.className);
  return attributeName ? record.getReferenceIds(attributeName) : null;
}
