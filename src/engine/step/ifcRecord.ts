import type { IfcClass } from '../schema/ifcClass';
import { Char } from './characterCodes';
import { readPlainList } from './plainList';
import { StepCursor } from './stepCursor';
import { skipTrivia, skipValue } from './stepTokens';
import type { StepValue } from './stepValue';

/** Shared by all records: a getter finishes with it before any other can run. */
const cursor = new StepCursor(new Uint8Array(0), 0);

/**
 * A short-lived view of one record. Typed getters unwrap `StepTypedValue`, and return null (or an
 * empty list) when the attribute is unset, has another type, or does not exist in this class.
 * Reading attributes in schema order is fastest.
 */
export class IfcRecord {
  private lastAttributeIndex = 0;
  private lastAttributeStart: number;

  constructor(
    readonly id: number,
    readonly ifcClass: IfcClass,
    private readonly bytes: Uint8Array,
    /** The position of the parenthesis that opens the record's parameters. */
    private readonly parametersStart: number,
    private readonly model: { getRecord(id: number): IfcRecord | null },
  ) {
    this.lastAttributeStart = parametersStart + 1;
  }

  get className(): string {
    return this.ifcClass.name;
  }

  isA(className: string): boolean {
    return this.ifcClass.isA(className);
  }

  /** Every value that the file holds for this record, in STEP order. */
  getValues(): StepValue[] {
    return new StepCursor(this.bytes, this.parametersStart).readList();
  }

  getValue(attributeName: string): StepValue {
    return this.seekAttribute(attributeName) ? cursor.readValue() : null;
  }

  getString(attributeName: string): string | null {
    return this.seekSimpleValue(attributeName) ? cursor.readString() : null;
  }

  getNumber(attributeName: string): number | null {
    return this.seekSimpleValue(attributeName) ? cursor.readNumber() : null;
  }

  getBoolean(attributeName: string): boolean | null {
    return this.seekSimpleValue(attributeName) ? cursor.readBoolean() : null;
  }

  getEnum(attributeName: string): string | null {
    return this.seekSimpleValue(attributeName) ? cursor.readEnum() : null;
  }

  getReferenceId(attributeName: string): number | null {
    return this.seekAttribute(attributeName) ? cursor.readReferenceId() : null;
  }

  /** Every reference in the attribute, nested lists flattened. */
  getReferenceIds(attributeName: string): number[] {
    if (!this.seekAttribute(attributeName)) return [];
    return readPlainList(this.bytes, cursor.position, true) ?? cursor.readReferenceIds();
  }

  getRecord(attributeName: string): IfcRecord | null {
    const id = this.getReferenceId(attributeName);
    return id === null ? null : this.model.getRecord(id);
  }

  /** Every referenced record that exists, nested lists flattened. */
  getRecords(attributeName: string): IfcRecord[] {
    const records: IfcRecord[] = [];
    const ids = this.getReferenceIds(attributeName);
    for (let index = 0; index < ids.length; index++) {
      const record = this.model.getRecord(ids[index]);
      if (record) records.push(record);
    }
    return records;
  }

  /** Every number in the attribute, nested lists flattened. An invalid number is NaN. */
  getNumbers(attributeName: string): number[] {
    return this.seekAttribute(attributeName) ? cursor.readNumbers() : [];
  }

  /** Every integer in the attribute, nested lists flattened. An invalid one is 0. */
  getIntegers(attributeName: string): number[] {
    if (!this.seekAttribute(attributeName)) return [];
    return (
      readPlainList(this.bytes, cursor.position, false) ??
      cursor.readNumbers().map((value) => Math.trunc(value) || 0)
    );
  }

  private seekSimpleValue(attributeName: string): boolean {
    if (!this.seekAttribute(attributeName)) return false;
    cursor.enterTypedValue();
    return true;
  }

  /** Moves the cursor to an attribute. Returns false when the class or the record lacks it. */
  private seekAttribute(attributeName: string): boolean {
    const targetIndex = this.ifcClass.getAttributeIndex(attributeName);
    if (targetIndex < 0) return false;
    const { bytes } = this;
    const canResume = targetIndex >= this.lastAttributeIndex;
    let position = canResume ? this.lastAttributeStart : this.parametersStart + 1;
    for (let index = canResume ? this.lastAttributeIndex : 0; index < targetIndex; index++) {
      position = skipValue(bytes, position);
      if (bytes[position++] !== Char.Comma) return false;
    }
    this.lastAttributeIndex = targetIndex;
    this.lastAttributeStart = position;
    cursor.bytes = bytes;
    cursor.position = skipTrivia(bytes, position);
    return true;
  }
}
