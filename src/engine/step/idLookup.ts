/** 32-bit until a file needs more. */
export type IdArray = Uint32Array | Float64Array;

/** Ids index the table directly while that takes at most this many slots for each record. */
const MAX_DIRECT_SLOTS_PER_RECORD = 6;
const MIN_DIRECT_SLOT_LIMIT = 1 << 20;
const GOLDEN_RATIO_HASH = 0x9e3779b1;

/** Maps record ids to record indexes: a direct table for dense ids, and a hash table otherwise. */
export class IdLookup {
  /** The indexes of records that a later record with the same id replaces. */
  readonly replacedIndexes: number[] = [];
  /** A record index, or -1 for an empty slot. */
  private readonly slots: Int32Array;
  private readonly isDirect: boolean;
  private readonly hashShift: number;

  constructor(
    private readonly ids: IdArray,
    maxId: number,
  ) {
    this.isDirect =
      maxId < Math.max(ids.length * MAX_DIRECT_SLOTS_PER_RECORD, MIN_DIRECT_SLOT_LIMIT);
    this.hashShift = Math.clz32(Math.ceil(ids.length * 1.5));
    this.slots = new Int32Array(this.isDirect ? maxId + 1 : 2 ** (32 - this.hashShift)).fill(-1);
    this.insertIds();
  }

  /** Returns -1 when no record has `id`. */
  findIndex(id: number): number {
    const slot = this.isDirect ? id : this.findHashSlot(id);
    return slot >= 0 && slot < this.slots.length ? this.slots[slot] : -1;
  }

  private insertIds(): void {
    const { ids, slots, isDirect } = this;
    for (let index = 0; index < ids.length; index++) {
      const slot = isDirect ? ids[index] : this.findHashSlot(ids[index]);
      if (slots[slot] >= 0) this.replacedIndexes.push(slots[slot]);
      slots[slot] = index;
    }
  }

  private findHashSlot(id: number): number {
    const { ids, slots } = this;
    const highBits = Math.imul(id / 2 ** 32, GOLDEN_RATIO_HASH);
    let slot = Math.imul(id ^ highBits, GOLDEN_RATIO_HASH) >>> this.hashShift;
    while (slots[slot] >= 0 && ids[slots[slot]] !== id) slot = (slot + 1) & (slots.length - 1);
    return slot;
  }
}
