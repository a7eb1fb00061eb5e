import { MAX_NESTING_DEPTH } from '../limits';
import { Char } from '../step/characterCodes';
import { isNameAt, XmlNames, type XmlName } from './xmlNames';
import { XmlSource } from './xmlSource';

export interface XmlAttribute {
  name: XmlName;
  value: string;
}

export interface XmlHandler {
  openElement(name: XmlName, attributes: XmlAttribute[]): void;
  closeElement(): void;
  /** False when the open element's text is of no use, which saves decoding it. */
  acceptsText(): boolean;
  addText(text: string): void;
}

const INCOMPLETE = -1;
/** Strings of this length stay in the processor's cache and are cheap to collect. */
const SLICE_LENGTH = 32_768;
const CDATA_START = '<![CDATA[';

function skipWhitespace(text: string, start: number): number {
  let position = start;
  while (position < text.length && text.charCodeAt(position) <= Char.Space) position++;
  return position;
}

function skipPast(text: string, terminator: string, start: number): number {
  const position = text.indexOf(terminator, start);
  return position < 0 ? INCOMPLETE : position + terminator.length;
}

function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Reads UTF-8 XML chunk by chunk, and throws `XmlSyntaxError` where it is not well-formed. */
export class XmlTokenizer {
  private readonly source = new XmlSource();
  private readonly names = new XmlNames();
  private readonly openNames: string[] = [];
  /** Reused for each tag, because an array that grows takes spare capacity. */
  private readonly attributes: XmlAttribute[] = [];
  private hasRoot = false;
  private tokenStart = 0;

  constructor(private readonly handler: XmlHandler) {}

  /** The line on which the current tag starts. */
  getLine(): number {
    return this.source.getLine(this.tokenStart);
  }

  write(chunk: Uint8Array): void {
    for (let start = 0; start < chunk.length; start += SLICE_LENGTH) {
      if (this.source.append(chunk.subarray(start, start + SLICE_LENGTH))) this.readTokens();
    }
  }

  /** Reads the rest of the input. Returns false when it ends before the root element does. */
  flush(): boolean {
    this.source.decodeWindow();
    this.readTokens();
    return this.hasRoot && this.openNames.length === 0;
  }

  /** Reads the rest of the input, and requires a complete document. */
  finish(): void {
    this.flush();
    if (this.openNames.length > 0) {
      this.fail(`The file ends before <${this.openNames.pop()}> is closed.`);
    }
    this.readText(this.source.text, this.source.text.length);
    if (!this.hasRoot) this.fail('The file holds no XML element.');
  }

  private fail(reason: string, position = this.tokenStart): never {
    throw this.source.createError(position, reason);
  }

  private readTokens(): void {
    const { text } = this.source;
    for (let start = text.indexOf('<'); start >= 0; start = text.indexOf('<', this.tokenStart)) {
      if (start > this.tokenStart) this.readText(text, start);
      this.tokenStart = start;
      const end = this.readMarkup(text, start);
      if (end === INCOMPLETE) break;
      this.tokenStart = end;
    }
    this.source.consume(this.tokenStart);
    this.tokenStart = 0;
  }

  private readText(text: string, end: number): void {
    const start = this.tokenStart;
    if (this.openNames.length === 0) {
      const position = skipWhitespace(text, start);
      if (position < end)
        this.fail("There is text outside the root element, or the file isn't UTF-8 XML.", position);
    } else if (this.handler.acceptsText()) {
      this.handler.addText(
        this.source.decodeReferences(normalizeLineEnds(text.slice(start, end)), start),
      );
    }
  }

  private readMarkup(text: string, start: number): number {
    if (start + 1 === text.length) return INCOMPLETE;
    const code = text.charCodeAt(start + 1);
    if (code === Char.Slash) return this.readEndTag(text, start);
    if (code === Char.QuestionMark) return skipPast(text, '?>', start + 2);
    if (code === Char.ExclamationMark) return this.readDeclaration(text, start);
    return this.readStartTag(text, start);
  }

