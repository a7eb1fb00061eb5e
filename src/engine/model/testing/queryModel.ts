import type { SqlValue } from '../../../database/sqlDatabase';
import { openTestModel } from '../../../database/testing/openTestModel';

/** Opens `records` as the app does, and returns the rows of `sql` as arrays of cells. */
export async function queryModel(records: string[], sql: string, schema?: string) {
  const { databases } = await openTestModel(records, { schema });
  const rows = await databases.cache.getAllAsync<Record<string, SqlValue>>(sql, []);
  return rows.map((row) => Object.values(row));
}
