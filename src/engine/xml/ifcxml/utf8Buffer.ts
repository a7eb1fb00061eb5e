import { Char } from '../../step/characterCodes';

const MAX_ASCII_CODE = 0x7f;
const MAX_BYTES_PER_CODE_UNIT = 3;
const utf8Encoder = new TextEncoder();

/** Collects short texts as UTF-8, which is faster than joining them and encoding the result. */
export class Utf8Buffer {
  private bytes = new Uint8Array(0);
  private length = 0;

  appendText(text: string): void {
    const maxLength = this.length + text.length * MAX_BYTES_PER_CODE_UNIT;
    if (maxLength > this.bytes.length) this.grow(2 * maxLength);
    const { bytes, length } = this;
    let codeBits = 0;
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      bytes[length + index] = code;
      codeBits |= code;
    }
    const isAscii = codeBits <= MAX_ASCII_CODE;
    this.length += isAscii
      ? text.length
      : utf8Encoder.encodeInto(text, bytes.subarray(length)).written;
  }

  appendByte(byte: number): void {
    if (this.length === this.bytes.length) this.grow(2 * this.length + 1);
    this.bytes[this.length++] = byte;
  }

  /** Writes the digits of a whole number without creating a string. */
  appendDigits(value: number): void {
    if (value >= 10) this.appendDigits(Math.floor(value / 10));
    this.appendByte(Char.Zero + (value % 10));
  }

  /** Returns the text appended since the last call. */
  takeBytes(): Uint8Array {
    const bytes = this.bytes.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  private grow(capacity: number): void {
    const bytes = new Uint8Array(capacity);
    bytes.set(this.bytes.subarray(0, this.length));
    this.bytes = bytes;
  }
}
