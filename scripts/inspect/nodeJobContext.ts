import {
  appendFileSync,
  closeSync,
  mkdtempSync,
  openSync,
  read,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { JobContext } from '../../src/engine/worker/jobContext';

interface RowHandlers {
  onRows?: (tableName: string, rowsJson: string) => Promise<void> | void;
  requestRows?: (sourceName: string) => Promise<string | null>;
}

const readInto = promisify(read);

let outputDirectory: string | null = null;
let outputFileCount = 0;

function createOutputPath(): string {
  if (!outputDirectory) {
    const directory = mkdtempSync(join(tmpdir(), 'lintel-inspect-'));
    process.once('exit', () => rmSync(directory, { recursive: true }));
    outputDirectory = directory;
  }
  return join(outputDirectory, String(outputFileCount++));
}

/** Hosts engine jobs in Node. The files that they write are temporary, and deleted on exit. */
export class NodeJobContext implements JobContext {
  private readonly outputPaths = new Map<string, string>();

  constructor(private readonly handlers: RowHandlers = {}) {}

  /** Reads all of a file on disk, or of one that a job wrote. */
  readFile(path: string): Uint8Array {
    return new Uint8Array(readFileSync(this.resolvePath(path)));
  }

  /** Another thread reads while the job runs, as the app's host does. */
  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    const descriptor = openSync(this.resolvePath(path), 'r');
    try {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await readInto(descriptor, bytes, 0, length, offset);
      return bytes.subarray(0, bytesRead);
    } finally {
      closeSync(descriptor);
    }
  }

  async appendToFile(path: string, bytes: Uint8Array): Promise<void> {
    if (!this.outputPaths.has(path)) this.outputPaths.set(path, createOutputPath());
    appendFileSync(this.resolvePath(path), bytes);
  }

  async sendRows(tableName: string, rowsJson: string): Promise<void> {
    await this.handlers.onRows?.(tableName, rowsJson);
  }

  async requestRows(sourceName: string): Promise<string | null> {
    return (await this.handlers.requestRows?.(sourceName)) ?? null;
  }

  reportProgress(): void {
    // The command prints only results.
  }

  private resolvePath(path: string): string {
    return this.outputPaths.get(path) ?? path;
  }
}
