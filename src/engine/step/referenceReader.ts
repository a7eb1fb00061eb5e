import type { IfcClass } from '../schema/ifcClass';
import { Char, KEYWORD_CODES } from './characterCodes';
import type { IfcModel } from './ifcModel';
import { Page } from './recordStore';
import { skipTrivia } from './stepTokens';

/**
 * Reads records that hold only references and at most one boolean, as those of a brep's topology do.
 * They are most of a model's records, so it allocates nothing: each call overwrites the fields.
 */
export class ReferenceReader {
  /** The first `count` items are the record's references, nested lists flattened. */
  readonly ids: number[] = [];
  count = 0;
  hasFalseFlag = false;

  constructor(private readonly model: IfcModel) {}

  /** Returns the record's class, or null when the record is missing. */
  readRecord(id: number): IfcClass | null {
    const { model } = this;
    const row = model.findRowInMemory(id);
    this.count = 0;
    this.hasFalseFlag = false;
    if (row < 0) return null;
    const address = model.index.addresses[row];
    this.readParameters(model.store.pages[address >>> Page.Bits], address & Page.PositionMask);
    return model.getClassAt(row);
  }

  private readParameters(bytes: Uint8Array, start: number): void {
    let position = start + 1;
    for (let depth = 1; depth > 0;) {
      const code = bytes[position++];
      if (code === Char.Hash) {
        let id = 0;
        for (
          let digit = bytes[position];
          digit >= Char.Zero && digit <= Char.Nine;
          digit = bytes[++position]
        ) {
          id = id * 10 + (digit - Char.Zero);
        }
        this.ids[this.count++] = id;
      } else if (code === Char.CloseParenthesis) depth--;
      else if (code === Char.OpenParenthesis) depth++;
      else if (code === Char.Dot) {
        this.hasFalseFlag = this.hasFalseFlag || KEYWORD_CODES[bytes[position]] === Char.UpperF;
      } else if (code === Char.Slash)
        position = Math.max(skipTrivia(bytes, position - 1), position);
      else if (code === Char.Apostrophe) return;
    }
  }
}
