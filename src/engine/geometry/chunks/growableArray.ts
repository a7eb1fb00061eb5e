type NumberArray = Float32Array | Int32Array | Uint32Array;

const INITIAL_CAPACITY = 1024;
/** Unwritten capacity costs no physical memory, while each copy does. */
const GROWTH_FACTOR = 4;

export class GrowableArray<View extends NumberArray> {
  length = 0;
  private items: View;

  constructor(private readonly ViewType: new (length: number) => View) {
    this.items = new ViewType(INITIAL_CAPACITY);
  }

  /** Returns the storage, with room for `count` items past `length`. The caller advances `length`. */
  reserveItems(count: number): View {
    if (this.length + count > this.items.length) {
      const items = new this.ViewType((this.length + count) * GROWTH_FACTOR);
      items.set(this.getView());
      this.items = items;
    }
    return this.items;
  }

  getView(): View {
    return this.items.subarray(0, this.length) as View;
  }
}
