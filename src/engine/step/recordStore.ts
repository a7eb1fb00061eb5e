export const enum Page {
  Bits = 16,
  Length = 1 << Bits,
  PositionMask = Length - 1,
}

/** The address of a record that is not in memory. */
export const NO_ADDRESS = 0;

/**
 * The bytes of the records that stay in memory, in one segment for each scanned window, so no
 * allocation is as large as the file. A 32-bit address names a page and a position in it. A page is
 * a view that runs on to the end of its segment, so a record never has to be joined.
 */
export class RecordStore {
  readonly pages: Uint8Array[] = [new Uint8Array(0)];
  /** The same pages, for reading a word at a time. */
  readonly pageViews: DataView[] = [new DataView(new ArrayBuffer(0))];
  /** Bytes already moved to the front of the window, which become the next segment. */
  private compactedLength = 0;
  private runStart = 0;
  private runEnd = 0;
  /** The unused end of the latest allocation. */
  private freeBytes: Uint8Array = new Uint8Array(0);
  private spareBytes: Uint8Array = new Uint8Array(0);

  constructor(
    /** Ranges up to this far apart are copied as one run: faster, but the gap is kept too. */
    private readonly maxGapLength: number,
    /** Segments share allocations of at least this length. */
    private readonly minAllocationLength = 0,
  ) {}

  /** Keeps `windowBytes[start..end)`, and returns the address that `start` will have. */
  addRange(windowBytes: Uint8Array, start: number, end: number): number {
    if (start - this.runEnd > this.maxGapLength) {
      this.compactRun(windowBytes);
      this.runStart = start;
    }
    this.runEnd = end;
    return this.pages.length * Page.Length + this.compactedLength + (start - this.runStart);
  }

  /** Copies the ranges added since the last call out of the window. */
  finishSegment(windowBytes: Uint8Array): void {
    this.compactRun(windowBytes);
    const segment = this.allocateSegment(this.compactedLength);
    segment.set(windowBytes.subarray(0, segment.length));
    for (let start = 0; start < segment.length; start += Page.Length) {
      this.pages.push(segment.subarray(start));
      this.pageViews.push(new DataView(segment.buffer, segment.byteOffset + start));
    }
    this.compactedLength = this.runStart = this.runEnd = 0;
  }

  /** Takes ownership of `bytes` for later segments. Writing to new memory costs a page fault for each 4 KB. */
  recycleBytes(bytes: Uint8Array): void {
    this.spareBytes = bytes;
  }

  getPage(address: number): Uint8Array {
    return this.pages[address >>> Page.Bits];
  }

  private allocateSegment(length: number): Uint8Array {
    if (length > this.freeBytes.length) {
      const allocationLength = Math.max(length, this.minAllocationLength);
      const canRecycle = this.spareBytes.length >= allocationLength;
      this.freeBytes = canRecycle ? this.spareBytes : new Uint8Array(allocationLength);
      this.spareBytes = new Uint8Array(0);
    }
    const segment = this.freeBytes.subarray(0, length);
    this.freeBytes = this.freeBytes.subarray(length);
    return segment;
  }

  private compactRun(windowBytes: Uint8Array): void {
    windowBytes.copyWithin(this.compactedLength, this.runStart, this.runEnd);
    this.compactedLength += this.runEnd - this.runStart;
  }
}
