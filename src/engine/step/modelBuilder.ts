import { getSchema } from '../schema/getSchema';
import { IfcClass } from '../schema/ifcClass';
import { resolveAlignmentClass } from './alignmentClass';
import { BlockStatistics } from './blockStatistics';
import { MAX_CLASS_COUNT } from './classNameTable';
import { invalidateDecimalCommas } from './decimalCommas';
import { ReferenceStore } from './referenceStore';
import { addFileProblem, type FileProblem } from './fileProblems';
import { IdLookup } from './idLookup';
import { IfcModel, type FileClass } from './ifcModel';
import { checkPlacementChains } from './placementChains';
import { Capacity, type RecordBatch } from './recordBatch';
import { MAX_ORDINARY_LENGTH, RecordIndex } from './recordIndex';
import { RecordStore } from './recordStore';
import type { StepHeader } from './stepHeader';
import type { RecordSink, ScanSummary } from './stepScanner';
import { resolveUnknownClasses } from './unknownClasses';

/** Above this size, memory counts for more than time, so only the records' own bytes are kept. */
const TIGHT_STORE_FILE_BYTES = 64 * 1024 * 1024;
/** Small segments between the freed chunks of the file would fragment the allocator's heap. */
const TIGHT_STORE_ALLOCATION_LENGTH = 32 * 1024 * 1024;
const MAX_KEPT_GAP_LENGTH = 256;
const GEOMETRY_CLASS_NAMES = [
  'IfcRepresentationItem',
  'IfcRepresentation',
  'IfcRepresentationMap',
  'IfcProductDefinitionShape',
  'IfcProfileDef',
  'IfcConnectionGeometry',
  'IfcPresentationItem',
  'IfcPresentationLayerAssignment',
];

/** What stays in memory of a class's records. */
const enum StorageMode {
  Skipped,
  Bytes,
  BytesAndReferences,
}

export interface BuildOptions {
  /**
   * Leaves shapes, profiles and their presentation out of memory. They are still indexed, counted and
   * checked for problems, but `getRecord` returns null for them.
   */
  skipGeometry?: boolean;
  /** Keeps a class that `skipGeometry` would leave out. */
  isClassRequired?: (ifcClass: IfcClass) => boolean;
  /** For a model that has been opened before: does not look for missing records or cycles again. */
  skipChecks?: boolean;
}

/** Collects the records that a `StepScanner` finds into an `IfcModel`. */
export class ModelBuilder implements RecordSink {
  private readonly classes: IfcClass[] = [];
  /** By class index. */
  private readonly storageModes = new Uint8Array(MAX_CLASS_COUNT);
  private readonly dataStorageMode: StorageMode;
  private readonly decimalCommaIds: number[] = [];
  private readonly index: RecordIndex;
  readonly store: RecordStore;
  private readonly references: ReferenceStore;
  private idLookup: IdLookup;
  private blocks = new BlockStatistics();
  private schemaIdentifier = '';

  constructor(
    fileSizeBytes: number,
    private readonly options: BuildOptions = {},
  ) {
    this.index = new RecordIndex(fileSizeBytes);
    const isTight = fileSizeBytes > TIGHT_STORE_FILE_BYTES;
    this.dataStorageMode = isTight ? StorageMode.Bytes : StorageMode.BytesAndReferences;
    this.store = isTight
      ? new RecordStore(0, TIGHT_STORE_ALLOCATION_LENGTH)
      : new RecordStore(MAX_KEPT_GAP_LENGTH);
    this.references = new ReferenceStore(isTight ? 0 : fileSizeBytes);
    this.idLookup = new IdLookup(fileSizeBytes);
  }

  startRecords(header: StepHeader): void {
    this.schemaIdentifier = header.schemaIdentifier;
  }

  addBatch(batch: RecordBatch, windowBytes: Uint8Array, classNames: string[]): void {
    if (classNames.length > this.classes.length) this.addClasses(classNames);
    const firstRow = this.index.count;
    this.checkDecimalCommas(batch, windowBytes);
    this.index.reserveRows(batch.recordCount);
    this.references.reserveBatch(batch);
    this.storeRecords(batch, windowBytes, firstRow);
    this.index.addBatch(batch);
    if (batch.recordCount > 0) this.addLookupRows(firstRow, this.index.count);
    if (!this.options.skipChecks) this.idLookup.addReferences(batch);
  }

  releaseWindow(windowBytes: Uint8Array): void {
    this.store.finishSegment(windowBytes);
  }

