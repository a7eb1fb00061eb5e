import { getEntryFileName } from '../../archive/archiveEntries';
import { readZipEntryBlocks } from '../../archive/extractZipEntry';
import { readZipDirectory, type ZipEntry } from '../../archive/zipDirectory';
import { UserFacingError } from '../../userFacingError';
import type { JobContext, StoredFile } from '../../worker/jobContext';
import { XmlSyntaxError } from '../../xml/xmlSyntaxError';
import { parseXmlTree, type XmlElement } from '../../xml/xmlTree';
import { assertBcfSize, createUnreadableBcfError } from '../bcfErrors';

/** A directory has an empty file name. The others are metadata of the macOS Finder. */
const IGNORED_FILE_NAME_PATTERN = /^(|\._.*|\.DS_Store)$/;

/** Resolves `.` and `..`, and accepts the backslashes that some Windows tools write. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split(/[\\/]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** The files of a BCF zip, by case-insensitive path. */
export class BcfArchive {
  private readonly entriesByPath: Map<string, ZipEntry>;
  private readonly scheduledPaths = new Map<ZipEntry, string>();

  private constructor(
    readonly entries: ZipEntry[],
    private readonly file: StoredFile,
    private readonly attachmentPathPrefix: string,
    private readonly context: JobContext,
  ) {
    this.entriesByPath = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  }

  static async open(
    file: StoredFile,
    attachmentPathPrefix: string,
    context: JobContext,
  ): Promise<BcfArchive> {
    const allEntries = await readZipDirectory(file, context).catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) throw error;
      throw createUnreadableBcfError('It is not a zip, or it is cut short.');
    });
    // Extraction stops at an entry's declared size, so the declared total is an upper bound.
    assertBcfSize(allEntries.reduce((total, entry) => total + entry.sizeBytes, 0));
    if (allEntries.some((entry) => entry.isEncrypted)) {
      throw createUnreadableBcfError('It is protected by a password.');
    }
    const entries = allEntries
      .filter((entry) => !IGNORED_FILE_NAME_PATTERN.test(getEntryFileName(entry)))
      .map((entry) => ({ ...entry, name: normalizePath(entry.name) }));
    return new BcfArchive(entries, file, attachmentPathPrefix, context);
  }

  findEntry(path: string): ZipEntry | null {
    return this.entriesByPath.get(normalizePath(path).toLowerCase()) ?? null;
  }

  async readXml(entry: ZipEntry): Promise<XmlElement> {
    const bytes = new Uint8Array(entry.sizeBytes);
    let offset = 0;
    for await (const block of this.readBlocks(entry)) {
      bytes.set(block, offset);
      offset += block.length;
    }
    try {
      return parseXmlTree(bytes);
    } catch (error) {
      if (!(error instanceof XmlSyntaxError)) throw error;
      throw createUnreadableBcfError(`${entry.name}, line ${error.line}: ${error.reason}`);
    }
  }

  /** Returns the file that `extractScheduledEntries` will write for `entry`. */
  scheduleExtraction(entry: ZipEntry): StoredFile {
    const path =
      this.scheduledPaths.get(entry) ?? `${this.attachmentPathPrefix}-${this.scheduledPaths.size}`;
    this.scheduledPaths.set(entry, path);
    return { path, sizeBytes: entry.sizeBytes };
  }

  async extractScheduledEntries(onProgress: (fraction: number) => void): Promise<void> {
    for (const [index, [entry, path]] of [...this.scheduledPaths].entries()) {
      for await (const block of this.readBlocks(entry))
        await this.context.appendToFile(path, block);
      onProgress((index + 1) / this.scheduledPaths.size);
    }
  }

  private async *readBlocks(entry: ZipEntry): AsyncGenerator<Uint8Array> {
    try {
      yield* readZipEntryBlocks(this.file, entry, this.context);
    } catch (error) {
      throw error instanceof UserFacingError ? createUnreadableBcfError(error.detail) : error;
    }
  }
}
