import { MAX_MODEL_BYTES } from '../limits';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../step/unreadableModel';

export function assertModelSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MODEL_BYTES) throw createUnreadableModelError(UNREADABLE_CAUSES.tooLarge);
}
