/** GPU buffers count as the app's own memory, and a phone ends an app that takes too much. */
export class GeometryBudget {
  private usedBytes = 0;

  constructor(private readonly limitBytes: number) {}

  /** Throws a RangeError past the limit, as a failed allocation does. */
  reserveBytes(byteCount: number): void {
    if (this.usedBytes + byteCount > this.limitBytes) {
      throw new RangeError(
        `Cannot reserve ${byteCount} bytes: ${this.usedBytes} of ${this.limitBytes} are in use.`,
      );
    }
    this.usedBytes += byteCount;
  }

  releaseBytes(byteCount: number): void {
    this.usedBytes -= byteCount;
  }
}

/** One budget covers every view. */
export const sharedGeometryBudget = new GeometryBudget(768 * 1024 * 1024);
