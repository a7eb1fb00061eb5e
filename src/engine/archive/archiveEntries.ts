export interface ArchiveEntry {
  /** The entry's path inside the archive. */
  name: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}