  private readDeclaration(text: string, start: number): number {
    if (text.startsWith('<!--', start)) return skipPast(text, '-->', start + '<!--'.length);
    if (text.startsWith(CDATA_START, start) && this.openNames.length > 0) {
      const end = skipPast(text, ']]>', start);
      if (end !== INCOMPLETE && this.handler.acceptsText()) {
        this.handler.addText(
          normalizeLineEnds(text.slice(start + CDATA_START.length, end - ']]>'.length)),
        );
      }
      return end;
    }
    const end = skipPast(text, '>', start);
    if (end === INCOMPLETE) return end;
    if (!text.startsWith('<!DOCTYPE', start)) this.fail('A tag starts with <! but is no comment.');
    if (!text.slice(start, end).includes('[')) return end;
    const subsetLength = text.slice(start).search(/\]\s*>/);
    return subsetLength < 0 ? INCOMPLETE : skipPast(text, '>', start + subsetLength);
  }

  private readEndTag(text: string, start: number): number {
    const expectedName = this.openNames[this.openNames.length - 1] ?? '';
    const nameEnd = start + 2 + expectedName.length;
    const end = skipWhitespace(text, nameEnd);
    const isMatch =
      end < text.length &&
      text.charCodeAt(end) === Char.GreaterThan &&
      isNameAt(text, start + 2, expectedName);
    if (!isMatch || expectedName === '') {
      if (!text.includes('>', start)) return INCOMPLETE;
      const tag = `</${this.names.readName(text, start + 2).qualified}>`;
      this.fail(
        expectedName
          ? `${tag} doesn't properly close <${expectedName}>.`
          : `${tag} closes no element.`,
      );
    }
    this.openNames.pop();
    this.handler.closeElement();
    return end + 1;
  }

  private readStartTag(text: string, start: number): number {
    const xmlName = this.names.readName(text, start + 1);
    const name = xmlName.qualified;
    if (name === '') this.fail('A < must start a tag, or be written as &lt;.');
    let position = start + 1 + name.length;
    let attributeCount = 0;
    for (;;) {
      position = skipWhitespace(text, position);
      if (position === text.length) return INCOMPLETE;
      const code = text.charCodeAt(position);
      if (code === Char.GreaterThan || code === Char.Slash) break;
      position = this.readAttribute(text, position, name, attributeCount++);
      if (position === INCOMPLETE) return INCOMPLETE;
    }
    const isEmpty = text.charCodeAt(position) === Char.Slash;
    if (isEmpty && ++position === text.length) return INCOMPLETE;
    if (text.charCodeAt(position) !== Char.GreaterThan) this.fail(`<${name}> doesn't end with >.`);

    const depth = this.openNames.length;
    if (depth === 0 && this.hasRoot) this.fail(`<${name}> is a second root element.`);
    if (depth === MAX_NESTING_DEPTH)
      this.fail(`Elements are nested more than ${MAX_NESTING_DEPTH} deep.`);
    this.hasRoot = true;
    const attributes = attributeCount > 0 ? this.attributes.slice(0, attributeCount) : [];
    this.handler.openElement(xmlName, attributes);
    if (isEmpty) this.handler.closeElement();
    else this.openNames.push(name);
    return position + 1;
  }

  private readAttribute(
    text: string,
    start: number,
    elementName: string,
    attributeIndex: number,
  ): number {
    const xmlName = this.names.readName(text, start);
    const name = xmlName.qualified;
    if (name === '') this.fail(`<${elementName}> doesn't end with >.`);
    const equalsPosition = skipWhitespace(text, start + name.length);
    const quotePosition = skipWhitespace(text, equalsPosition + 1);
    if (quotePosition >= text.length) return INCOMPLETE;
    const quote = text[quotePosition];
    if (text.charCodeAt(equalsPosition) !== Char.Equals || (quote !== '"' && quote !== "'")) {
      this.fail(`The attribute ${name} has no quoted value.`, start);
    }
    const valueEnd = text.indexOf(quote, quotePosition + 1);
    if (valueEnd < 0) return INCOMPLETE;
    let value = text.slice(quotePosition + 1, valueEnd);
    if (/[<&\t\n\r]/.test(value)) {
      if (value.includes('<'))
        this.fail(`The attribute ${name} holds a < or lacks its closing quote.`, start);
      // XML 1.0, 3.3.3: literal white space in an attribute reads as a space.
      value = this.source.decodeReferences(value.replace(/\r\n|[\t\n\r]/g, ' '), quotePosition);
    }
    this.attributes[attributeIndex] = { name: xmlName, value };
    return valueEnd + 1;
  }
}
