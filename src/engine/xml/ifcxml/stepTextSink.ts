import type { StepHeader } from '../../step/stepHeader';
import type { ClassLayout } from './classLayout';
import { formatHeaderLines } from './ifcXmlHeader';
import { Utf8Buffer } from './utf8Buffer';
import { writeStepRecord, type XmlRecord, type XmlRecordSink } from './xmlRecord';

/** STEP literals hold no line break. */
const VALUE_SEPARATOR = '\n';

/** Writes the records of an ifcXML file as STEP text, numbered in order of first mention. */
export class StepTextSink implements XmlRecordSink {
  private readonly output = new Utf8Buffer();
  private lastId = 0;
  private readonly idsByXmlId = new Map<string, number>();
  private readonly backReferences = new Map<
    number,
    { attributeName: string; targetId: number }[]
  >();
  /** The values are joined, because a substring would keep its whole chunk of XML in memory. */
  private readonly deferredRecords: { id: number; layout: ClassLayout; joinedValues: string }[] =
    [];

  startRecords(header: StepHeader): void {
    this.output.appendText(`${formatHeaderLines(header).join('\n')}\n`);
  }

  getRecordId(xmlId: string | null): number {
    if (xmlId === null) return ++this.lastId;
    const id = this.idsByXmlId.get(xmlId);
    if (id !== undefined) return id;
    this.idsByXmlId.set(xmlId, ++this.lastId);
    return this.lastId;
  }

  addBackReference(id: number, attributeName: string, targetId: number): void {
    const references = this.backReferences.get(id);
    if (references) references.push({ attributeName, targetId });
    else this.backReferences.set(id, [{ attributeName, targetId }]);
  }

  addRecord(record: XmlRecord): void {
    const { id, isShared, layout, values } = record;
    // The inverse attribute of any later element can add to a shared record, so it is written last.
    const canGainReferences =
      isShared &&
      (layout.ifcClass.isA('IfcRelationship') ||
        layout.inverseTargetIndexes.some((index) => values[index] === ''));
    if (canGainReferences)
      this.deferredRecords.push({ id, layout, joinedValues: values.join(VALUE_SEPARATOR) });
    else this.writeRecord(record);
  }

  /** An incomplete file gets no closing keywords, so that the STEP reader reports it as cut short. */
  finishRecords(isComplete: boolean): void {
    for (const { id, layout, joinedValues } of this.deferredRecords) {
      this.writeRecord({ id, isShared: true, layout, values: joinedValues.split(VALUE_SEPARATOR) });
    }
    if (isComplete) this.output.appendText('ENDSEC;\nEND-ISO-10303-21;\n');
  }

  /** Returns the text written since the last call. */
  takeBytes(): Uint8Array {
    return this.output.takeBytes();
  }

  private writeRecord(record: XmlRecord): void {
    if (this.backReferences.has(record.id)) this.applyBackReferences(record);
    writeStepRecord(record, this.output);
  }

  private applyBackReferences({ id, layout, values }: XmlRecord): void {
    const references = this.backReferences.get(id) ?? [];
    this.backReferences.delete(id);
    for (const index of layout.inverseTargetIndexes) {
      const literals = references
        .filter(({ attributeName }) => attributeName === layout.ifcClass.attributeNames[index])
        .map(({ targetId }) => `#${targetId}`);
      if (literals.length === 0) continue;
      const allLiterals =
        values[index] === '' ? literals : [...values[index].split(','), ...literals];
      if (layout.explicitMembers[index].aggregateDepth > 0)
        values[index] = [...new Set(allLiterals)].join(',');
      else values[index] ||= literals[0];
    }
  }
}
