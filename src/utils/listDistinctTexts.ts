/** Trims the texts, and leaves out blank ones and repeats. */
export function listDistinctTexts(texts: (string | null | undefined)[]): string[] {
  return [...new Set(texts.map((text) => text?.trim() ?? ''))].filter((text) => text !== '');
}
