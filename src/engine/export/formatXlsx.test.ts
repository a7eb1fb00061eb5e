import { readXlsx } from 'hucre/xlsx';
import { describe, expect, it } from 'vitest';
import { formatXlsx } from './formatXlsx';
import type { TableCell } from './table';

async function writeWorkbook(headers: string[], ...rowPages: TableCell[][][]) {
  async function* readPages() {
    yield* rowPages;
  }
  const table = {
    sheetName: 'Doors',
    headers,
    rowCount: rowPages.flat().length,
    pages: readPages(),
  };
  const chunks: Buffer[] = [];
  for await (const chunk of formatXlsx(table)) chunks.push(Buffer.from(chunk));
  return new Uint8Array(Buffer.concat(chunks));
}

async function readRows(workbook: Uint8Array) {
  return (await readXlsx(workbook)).sheets[0].rows;
}

describe('a workbook', () => {
  it('holds the typed rows of every page under one header', async () => {
    const workbook = await writeWorkbook(['name', 'value'], [['D1', -12.5]], [['007', true]]);
    expect(await readRows(workbook)).toEqual([
      ['name', 'value'],
      ['D1', -12.5],
      ['007', true],
    ]);
  });

  it('is only a header row for an empty table', async () => {
    expect(await readRows(await writeWorkbook(['name']))).toEqual([['name']]);
  });

  it.each(['Door_x0900_2100', ' Door ', 'Door\r\n1', 'Door\u00011'])(
    'keeps the name %j',
    async (name) => {
      expect(await readRows(await writeWorkbook(['name'], [[name]]))).toEqual([['name'], [name]]);
    },
  );

  it('refuses a text that Excel cannot hold, and names its column', async () => {
    await expect(writeWorkbook(['Notes'], [['x'.repeat(32_768)]])).rejects.toThrow(
      'A text in the column “Notes” is too large for Excel.',
    );
  });

  it('refuses more columns than Excel opens', async () => {
    await expect(writeWorkbook(new Array<string>(16_385).fill('name'))).rejects.toThrow(
      'This table is too large for Excel.',
    );
  });

  it('starts its output before it reads the second page', async () => {
    let readPageCount = 0;
    async function* readPages() {
      while (readPageCount < 2) yield [[`Door ${++readPageCount}`]];
    }
    const table = { sheetName: 'Doors', headers: ['name'], rowCount: 2, pages: readPages() };
    await formatXlsx(table)[Symbol.asyncIterator]().next();
    expect(readPageCount).toBe(1);
  });
});
