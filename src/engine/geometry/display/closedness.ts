import { vec3 } from 'gl-matrix';
import { chainLoops, computeLoopNormal } from '../forms/loop';
import type { Mesh } from '../forms/mesh';
import { BORDER_EDGE, type Topology } from './topology';

/** The share of a surface's area that its gaps may have while it still counts as closed. */
const MAX_GAP_FRACTION = 1e-5;

/** Borders that enclose no area, as at a T-junction, leave a mesh closed. */
export function isClosedMesh(mesh: Mesh, topology: Topology, surfaceArea: number): boolean {
  if (topology.borderCount === 0) return true;
  const { positions, corners } = mesh;
  const borderEdges: number[] = [];
  for (let edge = 0; edge < corners.length; edge++) {
    if (topology.twins[edge] !== BORDER_EDGE) continue;
    borderEdges.push(corners[edge], corners[topology.nextCorners[edge]]);
  }
  let gapArea = 0;
  for (const loop of chainLoops(borderEdges)) {
    gapArea += vec3.length(computeLoopNormal(positions, loop)) / 2;
  }
  return gapArea <= surfaceArea * MAX_GAP_FRACTION;
}
