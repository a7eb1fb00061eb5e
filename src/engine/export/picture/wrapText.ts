const ELLIPSIS = '…';

function truncateLine(line: string, fitsLine: (line: string) => boolean): string {
  if (fitsLine(line)) return line;
  let prefix = '';
  for (const character of line) {
    if (!fitsLine(prefix + character + ELLIPSIS)) break;
    prefix += character;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

/** Breaks `text` at spaces. A line that is still too long ends with an ellipsis. */
export function wrapText(
  text: string,
  maxLineCount: number,
  fitsLine: (line: string) => boolean,
): string[] {
  const [firstWord, ...otherWords] = text.split(/\s+/);
  const lines = [firstWord];
  for (const word of otherWords) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (lines.length < maxLineCount && !fitsLine(extendedLine)) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines.map((line) => truncateLine(line, fitsLine));
}
