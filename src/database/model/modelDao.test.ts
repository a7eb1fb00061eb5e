import { beforeEach, expect, it } from 'vitest';
import { createWallsText } from '../../engine/testing/wallsText';
import type { SqlDatabase } from '../sqlDatabase';
import { openTestModel } from '../testing/openTestModel';
import { createSqlJsDatabases } from '../testing/sqlJsDatabase';
import { getModelSummary, saveModelSummary, storeModel } from './modelDao';

const MATERIAL_ROWS = '[[1,0,"Brick",null,0]]';
const { summary } = await openTestModel(createWallsText(1));

let cache: SqlDatabase;
beforeEach(async () => {
  ({ cache } = await createSqlJsDatabases());
});

it('a stored model leaves no transaction open', async () => {
  await storeModel(cache, '1', async (insertRows) => {
    await insertRows('entity_materials', MATERIAL_ROWS);
    return { summary };
  });
  await expect(cache.execAsync('BEGIN')).resolves.toBeUndefined();
});

it('a failed parse keeps what was written for another model in the meantime', async () => {
  const storing = storeModel(cache, '1', async (insertRows) => {
    await insertRows('entity_materials', MATERIAL_ROWS);
    await saveModelSummary(cache, '2', summary);
    throw new Error('The worker died.');
  });
  await expect(storing).rejects.toThrow('The worker died.');
  expect(await getModelSummary(cache, '2')).toEqual(summary);
});

it('a model whose transaction a full disk has ended is not reported as stored', async () => {
  const storing = storeModel(cache, '1', async (insertRows) => {
    await insertRows('entity_materials', MATERIAL_ROWS);
    await cache.execAsync('ROLLBACK');
    return { summary };
  });
  await expect(storing).rejects.toThrow('no transaction is active');
});
