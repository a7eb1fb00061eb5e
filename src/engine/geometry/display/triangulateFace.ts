import earcut, { lastDeviation } from 'earcut';
import { projectVertices } from '../forms/loop';
import type { Mesh } from '../forms/mesh';

const MAX_AREA_DEVIATION = 1e-9;
/** The fine grid removes floating-point noise, and the coarse one an exporter's rounding. */
const GRID_SIZES = [2 ** 24, 2 ** 14];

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
  if (!hasHoles && (end - start === 3 || isConvex(mesh, start, end, faceNormals, face * 4))) {
    for (let corner = start + 2; corner < end; corner++) {
      triangles.push(cornerVertices[start], cornerVertices[corner - 1], cornerVertices[corner]);
    }
  } else {
    const offsets = clipEars(mesh, face, faceNormals);
    for (let index = 0; index < offsets.length; index++) {
      triangles.push(cornerVertices[start + offsets[index]]);
    }
  }
}

function isConvex(
  { positions, corners }: Mesh,
  start: number,
  end: number,
  normals: Float64Array,
  normalOffset: number,
): boolean {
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
    // A repeated or doubled-back vertex can hide a reflex corner.
    const isAdvancing = ux * vx + uy * vy + uz * vz > 0;
    if (turn < 0 || (turn === 0 && !isAdvancing)) return false;
    a = b;
    b = c;
  }
  return true;
}

/** Returns triangles as offsets from the face's first corner. */
function clipEars(mesh: Mesh, face: number, faceNormals: Float64Array): number[] {
  const { positions, corners, loopStarts, faceStarts } = mesh;
  const start = loopStarts[faceStarts[face]];
  const vertices = corners.slice(start, loopStarts[faceStarts[face + 1]]);
  const holeOffsets: number[] = [];
  for (let loop = faceStarts[face] + 1; loop < faceStarts[face + 1]; loop++) {
    holeOffsets.push(loopStarts[loop] - start);
  }
  const offset = face * 4;
  const points = projectVertices(positions, vertices, [
    faceNormals[offset],
    faceNormals[offset + 1],
    faceNormals[offset + 2],
  ]);
  const triangles = earcut(points, holeOffsets);
  if (lastDeviation() <= MAX_AREA_DEVIATION) return triangles;

  // Rounding among nearly collinear vertices can make earcut cover a notch.
  for (const gridSize of GRID_SIZES) {
    const snappedTriangles = earcut(snapToGrid(points, gridSize), holeOffsets);
    if (lastDeviation() <= MAX_AREA_DEVIATION) return snappedTriangles;
  }
  return triangles;
}

function snapToGrid(points: readonly number[], gridSize: number): number[] {
  const offsets = points.map((coordinate, index) => coordinate - points[index % 2]);
  const extent = offsets.reduce((max, offset) => Math.max(max, Math.abs(offset)), 0);
  return offsets.map((offset) => Math.round((offset / extent) * gridSize));
}