  buildModel({ header, problems }: ScanSummary): IfcModel {
    for (const id of this.decimalCommaIds) addFileProblem(problems, 'invalidNumbers', `#${id}`);
    this.finishIdLookup();
    for (const id of this.idLookup.listMissingIds()) {
      addFileProblem(problems, 'missingRecords', `#${id}`);
    }
    if (this.idLookup.replacedRows.length > 0) this.removeReplacedRows(problems);
    const { index, store, references, idLookup, blocks } = this;
    index.trimIds();
    const classes = this.finishClasses();
    const schema = getSchema(this.schemaIdentifier);
    const model = new IfcModel(
      header,
      schema,
      problems,
      classes,
      index,
      store,
      references,
      idLookup,
      blocks,
    );
    resolveAlignmentClass(model);
    resolveUnknownClasses(model);
    if (!this.options.skipChecks) checkPlacementChains(model);
    return model;
  }

  private storeRecords(batch: RecordBatch, bytes: Uint8Array, firstRow: number): void {
    const { storageModes, store, index, references } = this;
    const { addresses, ordinaryLengths, referenceEntries, storedRows, storedGuidHashes } = index;
    const { recordCount, classIndexes, parameterStarts, guidHashes, ends } = batch;
    for (let row = 0; row < recordCount; row++) {
      const storageMode = storageModes[classIndexes[row]];
      if (storageMode === StorageMode.Skipped) continue;
      const start = parameterStarts[row];
      const length = ends[row] - start;
      storedGuidHashes[index.storedCount] = guidHashes[row];
      storedRows[index.storedCount++] = firstRow + row;
      addresses[firstRow + row] = store.addRange(bytes, start, start + length);
      ordinaryLengths[firstRow + row] = length <= MAX_ORDINARY_LENGTH ? length : 0;
      if (storageMode === StorageMode.BytesAndReferences) {
        referenceEntries[firstRow + row] = references.addRecord(batch, row);
      }
    }
  }

  private addClasses(allNames: string[]): void {
    const schema = getSchema(this.schemaIdentifier);
    const { skipGeometry, isClassRequired } = this.options;
    for (const name of allNames.slice(this.classes.length)) {
      const ifcClass = schema.findClass(name) ?? new IfcClass(name, null);
      const isGeometry = GEOMETRY_CLASS_NAMES.some((className) => ifcClass.isA(className));
      const isSkipped = skipGeometry && isGeometry && !isClassRequired?.(ifcClass);
      const geometryMode = isSkipped ? StorageMode.Skipped : StorageMode.Bytes;
      this.storageModes[this.classes.length] = isGeometry ? geometryMode : this.dataStorageMode;
      this.classes.push(ifcClass);
    }
  }

  private checkDecimalCommas(batch: RecordBatch, bytes: Uint8Array): void {
    for (const { row, id, hasInvalidNumber } of batch.irregularRecords) {
      const { attributeNames } = this.classes[batch.classIndexes[row]];
      // An unknown class has no attribute names.
      const maxValueCount = attributeNames.length || Infinity;
      const hasComma = invalidateDecimalCommas(bytes, batch.parameterStarts[row], maxValueCount);
      // The scanner has counted a record with another invalid number.
      if (hasComma && !hasInvalidNumber) this.decimalCommaIds.push(id);
    }
  }

  private addLookupRows(firstRow: number, endRow: number): void {
    this.blocks.addRows(this.index, firstRow, endRow);
    this.idLookup.reserveIds(this.blocks.maxIds.at(-1) ?? 0);
    this.idLookup.addRows(this.index.ids, firstRow, endRow);
  }

  private finishIdLookup(): void {
    const { ids, count } = this.index;
    this.idLookup.finishRows(ids.subarray(0, count), Math.max(...this.blocks.maxIds));
  }

  private finishClasses(): FileClass[] {
    const counts = this.classes.map((_, classIndex) => this.blocks.countClass(classIndex));
    const rowGroups = this.index.groupStoredRows(
      counts.map((count, index) => (this.storageModes[index] === StorageMode.Skipped ? 0 : count)),
    );
    return this.classes.map((ifcClass, index) => ({
      ifcClass,
      count: counts[index],
      rows: rowGroups[index],
    }));
  }

  /** Of several records with one id, only the last stays in the index. */
  private removeReplacedRows(problems: FileProblem[]): void {
    const { index } = this;
    const { replacedRows } = this.idLookup;
    for (const row of replacedRows) addFileProblem(problems, 'duplicateIds', `#${index.ids[row]}`);
    index.removeRows(replacedRows);
    this.idLookup = new IdLookup(index.fileSizeBytes);
    this.blocks = new BlockStatistics();
    for (let firstRow = 0; firstRow < index.count; firstRow += Capacity.Records) {
      this.addLookupRows(firstRow, Math.min(firstRow + Capacity.Records, index.count));
    }
    this.finishIdLookup();
  }
}
