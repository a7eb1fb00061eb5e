import type { Mesh } from '../forms/mesh';
import { createScratchArray } from '../forms/scratchArray';

/** In `twins`: no face lies across this edge. */
export const BORDER_EDGE = -1;
const END_OF_LIST = -1;
const NO_VERTEX = -1;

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
}

const borrowNextCorners = createScratchArray(Int32Array);
const borrowCornerFaces = createScratchArray(Int32Array);
const borrowTwins = createScratchArray(Int32Array);
const borrowListHeads = createScratchArray(Int32Array);
const borrowListLinks = createScratchArray(Int32Array);

/** First points each corner of `mesh` at the entry of `replacements` for its vertex, in place. */
export function buildTopology(mesh: Mesh, replacements: Int32Array): Topology {
  const { corners } = mesh;
  const topology: Topology = {
    nextCorners: borrowNextCorners(corners.length),
    cornerFaces: borrowCornerFaces(corners.length),
    twins: borrowTwins(corners.length),
    borderCount: 0,
    windingConflicts: null,
  };
  const keptCount = linkCorners(mesh, replacements, topology);
  if (keptCount < corners.length) corners.length = keptCount;
  linkEdges(mesh, topology);
  return topology;
}

/** Sets the fields of `topology` that depend on the winding of the faces. */
export function linkEdges({ corners, vertexCount }: Mesh, topology: Topology): void {
  const heads = borrowListHeads(vertexCount * 3).fill(END_OF_LIST, 0, vertexCount * 3);
  const links = borrowListLinks(corners.length);
  topology.borderCount = corners.length - 2 * matchTwins(corners, topology, heads, links);
  topology.windingConflicts = null;
  if (topology.borderCount > 0) findWindingConflicts(corners, topology, links);
}

/** Drops each corner that repeats the one before it. Returns the number that it keeps. */
function linkCorners(
  { corners, loopStarts, faceStarts }: Mesh,
  replacements: Int32Array,
  { nextCorners, cornerFaces }: Topology,
): number {
  const loopCount = loopStarts.length - 1;
  let keptCount = 0;
  for (let loop = 1, face = 0, corner = 0; loop <= loopCount; loop++) {
    const start = keptCount;
    let previous = NO_VERTEX;
    for (const end = loopStarts[loop]; corner < end; corner++) {
      const vertex = replacements[corners[corner]];
      if (vertex === previous) continue;
      corners[keptCount] = previous = vertex;
      cornerFaces[keptCount] = face;
      nextCorners[keptCount] = keptCount + 1;
      keptCount++;
    }
    keptCount -= corners[start] === previous ? 1 : 0;
    if (keptCount > start) nextCorners[keptCount - 1] = start;
    loopStarts[loop] = keptCount;
    if (faceStarts[face + 1] === loop) face++;
  }
  return keptCount;
}

/**
 * Returns the number of pairs. The unmatched half-edges stay in linked lists. A list is chosen by
 * both ends of an edge, so that it stays short at the tip of a cone of many faces.
 */
function matchTwins(
  corners: readonly number[],
  { nextCorners, twins }: Topology,
  heads: Int32Array,
  links: Int32Array,
): number {
  const edgeCount = corners.length;
  let pairCount = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    const start = corners[edge];
    const end = corners[nextCorners[edge]];
    const twinList = end * 2 + start;
    let previous = END_OF_LIST;
    let twin = heads[twinList];
    while (twin !== END_OF_LIST && corners[twin] !== end) {
      previous = twin;
      twin = links[twin];
    }
    if (twin === END_OF_LIST) {
      const ownList = start * 2 + end;
      twins[edge] = BORDER_EDGE;
      links[edge] = heads[ownList];
      heads[ownList] = edge;
    } else {
      if (previous === END_OF_LIST) heads[twinList] = links[twin];
      else links[previous] = links[twin];
      twins[edge] = twin;
      twins[twin] = edge;
      pairCount++;
    }
  }
  return pairCount;
}

/** `links` leads from each border half-edge to the earlier ones in its list. */
function findWindingConflicts(
  corners: readonly number[],
  topology: Topology,
  links: Int32Array,
): void {
  const twins = topology.twins.subarray(0, corners.length);
  let edge = -1;
  while ((edge = twins.indexOf(BORDER_EDGE, edge + 1)) >= 0) {
    for (let other = links[edge]; other !== END_OF_LIST; other = links[other]) {
      if (corners[other] !== corners[edge]) continue;
      (topology.windingConflicts ??= new Map()).set(edge, other).set(other, edge);
    }
  }
}
