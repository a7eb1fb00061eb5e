import type { Mesh } from '../forms/mesh';
import { createScratchArray } from './scratchArray';

/** Keeps round coordinates away from the cell borders, where rounding noise would part them. */
const GRID_OFFSET = 0.437;
const EMPTY_SLOT = -1;

const borrowCells = createScratchArray(Float64Array);
const borrowHashTable = createScratchArray(Int32Array);
const borrowReplacements = createScratchArray(Int32Array);

/** Points every corner at the first vertex in its grid cell of size `tolerance`. */
export function weldVertices(mesh: Mesh, tolerance: number): void {
  const { positions } = mesh;
  const vertexCount = positions.length / 3;
  const slotMask = (1 << (33 - Math.clz32(vertexCount))) - 1;
  const table = borrowHashTable(slotMask + 1).fill(EMPTY_SLOT, 0, slotMask + 1);
  const cells = borrowCells(positions.length);
  const replacements = borrowReplacements(vertexCount);

  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const offset = vertex * 3;
    const x = (cells[offset] = Math.floor(positions[offset] / tolerance + GRID_OFFSET));
    const y = (cells[offset + 1] = Math.floor(positions[offset + 1] / tolerance + GRID_OFFSET));
    const z = (cells[offset + 2] = Math.floor(positions[offset + 2] / tolerance + GRID_OFFSET));
    const hash = Math.imul(x, 0x9e3779b1) ^ Math.imul(y, 0x85ebca6b) ^ Math.imul(z, 0xc2b2ae35);
    let slot = (hash ^ (hash >>> 15)) & slotMask;
    while (table[slot] !== EMPTY_SLOT) {
      const other = table[slot] * 3;
      if (cells[other] === x && cells[other + 1] === y && cells[other + 2] === z) break;
      slot = (slot + 1) & slotMask;
    }
    if (table[slot] === EMPTY_SLOT) table[slot] = vertex;
    replacements[vertex] = table[slot];
  }
  replaceCorners(mesh, replacements);
}

/** Drops each corner that repeats the one before it, so that no edge has zero length. */
function replaceCorners({ corners, loopStarts }: Mesh, replacements: Int32Array): void {
  let keptCount = 0;
  let corner = 0;
  for (let loop = 1; loop < loopStarts.length; loop++) {
    const start = keptCount;
    let previous = EMPTY_SLOT;
    for (const end = loopStarts[loop]; corner < end; corner++) {
      const vertex = replacements[corners[corner]];
      if (vertex !== previous) corners[keptCount++] = vertex;
      previous = vertex;
    }
    if (keptCount > start && corners[start] === previous) keptCount--;
    loopStarts[loop] = keptCount;
  }
  if (keptCount < corners.length) corners.length = keptCount;
}
