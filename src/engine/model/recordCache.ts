import type { IfcModel } from '../step/ifcModel';

/** A value for each record. For millions of records it is faster and smaller than a Map by id. */
export class RecordCache<Value> {
  /** By row: the index in `values`, where 0 means that the record has not been read. */
  private readonly valueIndexes: Int32Array;
  private readonly values: Value[];

  constructor(
    private readonly model: IfcModel,
    private readonly missingValue: Value,
    private readonly readValue: (id: number) => Value,
  ) {
    this.valueIndexes = new Int32Array(model.recordCount);
    this.values = [missingValue];
  }

  getValue(id: number): Value {
    const row = this.model.findRowInMemory(id);
    if (row < 0) return this.missingValue;
    if (this.valueIndexes[row] === 0) {
      this.valueIndexes[row] = this.values.push(this.readValue(id)) - 1;
    }
    return this.values[this.valueIndexes[row]];
  }
}
