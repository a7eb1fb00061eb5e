import type { JobContext } from '../../worker/jobContext';
import type { IfcModel } from '../ifcModel';
import type { RecordIndex } from '../recordIndex';
import {
  DIRECTORY_OFFSET,
  getBlockByteLength,
  getBlockColumns,
  type BlockEntry,
  type IndexDirectory,
} from './indexFileFormat';

function encodeBlock(index: RecordIndex, firstRow: number, recordCount: number): Uint8Array {
  const endRow = firstRow + recordCount;
  const bytesPerId = index.ids.BYTES_PER_ELEMENT;
  const buffer = new ArrayBuffer(getBlockByteLength(recordCount, bytesPerId));
  const { ids, fileOffsets, classIndexes } = getBlockColumns(buffer, recordCount, bytesPerId);
  ids.set(index.ids.subarray(firstRow, endRow));
  classIndexes.set(index.classIndexes.subarray(firstRow, endRow));
  fileOffsets.set(index.fileOffsets.subarray(firstRow, endRow));
  fileOffsets[recordCount] = index.getEndOffset(endRow - 1);
  return new Uint8Array(buffer);
}

function encodeDirectory(directory: IndexDirectory): Uint8Array {
  const jsonBytes = new TextEncoder().encode(JSON.stringify(directory));
  const bytes = new Uint8Array(DIRECTORY_OFFSET + jsonBytes.length);
  new Uint32Array(bytes.buffer, 0, 1)[0] = jsonBytes.length;
  bytes.set(jsonBytes, DIRECTORY_OFFSET);
  return bytes;
}

/** Saves what `IndexFile` needs to find any record of `model` without loading the model again. */
export async function writeRecordIndex(
  model: IfcModel,
  indexPath: string,
  context: JobContext,
): Promise<void> {
  const bytesPerId = model.index.ids.BYTES_PER_ELEMENT;
  const { firstRows, minIds, maxIds, classCounts } = model.blocks;
  let endOffset = 0;
  const blocks = firstRows.map((firstRow, block): BlockEntry => {
    const recordCount = (firstRows.at(block + 1) ?? model.recordCount) - firstRow;
    const byteOffset = endOffset;
    endOffset += getBlockByteLength(recordCount, bytesPerId);
    return {
      byteOffset,
      recordCount,
      minId: minIds[block],
      maxId: maxIds[block],
      classCounts: [...classCounts[block].subarray(0, model.classes.length)],
    };
  });
  const classes = model.classes.map(({ ifcClass }) => ({
    name: ifcClass.name,
    supertypeName: ifcClass.supertype?.name ?? '',
    attributeCount: ifcClass.attributeNames.length,
  }));
  const { schemaIdentifier } = model.header;
  await context.appendToFile(
    indexPath,
    encodeDirectory({ schemaIdentifier, classes, bytesPerId, blocks }),
  );
  for (const [blockIndex, { recordCount }] of blocks.entries()) {
    await context.appendToFile(
      indexPath,
      encodeBlock(model.index, firstRows[blockIndex], recordCount),
    );
  }
}
