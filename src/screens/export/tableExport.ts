import type { RowSource } from '../../database/export/rowSource';
import type { TableFormat } from '../../engine/export/table';
import type { EngineHost } from '../../services/engine/engineHost';
import { createRowProvider, describeExportFile, type FileExport } from './fileExport';

export interface ExportableTable {
  modelName: string;
  /** Names the file and the worksheet: at most 31 characters, and never text from a model. */
  title: string;
  headers: readonly string[];
  /** Each row is an array with one cell for each header. */
  createRowSource(): RowSource | Promise<RowSource>;
}

export function createTableExport(
  engine: EngineHost,
  table: ExportableTable,
  format: TableFormat,
): FileExport {
  return {
    ...describeExportFile(format, table.modelName, table.title),
    async writeFile(outputPath, options): Promise<void> {
      const rows = await table.createRowSource();
      await engine.runJob(
        'exportTable',
        {
          outputPath,
          format,
          sheetName: table.title,
          headers: [...table.headers],
          rowCount: rows.rowCount,
        },
        { ...options, provideRows: createRowProvider({ rows }) },
      );
    },
  };
}
