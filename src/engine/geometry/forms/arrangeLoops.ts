import { vec3 } from 'gl-matrix';
import { computeLoopNormal, orientHoles } from './loop';
import type { Mesh } from './mesh';

/**
 * Makes the largest loop of `face` its outer one, and winds the others as holes, in place. Exporters
 * omit IfcFaceOuterBound, or put it on a hole.
 */
export function arrangeLoops(mesh: Mesh, face: number): void {
  const { positions, corners, loopStarts } = mesh;
  const loops = mesh.listLoops(face);
  let outerIndex = 0;
  let outerSize = 0;
  for (let index = 0; index < loops.length; index++) {
    const size = vec3.squaredLength(computeLoopNormal(positions, loops[index]));
    if (size <= outerSize) continue;
    outerIndex = index;
    outerSize = size;
  }
  const outer = loops.splice(outerIndex, 1)[0];
  orientHoles(positions, outer, loops).unshift(outer);

  let loop = mesh.faceStarts[face];
  let corner = loopStarts[loop];
  for (const vertices of loops) {
    for (let index = 0; index < vertices.length; index++) corners[corner++] = vertices[index];
    loopStarts[++loop] = corner;
  }
}

/** Adds a face with one or more `loops`, in any order and winding. */
export function addPolygon(mesh: Mesh, loops: number[][]): void {
  mesh.addFace(loops[0], loops.slice(1));
  if (loops.length > 1) arrangeLoops(mesh, mesh.faceCount - 1);
}
