import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { CACHES_DIRECTORY, DOCUMENT_DIRECTORY, providedPathsByUri } from './device';

class Entry {
  readonly nodePath: string;
  readonly name: string;

  constructor(base: string | Entry, ...segments: string[]) {
    const baseUri = typeof base === 'string' ? base : base.uri;
    const basePath = baseUri.startsWith('file:') ? fileURLToPath(baseUri) : baseUri;
    this.nodePath = providedPathsByUri.get(baseUri) ?? path.join(basePath, ...segments);
    this.name = path.basename(path.join(basePath, ...segments));
  }

  get uri() {
    return pathToFileURL(this.nodePath).href;
  }

  get exists() {
    return fs.existsSync(this.nodePath);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    fs.rmSync(this.nodePath, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.nodePath).size;
  }

  async copy(directory: Directory) {
    fs.copyFileSync(this.nodePath, path.join(directory.nodePath, path.basename(this.nodePath)));
  }

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.nodePath));
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  get size(): number {
    return this.list().reduce((sum, child) => sum + child.size, 0);
  }

  create() {
    fs.mkdirSync(this.nodePath, { recursive: true });
  }

  list() {
    return fs
      .readdirSync(this.nodePath, { withFileTypes: true })
      .map((child) =>
        child.isFile() ? new File(this, child.name) : new Directory(this, child.name),
      );
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory(pathToFileURL(DOCUMENT_DIRECTORY).href),
  cache: new Directory(pathToFileURL(CACHES_DIRECTORY).href),
  availableDiskSpace: 2 ** 34,
};
