import type { Mesh } from '../forms/mesh';
import { createScratchArray } from './scratchArray';

/** Keeps round coordinates away from the cell borders, where rounding noise would part them. */
const GRID_OFFSET = 0.437;
const EMPTY_SLOT = -1;

const borrowCells = createScratchArray(Float64Array);
const borrowHashTable = createScratchArray(Int32Array);
const borrowReplacements = createScratchArray(Int32Array);

/** Points every corner at the first vertex in its grid cell of size `tolerance`. */
export function weldVertices({ positions, corners }: Mesh, tolerance: number): void {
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
  for (let corner = 0; corner < corners.length; corner++) {
    corners[corner] = replacements[corners[corner]];
  }
}
