import { vec3 } from 'gl-matrix';
import { findMinimumIndex } from '../../findMinimum';
import { chainLoops, listLoopEdges } from '../forms/loop';
import { getVertex } from '../forms/vector';

/** Gaps up to this share of a section's length are missing faces; wider ones mean a bare surface. */
const MAX_GAP_FRACTION = 0.25;

/**
 * Makes closed loops of the section through a mesh that is not watertight. A solid with cracks or
 * a missing face gets its gaps bridged, and a bare surface gets no cap.
 */
export function closeSection(positions: readonly number[], edges: number[]): number[] {
  const bridges = findBridges(positions, edges);
  if (measureLength(positions, bridges) <= measureLength(positions, edges) * MAX_GAP_FRACTION) {
    return edges.concat(bridges);
  }
  return chainLoops(edges, positions.length / 3).flatMap(listLoopEdges);
}

/** Edges from the end of each open chain to the nearest start of one. */
function findBridges(positions: readonly number[], edges: readonly number[]): number[] {
  const balances = new Map<number, number>();
  edges.forEach((vertex, offset) => {
    balances.set(vertex, (balances.get(vertex) ?? 0) + (offset % 2 === 0 ? 1 : -1));
  });
  const starts: number[] = [];
  const ends: number[] = [];
  for (const [vertex, balance] of balances) {
    for (let count = Math.abs(balance); count > 0; count--)
      (balance > 0 ? starts : ends).push(vertex);
  }
  return ends.flatMap((end) => {
    const nearestIndex = findMinimumIndex(starts.length, (index) =>
      measureLength(positions, [end, starts[index]]),
    );
    return [end, ...starts.splice(nearestIndex, 1)];
  });
}

function measureLength(positions: readonly number[], edges: readonly number[]): number {
  let length = 0;
  for (let offset = 0; offset < edges.length; offset += 2) {
    length += vec3.distance(
      getVertex(positions, edges[offset]),
      getVertex(positions, edges[offset + 1]),
    );
  }
  return length;
}
