import { getSchema } from '../schema/getSchema';
import { IfcClass } from '../schema/ifcClass';
import { addFileProblem, type FileProblem } from './fileProblems';
import { IdLookup } from './idLookup';
import { IfcModel, type FileClass } from './ifcModel';
import { checkPlacementChains } from './placementChains';
import type { RecordBatch } from './recordBatch';
import { RecordIndex } from './recordIndex';
import { RecordStore } from './recordStore';
import { ReferenceTracker } from './referenceTracker';
import type { StepHeader } from './stepHeader';
import type { RecordSink, ScanSummary } from './stepScanner';
import { resolveUnknownClasses } from './unknownClasses';

/** Above this size, memory counts for more than time, so no byte between records is kept. */
const TIGHT_STORE_FILE_BYTES = 64 * 1024 * 1024;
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
  private readonly classes: (FileClass & { isKept: boolean })[] = [];
  private readonly index: RecordIndex;
  private readonly store: RecordStore;
  private readonly references: ReferenceTracker | null;
  private schemaIdentifier = '';

  constructor(
    fileSizeBytes: number,
    private readonly options: BuildOptions = {},
  ) {
    this.index = new RecordIndex(fileSizeBytes);
    this.store = new RecordStore(fileSizeBytes > TIGHT_STORE_FILE_BYTES ? 0 : MAX_KEPT_GAP_LENGTH);
    this.references = options.skipChecks ? null : new ReferenceTracker(fileSizeBytes);
  }

  startRecords(header: StepHeader): void {
    this.schemaIdentifier = header.schemaIdentifier;
  }

  addBatch(batch: RecordBatch, windowBytes: Uint8Array, classNames: string[]): void {
    if (classNames.length > this.classes.length) this.addClasses(classNames);
    this.index.reserveRows(batch.recordCount);
    const maxId = this.storeRecords(batch, windowBytes, this.index.count);
    this.index.addBatch(batch, maxId);
    this.references?.addBatch(batch);
  }

  releaseWindow(windowBytes: Uint8Array): void {
    this.store.finishSegment(windowBytes);
  }

  buildModel({ header, problems }: ScanSummary): IfcModel {
    const { classes, index, store } = this;
    index.trim();
    const lookup = this.buildLookup(problems);
    for (const id of this.references?.listMissingIds(lookup) ?? []) {
      addFileProblem(problems, 'missingRecords', `#${id}`);
    }
    const schema = getSchema(this.schemaIdentifier);
    const model = new IfcModel(header, schema, problems, classes, index, lookup, store);
    resolveUnknownClasses(model);
    if (!this.options.skipChecks) checkPlacementChains(model);
    return model;
  }

  /** Returns the largest id of the batch. */
  private storeRecords(batch: RecordBatch, bytes: Uint8Array, firstRow: number): number {
    const { classes, store } = this;
    const { addresses } = this.index;
    let maxId = 0;
    for (let row = 0; row < batch.recordCount; row++) {
      if (batch.ids[row] > maxId) maxId = batch.ids[row];
      const fileClass = classes[batch.classIndexes[row]];
      fileClass.count++;
      if (fileClass.isKept) {
        addresses[firstRow + row] = store.addRange(
          bytes,
          batch.parameterStarts[row],
          batch.ends[row],
        );
      }
    }
    return maxId;
  }

  private addClasses(allNames: string[]): void {
    const schema = getSchema(this.schemaIdentifier);
    const { skipGeometry, isClassRequired } = this.options;
    for (const name of allNames.slice(this.classes.length)) {
      const ifcClass = schema.findClass(name) ?? new IfcClass(name, null);
      const isGeometry = GEOMETRY_CLASS_NAMES.some((className) => ifcClass.isA(className));
      const isSkipped = skipGeometry && isGeometry && !isClassRequired?.(ifcClass);
      this.classes.push({ ifcClass, count: 0, isKept: !isSkipped });
    }
  }

  /** Of several records with one id, only the last stays in the index. */
  private buildLookup(problems: FileProblem[]): IdLookup {
    const { index } = this;
    const lookup = new IdLookup(index.ids, index.maxId);
    if (lookup.replacedIndexes.length === 0) return lookup;
    for (const row of lookup.replacedIndexes) {
      addFileProblem(problems, 'duplicateIds', `#${index.ids[row]}`);
      this.classes[index.classIndexes[row]].count--;
    }
    index.removeRows(lookup.replacedIndexes);
    return new IdLookup(index.ids, index.maxId);
  }
}
