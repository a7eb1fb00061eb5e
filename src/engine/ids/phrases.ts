const MAX_LISTED_COUNT = 8;
const MAX_QUOTED_LENGTH = 160;

export function quoteText(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return `“${text}”`;
  // A trailing high surrogate is half of a character.
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/[\ud800-\udbff]$/, '')}…”`;
}

function joinPhrases(phrases: string[], conjunction: string): string {
  const items = [...new Set(phrases)];
  if (items.length > MAX_LISTED_COUNT) {
    const omittedItems = items.splice(MAX_LISTED_COUNT - 1);
    items.push(`${omittedItems.length.toLocaleString('en-US')} others`);
  }
  const lastItem = items.pop() ?? '';
  return items.length === 0 ? lastItem : `${items.join(', ')} ${conjunction} ${lastItem}`;
}

export function joinAlternatives(phrases: string[]): string {
  return joinPhrases(phrases, 'or');
}

export function joinItems(phrases: string[]): string {
  return joinPhrases(phrases, 'and');
}
