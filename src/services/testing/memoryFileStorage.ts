import type { ExternalFile } from '../fileExchange';
import type { FileStorage } from '../fileStorage';

export class MemoryFileStorage implements FileStorage {
  capacityBytes = Number.MAX_SAFE_INTEGER;
  private readonly externalContents = new Map<string, Uint8Array>();
  private writeCount = 0;

  constructor(
    private readonly filesByPath = new Map<string, { bytes: Uint8Array; modifiedAt: number }>(),
  ) {}

  clone() {
    return new MemoryFileStorage(new Map(this.filesByPath));
  }

  addExternalFile(name: string, content: string | Uint8Array): ExternalFile {
    const uri = `external:${this.externalContents.size}`;
    const bytes = Buffer.from(content);
    this.externalContents.set(uri, bytes);
    return { name, uri, sizeBytes: bytes.length };
  }

  /** The files at or below `path`, or all files. */
  listPaths(path?: string) {
    const isIncluded = (other: string) => !path || `${other}/`.startsWith(`${path}/`);
    return [...this.filesByPath.keys()].filter(isIncluded).sort();
  }

  async writeRange(path: string, offset: number, bytes: Uint8Array) {
    if (!(await this.hasFreeSpace(bytes.length))) throw new Error('ENOSPC');
    const content = Buffer.concat(offset === 0 ? [bytes] : [this.getBytes(path), bytes]);
    this.filesByPath.set(path, { bytes: new Uint8Array(content), modifiedAt: ++this.writeCount });
  }

  async copyIn({ uri }: ExternalFile, path: string) {
    const bytes = this.externalContents.get(uri);
    if (!bytes) throw new Error(`No external file at ${uri}`);
    await this.writeRange(path, 0, bytes);
  }

  async readRange(path: string, offset: number, length: number) {
    return this.getBytes(path).slice(offset, offset + length);
  }

  async readBase64(path: string) {
    return Buffer.from(this.getBytes(path)).toString('base64');
  }

  writeBase64(path: string, base64: string) {
    return this.writeRange(path, 0, Buffer.from(base64, 'base64'));
  }

  async getInfo(path: string) {
    const file = this.filesByPath.get(path);
    return file ? { sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt } : null;
  }

  async moveFile(sourcePath: string, targetPath: string) {
    const bytes = this.getBytes(sourcePath);
    this.filesByPath.delete(sourcePath);
    await this.writeRange(targetPath, 0, bytes);
  }

  async removePath(path: string) {
    this.listPaths(path).forEach((filePath) => this.filesByPath.delete(filePath));
  }

  async listDirectory(path: string) {
    const names = this.listPaths(path).map((other) => other.slice(path.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  async measureDirectory(path: string) {
    return this.listPaths(path).reduce((sum, other) => sum + this.getBytes(other).length, 0);
  }

  async hasFreeSpace(sizeBytes: number) {
    return sizeBytes <= this.capacityBytes - (await this.measureDirectory(''));
  }

  getBytes(path: string) {
    const file = this.filesByPath.get(path);
    if (!file) throw new Error(`No file at ${path}`);
    return file.bytes;
  }
}
