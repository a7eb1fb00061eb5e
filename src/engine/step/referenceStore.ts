import type { RecordBatch } from './recordBatch';

/** The entry of a record whose references must be parsed from its bytes. */
export const NO_ENTRY = 0;

/** The operating system commits only the pages that are written. */
const ESTIMATED_FILE_BYTES_PER_WORD = 24;

/**
 * Keeps the references that the scanner decodes anyway, so that reading a relationship needs no
 * second pass over its bytes. A record's entry is an index into `words`. That word holds the index of
 * the next entry, and the words between the two are the referenced ids.
 */
export class ReferenceStore {
  words: Int32Array;
  /** For each word that is an id: the attribute that holds it. */
  attributeIndexes: Uint8Array;
  private length = NO_ENTRY + 1;

  constructor(fileSizeBytes: number) {
    this.words = new Int32Array(Math.ceil(fileSizeBytes / ESTIMATED_FILE_BYTES_PER_WORD));
    this.attributeIndexes = new Uint8Array(this.words.length);
  }

  reserveBatch({ recordCount, referenceCount }: RecordBatch): void {
    const { words, attributeIndexes } = this;
    const maxLength = this.length + recordCount + referenceCount;
    if (maxLength <= words.length) return;
    this.words = new Int32Array(2 * maxLength);
    this.words.set(words);
    this.attributeIndexes = new Uint8Array(2 * maxLength);
    this.attributeIndexes.set(attributeIndexes);
  }

  /** Returns the entry. `batch` is reserved. */
  addRecord(batch: RecordBatch, row: number): number {
    const { words, attributeIndexes, length: entry } = this;
    const { referenceEnds, referencedIds, referenceAttributeIndexes } = batch;
    const referenceEnd = referenceEnds[row];
    let length = entry + 1;
    for (let index = row > 0 ? referenceEnds[row - 1] : 0; index < referenceEnd; index++) {
      words[length] = referencedIds[index];
      attributeIndexes[length++] = referenceAttributeIndexes[index];
    }
    words[entry] = this.length = length;
    return entry;
  }
}
