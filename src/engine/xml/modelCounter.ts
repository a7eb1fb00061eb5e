import type { StepHeader } from '../step/stepHeader';
import { StepScanner } from '../step/stepScanner';
import { IfcXmlReader } from './ifcxml/ifcXmlReader';
import { detectModelForm } from './modelForm';

/**
 * Reads the header and counts the records of a STEP or ifcXML model, chunk by chunk, in flat memory.
 * Throws `UserFacingError` for any other content.
 */
export class ModelCounter {
  private form: 'step' | 'xml' | null = null;
  private xmlRecordCount = 0;
  private readonly stepScanner = new StepScanner();
  private readonly xmlReader = new IfcXmlReader({
    startRecords: () => undefined,
    getRecordId: () => 0,
    addBackReference: () => undefined,
    addRecord: () => this.xmlRecordCount++,
  });

  write(chunk: Uint8Array): void {
    this.form ??= detectModelForm(chunk);
    // Both readers get the chunks before the first visible character.
    if (this.form !== 'xml') this.stepScanner.write(chunk);
    if (this.form !== 'step') this.xmlReader.write(chunk);
  }

  finish(): { header: StepHeader; recordCount: number } {
    if (this.form !== 'xml') return this.stepScanner.finish();
    const { header } = this.xmlReader.finish();
    return { header, recordCount: this.xmlRecordCount };
  }
}
