import type { IfcClass } from '../schema/ifcClass';
import type { IfcSchema, SchemaName } from '../schema/ifcSchema';
import { getSchemaName } from '../schema/schemaName';
import type { BlockStatistics } from './blockStatistics';
import { Char } from './characterCodes';
import type { ReferenceStore } from './referenceStore';
import type { RecordLocation } from './fetchRecords';
import type { FileProblem } from './fileProblems';
import { IdenticalRecords } from './identicalRecords';
import type { IdLookup } from './idLookup';
import { IfcRecord } from './ifcRecord';
import type { RecordIndex } from './recordIndex';
import { NO_ADDRESS, Page, type RecordStore } from './recordStore';
import type { StepHeader } from './stepHeader';
import { parseNumber } from './stepNumber';
import { skipTrivia } from './stepTokens';

/** A class that occurs in a file. */
export interface FileClass {
  ifcClass: IfcClass;
  /** Records of exactly this class. */
  count: number;
  /** Their rows in the index, or none when `skipGeometry` left them out of memory. */
  rows: Int32Array;
}

/** The rows of `classes` that are in memory, in file order. */
export function mergeRows(classes: FileClass[]): Int32Array {
  if (classes.length === 1) return classes[0].rows;
  const allRows = new Int32Array(classes.reduce((total, { rows }) => total + rows.length, 0));
  let rowCount = 0;
  for (const { rows } of classes) {
    allRows.set(rows, rowCount);
    rowCount += rows.length;
  }
  return allRows.sort();
}

/** An indexed STEP file whose records decode on demand. */
export class IfcModel {
  readonly recordCount: number;
  readonly schemaName: SchemaName;
  private readonly identicalRecords: IdenticalRecords;

  constructor(
    readonly header: StepHeader,
    readonly schema: IfcSchema,
    readonly problems: FileProblem[],
    /** By class index. */
    readonly classes: FileClass[],
    readonly index: RecordIndex,
    readonly store: RecordStore,
    readonly references: ReferenceStore,
    private readonly idLookup: IdLookup,
    readonly blocks: BlockStatistics,
  ) {
    this.recordCount = classes.reduce((total, { count }) => total + count, 0);
    this.schemaName = getSchemaName(header.schemaIdentifier);
    this.identicalRecords = new IdenticalRecords(index, store, index.storedCount);
  }

  /** Returns null for a missing record, and for one that `skipGeometry` left out of memory. */
  getRecord(id: number): IfcRecord | null {
    const row = this.findRowInMemory(id);
    return row < 0 ? null : this.getRecordAt(row);
  }

  hasRecord(id: number): boolean {
    return this.idLookup.findRow(id) >= 0;
  }

  getClass(id: number): IfcClass | null {
    const row = this.idLookup.findRow(id);
    return row < 0 ? null : this.getClassAt(row);
  }

  locateRecord(id: number): RecordLocation | null {
    const row = this.idLookup.findRow(id);
    if (row < 0) return null;
    const { index } = this;
    return {
      id,
      ifcClass: this.getClassAt(row),
      startOffset: index.fileOffsets[row],
      endOffset: index.getEndOffset(row),
    };
  }

  /** Every class that has records in the file. */
  listClassCounts(): FileClass[] {
    return this.classes.filter(({ count }) => count > 0);
  }

  /** Records of `className` and its subtypes, in file order. */
  listRecords(className: string): IfcRecord[] {
    const records: IfcRecord[] = [];
    this.forEachRecord(className, (record) => records.push(record));
    return records;
  }

  /** Visits the records of `listRecords(className)` without holding them all in memory. */
  forEachRecord(className: string, visitRecord: (record: IfcRecord) => void): void {
    const rows = this.listRows(className);
    for (let index = 0; index < rows.length; index++) visitRecord(this.getRecordAt(rows[index]));
  }

  /** The ids of `listRecords(className)`. */
  listIds(className: string): number[] {
    const rows = this.listRows(className);
    const ids: number[] = [];
    for (let index = 0; index < rows.length; index++) ids.push(this.index.ids[rows[index]]);
    return ids;
  }

  /** Returns an id passed recently whose record has the same class and bytes, or else `id`. */
  findIdenticalId(id: number): number {
    const row = this.findRowInMemory(id);
    return row < 0 ? id : this.index.ids[this.identicalRecords.findIdenticalRow(row, 0)];
  }

  /**
   * Writes the x, y and z (0 when absent) of a point or direction record. Returns false when the
   * record is missing or does not start with a list of up to three valid numbers.
   */
  readCoordinates(id: number, target: number[], targetOffset: number): boolean {
    const row = this.findRowInMemory(id);
    if (row < 0) return false;
    const address = this.index.addresses[row];
    const bytes = this.store.pages[address >>> Page.Bits];
    let position = skipTrivia(bytes, (address & Page.PositionMask) + 1);
    if (bytes[position] !== Char.OpenParenthesis) return false;
    for (let offset = targetOffset; offset < targetOffset + 3; offset++) {
      target[offset] = 0;
      if (bytes[position] === Char.CloseParenthesis) continue;
      position = parseNumber(bytes, skipTrivia(bytes, position + 1), target, offset);
      if (position < 0) return false;
    }
    return bytes[position] === Char.CloseParenthesis;
  }

  /** The record's position in `index`, or -1 where `getRecord` returns null. */
  findRowInMemory(id: number): number {
    const row = this.idLookup.findRow(id);
    return row < 0 || this.index.addresses[row] === NO_ADDRESS ? -1 : row;
  }

  getClassAt(row: number): IfcClass {
    return this.classes[this.index.classIndexes[row]].ifcClass;
  }

  /** `row` is in memory. */
  getRecordAt(row: number): IfcRecord {
    const { index, store } = this;
    const address = index.addresses[row];
    return new IfcRecord(
      index.ids[row],
      this.getClassAt(row),
      store.pages[address >>> Page.Bits],
      address & Page.PositionMask,
      this,
    );
  }

  /** The rows of `listRecords(className)`. */
  listRows(className: string): Int32Array {
    return mergeRows(this.classes.filter(({ ifcClass }) => ifcClass.isA(className)));
  }
}
