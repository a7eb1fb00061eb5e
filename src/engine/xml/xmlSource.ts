import { Char } from '../step/characterCodes';
import { ByteWindow } from '../step/byteWindow';
import { decodeUtf8, MAX_CODE_POINT } from '../step/stepString';
import { XmlSyntaxError } from './xmlSyntaxError';

const PREDEFINED_ENTITIES = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
]);

/** The decoded text that a tokenizer has not yet consumed, with its line numbers. */
export class XmlSource {
  text = '';
  private readonly window = new ByteWindow();
  private line = 1;
  /** The position in `text` up to which `line` has counted line breaks. */
  private countedPosition = 0;

  /** Decodes up to the chunk's last `<`, so that no character is split. True when `text` grew. */
  append(chunk: Uint8Array): boolean {
    const chunkStart = this.window.length;
    const lastTagStart = chunk.lastIndexOf(Char.LessThan);
    this.window.append(chunk);
    // An unfinished token is read again. Waiting until it has doubled keeps the total time linear.
    if (lastTagStart < 0 || this.window.length < this.text.length) return false;
    this.decodeWindow(chunkStart + lastTagStart);
    return true;
  }

  decodeWindow(byteCount = this.window.length): void {
    // Joined, because concatenation gives a rope, which is slower to index.
    this.text = [this.text, decodeUtf8(this.window.bytes, 0, byteCount)].join('');
    this.window.consume(byteCount);
  }

  consume(length: number): void {
    this.getLine(length);
    this.text = this.text.slice(length);
    this.countedPosition = 0;
  }

  /** `position` must not decrease between calls. */
  getLine(position: number): number {
    const uncountedText = this.text.slice(this.countedPosition, position);
    for (
      let index = uncountedText.indexOf('\n');
      index >= 0;
      index = uncountedText.indexOf('\n', index + 1)
    ) {
      this.line++;
    }
    this.countedPosition = position;
    return this.line;
  }

  createError(position: number, reason: string): XmlSyntaxError {
    return new XmlSyntaxError(this.getLine(position), reason);
  }

  /**
   * Replaces the character references and the five predefined entities in `value`, which starts at
   * `position`. Entities that a DTD declares are never expanded.
   */
  decodeReferences(value: string, position: number): string {
    if (!value.includes('&')) return value;
    return value.replace(/&(?:[#\w]{1,32};)?/g, (reference, offset: number) => {
      const character = PREDEFINED_ENTITIES.get(reference);
      if (character !== undefined) return character;
      const digits = /^&#(\d+|x[\dA-Fa-f]+);$/.exec(reference)?.[1];
      const codePoint = digits === undefined ? 0 : Number(`0${digits}`);
      if (codePoint > 0 && codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
      const reason =
        reference === '&'
          ? 'An & must be written as &amp;.'
          : `${reference} isn't a standard XML entity.`;
      throw this.createError(position + offset, reason);
    });
  }
}
