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
    if (qualified.length !== end - start || !text.endsWith(qualified, end)) {
      this.slots[hash] = createName(text.slice(start, end));
    }
    return this.slots[hash];
  }
}

/** Copies the characters: a substring is slow to compare, and keeps its whole chunk in memory. */
function createName(substring: string): XmlName {
  const characters = substring.split('');
  return {
    qualified: characters.join(''),
    local: characters.slice(substring.indexOf(':') + 1).join(''),
  };
}
