import type { IfcModel } from '../step/ifcModel';

/** A map by record id. For millions of records it is faster and smaller than a Map. */
export class RecordMap<Value> {
  /** By row: the index in `values`, where 0 means no value. */
  private readonly valueIndexes: Int32Array;
  private readonly values: (Value | undefined)[] = [undefined];

  constructor(private readonly model: IfcModel) {
    this.valueIndexes = new Int32Array(model.recordCount);
  }

  get(id: number): Value | undefined {
    const row = this.model.findRowInMemory(id);
    return row < 0 ? undefined : this.values[this.valueIndexes[row]];
  }

  /** `id` must be that of a record in memory. */
  set(id: number, value: Value): void {
    this.valueIndexes[this.model.findRowInMemory(id)] = this.values.push(value) - 1;
  }
}
