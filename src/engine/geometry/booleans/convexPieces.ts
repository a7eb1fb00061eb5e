import { findFacePlane, flipPlane, type Plane } from './plane';
import type { Polyhedron } from './polyhedron';
import { subtractHalfSpace } from './subtractHalfSpace';
import { BEHIND, IN_FRONT, VertexSides } from './vertexSides';

/**
 * Splits `solid` along its own faces until each piece is convex, and returns each piece's outward
 * planes. Returns null when that takes more than `maxSplitCount` splits.
 */
export function listConvexPieces(solid: Polyhedron, maxSplitCount: number): Plane[][] | null {
  const pieces: Plane[][] = [];
  const pending = [solid];
  let splitCount = 0;
  for (let piece = pending.pop(); piece; piece = pending.pop()) {
    const { boundingPlanes, splittingPlane } = classifyFacePlanes(piece);
    if (splittingPlane) {
      if (++splitCount > maxSplitCount) return null;
      pending.push(subtractHalfSpace(piece, splittingPlane));
      pending.push(subtractHalfSpace(piece, flipPlane(splittingPlane)));
    } else if (boundingPlanes.length > 3) {
      pieces.push(boundingPlanes);
    }
  }
  return pieces;
}

interface FacePlanes {
  boundingPlanes: Plane[];
  /** The first face's plane that has vertices on both sides. */
  splittingPlane: Plane | null;
}

function classifyFacePlanes(solid: Polyhedron): FacePlanes {
  const { positions, faces, tolerance } = solid;
  const vertices: number[] = [];
  for (const { edges } of faces) {
    for (let offset = 0; offset < edges.length; offset += 2) vertices.push(edges[offset]);
  }
  const boundingPlanes: Plane[] = [];
  for (const face of faces) {
    const plane = findFacePlane(positions, face.edges, tolerance);
    if (!plane) continue;
    const sides = new VertexSides(solid, plane).classifyVertices(vertices) & (BEHIND | IN_FRONT);
    if (sides === BEHIND) boundingPlanes.push(plane);
    else if (sides === IN_FRONT) boundingPlanes.push(flipPlane(plane));
    else if (sides !== 0) return { boundingPlanes, splittingPlane: plane };
  }
  return { boundingPlanes, splittingPlane: null };
}
