import { getSchema } from '../../schema/getSchema';
import type { StepHeader } from '../../step/stepHeader';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../../step/unreadableModel';
import type { XmlName } from '../xmlNames';
import { XmlSyntaxError } from '../xmlSyntaxError';
import { XmlTokenizer, type XmlAttribute, type XmlHandler } from '../xmlTokenizer';
import { ClassLayouts } from './classLayout';
import { createXmlHeader, findSchemaIdentifier } from './ifcXmlHeader';
import { ContainerFrame, type Frame } from './recordFrames';
import type { XmlRecordSink } from './xmlRecord';

/** The root element of each dialect, with the schema to assume when the file names none. */
const DEFAULT_SCHEMAS_BY_ROOT = new Map([
  ['iso_10303_28', 'IFC2X3'],
  ['uos', 'IFC2X3'],
  ['ifcxml', 'IFC4'],
]);

function refuseSyntaxErrors<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof XmlSyntaxError ? createUnreadableModelError(error.message) : error;
  }
}

/** Reads ifcXML (ISO 10303-28) chunk by chunk. Throws `UserFacingError` for any other document. */
export class IfcXmlReader implements XmlHandler {
  private readonly tokenizer = new XmlTokenizer(this);
  private readonly frames: Frame[] = [];
  private readonly headerFields: { name: string; text: string }[] = [];
  private schemaIdentifier = '';
  /** Null until the first record, by which the file has named its schema. */
  private body: { header: StepHeader; frame: Frame } | null = null;

  constructor(private readonly sink: XmlRecordSink) {}

  write(chunk: Uint8Array): void {
    refuseSyntaxErrors(() => this.tokenizer.write(chunk));
  }

  /** A file that is cut short keeps its open records, without the value that was being read. */
  finish(): { header: StepHeader; isComplete: boolean } {
    const isComplete = refuseSyntaxErrors(() => this.tokenizer.flush());
    for (const frame of this.frames.reverse()) {
      frame.text = null;
      frame.close();
    }
    if (!this.body) throw createUnreadableModelError(UNREADABLE_CAUSES.noRecords);
    return { header: this.body.header, isComplete };
  }

  openElement({ local: name }: XmlName, attributes: XmlAttribute[]): void {
    const { frames } = this;
    frames.push(
      frames.length > 0
        ? frames[frames.length - 1].openChild(name, attributes)
        : this.openRoot(name, attributes),
    );
  }

  closeElement(): void {
    this.frames.pop()?.close();
  }

  acceptsText(): boolean {
    return this.frames[this.frames.length - 1].text !== null;
  }

  addText(text: string): void {
    this.frames[this.frames.length - 1].text += text;
  }

  private openRoot(name: string, attributes: XmlAttribute[]): Frame {
    const defaultSchema = DEFAULT_SCHEMAS_BY_ROOT.get(name.toLowerCase());
    if (!defaultSchema) throw createUnreadableModelError(UNREADABLE_CAUSES.otherXml(name));
    this.schemaIdentifier = defaultSchema;
    return this.openPreamble(name, attributes);
  }

  /** Opens an element before the first record: an outer element, the header or one of its fields. */
  private openPreamble(name: string, attributes: XmlAttribute[]): Frame {
    this.schemaIdentifier = findSchemaIdentifier(attributes) ?? this.schemaIdentifier;
    const frame: Frame = {
      text: '',
      openChild: (childName, childAttributes) => {
        frame.text = null;
        if (!this.body && !/^ifc(?!xml$)/i.test(childName))
          return this.openPreamble(childName, childAttributes);
        this.body ??= this.openBody();
        return this.body.frame.openChild(childName, childAttributes);
      },
      close: () => {
        if (frame.text) this.headerFields.push({ name, text: frame.text });
      },
    };
    return frame;
  }

  private openBody(): { header: StepHeader; frame: Frame } {
    const header = createXmlHeader(this.headerFields, this.schemaIdentifier);
    this.sink.startRecords(header);
    const layouts = new ClassLayouts(getSchema(this.schemaIdentifier));
    return { header, frame: new ContainerFrame({ layouts, sink: this.sink }) };
  }
}
