import type { ArchiveEntry } from '../engine/archive/archiveEntries';
import type { StoredFile } from '../engine/worker/jobContext';
import type { ExternalFile } from './fileExchange';

export interface FileInfo {
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/** The app's document directory. Every `path` is relative to it; writes create parent directories. */
export interface FileStorage {
  copyIn(source: ExternalFile, path: string): Promise<void>;
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Reads a whole file. For small files such as snapshots. */
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Null when no file exists at `path`. */
  getInfo(path: string): Promise<FileInfo | null>;
  /** Replaces any file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** The names of a directory's children; empty when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** The total size in bytes of all files below a directory; 0 when it is missing. */
  measureDirectory(path: string): Promise<number>;
  hasFreeSpace(sizeBytes: number): Promise<boolean>;
}

export interface ExtractOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ArchiveExtractor<Entry extends ArchiveEntry = ArchiveEntry> {
  listEntries(archive: StoredFile, signal: AbortSignal): Promise<Entry[]>;
  /** `entry` is one that `listEntries` returned for `archive`. */
  extractEntry(
    archive: StoredFile,
    entry: Entry,
    targetPath: string,
    options: ExtractOptions,
  ): Promise<void>;
}
