import { writeXlsxStream } from 'hucre/xlsx';
import { UserFacingError } from '../userFacingError';
import type { Table, TableCell } from './table';
import type { OutputChunks } from './writeChunks';

/** Excel refuses a workbook that exceeds one of these. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const MAX_CELL_LENGTH = 32_767;

const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 4;

/** Excel reads `_x0041_` as "A" unless its underscore is escaped (ECMA-376 Part 1, ST_Xstring). */
const ESCAPE_SEQUENCE_START = /_(?=x[\dA-Fa-f]{4}_)/g;

function createLimitError(subject: string): UserFacingError {
  return new UserFacingError(`${subject} is too large for Excel.`, 'Export it as CSV or JSON.');
}

function encodeCell(cell: TableCell, header: string): TableCell {
  if (typeof cell !== 'string') return cell;
  if (cell.length > MAX_CELL_LENGTH) throw createLimitError(`A text in the column “${header}”`);
  return cell.replace(ESCAPE_SEQUENCE_START, '_x005F_');
}

function measureColumnWidth(sampleRows: TableCell[][], columnIndex: number): number {
  const lengths = sampleRows.map((cells) => String(cells[columnIndex] ?? '').length);
  return Math.min(Math.max(...lengths) + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

/** WebKit's streams are not async iterable. */
async function* readChunks(stream: ReadableStream<Uint8Array>): OutputChunks {
  const reader = stream.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) yield chunk.value;
}

/** Streams one worksheet with a frozen header row. A string cell is never a formula. */
export async function* formatXlsx({ sheetName, headers, rowCount, pages }: Table): OutputChunks {
  if (rowCount + 1 > MAX_ROW_COUNT || headers.length > MAX_COLUMN_COUNT) {
    throw createLimitError('This table');
  }

  // Column widths precede the rows in the file, so the first page decides them.
  const firstPage = await pages.next();
  const firstRows = firstPage.done ? [headers] : [headers, ...firstPage.value];
  const columns = headers.map((_, index) => ({ width: measureColumnWidth(firstRows, index) }));

  const encodeRow = (cells: TableCell[]): TableCell[] =>
    cells.map((cell, index) => encodeCell(cell, headers[index]));
  async function* readRows(): AsyncGenerator<TableCell[]> {
    yield* firstRows.map(encodeRow);
    for await (const rows of pages) yield* rows.map(encodeRow);
  }

  yield* readChunks(
    writeXlsxStream(readRows(), { name: sheetName, columns, freezePane: { rows: 1 } }),
  );
}
