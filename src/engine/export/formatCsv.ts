import Papa from 'papaparse';
import type { Table, TableCell } from './table';
import type { OutputChunks } from './writeChunks';

const LINE_BREAK = '\r\n';

/**
 * Papa Parse's own pattern misses a formula that holds a line break or follows white space, and
 * matches a plain negative number, such as the storey name "-1".
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

function formatRows(rows: TableCell[][]): string {
  return Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** RFC 4180, with a byte-order mark so that Excel reads the file as UTF-8. */
export async function* formatCsv(table: Table): OutputChunks {
  yield Papa.BYTE_ORDER_MARK + formatRows([table.headers]);
  for await (const rows of table.pages) yield formatRows(rows);
}
