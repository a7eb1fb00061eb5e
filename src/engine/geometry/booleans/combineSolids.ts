import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { computeGeneralBoolean } from './generalBoolean';
import { flipPlane } from './plane';
import { subtractCutters, type Cutter } from './subtractCutters';

// Where the general kernel refuses, both operations are made from differences.

export function uniteSolids(first: Mesh, second: Mesh, context: GeometryContext): Mesh {
  const union = computeGeneralBoolean('union', [first, second], context);
  if (union) return union;
  const pieces = subtractCutters(first, [{ plane: null, solid: second }], context);
  pieces.addMesh(second);
  return pieces;
}

export function intersectWithCutter(
  host: Mesh,
  { plane, solid }: Cutter,
  context: GeometryContext,
): Mesh {
  const clipped = plane
    ? subtractCutters(host, [{ plane: flipPlane(plane), solid: null }], context)
    : host;
  if (!solid) return clipped;
  const intersection = computeGeneralBoolean('intersection', [clipped, solid], context);
  if (intersection) return intersection;
  const outside = subtractCutters(clipped, [{ plane: null, solid }], context);
  return subtractCutters(clipped, [{ plane: null, solid: outside }], context);
}
