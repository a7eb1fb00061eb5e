/** A file in the app's document directory. */
export interface StoredFile {
  /** Relative to the document directory, which iOS moves between launches. */
  path: string;
  sizeBytes: number;
}

/** All input and output of a job. An output waits for the host to store the one before it. */
export interface JobContext {
  /** The caller owns the result. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** The first call for `path` in a job creates or truncates the file. Takes ownership of `bytes`. */
  appendToFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Sends a JSON array of rows, which the host passes to SQLite without parsing it. */
  sendRows(tableName: string, rowsJson: string): Promise<void>;
  /** Requests the next JSON array of rows that SQLite built for `sourceName`; null after the last. */
  requestRows(sourceName: string): Promise<string | null>;
  /** `fraction` is between 0 and 1. */
  reportProgress(fraction: number): void;
}
