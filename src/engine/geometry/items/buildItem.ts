import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcRecord } from '../../step/ifcRecord';
import { findClassEntry } from '../classTable';
import { curvedItemBuilders } from '../curvedItemBuilders';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext, ItemBuilder } from '../geometryContext';
import { createUnsupportedError, SHAPE_PROBLEMS, ShapeError } from '../shapeError';
import { buildBooleanResult, buildCsgSolid } from './booleanResult';
import { buildBoundingBox } from './boundingBox';
import { buildExtrudedAreaSolid } from './extrudedAreaSolid';
import { buildFaceSet } from './faceSet';
import { buildFacetedBrep, buildFacetedBrepWithVoids } from './facetedBrep';
import { requireFinitePositions } from './finitePositions';
import { buildPolygonalFaceSet, buildTriangulatedFaceSet } from './tessellatedFaceSet';

const ITEM_BUILDERS: Record<string, ItemBuilder> = {
  IfcBooleanResult: buildBooleanResult,
  IfcBoundingBox: buildBoundingBox,
  IfcConnectedFaceSet: buildFaceSet,
  IfcCsgSolid: buildCsgSolid,
  IfcExtrudedAreaSolid: buildExtrudedAreaSolid,
  IfcFacetedBrep: buildFacetedBrep,
  IfcFacetedBrepWithVoids: buildFacetedBrepWithVoids,
  IfcPolygonalFaceSet: buildPolygonalFaceSet,
  IfcTriangulatedFaceSet: buildTriangulatedFaceSet,
  ...curvedItemBuilders,
};

/** A CSG tree that shares its subtrees can stand for more operands than could ever be built. */
const MAX_OPERAND_COUNT = 100_000;

/** The ids of the items under construction, outermost first. */
const activeItemIds: number[] = [];
let operandCount = 0;

export function buildItem(item: IfcRecord, context: GeometryContext): Mesh {
  const buildMesh = findClassEntry(ITEM_BUILDERS, item.ifcClass);
  if (!buildMesh) throw createUnsupportedError(item);
  if (activeItemIds.includes(item.id) || activeItemIds.length >= MAX_NESTING_DEPTH) {
    throw new ShapeError(SHAPE_PROBLEMS.nestedShape);
  }
  operandCount = activeItemIds.length === 0 ? 0 : operandCount + 1;
  if (operandCount > MAX_OPERAND_COUNT) throw new ShapeError(SHAPE_PROBLEMS.tooManyCuts);

  activeItemIds.push(item.id);
  try {
    return requireFinitePositions(buildMesh(item, context));
  } finally {
    activeItemIds.pop();
  }
}
