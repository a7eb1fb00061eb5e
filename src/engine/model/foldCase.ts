const NON_ASCII = /[^ -~\n]/;

export function isAscii(text: string): boolean {
  return !NON_ASCII.test(text);
}

/**
 * The form in which search and queries compare text, since SQLite folds ASCII only. Going through
 * upper case equates ß with ss; final sigma is mapped so that a word's prefix still matches.
 */
export function foldCase(text: string): string {
  const lowerCase = text.toLowerCase();
  if (isAscii(text)) return lowerCase;
  return lowerCase
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/i\u0307/g, 'i')
    .normalize('NFC');
}
