/** Null bytes after the content, so that scanning loops and lookahead need no bounds check. */
const PADDING_LENGTH = 8;

/** The part of a stream that has arrived and is not yet consumed, in one reused buffer. */
export class ByteWindow {
  bytes = new Uint8Array(PADDING_LENGTH);
  length = 0;
  /** The file offset of `bytes[0]`. */
  fileOffset = 0;

  append(chunk: Uint8Array): void {
    const newLength = this.length + chunk.length;
    if (newLength + PADDING_LENGTH > this.bytes.length) {
      const grownBytes = new Uint8Array(Math.ceil(newLength * 1.25) + PADDING_LENGTH);
      grownBytes.set(this.bytes.subarray(0, this.length));
      this.bytes = grownBytes;
    }
    this.bytes.set(chunk, this.length);
    this.setLength(newLength);
  }

  consume(byteCount: number): void {
    this.bytes.copyWithin(0, byteCount, this.length);
    this.fileOffset += byteCount;
    this.setLength(this.length - byteCount);
  }

  private setLength(length: number): void {
    this.length = length;
    this.bytes.fill(0, length, length + PADDING_LENGTH);
  }
}
