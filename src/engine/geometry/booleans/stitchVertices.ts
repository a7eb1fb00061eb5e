import { createDoubleArray } from '../../doubleArray';
import type { Bounds } from '../../mesh/meshChunk';
import { getDistance } from '../curves/math/vector';
import { measureBounds } from '../forms/bounds';
import { getVertex, type Vector3 } from '../forms/vector';
import type { Face, Polyhedron } from './polyhedron';

/** The work grows with the square of the count, and an unstitched cut only shows extra edges. */
const MAX_VERTEX_COUNT = 1000;

interface Vertex {
  index: number;
  point: Vector3;
}

/**
 * Where a cutter runs along edges of its host, as a fanlight does above a door, the cut leaves
 * coincident vertices and overlapping edges. This merges those of `vertexIndices` that coincide,
 * and splits every edge that passes through one, so that overlaps become twins. It does nothing
 * unless one of `contactEdges` comes near those vertices.
 */
export function stitchVertices(
  solid: Polyhedron,
  vertexIndices: ReadonlySet<number>,
  contactEdges: readonly number[],
): Polyhedron {
  if (vertexIndices.size > MAX_VERTEX_COUNT) return solid;
  const { positions, tolerance } = solid;
  const coordinates = createDoubleArray();
  vertexIndices.forEach((index) => coordinates.push(...getVertex(positions, index)));
  const bounds = measureBounds(coordinates);
  const hasContact = contactEdges.some(
    (start, offset) =>
      offset % 2 === 0 && isEdgeNear(solid, start, contactEdges[offset + 1], bounds),
  );
  if (!hasContact) return solid;

  const vertices: Vertex[] = [];
  const replacements = new Map<number, number>();
  for (const index of vertexIndices) {
    const point = getVertex(positions, index);
    const match = vertices.find((other) => getDistance(point, other.point) < tolerance);
    if (match) replacements.set(index, match.index);
    else vertices.push({ index, point });
  }

  const faces = solid.faces.map((face): Face => {
    const edges: number[] = [];
    for (let offset = 0; offset < face.edges.length; offset += 2) {
      let start = face.edges[offset];
      let end = face.edges[offset + 1];
      if (isEdgeNear(solid, start, end, bounds)) {
        start = replacements.get(start) ?? start;
        end = replacements.get(end) ?? end;
        for (const middle of listVerticesOnEdge(solid, start, end, vertices)) {
          edges.push(start, middle);
          start = middle;
        }
      }
      if (start !== end) edges.push(start, end);
    }
    return { edges, color: face.color };
  });
  return { ...solid, faces };
}

function isEdgeNear(
  { positions, tolerance }: Polyhedron,
  start: number,
  end: number,
  bounds: Bounds,
): boolean {
  for (let axis = 0; axis < 3; axis++) {
    const a = positions[start * 3 + axis];
    const b = positions[end * 3 + axis];
    const low = bounds.min[axis] - tolerance;
    const high = bounds.max[axis] + tolerance;
    if ((a < low && b < low) || (a > high && b > high)) return false;
  }
  return true;
}

/** Those of `vertices` that lie strictly between `start` and `end`, in that order. */
function listVerticesOnEdge(
  { positions, tolerance }: Polyhedron,
  start: number,
  end: number,
  vertices: Vertex[],
): number[] {
  const startX = positions[start * 3];
  const startY = positions[start * 3 + 1];
  const startZ = positions[start * 3 + 2];
  const edgeX = positions[end * 3] - startX;
  const edgeY = positions[end * 3 + 1] - startY;
  const edgeZ = positions[end * 3 + 2] - startZ;
  const length = Math.sqrt(edgeX * edgeX + edgeY * edgeY + edgeZ * edgeZ);
  const maxDistance = length - tolerance;
  const hits: { index: number; distance: number }[] = [];
  for (let candidate = 0; candidate < vertices.length; candidate++) {
    const { index, point } = vertices[candidate];
    if (index === start || index === end) continue;
    const x = point[0] - startX;
    const y = point[1] - startY;
    const z = point[2] - startZ;
    const distance = (x * edgeX + y * edgeY + z * edgeZ) / length;
    const isBetween = distance > tolerance && distance < maxDistance;
    if (isBetween && x * x + y * y + z * z - distance * distance < tolerance * tolerance) {
      hits.push({ index, distance });
    }
  }
  if (hits.length === 0) return [];
  return hits.sort((a, b) => a.distance - b.distance).map((hit) => hit.index);
}
