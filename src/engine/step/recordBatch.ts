const RECORD_CAPACITY = 512;
const REFERENCE_CAPACITY = 8192;

/** The records and references that a scanner has found, as columns. Positions index its window. */
export class RecordBatch {
  recordCount = 0;
  readonly ids = new Float64Array(RECORD_CAPACITY);
  readonly classIndexes = new Uint16Array(RECORD_CAPACITY);
  /** The position of the `#`. */
  readonly starts = new Int32Array(RECORD_CAPACITY);
  /** The position of the opening parenthesis. */
  readonly parameterStarts = new Int32Array(RECORD_CAPACITY);
  /** The position after the closing parenthesis. */
  readonly ends = new Int32Array(RECORD_CAPACITY);
  referenceCount = 0;
  /** The same reference may be reported more than once. */
  readonly referencedIds = new Float64Array(REFERENCE_CAPACITY);

  isFull(): boolean {
    return this.recordCount === RECORD_CAPACITY || this.referenceCount === REFERENCE_CAPACITY;
  }

  addRecord(
    id: number,
    classIndex: number,
    start: number,
    parametersStart: number,
    end: number,
  ): void {
    const row = this.recordCount++;
    this.ids[row] = id;
    this.classIndexes[row] = classIndex;
    this.starts[row] = start;
    this.parameterStarts[row] = parametersStart;
    this.ends[row] = end;
  }
}
