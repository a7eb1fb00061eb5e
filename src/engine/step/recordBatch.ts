const RECORD_CAPACITY = 1024;
const REFERENCE_CAPACITY = 65_536;

/** The records and references that a scanner has found, as columns. Positions index its window. */
export class RecordBatch {
  /** The file offset of position 0. */
  windowOffset = 0;
  recordCount = 0;
  readonly ids = new Float64Array(RECORD_CAPACITY);
  readonly classIndexes = new Uint16Array(RECORD_CAPACITY);
  /** The file offset of the `#`. */
  readonly fileOffsets = new Uint32Array(RECORD_CAPACITY);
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

  /** Completes the row at `recordCount`, whose id and class index the caller has written. */
  finishRecord(start: number, parametersStart: number, end: number): void {
    const row = this.recordCount++;
    this.fileOffsets[row] = this.windowOffset + start;
    this.parameterStarts[row] = parametersStart;
    this.ends[row] = end;
  }
}
