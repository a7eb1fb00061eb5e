import { Box3, Vector3 } from 'three';
import { countChunkElements, readChunkElement } from '../../engine/mesh/chunkElement';
import type { MeshChunk } from '../../engine/mesh/meshChunk';
import { getDiagonal } from '../bounds';

export interface ModelOutline {
  /** A few boxes that follow the model's form, so that a skewed or L-shaped one fills the view. */
  boxes: Box3[];
  /** The largest element of a model whose elements are all specks in a view of the whole. */
  closeUp: Box3 | null;
}

const CELLS_PER_AXIS = 6;
/** An element under this share of the model's size covers a pixel or two. */
const SPECK_SHARE = 1 / 200;

/** Merges the bounds of the elements in each cell of a coarse grid over `focusBounds`. */
export function buildModelOutline(
  chunks: readonly Pick<MeshChunk, 'elements'>[],
  focusBounds: Box3,
): ModelOutline {
  const cells = new Map<number, Box3>();
  const box = new Box3();
  const position = new Vector3();
  const cellSize = focusBounds.getSize(new Vector3()).addScalar(0.001).divideScalar(CELLS_PER_AXIS);
  let largest = { size: 0, box: focusBounds };
  let totalSize = 0;

  for (const chunk of chunks) {
    for (let rowIndex = 0; rowIndex < countChunkElements(chunk); rowIndex++) {
      const { min, max } = readChunkElement(chunk, rowIndex).bounds;
      box.min.fromArray(min);
      box.max.fromArray(max);
      if (box.intersect(focusBounds).isEmpty()) continue;
      const { x, y, z } = box.getCenter(position).sub(focusBounds.min).divide(cellSize).floor();
      const cellIndex = (x * CELLS_PER_AXIS + y) * CELLS_PER_AXIS + z;
      cells.set(cellIndex, (cells.get(cellIndex) ?? new Box3()).union(box));

      const size = getDiagonal(box);
      totalSize += size;
      if (size > largest.size) largest = { size, box: box.clone() };
    }
  }

  const modelSize = getDiagonal(focusBounds);
  const isSparse = largest.size < modelSize * SPECK_SHARE && totalSize < modelSize;
  return { boxes: [...cells.values()], closeUp: isSparse ? largest.box : null };
}
