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

/** Maps each row's upper-case name to the row. */
export function indexRows(rows: string): Map<string, string> {
  const rowsByName = new Map<string, string>();
  for (const row of rows.split('\n')) {
    rowsByName.set(row.slice(0, row.indexOf('|')).toUpperCase(), row);
  }
  return rowsByName;
}
