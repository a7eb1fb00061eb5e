import type { JobContext, StoredFile } from '../worker/jobContext';

/** A `JobContext` that keeps files, rows and progress in memory. */
export class MemoryJobContext implements JobContext {
  readonly progressFractions: number[] = [];
  /** The batches that `requestRows` returns, by source name. */
  readonly rowSources = new Map<string, string[]>();
  readByteCount = 0;
  private readonly chunksByPath = new Map<string, Uint8Array[]>();
  private readonly rowsByTable = new Map<string, unknown[]>();

  addFile(path: string, content: string | Uint8Array): StoredFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.chunksByPath.set(path, [bytes]);
    return { path, sizeBytes: bytes.length };
  }

  getFileBytes(path: string): Uint8Array {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`No file at path ${path}`);
    if (chunks.length > 1) chunks.splice(0, chunks.length, new Uint8Array(Buffer.concat(chunks)));
    return chunks[0];
  }

  getFileText(path: string): string {
    return new TextDecoder().decode(this.getFileBytes(path));
  }

  /** Every row sent to `tableName`, parsed. */
  getRows(tableName: string): unknown[] {
    return this.rowsByTable.get(tableName) ?? [];
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(this.getFileBytes(path).subarray(offset, offset + length));
    this.readByteCount += bytes.length;
    return bytes;
  }

  async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    this.chunksByPath.set(path, [...(this.chunksByPath.get(path) ?? []), bytes]);
  }

  async sendRows(tableName: string, rowsJson: string): Promise<void> {
    this.rowsByTable.set(tableName, this.getRows(tableName).concat(JSON.parse(rowsJson)));
  }

  async requestRows(sourceName: string): Promise<string | null> {
    return this.rowSources.get(sourceName)?.shift() ?? null;
  }

  reportProgress(fraction: number): void {
    this.progressFractions.push(fraction);
  }
}
