import { Char, createByteTable } from './characterCodes';
import { ClassNameTable } from './classNameTable';
import { addFileProblem, type FileProblem } from './fileProblems';
import { scanOrdinaryRecords } from './ordinaryRecords';
import { RecordBatch } from './recordBatch';
import { RecordFlaw, RecordScanner } from './recordScanner';
import { ByteWindow } from './byteWindow';
import { StepCursor } from './stepCursor';
import { createHeader, type StepHeader } from './stepHeader';
import { decodeUtf8 } from './stepString';
import { skipTrivia } from './stepTokens';
import type { StepValue } from './stepValue';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

/** Receives what a `StepScanner` finds. */
export interface RecordSink {
  /** Called once, before the first record. */
  startRecords(header: StepHeader): void;
  /** `classNames` is indexed by the batch's class indexes. */
  addBatch(batch: RecordBatch, windowBytes: Uint8Array, classNames: string[]): void;
  /** Called before the bytes of the records added so far are overwritten. */
  releaseWindow(windowBytes: Uint8Array): void;
}

export interface ScanSummary {
  header: StepHeader;
  recordCount: number;
  problems: FileProblem[];
}

/** Includes the bytes of a UTF-8 byte-order mark, which decoding drops. */
const STATEMENT_KEYWORD_BYTES = createByteTable(/[-\w\xef\xbb\xbf]/);
/** A token that ends this close to the end of the window may continue in the next chunk. */
const LOOKAHEAD_LENGTH = 2;
/** A window of this length stays in the processor's cache. */
const SLICE_LENGTH = 256 * 1024;
const INCOMPLETE = -1;

/**
 * Splits a STEP file (ISO 10303-21) into records, chunk by chunk. It holds one chunk and one
 * unfinished record at a time, so with no sink it counts records in flat memory.
 */
export class StepScanner {
  private readonly window = new ByteWindow();
  private readonly record = new RecordScanner((id) => this.batch.irregularReferencedIds.push(id));
  private readonly batch = new RecordBatch();
  private readonly classNames = new ClassNameTable();
  private readonly headerEntries = new Map<string, StepValue[]>();
  private readonly problems: FileProblem[] = [];
  private header: StepHeader | null = null;
  private flushedRecordCount = 0;
  private hasSignature = false;
  private recordCountAtSectionEnd = 0;
  private recordCountAtLastDamage = -1;
  private minimumScanLength = 0;

  constructor(private readonly sink?: RecordSink) {}

