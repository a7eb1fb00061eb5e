/** Keeps the first of each group of equal items, with no key string for any of them. */
export class InternTable<Item> {
  private readonly itemsByHash = new Map<number, Item>();

  constructor(private readonly areEqual: (first: Item, second: Item) => boolean) {}

  get size(): number {
    return this.itemsByHash.size;
  }

  /** Returns an earlier item that equals `item`, or else stores it. `hash` is a 32-bit integer. */
  internItem(item: Item, hash: number): Item {
    // Linear probing: of two items with one hash, the later is stored under the next free number.
    for (let key = hash; ; key++) {
      const storedItem = this.itemsByHash.get(key);
      if (storedItem === undefined) {
        this.itemsByHash.set(key, item);
        return item;
      }
      if (this.areEqual(storedItem, item)) return storedItem;
    }
  }
}
