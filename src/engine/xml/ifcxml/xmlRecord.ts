import { Char } from '../../step/characterCodes';
import type { StepHeader } from '../../step/stepHeader';
import type { ClassLayout } from './classLayout';
import { groupIntoRows, UNSET } from './stepLiterals';
import type { Utf8Buffer } from './utf8Buffer';

export interface XmlRecord {
  id: number;
  /** True when the record has an XML id, so that other elements can refer to it. */
  isShared: boolean;
  layout: ClassLayout;
  /** STEP text by attribute index: empty when unset, and an aggregate without its parentheses. */
  values: string[];
}

/** Receives what an `IfcXmlReader` finds. */
export interface XmlRecordSink {
  /** Called once, before the first record. */
  startRecords(header: StepHeader): void;
  /** Returns the same record id for the same `xmlId`, and a new one for null. */
  getRecordId(xmlId: string | null): number;
  /** States that `attributeName` of record `id` refers to `targetId`, before or after `addRecord`. */
  addBackReference(id: number, attributeName: string, targetId: number): void;
  addRecord(record: XmlRecord): void;
}

/** The control points and weights of a B-spline surface have this many columns (ISO 10303-42). */
function getSurfaceRowLength({ layout, values }: XmlRecord): number {
  const getText = (name: string): string => values[layout.ifcClass.getAttributeIndex(name)] ?? '';
  const multiplicities = getText('VMultiplicities').split(',').map(Number);
  return multiplicities.reduce((sum, count) => sum + count) - Number(getText('VDegree')) - 1;
}

function writeAttribute(record: XmlRecord, index: number, output: Utf8Buffer): void {
  const { isDerived, fixedSize } = record.layout.ifcClass.attributes[index];
  const { aggregateDepth } = record.layout.explicitMembers[index];
  const value = record.values[index];
  if (isDerived || value === '' || aggregateDepth === 0) {
    output.appendText(isDerived ? '*' : value || UNSET);
    return;
  }
  const lacksRows = aggregateDepth > 1 && !value.startsWith('(');
  output.appendByte(Char.OpenParenthesis);
  output.appendText(
    lacksRows ? groupIntoRows(value.split(','), fixedSize ?? getSurfaceRowLength(record)) : value,
  );
  output.appendByte(Char.CloseParenthesis);
}

export function writeStepRecord(record: XmlRecord, output: Utf8Buffer): void {
  output.appendByte(Char.Hash);
  output.appendDigits(record.id);
  output.appendByte(Char.Equals);
  output.appendText(record.layout.stepName);
  output.appendByte(Char.OpenParenthesis);
  for (let index = 0; index < record.values.length; index++) {
    if (index > 0) output.appendByte(Char.Comma);
    writeAttribute(record, index, output);
  }
  output.appendText(');\n');
}
