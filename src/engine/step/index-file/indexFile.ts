import { getSchema } from '../../schema/getSchema';
import { IfcClass } from '../../schema/ifcClass';
import type { IfcSchema } from '../../schema/ifcSchema';
import type { JobContext } from '../../worker/jobContext';
import type { RecordLocation } from '../fetchRecords';
import {
  DIRECTORY_OFFSET,
  getBlockByteLength,
  getBlockColumns,
  type BlockColumns,
  type BlockEntry,
  type IndexDirectory,
} from './indexFileFormat';

/** Locates records in a cached index, with range reads only. */
export class IndexFile {
  readonly schema: IfcSchema;
  private readonly classes: IfcClass[];
  private lastBlock: { entry: BlockEntry; columns: BlockColumns } | null = null;

  private constructor(
    private readonly path: string,
    private readonly context: JobContext,
    private readonly directory: IndexDirectory,
    private readonly blocksOffset: number,
  ) {
    const schema = getSchema(directory.schemaIdentifier);
    this.schema = schema;
    this.classes = directory.classes.map(
      ({ name, supertypeName, attributeCount }) =>
        schema.findClassVariant(name, attributeCount) ??
        new IfcClass(name, schema.findClass(supertypeName)),
    );
  }

  static async open(path: string, context: JobContext): Promise<IndexFile> {
    const lengthBytes = new Uint8Array(await context.readRange(path, 0, DIRECTORY_OFFSET));
    const [directoryLength] = new Uint32Array(lengthBytes.buffer);
    const directoryBytes = await context.readRange(path, DIRECTORY_OFFSET, directoryLength);
    const directory: IndexDirectory = JSON.parse(new TextDecoder().decode(directoryBytes));
    return new IndexFile(path, context, directory, DIRECTORY_OFFSET + directoryLength);
  }

  /** In file order, without the ids that the file lacks. */
  async locateIds(ids: number[]): Promise<RecordLocation[]> {
    const idSet = new Set(ids);
    const locations: RecordLocation[] = [];
    for (const block of this.directory.blocks) {
      if (![...idSet].some((id) => id >= block.minId && id <= block.maxId)) continue;
      const columns = await this.readBlock(block);
      for (let row = 0; row < block.recordCount; row++) {
        if (idSet.delete(columns.ids[row])) locations.push(this.getLocation(columns, row));
      }
    }
    return locations;
  }

  /** Locates up to `limit` records of exactly `className`, after the first `offset`, in file order. */
  async locateClassPage(
    className: string,
    offset: number,
    limit: number,
  ): Promise<RecordLocation[]> {
    const classIndex = this.classes.findIndex(({ name }) => name === className);
    const locations: RecordLocation[] = [];
    let skipCount = offset;
    for (const block of this.directory.blocks) {
      if (classIndex < 0 || locations.length >= limit) break;
      if (skipCount >= block.classCounts[classIndex]) {
        skipCount -= block.classCounts[classIndex];
        continue;
      }
      const columns = await this.readBlock(block);
      for (let row = 0; row < block.recordCount && locations.length < limit; row++) {
        if (columns.classIndexes[row] !== classIndex) continue;
        if (skipCount > 0) skipCount--;
        else locations.push(this.getLocation(columns, row));
      }
    }
    return locations;
  }

  private getLocation(
    { ids, classIndexes, fileOffsets }: BlockColumns,
    row: number,
  ): RecordLocation {
    return {
      id: ids[row],
      ifcClass: this.classes[classIndexes[row]],
      startOffset: fileOffsets[row],
      endOffset: fileOffsets[row + 1],
    };
  }

  private async readBlock(entry: BlockEntry): Promise<BlockColumns> {
    if (this.lastBlock?.entry === entry) return this.lastBlock.columns;
    const { bytesPerId } = this.directory;
    const length = getBlockByteLength(entry.recordCount, bytesPerId);
    const bytes = await this.context.readRange(
      this.path,
      this.blocksOffset + entry.byteOffset,
      length,
    );
    // Copied, because typed arrays need an aligned buffer.
    const columns = getBlockColumns(new Uint8Array(bytes).buffer, entry.recordCount, bytesPerId);
    this.lastBlock = { entry, columns };
    return columns;
  }
}
