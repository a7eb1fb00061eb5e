type NumberArray = Float32Array | Int32Array;

const INITIAL_CAPACITY = 1024;
/** Unwritten capacity costs no physical memory, while each copy does. */
const GROWTH_FACTOR = 4;

export class GrowableArray<View extends NumberArray> {
  length = 0;
  /** The storage, which `addItems` can replace. */
  items: View;

  constructor(private readonly ViewType: new (length: number) => View) {
    this.items = new ViewType(INITIAL_CAPACITY);
  }

  /** Returns the index of the first of `count` new items. */
  addItems(count: number): number {
    const start = this.length;
    this.length = start + count;
    if (this.length > this.items.length) {
      const items = new this.ViewType(this.length * GROWTH_FACTOR);
      items.set(this.items.subarray(0, start));
      this.items = items;
    }
    return start;
  }

  getView(): View {
    return this.items.subarray(0, this.length) as View;
  }
}
