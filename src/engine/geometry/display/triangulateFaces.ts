import { forEachIndex } from '../../forEachIndex';
import { addToRange } from '../forms/indexRange';
import { findProjectionAxes, projectVertices } from '../forms/loop';
import type { Mesh } from '../forms/mesh';
import { createScratchArray } from '../forms/scratchArray';
import { triangulatePolygon } from './triangulatePolygon';

const NO_APEX = -1;
/** In radians. A smaller turn is an exporter's rounding of a straight edge. */
const MAX_STRAIGHT_ANGLE = 1e-6;

const borrowTriangles = createScratchArray(Int32Array);

/** Returns three corners for each triangle. Valid until the next call. */
export function triangulateFaces(mesh: Mesh, faceNormals: Float64Array): Int32Array {
  // A face has two triangles fewer than corners, and two more for each hole.
  const triangles = borrowTriangles(3 * (mesh.corners.length + 2 * mesh.loopStarts.length));
  const concaveFaces: number[] = [];
  let count = writeFans(mesh, faceNormals, triangles, concaveFaces);
  for (let index = 0; index < concaveFaces.length; index++) {
    count = writeEars(mesh, concaveFaces[index], faceNormals, triangles, count);
  }
  return triangles.subarray(0, count);
}

/** Returns the number of corners written. Adds each face that no fan covers to `concaveFaces`. */
function writeFans(
  { positions, corners, loopStarts, faceStarts, faceCount }: Mesh,
  faceNormals: Float64Array,
  triangles: Int32Array,
  concaveFaces: number[],
): number {
  let count = 0;
  forEachIndex(faceCount, (face) => {
    if (faceNormals[face * 4 + 3] === 0) return;
    const loop = faceStarts[face];
    const start = loopStarts[loop];
    const end = loopStarts[loop + 1];
    let apex = start;
    if (faceStarts[face + 1] > loop + 1) apex = NO_APEX;
    else if (end - start > 3)
      apex = findFanApex(positions, corners, start, end, faceNormals, face * 4);
    if (apex === NO_APEX) {
      concaveFaces.push(face);
      return;
    }
    for (let corner = start, previous = end - 1; corner < end; previous = corner++) {
      if (corner === apex || previous === apex) continue;
      triangles[count++] = apex;
      triangles[count++] = previous;
      triangles[count++] = corner;
    }
  });
  return count;
}

/** A corner that sees the whole loop: any of a convex loop, or the only reflex one. */
function findFanApex(
  positions: readonly number[],
  corners: readonly number[],
  start: number,
  end: number,
  normals: Float64Array,
  offset: number,
): number {
  const { uAxis, vAxis } = findProjectionAxes(
    normals[offset],
    normals[offset + 1],
    normals[offset + 2],
  );
  let apex = start;
  let reflexCount = 0;
  let previous = end - 1;
  let u = positions[corners[previous] * 3 + uAxis];
  let v = positions[corners[previous] * 3 + vAxis];
  let incomingU = u - positions[corners[end - 2] * 3 + uAxis];
  let incomingV = v - positions[corners[end - 2] * 3 + vAxis];
  for (let corner = start; corner < end && reflexCount < 2; previous = corner++) {
    const vertex = corners[corner] * 3;
    const nextU = positions[vertex + uAxis];
    const nextV = positions[vertex + vAxis];
    const outgoingU = nextU - u;
    const outgoingV = nextV - v;
    const turn = incomingU * outgoingV - incomingV * outgoingU;
    const maxStraightTurn = (incomingU * outgoingU + incomingV * outgoingV) * -MAX_STRAIGHT_ANGLE;
    const isReflex = turn <= (maxStraightTurn < 0 ? maxStraightTurn : 0);
    if (isReflex) apex = previous;
    reflexCount += isReflex ? 1 : 0;
    u = nextU;
    v = nextV;
    incomingU = outgoingU;
    incomingV = outgoingV;
  }
  return reflexCount < 2 ? apex : NO_APEX;
}

/** Writes the face's triangles from `triangles[count]` on, and returns the new count. */
function writeEars(
  { positions, corners, loopStarts, faceStarts }: Mesh,
  face: number,
  faceNormals: Float64Array,
  triangles: Int32Array,
  count: number,
): number {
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
  const offsets = triangulatePolygon(points, holeOffsets);
  triangles.set(offsets, count);
  addToRange(triangles, count, count + offsets.length, start);
  return count + offsets.length;
}
