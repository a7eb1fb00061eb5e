export const enum Capacity {
  Records = 1024,
  References = 32_768,
}

/** The records and references that a scanner has found, as columns. Positions index its window. */
export class RecordBatch {
  recordCount = 0;
  /** Set for ordinary records, whose ids have at most nine digits. */
  readonly ids = new Uint32Array(Capacity.Records);
  readonly classIndexes = new Uint16Array(Capacity.Records);
  /** The file offset of the `#`. */
  readonly fileOffsets = new Uint32Array(Capacity.Records);
  /** The position of the opening parenthesis. */
  readonly parameterStarts = new Int32Array(Capacity.Records);
  /** The position after the closing parenthesis. */
  readonly ends = new Int32Array(Capacity.Records);
  referenceCount = 0;
  /** Those of ordinary records. The same reference may be reported more than once. */
  readonly referencedIds = new Uint32Array(Capacity.References);
  /** The records that are not ordinary, and their references. */
  readonly irregularRecords: { row: number; id: number; hasInvalidNumber: boolean }[] = [];
  readonly irregularReferencedIds: number[] = [];

  isFull(): boolean {
    return this.recordCount === Capacity.Records || this.referenceCount === Capacity.References;
  }

  /** Completes the row at `recordCount`, whose id and class index the caller has written. */
  finishRecord(fileOffset: number, parametersStart: number, end: number): void {
    const row = this.recordCount++;
    this.fileOffsets[row] = fileOffset;
    this.parameterStarts[row] = parametersStart;
    this.ends[row] = end;
  }

  clear(): void {
    this.recordCount = this.referenceCount = 0;
    this.irregularRecords.length = this.irregularReferencedIds.length = 0;
  }
}
