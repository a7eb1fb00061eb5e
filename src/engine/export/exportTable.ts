import type { JobContext } from '../worker/jobContext';
import { formatCsv } from './formatCsv';
import { formatJson } from './formatJson';
import { formatXlsx } from './formatXlsx';
import { readRowPages, trackProgress } from './rowPages';
import type { Table, TableCell, TableFormat } from './table';
import { writeChunks, type OutputChunks } from './writeChunks';

interface TableExportInput extends Omit<Table, 'pages'> {
  outputPath: string;
  format: TableFormat;
}

export const TABLE_FORMATTERS: Record<TableFormat, (table: Table) => OutputChunks> = {
  csv: formatCsv,
  xlsx: formatXlsx,
  json: formatJson,
};

/** Writes any table. The row source `rows` gives each row as an array of cells. */
export async function exportTable(input: TableExportInput, context: JobContext): Promise<void> {
  const pages = trackProgress(context, readRowPages<TableCell[]>(context, 'rows'), input.rowCount);
  await writeChunks(context, input.outputPath, TABLE_FORMATTERS[input.format]({ ...input, pages }));
}
