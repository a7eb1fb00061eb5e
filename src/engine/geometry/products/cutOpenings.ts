import type { Bounds } from '../../mesh/meshChunk';
import type { PlacedMesh } from '../display/sharedMesh';
import { areOverlapping, measureBounds } from '../forms/bounds';
import { invertTransform, multiplyTransforms, type Transform } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { subtractOpenings } from './repeatedCuts';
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
    const { geometry, transform } = subtractOpenings(part, cutters, context);
    problem ??= geometry.mesh.problem;
    isCut = true;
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
): PlacedMesh[] {
  const hostToWorld = multiplyTransforms(shapeToWorld, host.transform);
  const hostBounds = measureBounds(host.geometry.mesh.positions, hostToWorld);
  const worldToShape = invertTransform(shapeToWorld);
  if (!worldToShape) return [];
  return openings
    .filter(({ bounds }) => areOverlapping(bounds, hostBounds))
    .map(({ part }) => ({
      geometry: part.geometry,
      transform: multiplyTransforms(worldToShape, part.transform),
    }));
}
