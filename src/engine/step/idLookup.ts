import type { RecordBatch } from './recordBatch';

/** 32-bit until a file needs more. */
export type IdArray = Uint32Array | Float64Array;

/** Exporters skip few ids. The operating system commits only the pages that are written. */
const FILE_BYTES_PER_DIRECT_SLOT = 12;
/** An extract of a model keeps its ids, so the table of a small file may grow to this length. */
const MAX_GROWN_SLOT_COUNT = 1 << 21;
const GOLDEN_RATIO_HASH = 0x9e3779b1;

/** A slot holds one of these, or a row plus 1. */
const enum Slot {
  Empty = 0,
  /** Referred to, and not yet defined. */
  Missing = -1,
}

/**
 * Maps record ids to rows, and finds the ids that a file refers to and never defines. Ids index a
 * table directly while the file is read; those too large for it go into a hash table at the end.
 */
export class IdLookup {
  /** The rows of records that a later record with the same id replaces. */
  readonly replacedRows: number[] = [];
  private directSlots: Int32Array;
  /** Referenced ids that have no mark in `directSlots`. */
  private readonly uncheckedIds: number[] = [];
  private referencedSlotCount = 0;
  private ids: IdArray = new Uint32Array(0);
  private hashSlots = new Int32Array(2);

  constructor(fileSizeBytes: number) {
    this.directSlots = new Int32Array(Math.ceil(fileSizeBytes / FILE_BYTES_PER_DIRECT_SLOT));
  }

  /** Grows the table. Call it before `addRows` meets `maxId`. */
  reserveIds(maxId: number): void {
    const oldSlots = this.directSlots;
    if (maxId < oldSlots.length || oldSlots.length >= MAX_GROWN_SLOT_COUNT) return;
    this.directSlots = new Int32Array(Math.min(2 * maxId + 1, MAX_GROWN_SLOT_COUNT));
    this.directSlots.set(oldSlots);
  }

  addRows(ids: IdArray, firstRow: number, endRow: number): void {
    const { directSlots } = this;
    const slotCount = directSlots.length;
    for (let row = firstRow; row < endRow; row++) {
      const id = ids[row];
      if (id >= slotCount) continue;
      if (directSlots[id] > Slot.Empty) this.replacedRows.push(directSlots[id] - 1);
      directSlots[id] = row + 1;
    }
  }

  addReferences(batch: RecordBatch): void {
    this.markMissingIds(batch.referencedIds, batch.referenceCount);
    for (const id of batch.irregularReferencedIds) {
      if (this.findRow(id) < 0) this.uncheckedIds.push(id);
    }
  }

  /** Call once, with the id of every row. */
  finishRows(ids: IdArray, maxId: number): void {
    if (maxId < this.directSlots.length) return;
    const hashSlots = new Int32Array(2 ** Math.ceil(Math.log2(ids.length * 1.5)));
    this.ids = ids;
    this.hashSlots = hashSlots;
    for (let row = 0; row < ids.length; row++) {
      if (ids[row] < this.directSlots.length) continue;
      const slot = this.findHashSlot(ids[row]);
      if (hashSlots[slot] > Slot.Empty) this.replacedRows.push(hashSlots[slot] - 1);
      hashSlots[slot] = row + 1;
    }
  }

  /** Negative when no record has `id`. */
  findRow(id: number): number {
    const { directSlots } = this;
    return (id < directSlots.length ? directSlots[id] : this.hashSlots[this.findHashSlot(id)]) - 1;
  }

  /** In ascending order. */
  listMissingIds(): number[] {
    const slots = this.directSlots.subarray(0, this.referencedSlotCount);
    const missingIds: number[] = [];
    for (let id = slots.indexOf(Slot.Missing); id >= 0; id = slots.indexOf(Slot.Missing, id + 1)) {
      missingIds.push(id);
    }
    const unmarkedIds = this.uncheckedIds.filter((id) => this.findRow(id) < 0);
    return [...new Set(missingIds.concat(unmarkedIds))].sort((first, second) => first - second);
  }

  private markMissingIds(ids: Uint32Array, count: number): void {
    const { directSlots } = this;
    const slotCount = directSlots.length;
    let { referencedSlotCount } = this;
    for (let index = 0; index < count; index++) {
      const id = ids[index];
      if (id >= slotCount) {
        this.uncheckedIds.push(id);
        continue;
      }
      directSlots[id] = directSlots[id] || Slot.Missing;
      if (id >= referencedSlotCount) referencedSlotCount = id + 1;
    }
    this.referencedSlotCount = referencedSlotCount;
  }

  private findHashSlot(id: number): number {
    const { ids, hashSlots } = this;
    const slotMask = hashSlots.length - 1;
    const highBits = Math.imul(id / 2 ** 32, GOLDEN_RATIO_HASH);
    let slot = Math.imul(id ^ highBits, GOLDEN_RATIO_HASH) >>> Math.clz32(slotMask);
    while (hashSlots[slot] !== Slot.Empty && ids[hashSlots[slot] - 1] !== id) {
      slot = (slot + 1) & slotMask;
    }
    return slot;
  }
}
