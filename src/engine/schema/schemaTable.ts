/**
 * A schema as text, with one row for each declaration. Rows are parsed on first use, so a table
 * costs nothing at start-up. Cells are separated by `|`, and the items of a cell by spaces.
 */
export interface SchemaTable {
  /** `Name|Supertype|Attribute:TypeUse …|DerivedOverride …|Inverse:Class:Attribute …` */
  classes: string;
  /** `Name|defined|TypeUse`, `Name|enum|ITEM …` or `Name|select|Member …` */
  types: string;
}

export interface TypeUse {
  /** A class, a declared type, or a primitive such as `REAL`. */
  readonly typeName: string;
  /** 0 for a single value, 1 for a list or set, 2 for a list of lists. */
  readonly aggregateDepth: number;
  /** The size of the innermost aggregate, when the schema fixes it. */
  readonly fixedSize: number | null;
  readonly isOptional: boolean;
}

/** Parses text such as `IfcLengthMeasure[][3]?`. */
export function parseTypeUse(text: string): TypeUse {
  const [typeName, ...bounds] = text.replace('?', '').split('[');
  return {
    typeName,
    aggregateDepth: bounds.length,
    fixedSize: parseInt(bounds[bounds.length - 1], 10) || null,
    isOptional: text.endsWith('?'),
  };
}

export function splitItems(cell: string): string[] {
  return cell === '' ? [] : cell.split(' ');
}

/** The row's name in upper case, by which a table is sorted. */
export function getRowKey(row: string): string {
  return row.slice(0, row.indexOf('|')).toUpperCase();
}

/** A binary search, since a file uses too few of the rows to repay building a map. */
export function findRow(rows: string[], key: string): string | null {
  let start = 0;
  let end = rows.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    const middleKey = getRowKey(rows[middle]);
    if (middleKey === key) return rows[middle];
    if (middleKey < key) start = middle + 1;
    else end = middle;
  }
  return null;
}
