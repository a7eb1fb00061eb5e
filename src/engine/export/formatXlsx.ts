import writeXlsxFile, { type Row } from 'write-excel-file/universal-single-thread';
import { UserFacingError } from '../userFacingError';
import type { Table, TableCell } from './table';
import type { OutputChunks } from './writeChunks';

/** Excel refuses a workbook that exceeds one of these. */
const MAX_ROW_COUNT = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
const MAX_CELL_LENGTH = 32_767;

const WIDTH_SAMPLE_ROW_COUNT = 200;
const MAX_COLUMN_WIDTH = 60;
const FILTER_BUTTON_WIDTH = 4;

function truncateCell(cell: TableCell): TableCell {
  if (typeof cell !== 'string' || cell.length <= MAX_CELL_LENGTH) return cell;
  return `${cell.slice(0, MAX_CELL_LENGTH - 1)}…`;
}

function measureColumnWidth(sampleRows: TableCell[][], columnIndex: number): number {
  const lengths = sampleRows.map((cells) => String(cells[columnIndex] ?? '').length);
  return Math.min(Math.max(...lengths) + FILTER_BUTTON_WIDTH, MAX_COLUMN_WIDTH);
}

/** One worksheet with a frozen, filterable header row. A string cell is never a formula. */
export async function* formatXlsx({ sheetName, headers, rowCount, pages }: Table): OutputChunks {
  if (rowCount + 1 > MAX_ROW_COUNT || headers.length > MAX_COLUMN_COUNT) {
    throw new UserFacingError('This table is too large for Excel.', 'Export it as CSV or JSON.');
  }

  const rows: TableCell[][] = [];
  for await (const page of pages) {
    for (const cells of page) rows.push(cells.map(truncateCell));
  }

  const headerRow: Row = headers.map((value) => ({ value, fontWeight: 'bold' }));
  const sampleRows = [headers, ...rows.slice(0, WIDTH_SAMPLE_ROW_COUNT)];
  const workbook = await writeXlsxFile([headerRow, ...rows], {
    sheet: sheetName,
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: headers.length },
    },
    columns: headers.map((_, index) => ({ width: measureColumnWidth(sampleRows, index) })),
  }).toArrayBuffer();
  yield new Uint8Array(workbook);
}
