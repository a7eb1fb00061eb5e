import { groupIntoRows } from './stepLiterals';

export interface AggregateItem {
  literal: string;
  /** The `pos` attribute: `2`, or `0 2` in a list of lists. */
  position: string | null;
}

function parseIndexes(text: string | null): number[] {
  return text?.match(/\d+/g)?.map(Number) ?? [];
}

function comparePositions(left: AggregateItem, right: AggregateItem): number {
  if (left.position === null || right.position === null) return 0;
  const rowDifference = parseInt(left.position, 10) - parseInt(right.position, 10);
  return rowDifference || parseIndexes(left.position)[1] - parseIndexes(right.position)[1] || 0;
}

/** Joins items in the order of their positions, and in rows when `aggregateDepth` is 2. */
export function joinItems(
  items: AggregateItem[],
  aggregateDepth: number,
  arraySize: string | null,
): string {
  if (aggregateDepth === 0 || (aggregateDepth === 1 && items.length === 1)) return items[0].literal;
  if (items[0].position !== null) items.sort(comparePositions);
  const literals = items.map((item) => item.literal);
  if (aggregateDepth === 1 || literals[0].startsWith('(')) return literals.join(',');

  if (parseIndexes(items[0].position).length === 2) {
    const rowIndexes = items.map((item) => parseIndexes(item.position)[0]);
    return literals
      .map((literal, index) =>
        rowIndexes[index] === rowIndexes[index - 1] ? literal : `(${literal}`,
      )
      .map((literal, index) =>
        rowIndexes[index] === rowIndexes[index + 1] ? literal : `${literal})`,
      )
      .join(',');
  }
  const [, rowLength] = parseIndexes(arraySize);
  return rowLength ? groupIntoRows(literals, rowLength) : literals.join(',');
}
