import { STORAGE_TEXT } from '../constants/text/storageText';
import { UserFacingError } from '../engine/userFacingError';
import type { FileStorage } from './fileStorage';

type FreeSpaceSource = Pick<FileStorage, 'hasFreeSpace'>;

const STORAGE_FULL_PATTERN = /QuotaExceededError|ENOSPC|no space left|disk is full/i;
const MIN_FREE_BYTES = 16 * 1024 * 1024;

export class StorageFullError extends UserFacingError {
  constructor() {
    super(STORAGE_TEXT.storageFull, STORAGE_TEXT.storageFullAdvice);
  }
}

export async function assertFreeSpace(files: FreeSpaceSource, sizeBytes: number): Promise<void> {
  if (!(await files.hasFreeSpace(sizeBytes))) throw new StorageFullError();
}

/**
 * Returns a `StorageFullError` if a full disk explains `error`, and otherwise `error` itself. The
 * free space is checked too, because iOS localises its messages and SQLite on the web omits them.
 */
export async function classifyWriteError(
  files: FreeSpaceSource,
  error: unknown,
  requiredBytes = 0,
): Promise<unknown> {
  if (error instanceof UserFacingError) return error;
  const isFull =
    STORAGE_FULL_PATTERN.test(String(error)) ||
    !(await files.hasFreeSpace(requiredBytes + MIN_FREE_BYTES));
  return isFull ? new StorageFullError() : error;
}
