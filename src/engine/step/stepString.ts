const utf8Decoder = new TextDecoder();

/** The control directives of ISO 10303-21, 6.4.3, and the doubled apostrophe and backslash. */
const ESCAPE_PATTERN =
  /''|\\\\|\\S\\(?:''|[ -~])|\\P[A-I]\\|\\X\\[\dA-Fa-f]{2}|\\X[24]\\[\dA-Fa-f]*\\X0\\/g;
const SPECIAL_CHARACTER_PATTERN = /['\\\r\n]/;
const REPLACEMENT_CHARACTER = '\uFFFD';
const BYTE_ORDER_MARK = 0xfeff;
export const MAX_CODE_POINT = 0x10ffff;

export function decodeUtf8(bytes: Uint8Array, start: number, end: number): string {
  return utf8Decoder.decode(bytes.subarray(start, end));
}

/** False when the content of a string has bytes that were not UTF-8, or an unescaped apostrophe. */
export function isValidStringContent(content: string): boolean {
  if (content.includes(REPLACEMENT_CHARACTER)) return false;
  return !content.replace(ESCAPE_PATTERN, '').includes("'");
}

function decodeHexCodes(digits: string, digitsPerCode: number): string {
  let text = '';
  for (let index = 0; index + digitsPerCode <= digits.length; index += digitsPerCode) {
    const code = parseInt(digits.slice(index, index + digitsPerCode), 16);
    if (code > MAX_CODE_POINT) text += REPLACEMENT_CHARACTER;
    else if (code !== BYTE_ORDER_MARK) text += String.fromCodePoint(code);
  }
  return text;
}

function decodeIso8859(code: number, part: number): string {
  if (part === 1) return String.fromCharCode(code);
  return new TextDecoder(`iso-8859-${part}`).decode(Uint8Array.of(code));
}

/** Decodes the text between a string's apostrophes in one pass. An unknown escape stays as typed. */
export function unescapeStepString(content: string): string {
  if (!SPECIAL_CHARACTER_PATTERN.test(content)) return content;
  let iso8859Part = 1;
  return content.replace(/[\r\n]/g, '').replace(ESCAPE_PATTERN, (escape) => {
    switch (escape[1]) {
      case 'S':
        return decodeIso8859(escape.charCodeAt(3) + 0x80, iso8859Part);
      case 'P':
        iso8859Part = 'ABCDEFGHI'.indexOf(escape[2]) + 1;
        return '';
      case 'X':
        return escape[2] === '\\'
          ? decodeHexCodes(escape.slice(3), 2)
          : decodeHexCodes(escape.slice(4, -4), escape[2] === '2' ? 4 : 8);
      default:
        return escape[0];
    }
  });
}
