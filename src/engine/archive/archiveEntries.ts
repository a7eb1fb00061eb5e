import { assertModelSize } from './modelSize';
import { createUnreadableModelError } from '../step/unreadableModel';
import type { UserFacingError } from '../userFacingError';

export interface ArchiveEntry {
  /** The entry's path inside the archive. */
  name: string;
  /** The uncompressed size that the archive declares. An extractor stops when it is exceeded. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export const ZIP_SIGNATURE_LENGTH = 4;

const MODEL_NAME_PATTERN = /\.(ifc|ifcxml)$/i;
const POSSIBLE_MODEL_NAME_PATTERN = /\.(xml|stp|step)$|^[^.]+$/i;

/** A zip starts with a local header (PK 3 4), or with its end record (PK 5 6) when it is empty. */
export function hasZipSignature([first, second, third, fourth]: Uint8Array): boolean {
  const isRecordType = (third === 3 && fourth === 4) || (third === 5 && fourth === 6);
  return first === 0x50 && second === 0x4b && isRecordType;
}

/** Empty for a directory. Some Windows tools separate directories with a backslash. */
export function getEntryFileName(entry: ArchiveEntry): string {
  return entry.name.replace(/^[^]*[\\/]/, '');
}

export function createDamagedArchiveError(cause?: unknown): UserFacingError {
  return Object.assign(createUnreadableModelError('The zip is damaged or cut short.'), { cause });
}

/** Chooses the entries that are models, in the archive's order, and applies the size limit. */
export function selectModelEntries<Entry extends ArchiveEntry>(entries: Entry[]): Entry[] {
  // macOS adds a "._name" entry of Finder metadata beside each file.
  const files = entries.filter((entry) => !getEntryFileName(entry).startsWith('._'));
  const findByName = (pattern: RegExp): Entry[] =>
    files.filter((entry) => pattern.test(getEntryFileName(entry)));

  let models = findByName(MODEL_NAME_PATTERN);
  // Only one guess, since a document such as a spreadsheet is a zip of many XML files.
  if (models.length === 0) models = findByName(POSSIBLE_MODEL_NAME_PATTERN).slice(0, 1);
  if (models.length === 0) throw createUnreadableModelError('The zip holds no IFC model.');
  for (const model of models) {
    if (model.isEncrypted) {
      throw createUnreadableModelError('The zip is protected by a password. Unpack it first.');
    }
    assertModelSize(model.sizeBytes);
  }
  return models;
}
