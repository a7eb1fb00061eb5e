import { createByteTable } from '../step/characterCodes';

export interface XmlName {
  /** As written, such as `xsi:type`. */
  readonly qualified: string;
  /** Without its prefix. */
  readonly local: string;
}

const ASCII_NAME_CHARACTERS = createByteTable(/[-\w:.]/);
const MAX_ASCII_CODE = 0x7f;
const SLOT_MASK = 0xfff;

/** Like `startsWith`, which V8 does not inline. */
export function isNameAt(text: string, start: number, name: string): boolean {
  let offset = name.length - 1;
  while (offset >= 0 && text.charCodeAt(start + offset) === name.charCodeAt(offset)) offset--;
  return offset < 0;
}

/** Reads names, and reuses their strings: a document repeats a few names millions of times. */
export class XmlNames {
  private readonly slots = new Array<XmlName>(SLOT_MASK + 1).fill({ qualified: '', local: '' });

  /** The name is empty when `start` holds no name character. */
  readName(text: string, start: number): XmlName {
    let end = start;
    let hash = 0;
    for (; end < text.length; end++) {
      const code = text.charCodeAt(end);
      if (code <= MAX_ASCII_CODE && ASCII_NAME_CHARACTERS[code] === 0) break;
      hash = (hash * 31 + code) & SLOT_MASK;
    }
    const { qualified } = this.slots[hash];
    if (qualified.length !== end - start || !isNameAt(text, start, qualified)) {
      this.slots[hash] = createName(text.slice(start, end));
    }
    return this.slots[hash];
  }
}

/** A property key compares by identity, and unlike a substring keeps no chunk in memory. */
function internString(text: string): string {
  return Object.keys({ [text]: true })[0];
}

function createName(substring: string): XmlName {
  const local = substring.slice(substring.indexOf(':') + 1);
  return { qualified: internString(substring), local: internString(local) };
}
