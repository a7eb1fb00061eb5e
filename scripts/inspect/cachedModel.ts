import { insertModelRows, saveModelSummary } from '../../src/database/model/modelDao';
import type { Databases } from '../../src/database/sqlDatabase';
import { createSqlJsDatabases } from '../../src/database/testing/sqlJsDatabase';
import type { OpenModelResult } from '../../src/engine/model/openModel';
import { runOpenModelJob } from './modelFile';
import { NodeJobContext } from './nodeJobContext';

interface CachedModel extends OpenModelResult {
  modelId: string;
  /** Can read `stepFile`. */
  context: NodeJobContext;
}

/** Runs `runTask` on new in-memory databases, and frees them afterwards. */
export async function withDatabases<Result>(
  runTask: (databases: Databases) => Promise<Result>,
): Promise<Result> {
  const databases = await createSqlJsDatabases();
  try {
    return await runTask(databases);
  } finally {
    databases.user.close();
    databases.cache.close();
  }
}

/** Parses a file into the cache database, as the app does when it imports one. */
export async function openModelFile(
  filePath: string,
  { cache }: Databases,
  modelId = '1',
): Promise<CachedModel> {
  const context = new NodeJobContext({
    onRows: (tableName, rowsJson) => insertModelRows(cache, modelId, tableName, rowsJson),
  });
  const result = await runOpenModelJob(filePath, context);
  await saveModelSummary(cache, modelId, result.summary);
  return { ...result, modelId, context };
}
