import { expect, it } from 'vitest';
import { createCacheTables, hasCacheVersion } from './cacheDatabase';
import { listTableNames } from './sqlDatabase';
import { createSqlJsDatabase } from './testing/sqlJsDatabase';

it('recognises a cache only by the version that created it', async () => {
  const cache = await createSqlJsDatabase();
  await createCacheTables(cache, 7);
  expect(await hasCacheVersion(cache, 7)).toBe(true);
  expect(await hasCacheVersion(cache, 8)).toBe(false);
});

it("finds a model's rows in every cache table without a scan", async () => {
  const cache = await createSqlJsDatabase();
  await createCacheTables(cache, 1);
  for (const table of await listTableNames(cache)) {
    const sql = `EXPLAIN QUERY PLAN DELETE FROM ${table} WHERE model_id = 1`;
    const step = await cache.getFirstAsync<{ detail: string }>(sql, []);
    expect(step?.detail).toMatch(/^SEARCH/);
  }
});
