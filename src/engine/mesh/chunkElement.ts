import type { Bounds, MeshChunk } from './meshChunk';

/** A span of one of a chunk's index arrays. */
export interface IndexRange {
  start: number;
  count: number;
}

/** The part of an element that lies in one chunk. An element can have parts in several chunks. */
export interface ChunkElement {
  /** The STEP record number. */
  id: number;
  shapeIndex: number;
  /** World bounds of this part. */
  bounds: Bounds;
  isClosed: boolean;
  opaque: IndexRange;
  transparent: IndexRange;
  edges: IndexRange;
}

const ROW_LENGTH = 15;

export function appendChunkElement(rows: number[], element: ChunkElement): void {
  const { bounds, opaque, transparent, edges } = element;
  const { min, max } = bounds;
  rows.push(element.id, element.shapeIndex, element.isClosed ? 1 : 0);
  rows.push(min[0], min[1], min[2], max[0], max[1], max[2]);
  rows.push(opaque.start, opaque.count, transparent.start, transparent.count);
  rows.push(edges.start, edges.count);
}

export function countChunkElements(chunk: Pick<MeshChunk, 'elements'>): number {
  return chunk.elements.length / ROW_LENGTH;
}

/** In an instanced chunk, `rowIndex` is also the instance's index. */
export function readChunkElement(
  { elements }: Pick<MeshChunk, 'elements'>,
  rowIndex: number,
): ChunkElement {
  const row = rowIndex * ROW_LENGTH;
  return {
    id: elements[row],
    shapeIndex: elements[row + 1],
    isClosed: elements[row + 2] === 1,
    bounds: {
      min: [elements[row + 3], elements[row + 4], elements[row + 5]],
      max: [elements[row + 6], elements[row + 7], elements[row + 8]],
    },
    opaque: { start: elements[row + 9], count: elements[row + 10] },
    transparent: { start: elements[row + 11], count: elements[row + 12] },
    edges: { start: elements[row + 13], count: elements[row + 14] },
  };
}
