export const enum Capacity {
  Records = 1024,
  References = 32_768,
}

/** The records and references that a scanner has found, as columns. Positions index its window. */
export class RecordBatch {
  recordCount = 0;
  /** Set for ordinary records, whose ids have at most nine digits. */
  readonly ids = new Uint32Array(Capacity.Records);
  readonly nameStarts = new Int32Array(Capacity.Records);
  readonly nameHashes = new Int32Array(Capacity.Records);
  readonly classIndexes = new Uint16Array(Capacity.Records);
  /** The file offset of the `#`. */
  readonly fileOffsets = new Uint32Array(Capacity.Records);
  /** The position of the opening parenthesis. */
  readonly parameterStarts = new Int32Array(Capacity.Records);
  /** The `hashGuid` of the first attribute, or 0 when the scanner did not hash it. */
  readonly guidHashes = new Int32Array(Capacity.Records);
  /** The position after the closing parenthesis. */
  readonly ends = new Int32Array(Capacity.Records);
  referenceCount = 0;
  /** Those of ordinary records. */
  readonly referencedIds = new Uint32Array(Capacity.References);
  readonly referenceAttributeIndexes = new Uint8ClampedArray(Capacity.References);
  /** By row: the index after its last reference. */
  readonly referenceEnds = new Int32Array(Capacity.Records);
  /** The records that are not ordinary, and their references. */
  readonly irregularRecords: { row: number; id: number; hasInvalidNumber: boolean }[] = [];
  readonly irregularReferencedIds: number[] = [];

  /** Half of the capacity for references stays free for the next record. */
  isFull(): boolean {
    return this.recordCount === Capacity.Records || this.referenceCount > Capacity.References / 2;
  }

  /** Completes the row at `recordCount`, whose id and class index the caller has written. */
  finishRecord(fileOffset: number, parametersStart: number, end: number): void {
    const row = this.recordCount++;
    this.fileOffsets[row] = fileOffset;
    this.parameterStarts[row] = parametersStart;
    this.guidHashes[row] = 0;
    this.ends[row] = end;
    this.referenceEnds[row] = this.referenceCount;
  }

  clear(): void {
    this.recordCount = this.referenceCount = 0;
    this.irregularRecords.length = this.irregularReferencedIds.length = 0;
  }
}
