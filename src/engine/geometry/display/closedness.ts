import { vec3 } from 'gl-matrix';
import { chainLoops, computeLoopNormal } from '../forms/loop';
import type { Mesh } from '../forms/mesh';
import { BORDER_EDGE, type Topology } from './topology';

/** The share of a surface's area that its gaps may have while it still counts as closed. */
const MAX_GAP_FRACTION = 1e-5;

/** Borders that enclose no area, as at a T-junction, leave a mesh closed. */
export function isClosedMesh(
  mesh: Mesh,
  topology: Topology,
  faceNormals: Float64Array,
  surfaceArea: number,
): boolean {
  if (topology.borderCount === 0) return true;
  const maxGapArea = surfaceArea * MAX_GAP_FRACTION;
  if (measureNetArea(faceNormals, mesh.faceCount) > maxGapArea) return false;

  const { positions, corners } = mesh;
  const borderEdges: number[] = [];
  for (let edge = 0; edge < corners.length; edge++) {
    if (topology.twins[edge] !== BORDER_EDGE) continue;
    borderEdges.push(corners[edge], corners[topology.nextCorners[edge]]);
  }
  let gapArea = 0;
  for (const loop of chainLoops(borderEdges, mesh.vertexCount)) {
    gapArea += vec3.length(computeLoopNormal(positions, loop)) / 2;
  }
  return gapArea <= maxGapArea;
}

/** The length of the faces' summed area vectors, which cancel on any closed surface. */
function measureNetArea(faceNormals: Float64Array, faceCount: number): number {
  let x = 0;
  let y = 0;
  let z = 0;
  for (let offset = 0; offset < faceCount * 4; offset += 4) {
    x += faceNormals[offset];
    y += faceNormals[offset + 1];
    z += faceNormals[offset + 2];
  }
  return Math.sqrt(x * x + y * y + z * z) / 2;
}
