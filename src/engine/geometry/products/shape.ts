import { findItemColor, findSolidColor } from '../colors/itemColors';
import type { PackedColor } from '../colors/packedColor';
import { shareMesh } from '../display/movedCopies';
import type { PlacedMesh } from '../display/sharedMesh';
import { multiplyTransforms, type Transform } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { buildItem } from '../items/buildItem';
import { placeExtrudedAreaSolid } from '../items/extrudedAreaSolid';
import { readAxisPlacement } from '../placement/axisPlacement';
import { getMappingTarget } from '../placement/transformationOperator';
import { getShapeProblem, SHAPE_PROBLEMS, ShapeError } from '../shapeError';
import type { ShapeNode, ShapeUse } from './shapeGraph';

/** Maps of maps multiply, so a small file can stand for more parts than memory holds. */
const MAX_PART_COUNT = 200_000;

export interface ShapePart extends PlacedMesh {
  color: PackedColor | undefined;
}

export interface Shape {
  parts: ShapePart[];
  problem: string | null;
}

export interface PlacedShape {
  shape: Shape;
  transform: Transform;
  /** For the parts that have no colour of their own. */
  color: PackedColor | undefined;
  /** How often the model uses `shape`. */
  useCount: number;
}

/** A use that cannot be built gives a shape without parts, so the product's other items survive. */
export function placeShape(
  use: ShapeUse,
  parent: Transform,
  context: GeometryContext,
): PlacedShape {
  const { node, mappedItem } = use;
  try {
    if (!node) throw new ShapeError(SHAPE_PROBLEMS.missingItems);
    const operator = mappedItem?.getRecord('MappingTarget');
    const transform = operator
      ? multiplyTransforms(parent, getMappingTarget(operator, context))
      : parent;
    return {
      shape: (node.shape ??= buildShape(node, context)),
      transform,
      color: mappedItem ? findItemColor(mappedItem.id, context) : undefined,
      useCount: node.useCount,
    };
  } catch (error) {
    const shape = { parts: [], problem: getShapeProblem(error) };
    return { shape, transform: parent, color: undefined, useCount: 1 };
  }
}

/** The parts of `placed.shape`, with its transform and colour applied. */
export function listPlacedParts({ shape, transform, color }: PlacedShape): ShapePart[] {
  return shape.parts.map((part) => ({
    geometry: part.geometry,
    transform: multiplyTransforms(transform, part.transform),
    color: part.color ?? color,
  }));
}

function buildShape(node: ShapeNode, context: GeometryContext): Shape {
  const color = findSolidColor(node.record, context);
  if (!node.members) {
    const { geometry, transform } =
      node.record.className === 'IfcExtrudedAreaSolid'
        ? placeExtrudedAreaSolid(node.record, context)
        : shareMesh(buildItem(node.record, context), context);
    const part = { geometry, transform, color };
    const parts = [part];
    return { parts, problem: geometry.mesh.problem };
  }

  if (node.isBuilding) throw new ShapeError(SHAPE_PROBLEMS.nestedShape);
  node.isBuilding = true;
  try {
    const origin = readAxisPlacement(node.record.getRecord('MappingOrigin'), context);
    const shape: Shape = { parts: [], problem: null };
    for (const member of node.members) {
      const placed = placeShape(member, origin, context);
      if (shape.parts.length + placed.shape.parts.length > MAX_PART_COUNT) {
        return { parts: [], problem: SHAPE_PROBLEMS.tooManyParts };
      }
      placed.color ??= color;
      for (const part of listPlacedParts(placed)) shape.parts.push(part);
      shape.problem ??= placed.shape.problem;
    }
    return shape;
  } finally {
    node.isBuilding = false;
  }
}
