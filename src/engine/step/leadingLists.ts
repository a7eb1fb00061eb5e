import { forEachIndex } from '../forEachIndex';
import { Char } from './characterCodes';
import type { IfcModel } from './ifcModel';
import { appendPlainItems } from './plainList';
import { Page } from './recordStore';

/** The only item of a record that is missing, empty or of another class. */
export const MISSING_ITEM = -1;

/** The first attribute of each of many records, joined. */
export interface LeadingLists {
  items: number[];
  /** Record `n` has the items from `starts[n]` to `starts[n + 1]`. */
  starts: number[];
  /** The records that may have further attributes. A lone `.T.` does not count. */
  extendedIndexes: number[];
}

/**
 * Reads records that hold little but a list of references or integers, as faces and loops do. They
 * are most of a model's records, so it reads them in bulk, with no object for each.
 */
export class LeadingListReader {
  /** By class index. */
  private readonly acceptedFlags: boolean[];

  constructor(
    private readonly model: IfcModel,
    classNames: readonly string[],
    private readonly hasReferences: boolean,
  ) {
    this.acceptedFlags = model.classes.map(({ ifcClass }) => classNames.includes(ifcClass.name));
  }

  /** `ids` may hold `MISSING_ITEM`, so that one call's items can be the ids of the next. */
  readLists(ids: readonly number[]): LeadingLists {
    const items: number[] = [];
    // Each item is overwritten. Growing the array instead would copy it many times.
    const starts = [0].concat(ids);
    const extendedIndexes: number[] = [];
    forEachIndex(ids.length, (index) => {
      const row = this.findRow(ids[index]);
      if (row < 0 || !this.appendPlainRecord(row, items)) {
        this.replaceItems(row, items, starts[index]);
        extendedIndexes.push(index);
      }
      starts[index + 1] = items.length;
    });
    return { items, starts, extendedIndexes };
  }

  /** Negative for a record that is missing or of another class. */
  private findRow(id: number): number {
    const { model } = this;
    const row = id === MISSING_ITEM ? -1 : model.findRowInMemory(id);
    return row >= 0 && this.acceptedFlags[model.index.classIndexes[row]] ? row : -1;
  }

  /** Returns true for a record written as `((#1,#2))`, `((1,2))` or `(#1,.T.)`. */
  private appendPlainRecord(row: number, items: number[]): boolean {
    const { model } = this;
    const address = model.index.addresses[row];
    const bytes = model.store.pages[address >>> Page.Bits];
    const attributeStart = (address & Page.PositionMask) + 1;
    const isList = bytes[attributeStart] === Char.OpenParenthesis;
    const itemCount = items.length;
    const end = appendPlainItems(
      bytes,
      attributeStart + (isList ? 1 : 0),
      this.hasReferences,
      items,
    );
    return (
      items.length > itemCount &&
      bytes[end] === (isList ? Char.CloseParenthesis : Char.Dot) &&
      bytes[end + 1] === (isList ? Char.CloseParenthesis : Char.UpperT)
    );
  }

  /** Replaces the items from `start` on with those of a record that is written in any way. */
  private replaceItems(row: number, items: number[], start: number): void {
    items.length = start;
    if (row >= 0) {
      const record = this.model.getRecordAt(row);
      const name = record.ifcClass.attributeNames[0];
      const values = this.hasReferences ? record.getReferenceIds(name) : record.getIntegers(name);
      for (const value of values) items.push(value);
    }
    if (items.length === start) items.push(MISSING_ITEM);
  }
}