  write(chunk: Uint8Array): void {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      this.writeSlice(chunk.subarray(start, start + SLICE_LENGTH));
    }
  }

  finish(): ScanSummary {
    this.scanWindow(this.window.length);
    if (this.window.fileOffset === 0) throw createUnreadableModelError(UNREADABLE_CAUSES.empty);
    const header = this.header ?? this.finishHeader();
    const { recordCount, problems } = this;
    if (recordCount === 0) throw createUnreadableModelError(UNREADABLE_CAUSES.noRecords);
    if (this.isInDataSection()) addFileProblem(problems, 'cutShort', null);
    return { header, recordCount, problems };
  }

  private writeSlice(slice: Uint8Array): void {
    this.window.append(slice);
    if (this.window.length < this.minimumScanLength) return;
    const { bytes, length } = this.window;
    // Stopping at the last semicolon spares the slow path the record that the chunk cuts.
    const lastSemicolon = bytes.lastIndexOf(Char.Semicolon, length);
    // None will follow in a file that is not STEP, or in the zeros of an unfinished download.
    const isStatementPending =
      (lastSemicolon >= 0 || this.hasSignature) && bytes[length - 1] !== Char.Null;
    const limit = isStatementPending ? lastSemicolon : length;
    this.scanWindow(Math.min(limit, length - LOOKAHEAD_LENGTH));
    // An unfinished record is scanned again from its start. Waiting until the window has doubled
    // keeps the total time linear for a record that spans many chunks.
    this.minimumScanLength = 2 * this.window.length;
  }

  /** Consumes every statement that ends at or before `limit`. */
  private scanWindow(limit: number): void {
    const { bytes } = this.window;
    let position = 0;
    while (position < limit) {
      const code = bytes[position];
      if (code <= Char.Space || code === Char.Semicolon) {
        position++;
        continue;
      }
      const end =
        code === Char.Hash
          ? this.scanRecord(position, limit)
          : this.scanOtherStatement(position, limit);
      if (end === INCOMPLETE) break;
      position = end;
    }
    this.flushBatch();
    this.sink?.releaseWindow(bytes);
    this.window.consume(position);
  }

  private scanRecord(start: number, limit: number): number {
    const { batch, classNames, record } = this;
    const { bytes, length, fileOffset } = this.window;
    this.header ??= this.finishHeader();
    if (batch.isFull()) this.flushBatch();
    const ordinaryEnd = scanOrdinaryRecords(bytes, start, fileOffset, classNames, batch);
    if (ordinaryEnd > start) return ordinaryEnd;

    const end = record.scanRecord(bytes, start, length);
    if (end > limit) return INCOMPLETE;
    const { flaws, id, nameStart, parametersStart } = record;
    if (id === null || flaws === RecordFlaw.Malformed) {
      // A record that breaks off at the end of the file is reported as `cutShort` instead.
      if (end < length) this.reportDamage(id === null ? null : `#${id}`);
      return end;
    }
    const hasInvalidNumber = (flaws & RecordFlaw.InvalidNumber) !== 0;
    if (hasInvalidNumber) addFileProblem(this.problems, 'invalidNumbers', `#${id}`);
    if (flaws & RecordFlaw.InvalidText) addFileProblem(this.problems, 'invalidText', `#${id}`);
    batch.classIndexes[batch.recordCount] = classNames.addName(bytes, nameStart);
    batch.irregularRecords.push({ row: batch.recordCount, id, hasInvalidNumber });
    batch.finishRecord(fileOffset + start, parametersStart, end);
    return end;
  }

  private flushBatch(): void {
    const { batch } = this;
    this.sink?.addBatch(batch, this.window.bytes, this.classNames.names);
    this.flushedRecordCount += batch.recordCount;
    batch.clear();
  }

  private get recordCount(): number {
    return this.flushedRecordCount + this.batch.recordCount;
  }

  /** Text with no record id counts once between two readable records. */
  private reportDamage(recordLabel: string | null): void {
    const isReported = this.recordCountAtLastDamage === this.recordCount;
    if (recordLabel === null && (isReported || !this.isInDataSection())) return;
    this.recordCountAtLastDamage = this.recordCount;
    addFileProblem(this.problems, 'unreadableRecords', recordLabel);
  }

  private isInDataSection(): boolean {
    return this.recordCount > this.recordCountAtSectionEnd;
  }

  /** Scans a comment, a section keyword, a header entry or unexpected text. */
  private scanOtherStatement(start: number, limit: number): number {
    const { bytes, length } = this.window;
    let end = skipTrivia(bytes, start);
    if (end > start) return end > limit ? INCOMPLETE : end;
    while (STATEMENT_KEYWORD_BYTES[bytes[end]] === 1) end++;
    const keyword = decodeUtf8(bytes, start, Math.max(end, start + 1)).toUpperCase();
    end = end > start ? skipTrivia(bytes, end) : start + 1;

    const parametersStart = end;
    const isHeaderEntry =
      this.hasSignature && this.header === null && bytes[end] === Char.OpenParenthesis;
    if (isHeaderEntry) end = this.record.scanParameters(bytes, parametersStart, length);
    if (end > limit) return INCOMPLETE;

    if (isHeaderEntry && this.record.flaws !== RecordFlaw.Malformed) {
      this.headerEntries.set(keyword, new StepCursor(bytes, parametersStart).readList());
    } else if (keyword === 'ISO-10303-21') {
      this.hasSignature = true;
    } else if (!this.hasSignature && keyword !== '') {
      throw createUnreadableModelError(UNREADABLE_CAUSES.notIfc);
    } else if (keyword === 'ENDSEC' || keyword === 'END-ISO-10303-21') {
      this.recordCountAtSectionEnd = this.recordCount;
    } else if (end < length) {
      this.reportDamage(null);
    }
    return end;
  }

  private finishHeader(): StepHeader {
    if (!this.hasSignature) throw createUnreadableModelError(UNREADABLE_CAUSES.notIfc);
    const header = createHeader(this.headerEntries);
    this.sink?.startRecords(header);
    return header;
  }
}
