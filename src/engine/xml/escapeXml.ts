const ENTITIES: Record<string, string | undefined> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Characters outside the `Char` production of XML 1.0, 2.2, which no escape can express. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Escapes `text` for an element's content or an attribute's value. */
export function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replace(
      /[&<>"'\t\n\r]/g,
      (character) => ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
    );
}
