import { getEntryFileName } from '../../archive/archiveEntries';
import type { ZipEntry } from '../../archive/zipDirectory';
import type { XmlElement } from '../../xml/xmlTree';
import type { BcfAttachment, BcfReference } from '../bcfTopic';
import type { BcfArchive } from './bcfArchive';

/** Resolves the file references of one topic. Every `relativePath` starts at its directory. */
export class TopicDirectory {
  /** The viewpoint and snapshot files that the markup names and the archive lacks. */
  readonly missingPaths: string[] = [];
  private readonly referencedEntries = new Set<ZipEntry>();

  constructor(
    private readonly archive: BcfArchive,
    readonly path: string,
  ) {}

  hasFile(relativePath: string): boolean {
    return this.archive.findEntry(`${this.path}/${relativePath}`) !== null;
  }

  async readXml(relativePath: string): Promise<XmlElement | null> {
    const entry = this.referenceEntry(relativePath);
    return entry && this.archive.readXml(entry);
  }

  findAttachment(relativePath: string): BcfAttachment | null {
    const entry = this.referenceEntry(relativePath);
    return entry && this.createAttachment(entry);
  }

  resolveReference(text: string | null): BcfReference | null {
    return text === null ? null : (this.findAttachment(text) ?? text);
  }

  listUnreferencedAttachments(): BcfAttachment[] {
    return this.archive.entries
      .filter((entry) => this.containsEntry(entry) && !this.referencedEntries.has(entry))
      .map((entry) => this.createAttachment(entry));
  }

  /** Some tools write a path from the archive's root, which is the parent directory. */
  private referenceEntry(relativePath: string): ZipEntry | null {
    const entry =
      this.archive.findEntry(`${this.path}/${relativePath}`) ??
      this.archive.findEntry(`${this.path}/../${relativePath}`);
    if (entry) this.referencedEntries.add(entry);
    return entry;
  }

  private containsEntry(entry: ZipEntry): boolean {
    return entry.name.startsWith(this.path) && entry.name[this.path.length] === '/';
  }

  private createAttachment(entry: ZipEntry): BcfAttachment {
    return {
      ...this.archive.scheduleExtraction(entry),
      fileName: getEntryFileName(entry),
      isShared: !this.containsEntry(entry),
    };
  }
}
