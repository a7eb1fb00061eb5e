import { describe, expect, it } from 'vitest';
import { createArrayRowSource, type RowSource } from '../../database/export/rowSource';
import type { TableFormat } from '../../engine/export/table';
import { JobCancelledError, type JobOptions } from '../../services/engine/engineHost';
import { createTableExport } from './tableExport';
import { openExportableBuilding } from './testing/testExport';

async function exportRows(format: TableFormat, rowSource: RowSource, options?: JobOptions) {
  const { model, runExport } = await openExportableBuilding([]);
  const table = {
    modelName: 'Depot.ifczip',
    title: 'Doors',
    headers: ['name', 'width'],
    createRowSource: () => rowSource,
  };
  const fileExport = createTableExport(model.services.engine, table, format);
  return { ...fileExport, content: await runExport(fileExport, options) };
}

describe('a table export', () => {
  it('is named after its model and its table', async () => {
    const { fileName } = await exportRows('csv', createArrayRowSource([]));
    expect(fileName).toBe('Depot - Doors.csv');
  });

  it('gives JSON an object for each row', async () => {
    const { content } = await exportRows(
      'json',
      createArrayRowSource([
        ['D1', 900],
        ['D2', null],
      ]),
    );
    expect(JSON.parse(content.toString())).toEqual([
      { name: 'D1', width: 900 },
      { name: 'D2', width: null },
    ]);
  });

  it('refuses more rows than Excel opens', async () => {
    const rowSource = { ...createArrayRowSource([]), rowCount: 1_048_576 };
    await expect(exportRows('xlsx', rowSource)).rejects.toThrow('too large for Excel');
  });

  it('stops reading rows when it is cancelled', async () => {
    const controller = new AbortController();
    const endlessSource = {
      rowCount: 1000,
      async readNextPage() {
        controller.abort();
        return '[["D1", 900]]';
      },
    };
    await expect(exportRows('csv', endlessSource, { signal: controller.signal })).rejects.toThrow(
      JobCancelledError,
    );
  });
});
