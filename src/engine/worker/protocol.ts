/**
 * The messages between the engine worker and its host. `Bytes` is a `Uint8Array` in the worker and
 * on the desktop, and base64 text on the React Native thread. Bulk data is always in `payload`.
 */

export interface SerializedError {
  kind: 'userFacing' | 'outOfMemory' | 'internal';
  message: string;
  detail: string | null;
}

/** A range of a file that a job has just written. */
export interface FileAppend {
  path: string;
  offset: number;
  length: number;
}

export type WorkerRequest<Bytes> =
  | { type: 'read'; path: string; offset: number; length: number }
  /** Offset 0 creates or truncates the file. Any other offset is the file's current end. */
  | {
      type: 'write';
      path: string;
      offset: number;
      payload: Bytes;
      /** Set on the last of the writes into which one append is split. */
      completedAppend: FileAppend | null;
    }
  | { type: 'sendRows'; tableName: string; payload: string }
  | { type: 'requestRows'; sourceName: string };

export type HostReply<Bytes> =
  { type: 'bytes'; payload: Bytes } | { type: 'rows'; payload: string } | { type: 'empty' };

export type WorkerMessage<Bytes> =
  | (WorkerRequest<Bytes> & { requestId: number })
  | { type: 'progress'; fraction: number }
  | { type: 'done'; result: unknown }
  | { type: 'failed'; error: SerializedError };

export type HostMessage<Bytes> =
  (HostReply<Bytes> & { requestId: number }) | { type: 'start'; name: string; input: unknown };

/** The buffers that `postMessage` can move instead of copying. */
export function getTransferables(
  message: HostMessage<Uint8Array> | WorkerMessage<Uint8Array>,
): ArrayBuffer[] {
  const hasBytes = message.type === 'bytes' || message.type === 'write';
  return hasBytes ? [message.payload.buffer as ArrayBuffer] : [];
}
