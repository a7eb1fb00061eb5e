import { MAX_BCF_BYTES } from '../limits';
import { UserFacingError } from '../userFacingError';

export function createUnreadableBcfError(cause: string | null): UserFacingError {
  return new UserFacingError("This file isn't a readable BCF file.", cause);
}

export function assertBcfSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BCF_BYTES) return;
  throw new UserFacingError(
    'This BCF file is too large.',
    `The limit is ${MAX_BCF_BYTES / 1e6} MB, unpacked. Ask for a file with fewer notes.`,
  );
}
