import { HASH_MULTIPLIER } from '../../step/textCache';
import { createScratchArray } from '../forms/scratchArray';

/** Keeps round coordinates away from the cell borders, where rounding noise would part them. */
const GRID_OFFSET = 0.437;

const EMPTY_SLOT = -1;

const borrowCells = createScratchArray(Int32Array);
const borrowHashTable = createScratchArray(Int32Array);
const borrowReplacements = createScratchArray(Int32Array);

/** Cells are numbered modulo 2³², so two vertices with one cell number can be kilometres apart. */
function areFarApart(
  positions: readonly number[],
  first: number,
  second: number,
  tolerance: number,
): boolean {
  for (let axis = 0; axis < 3; axis++) {
    if (Math.abs(positions[first * 3 + axis] - positions[second * 3 + axis]) > 2 * tolerance)
      return true;
  }
  return false;
}

/** For each vertex, the first vertex in its grid cell of size `tolerance`. Valid until the next call. */
export function weldVertices(positions: readonly number[], tolerance: number): Int32Array {
  const vertexCount = positions.length / 3;
  const hashShift = Math.clz32(vertexCount) - 1;
  const slotMask = (1 << (32 - hashShift)) - 1;
  const table = borrowHashTable(slotMask + 1).fill(EMPTY_SLOT, 0, slotMask + 1);
  const cells = borrowCells(positions.length);
  const replacements = borrowReplacements(vertexCount);
  const { imul } = Math;

  for (let vertex = 0, offset = 0; vertex < vertexCount; vertex++) {
    const x = (cells[offset] = (positions[offset++] / tolerance + GRID_OFFSET) | 0);
    const y = (cells[offset] = (positions[offset++] / tolerance + GRID_OFFSET) | 0);
    const z = (cells[offset] = (positions[offset++] / tolerance + GRID_OFFSET) | 0);
    const hash = imul(imul(imul(x, HASH_MULTIPLIER) + y, HASH_MULTIPLIER) + z, HASH_MULTIPLIER);
    let slot = hash >>> hashShift;
    let match: number;
    do {
      match = table[slot];
      if (match === EMPTY_SLOT) match = table[slot] = vertex;
      slot = (slot + 1) & slotMask;
    } while (
      (cells[match * 3] ^ x) | (cells[match * 3 + 1] ^ y) | (cells[match * 3 + 2] ^ z) ||
      (match !== vertex && areFarApart(positions, match, vertex, tolerance))
    );
    replacements[vertex] = match;
  }
  return replacements;
}
