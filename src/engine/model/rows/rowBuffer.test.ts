import { expect, it } from 'vitest';
import { MemoryJobContext } from '../../testing/memoryJobContext';
import { RowBuffer } from './rowBuffer';

it.each([1, 512, 513, 40_000])('sends %i rows whole and in order', async (rowCount) => {
  const context = new MemoryJobContext();
  const rows = Array.from({ length: rowCount }, (_, id) => [id, 'Стена "壁" 🏠', null]);
  await new RowBuffer(context, { entities: [...rows] }).sendAllBatches();
  expect(context.getRows('entities')).toEqual(rows);
});
