const ZERO_WIDTH_SPACE = '\u200B';
const LONG_WORD_PATTERN = /\S{20,}/g;
const SEPARATOR_PATTERN = /[:_]+/g;

/**
 * Lets a line wrap after the separators of a long word. Revit names an element
 * `Family:Type:Id`, which otherwise wraps as one word and loses its id to the ellipsis.
 * The result is for display only.
 */
export function addLineBreakHints(text: string): string {
  return text.replace(LONG_WORD_PATTERN, (word) =>
    word.replace(SEPARATOR_PATTERN, (separator) => separator + ZERO_WIDTH_SPACE),
  );
}
