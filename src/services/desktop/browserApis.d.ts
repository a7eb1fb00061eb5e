/** Browser APIs that TypeScript's DOM library does not declare. */

interface FileSystemSyncAccessHandle {
  read(buffer: Uint8Array, options: { at: number }): number;
  write(buffer: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  getSize(): number;
  close(): void;
}

interface FileSystemFileHandle {
  /** Available only in a worker. */
  createSyncAccessHandle(): Promise<FileSystemSyncAccessHandle>;
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

interface Window {
  /** The File Handling API, in Chromium browsers. */
  launchQueue?: {
    setConsumer(consumer: (launchParams: { files: FileSystemFileHandle[] }) => void): void;
  };
}
