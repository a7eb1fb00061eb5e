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

const RECORDS_PER_BLOCK = 32_768;

function describeBlock(model: IfcModel, firstRow: number, byteOffset: number): BlockEntry {
  const { ids, classIndexes, count } = model.index;
  const endRow = Math.min(firstRow + RECORDS_PER_BLOCK, count);
  const classCounts = new Int32Array(model.classes.length);
  let minId = ids[firstRow];
  let maxId = minId;
  for (let row = firstRow; row < endRow; row++) {
    classCounts[classIndexes[row]]++;
    if (ids[row] < minId) minId = ids[row];
    if (ids[row] > maxId) maxId = ids[row];
  }
  return {
    byteOffset,
    recordCount: endRow - firstRow,
    minId,
    maxId,
    classCounts: Array.from(classCounts),
  };
}

function encodeBlock(index: RecordIndex, firstRow: number, recordCount: number): Uint8Array {
  const bytesPerId = index.ids.BYTES_PER_ELEMENT;
  const buffer = new ArrayBuffer(getBlockByteLength(recordCount, bytesPerId));
  const { ids, fileOffsets, classIndexes } = getBlockColumns(buffer, recordCount, bytesPerId);
  const endRow = firstRow + recordCount;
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
  const blockByteLength = getBlockByteLength(RECORDS_PER_BLOCK, bytesPerId);
  const blocks = Array.from(
    { length: Math.ceil(model.recordCount / RECORDS_PER_BLOCK) },
    (_, blockIndex) =>
      describeBlock(model, blockIndex * RECORDS_PER_BLOCK, blockIndex * blockByteLength),
  );
  const classes = model.classes.map(({ ifcClass }) => ({
    name: ifcClass.name,
    supertypeName: ifcClass.supertype?.name ?? '',
  }));
  const { schemaIdentifier } = model.header;
  await context.appendToFile(
    indexPath,
    encodeDirectory({ schemaIdentifier, classes, bytesPerId, blocks }),
  );
  for (const [blockIndex, { recordCount }] of blocks.entries()) {
    await context.appendToFile(
      indexPath,
      encodeBlock(model.index, blockIndex * RECORDS_PER_BLOCK, recordCount),
    );
  }
}
