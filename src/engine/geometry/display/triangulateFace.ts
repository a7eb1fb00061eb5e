import { projectVertices } from '../forms/loop';
import type { Mesh } from '../forms/mesh';
import { triangulatePolygon } from './triangulatePolygon';

const NO_APEX = -1;
/** In radians. A smaller turn is an exporter's rounding of a straight edge. */
const MAX_STRAIGHT_ANGLE = 1e-6;

/** Appends the face's triangles to `triangles`, as the value of `cornerVertices` at each corner. */
export function triangulateFace(
  mesh: Mesh,
  face: number,
  faceNormals: Float64Array,
  cornerVertices: Int32Array,
  triangles: number[],
): void {
  const { loopStarts, faceStarts } = mesh;
  if (faceNormals[face * 4 + 3] === 0) return;
  const firstLoop = faceStarts[face];
  const endLoop = faceStarts[face + 1];
  const start = loopStarts[firstLoop];
  const end = loopStarts[endLoop];

  const hasHoles = endLoop - firstLoop > 1;
  let apex = hasHoles ? NO_APEX : start;
  if (!hasHoles && end - start > 3) apex = findFanApex(mesh, start, end, faceNormals, face * 4);
  if (apex !== NO_APEX) {
    for (let corner = start, previous = end - 1; corner < end; previous = corner++) {
      if (corner === apex || previous === apex) continue;
      triangles.push(cornerVertices[apex], cornerVertices[previous], cornerVertices[corner]);
    }
  } else {
    const offsets = triangulateProjection(mesh, face, faceNormals);
    for (let index = 0; index < offsets.length; index++) {
      triangles.push(cornerVertices[start + offsets[index]]);
    }
  }
}

/** A corner that sees the whole loop: any of a convex loop, or the only reflex one. */
function findFanApex(
  { positions, corners }: Mesh,
  start: number,
  end: number,
  normals: Float64Array,
  normalOffset: number,
): number {
  let reflexCorner = NO_APEX;
  let a = corners[end - 2] * 3;
  let b = corners[end - 1] * 3;
  for (let corner = start; corner < end; corner++) {
    const c = corners[corner] * 3;
    const ux = positions[b] - positions[a];
    const uy = positions[b + 1] - positions[a + 1];
    const uz = positions[b + 2] - positions[a + 2];
    const vx = positions[c] - positions[b];
    const vy = positions[c + 1] - positions[b + 1];
    const vz = positions[c + 2] - positions[b + 2];
    const turn =
      (uy * vz - uz * vy) * normals[normalOffset] +
      (uz * vx - ux * vz) * normals[normalOffset + 1] +
      (ux * vy - uy * vx) * normals[normalOffset + 2];
    const advance = ux * vx + uy * vy + uz * vz;
    if (turn <= (advance > 0 ? -advance * MAX_STRAIGHT_ANGLE : 0)) {
      if (reflexCorner !== NO_APEX) return NO_APEX;
      reflexCorner = corner === start ? end - 1 : corner - 1;
    }
    a = b;
    b = c;
  }
  return reflexCorner === NO_APEX ? start : reflexCorner;
}

/** Returns triangles as offsets from the face's first corner. */
function triangulateProjection(
  mesh: Mesh,
  face: number,
  faceNormals: Float64Array,
): readonly number[] {
  const { positions, corners, loopStarts, faceStarts } = mesh;
  const start = loopStarts[faceStarts[face]];
  const vertices = corners.slice(start, loopStarts[faceStarts[face + 1]]);
  const holeOffsets: number[] = [];
  for (let loop = faceStarts[face] + 1; loop < faceStarts[face + 1]; loop++) {
    if (loopStarts[loop] < loopStarts[loop + 1]) holeOffsets.push(loopStarts[loop] - start);
  }
  const offset = face * 4;
  const points = projectVertices(positions, vertices, [
    faceNormals[offset],
    faceNormals[offset + 1],
    faceNormals[offset + 2],
  ]);
  return triangulatePolygon(points, holeOffsets);
}
