import { MAX_IDS_BYTES } from '../../limits';
import { UserFacingError } from '../../userFacingError';

export function createInvalidIdsError({ line }: { line: number }, reason: string): UserFacingError {
  return new UserFacingError("This file isn't a valid IDS.", `Line ${line}: ${reason}`);
}

export function assertIdsSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IDS_BYTES) return;
  throw new UserFacingError(
    'This IDS file is too large.',
    `The limit is ${MAX_IDS_BYTES / 1e6} MB.`,
  );
}
