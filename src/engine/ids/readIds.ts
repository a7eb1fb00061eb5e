import { hashText } from '../model/contentHash';
import type { JobContext, StoredFile } from '../worker/jobContext';
import { assertIdsSize } from './document/idsErrors';
import { parseIds } from './document/parseIds';

interface IdsSummary {
  title: string | null;
  description: string | null;
  specificationCount: number;
  /** Equal for files with equal content, and safe in a file name. */
  contentKey: string;
}

export function readIdsBytes(
  { path, sizeBytes }: StoredFile,
  context: JobContext,
): Promise<Uint8Array> {
  assertIdsSize(sizeBytes);
  return context.readRange(path, 0, sizeBytes);
}

/** Validates an IDS file without a model. Throws `UserFacingError` when it cannot be run. */
export async function readIdsSummary(
  { idsFile }: { idsFile: StoredFile },
  context: JobContext,
): Promise<IdsSummary> {
  const bytes = await readIdsBytes(idsFile, context);
  const { title, description, specifications } = parseIds(bytes);
  const contentKey = `${bytes.length}-${hashText(new TextDecoder().decode(bytes), 0).toString(36)}`;
  return { title, description, specificationCount: specifications.length, contentKey };
}
