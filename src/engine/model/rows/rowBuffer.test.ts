import { expect, it } from 'vitest';
import { MemoryJobContext } from '../../testing/memoryJobContext';
import { RowBuffer } from './rowBuffer';

it.each([1, 128, 129, 40_000])('sends %i rows whole and in order', async (rowCount) => {
  const context = new MemoryJobContext();
  const buffer = new RowBuffer(context);
  const rows = Array.from({ length: rowCount }, (_, id) => [id, 'Стена "壁" 🏠', null]);
  rows.forEach((row) => buffer.addRow('entities', row));
  await buffer.sendAllBatches();
  expect(context.getRows('entities')).toEqual(rows);
});
