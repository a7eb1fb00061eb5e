import type { Bounds } from '../../mesh/meshChunk';
import type { DisplayMesh } from '../display/displayMesh';
import { includePositions, measureBounds } from '../forms/bounds';
import type { Transform } from '../forms/transform';

const BLOCK_COORDINATE_COUNT = 48 * 3;
/** Below this many coordinates over all uses, visiting every vertex is quicker than making blocks. */
const MIN_REPEATED_COORDINATE_COUNT = 1_000_000;
const MIN_USE_COUNT = 8;

interface VertexBlock {
  positions: number[];
  bounds: Bounds;
}

const blocksByMesh = new WeakMap<DisplayMesh, VertexBlock[]>();

/** Grows `bounds` to hold `mesh` exactly. A much repeated mesh skips the vertices that lie within. */
export function includeMeshBounds(
  bounds: Bounds,
  mesh: DisplayMesh,
  transform: Transform,
  useCount: number,
): void {
  if (isAxisAligned(transform)) {
    includePositions(bounds, mesh.extremes, transform);
    return;
  }
  if (
    useCount < MIN_USE_COUNT ||
    useCount * mesh.positions.length < MIN_REPEATED_COORDINATE_COUNT
  ) {
    includePositions(bounds, mesh.positions, transform);
    return;
  }
  const blocks = blocksByMesh.get(mesh) ?? createBlocks(mesh);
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

function createBlocks(mesh: DisplayMesh): VertexBlock[] {
  const blocks: VertexBlock[] = [];
  for (let offset = 0; offset < mesh.positions.length; offset += BLOCK_COORDINATE_COUNT) {
    const positions = mesh.positions.slice(offset, offset + BLOCK_COORDINATE_COUNT);
    blocks.push({ positions, bounds: measureBounds(positions) });
  }
  blocksByMesh.set(mesh, blocks);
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
