import type { Mesh } from '../forms/mesh';
import { createScratchArray } from './scratchArray';

/** In `twins`: no face lies across this edge. */
export const BORDER_EDGE = -1;
const END_OF_LIST = -1;

/**
 * Half-edge adjacency of a welded mesh. Half-edge `n` runs from corner `n` to the next corner.
 * The arrays are borrowed, and valid until the next call of `buildTopology`.
 */
export interface Topology {
  nextCorners: Int32Array;
  cornerFaces: Int32Array;
  /** The half-edge that runs the opposite way along the same edge. */
  twins: Int32Array;
  borderCount: number;
  /** Pairs of border half-edges that run the same way along one edge; null when there are none. */
  windingConflicts: Map<number, number> | null;
  /** Four values a face: its unit normal (zero if it has no area), and its area. */
  faceNormals: Float64Array;
}

const borrowNextCorners = createScratchArray(Int32Array);
const borrowCornerFaces = createScratchArray(Int32Array);
const borrowTwins = createScratchArray(Int32Array);
const borrowFaceNormals = createScratchArray(Float64Array);
const borrowListHeads = createScratchArray(Int32Array);
const borrowListLinks = createScratchArray(Int32Array);

export function buildTopology(mesh: Mesh, pointTolerance: number): Topology {
  const cornerCount = mesh.corners.length;
  const { faceCount } = mesh;
  const topology: Topology = {
    nextCorners: borrowNextCorners(cornerCount),
    cornerFaces: borrowCornerFaces(cornerCount),
    twins: borrowTwins(cornerCount),
    borderCount: 0,
    windingConflicts: null,
    faceNormals: borrowFaceNormals(faceCount * 4),
  };
  const minArea = pointTolerance * pointTolerance;
  for (let face = 0; face < faceCount; face++) describeFace(mesh, face, topology, minArea);
  const links = matchTwins(mesh, topology);
  if (topology.borderCount > 0) findWindingConflicts(mesh, topology, links);
  return topology;
}

/** Links the face's corners, and computes its normal by Newell's method. */
function describeFace(mesh: Mesh, face: number, topology: Topology, minArea: number): void {
  const { positions, corners, loopStarts, faceStarts } = mesh;
  const { nextCorners, cornerFaces, faceNormals } = topology;
  const origin = corners[loopStarts[faceStarts[face]]] * 3;
  const doubleOriginX = 2 * positions[origin];
  const doubleOriginY = 2 * positions[origin + 1];
  const doubleOriginZ = 2 * positions[origin + 2];
  let x = 0;
  let y = 0;
  let z = 0;
  for (let loop = faceStarts[face]; loop < faceStarts[face + 1]; loop++) {
    const end = loopStarts[loop + 1];
    for (let next = loopStarts[loop], corner = end - 1; next < end; corner = next++) {
      nextCorners[corner] = next;
      cornerFaces[corner] = face;
      const a = corners[corner] * 3;
      const b = corners[next] * 3;
      const ax = positions[a];
      const ay = positions[a + 1];
      const az = positions[a + 2];
      const bx = positions[b];
      const by = positions[b + 1];
      const bz = positions[b + 2];
      x += (ay - by) * (az + bz - doubleOriginZ);
      y += (az - bz) * (ax + bx - doubleOriginX);
      z += (ax - bx) * (ay + by - doubleOriginY);
    }
  }
  const length = Math.sqrt(x * x + y * y + z * z);
  const scale = length > minArea ? 1 / length : 0;
  faceNormals[face * 4] = x * scale;
  faceNormals[face * 4 + 1] = y * scale;
  faceNormals[face * 4 + 2] = z * scale;
  faceNormals[face * 4 + 3] = length > minArea ? length / 2 : 0;
}

/**
 * Keeps the unmatched half-edges in linked lists, and returns their links. A list is chosen by both
 * ends of an edge, so that it stays short at the tip of a cone of many faces.
 */
function matchTwins({ corners, vertexCount }: Mesh, topology: Topology): Int32Array {
  const { nextCorners, twins } = topology;
  const heads = borrowListHeads(vertexCount * 3).fill(END_OF_LIST, 0, vertexCount * 3);
  const links = borrowListLinks(corners.length);
  for (let edge = 0; edge < corners.length; edge++) {
    const start = corners[edge];
    const end = corners[nextCorners[edge]];
    const ownList = start * 2 + end;
    const twinList = end * 2 + start;
    let previous = END_OF_LIST;
    let twin = heads[twinList];
    while (twin !== END_OF_LIST && corners[twin] !== end) {
      previous = twin;
      twin = links[twin];
    }
    if (twin === END_OF_LIST) {
      twins[edge] = BORDER_EDGE;
      links[edge] = heads[ownList];
      heads[ownList] = edge;
      topology.borderCount++;
    } else {
      if (previous === END_OF_LIST) heads[twinList] = links[twin];
      else links[previous] = links[twin];
      twins[edge] = twin;
      twins[twin] = edge;
      topology.borderCount--;
    }
  }
  return links;
}

/** `links` leads from each border half-edge to the earlier ones in its list. */
function findWindingConflicts({ corners }: Mesh, topology: Topology, links: Int32Array): void {
  const { twins } = topology;
  for (let edge = 0; edge < corners.length; edge++) {
    if (twins[edge] !== BORDER_EDGE) continue;
    for (let other = links[edge]; other !== END_OF_LIST; other = links[other]) {
      if (corners[other] !== corners[edge]) continue;
      (topology.windingConflicts ??= new Map()).set(edge, other).set(other, edge);
    }
  }
}
