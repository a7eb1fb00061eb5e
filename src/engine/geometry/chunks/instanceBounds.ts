import { createDoubleArray } from '../../doubleArray';
import type { Bounds } from '../../mesh/meshChunk';
import type { DisplayMesh } from '../display/displayMesh';
import { createEmptyBounds, includePositions, measureBounds } from '../forms/bounds';
import type { Transform } from '../forms/transform';
import type { DrawnPart } from './chunkGeometry';

const BLOCK_COORDINATE_COUNT = 48 * 3;
/** Below this many coordinates over all uses, visiting every vertex is quicker than making blocks. */
const MIN_REPEATED_COORDINATE_COUNT = 1_000_000;
const MIN_USE_COUNT = 8;

interface VertexBlock {
  positions: number[];
  bounds: Bounds;
}

/** The vertices that a mesh draws, each once. */
interface PointSet {
  positions: number[];
  /** The lowest and the highest corner of the bounds, in the layout of `positions`. */
  extremes: number[] | null;
  blocks: VertexBlock[] | null;
}

const pointSetsByMesh = new WeakMap<DisplayMesh, PointSet>();

/** The exact world bounds of one of the `useCount` instances of a shape. */
export function measureInstanceBounds(parts: readonly DrawnPart[], useCount: number): Bounds {
  const bounds = createEmptyBounds();
  for (let index = 0; index < parts.length; index++) {
    const { mesh, transform } = parts[index];
    const points = pointSetsByMesh.get(mesh) ?? createPointSet(mesh);
    const { positions } = points;
    if (isAxisAligned(transform)) {
      includePositions(bounds, (points.extremes ??= listExtremes(positions)), transform);
    } else if (
      useCount < MIN_USE_COUNT ||
      useCount * positions.length < MIN_REPEATED_COORDINATE_COUNT
    ) {
      includePositions(bounds, positions, transform);
    } else {
      includeBlocks(bounds, (points.blocks ??= createBlocks(positions)), transform);
    }
  }
  return bounds;
}

function createPointSet(mesh: DisplayMesh): PointSet {
  const positions = createDoubleArray();
  new Set(mesh.sourceVertices).forEach((vertex) => {
    const offset = vertex * 3;
    positions.push(mesh.positions[offset], mesh.positions[offset + 1], mesh.positions[offset + 2]);
  });
  const points = { positions, extremes: null, blocks: null };
  pointSetsByMesh.set(mesh, points);
  return points;
}

function listExtremes(positions: readonly number[]): number[] {
  const { min, max } = measureBounds(positions);
  return min.concat(max);
}

/** Skips the blocks that already lie within `bounds`. */
function includeBlocks(bounds: Bounds, blocks: VertexBlock[], transform: Transform): void {
  for (let index = 0; index < blocks.length; index++) {
    const block = blocks[index];
    if (containsBox(bounds, block.bounds, transform)) continue;
    includePositions(bounds, block.positions, transform);
    // Outermost blocks drift to the front, where they let the next use skip more.
    blocks[index] = blocks[index >> 1];
    blocks[index >> 1] = block;
  }
}

/** True when each world coordinate follows one local axis, so that bounds map to bounds. */
function isAxisAligned(m: Transform): boolean {
  for (let row = 0; row < 3; row++) {
    const x = m[row];
    const y = m[row + 4];
    const z = m[row + 8];
    if (x * y !== 0 || y * z !== 0 || z * x !== 0) return false;
  }
  return true;
}

function createBlocks(allPositions: readonly number[]): VertexBlock[] {
  const blocks: VertexBlock[] = [];
  for (let offset = 0; offset < allPositions.length; offset += BLOCK_COORDINATE_COUNT) {
    const positions = allPositions.slice(offset, offset + BLOCK_COORDINATE_COUNT);
    blocks.push({ positions, bounds: measureBounds(positions) });
  }
  return blocks;
}

function containsBox(bounds: Bounds, { min, max }: Bounds, transform: Transform): boolean {
  for (let row = 0; row < 3; row++) {
    let low = transform[12 + row];
    let high = low;
    for (let column = 0; column < 3; column++) {
      const factor = transform[column * 4 + row];
      low += factor * (factor > 0 ? min[column] : max[column]);
      high += factor * (factor > 0 ? max[column] : min[column]);
    }
    if (low < bounds.min[row] || high > bounds.max[row]) return false;
  }
  return true;
}
