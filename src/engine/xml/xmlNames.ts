import { createByteTable } from '../step/characterCodes';

export interface XmlName {
  /** As written, such as `xsi:type`. */
  readonly qualified: string;
  /** Without its prefix. */
  readonly local: string;
}

const ASCII_NAME_CHARACTERS = createByteTable(/[-\w:.]/);

/** An enum's members are inlined, where a bundle's constants are variables. */
const enum Limit {
  MaxAsciiCode = 0x7f,
  SlotMask = 0xfff,
}

/** Faster in V8 than `startsWith`, or than a loop over the characters. */
export function isNameAt(text: string, start: number, name: string): boolean {
  return text.slice(start, start + name.length) === name;
}

/** Reads names, and reuses their strings: a document repeats a few names millions of times. */
export class XmlNames {
  private readonly slots = new Array<XmlName>(Limit.SlotMask + 1).fill({
    qualified: '',
    local: '',
  });

  /** The name is empty when `start` holds no name character. */
  readName(text: string, start: number): XmlName {
    const nameCharacters = ASCII_NAME_CHARACTERS;
    let end = start;
    let hash = 0;
    for (; end < text.length; end++) {
      const code = text.charCodeAt(end);
      if (code <= Limit.MaxAsciiCode && nameCharacters[code] === 0) break;
      hash = (hash * 31 + code) & Limit.SlotMask;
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
