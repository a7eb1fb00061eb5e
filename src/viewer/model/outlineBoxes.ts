import { Box3, Vector3 } from 'three';
import { countChunkElements, readChunkElement } from '../../engine/mesh/chunkElement';
import type { MeshChunk } from '../../engine/mesh/meshChunk';

const CELLS_PER_AXIS = 6;

/**
 * A few boxes that follow the model's form more closely than its bounds do: those of the elements
 * in each cell of a coarse grid. A skewed or an L-shaped building then fills the view.
 */
export function listOutlineBoxes(
  chunks: readonly Pick<MeshChunk, 'elements'>[],
  focusBounds: Box3,
): Box3[] {
  const cells = new Map<number, Box3>();
  const box = new Box3();
  const position = new Vector3();
  const cellSize = focusBounds.getSize(new Vector3()).addScalar(0.001).divideScalar(CELLS_PER_AXIS);

  for (const chunk of chunks) {
    for (let rowIndex = 0; rowIndex < countChunkElements(chunk); rowIndex++) {
      const { min, max } = readChunkElement(chunk, rowIndex).bounds;
      box.min.fromArray(min);
      box.max.fromArray(max);
      if (box.intersect(focusBounds).isEmpty()) continue;
      const { x, y, z } = box.getCenter(position).sub(focusBounds.min).divide(cellSize).floor();
      const cellIndex = (x * CELLS_PER_AXIS + y) * CELLS_PER_AXIS + z;
      cells.set(cellIndex, (cells.get(cellIndex) ?? new Box3()).union(box));
    }
  }
  return [...cells.values()];
}
