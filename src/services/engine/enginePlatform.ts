import type { HostMessage, WorkerMessage } from '../../engine/worker/protocol';

export interface WorkerListener<Bytes> {
  onMessage(message: WorkerMessage<Bytes>): void;
  /** The worker has stopped, and sends no further messages. */
  onCrash(error: Error): void;
}

export interface WorkerConnection<Bytes> {
  sendMessage(message: HostMessage<Bytes>): void;
  terminate(): void;
}

/** What the engine host needs from a platform. `Bytes` is the form in which it moves file data. */
export interface EnginePlatform<Bytes> {
  startWorker(listener: WorkerListener<Bytes>): WorkerConnection<Bytes>;
  readRange(path: string, offset: number, length: number): Promise<Bytes>;
  /** Offset 0 creates or truncates the file. Any other offset is the file's current end. */
  writeRange(path: string, offset: number, bytes: Bytes): Promise<void>;
  hasFreeSpace(sizeBytes: number): Promise<boolean>;
}
