import type { Bounds } from '../../mesh/meshChunk';
import { subtractCutters, type Cutter } from '../booleans/subtractCutters';
import { shareMesh } from '../display/movedCopies';
import { areOverlapping, measureBounds } from '../forms/bounds';
import { invertTransform, multiplyTransforms, type Transform } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import type { PlacedShape, ShapePart } from './shape';

/** One item of an opening, in world coordinates. */
export interface OpeningPart {
  part: ShapePart;
  bounds: Bounds;
}

/** Returns `placed` itself when no opening reaches it, so that it can still be instanced. */
export function cutOpenings(
  placed: PlacedShape,
  openings: readonly OpeningPart[],
  context: GeometryContext,
): PlacedShape {
  let { problem } = placed.shape;
  let isCut = false;
  const parts = placed.shape.parts.map((part): ShapePart => {
    const cutters = listCutters(part, placed.transform, openings);
    if (cutters.length === 0) return part;
    const host = part.geometry.mesh.clone().applyTransform(part.transform);
    const mesh = subtractCutters(host, cutters, context);
    problem ??= mesh.problem;
    isCut = true;
    const { geometry, transform } = shareMesh(mesh, context);
    return { geometry, transform, color: part.color };
  });
  if (!isCut) return placed;
  return {
    shape: { parts, problem },
    transform: placed.transform,
    color: placed.color,
    useCount: 1,
  };
}

/** The openings near `host`, in the coordinates of its shape. */
function listCutters(
  host: ShapePart,
  shapeToWorld: Transform,
  openings: readonly OpeningPart[],
): Cutter[] {
  const hostToWorld = multiplyTransforms(shapeToWorld, host.transform);
  const hostBounds = measureBounds(host.geometry.mesh.positions, hostToWorld);
  const worldToShape = invertTransform(shapeToWorld);
  if (!worldToShape) return [];
  return openings
    .filter(({ bounds }) => areOverlapping(bounds, hostBounds))
    .map(({ part }) => {
      const openingToShape = multiplyTransforms(worldToShape, part.transform);
      return { plane: null, solid: part.geometry.mesh.clone().applyTransform(openingToShape) };
    });
}
