import { BLOCK_SIZE } from '../list-index/listIndexSchema';

/** The members of a set that have one class, in natural name order. */
export interface EntityGroup {
  /** With `…StandardCase` and `…ElementedCase` folded into their supertype. */
  className: string;
  entityCount: number;
  startBlock: number;
  /** One for each block from `startBlock`. */
  masks: Uint32Array;
}

/** The primary key of a row of `list_entries`, within one model. */
export interface ListPosition {
  block: number;
  bit: number;
}

const BLOCK_BITS = Array.from({ length: BLOCK_SIZE }, (_, index) => 2 ** index);

/** The population count of a 32-bit integer, by adding ever wider fields in parallel. */
export function countBits(mask: number): number {
  const pairCounts = mask - ((mask >>> 1) & 0x55555555);
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  const byteCounts = (nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f;
  return Math.imul(byteCounts, 0x01010101) >>> 24;
}

function listBits(mask: number): number[] {
  return BLOCK_BITS.filter((bit) => (mask & bit) !== 0);
}

export function countEntities(groups: readonly EntityGroup[]): number {
  return groups.reduce((total, { entityCount }) => total + entityCount, 0);
}

export function hasPosition(groups: readonly EntityGroup[], { block, bit }: ListPosition): boolean {
  return groups.some(({ startBlock, masks }) => ((masks[block - startBlock] ?? 0) & bit) !== 0);
}

/** The members of the concatenated `groups` from `startIndex` up to, but not including, `endIndex`. */
export function listPositions(
  groups: readonly EntityGroup[],
  startIndex: number,
  endIndex: number,
): ListPosition[] {
  const positions: ListPosition[] = [];
  let memberIndex = 0;
  for (const { startBlock, masks } of groups) {
    for (let maskIndex = 0; maskIndex < masks.length && memberIndex < endIndex; maskIndex++) {
      const mask = masks[maskIndex];
      const bitCount = countBits(mask);
      if (bitCount > 0 && memberIndex + bitCount > startIndex) {
        const firstBitIndex = Math.max(startIndex - memberIndex, 0);
        const bits = listBits(mask).slice(firstBitIndex, endIndex - memberIndex);
        positions.push(...bits.map((bit) => ({ block: startBlock + maskIndex, bit })));
      }
      memberIndex += bitCount;
    }
  }
  return positions;
}
