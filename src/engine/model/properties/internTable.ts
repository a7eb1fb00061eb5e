import { HASH_MULTIPLIER } from '../../step/textCache';

const INITIAL_SLOT_COUNT = 1 << 12;

/** Keeps the first of each group of equal items, in an open-addressing table with no key strings. */
export class InternTable<Item> {
  private readonly items: Item[] = [];
  /** By slot: the index in `items` plus 1, or 0 for an empty slot. */
  private itemNumbers = new Int32Array(INITIAL_SLOT_COUNT);
  private hashes = new Int32Array(INITIAL_SLOT_COUNT);

  constructor(private readonly areEqual: (first: Item, second: Item) => boolean) {}

  get size(): number {
    return this.items.length;
  }

  /** Items are numbered from 1, in the order in which they were stored. */
  getItem(itemNumber: number): Item {
    return this.items[itemNumber - 1];
  }

  /** Returns an earlier item that equals `item`, or else stores it. `hash` is a 32-bit integer. */
  internItem(item: Item, hash: number): Item {
    const { items, itemNumbers, hashes } = this;
    let slot = this.getFirstSlot(hash);
    for (; itemNumbers[slot] !== 0; slot = (slot + 1) % hashes.length) {
      const storedItem = items[itemNumbers[slot] - 1];
      if (hashes[slot] === hash && this.areEqual(storedItem, item)) return storedItem;
    }
    itemNumbers[slot] = items.push(item);
    hashes[slot] = hash;
    if (items.length * 2 > hashes.length) this.growTable();
    return item;
  }

  private getFirstSlot(hash: number): number {
    return Math.imul(hash, HASH_MULTIPLIER) >>> Math.clz32(this.hashes.length - 1);
  }

  private growTable(): void {
    const { itemNumbers, hashes } = this;
    this.itemNumbers = new Int32Array(hashes.length * 2);
    this.hashes = new Int32Array(hashes.length * 2);
    itemNumbers.forEach((itemNumber, oldSlot) => {
      if (itemNumber === 0) return;
      let slot = this.getFirstSlot(hashes[oldSlot]);
      while (this.itemNumbers[slot] !== 0) slot = (slot + 1) % this.hashes.length;
      this.itemNumbers[slot] = itemNumber;
      this.hashes[slot] = hashes[oldSlot];
    });
  }
}
