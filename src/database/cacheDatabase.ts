import { CACHE_SCHEMA } from './schemas';
import { getUserVersion, listTableNames, type JournalMode, type SqlDatabase } from './sqlDatabase';

const PAGE_SIZE_BYTES = 32 * 1024;
const PAGE_CACHE_KIB = 64 * 1024;
/** Without a limit, the write-ahead log keeps the size of the largest model. */
const JOURNAL_LIMIT_BYTES = 4 * 1024 * 1024;

export async function hasCacheVersion(cache: SqlDatabase, cacheVersion: number): Promise<boolean> {
  return (await getUserVersion(cache)) === cacheVersion;
}

/** Large pages need fewer writes for a bulk insert; auto_vacuum frees a removed model's space. */
export async function createCacheTables(cache: SqlDatabase, cacheVersion: number): Promise<void> {
  await cache.execAsync(`
    PRAGMA page_size = ${PAGE_SIZE_BYTES};
    PRAGMA auto_vacuum = FULL;
    BEGIN;
    ${CACHE_SCHEMA};
    PRAGMA user_version = ${cacheVersion};
    COMMIT;`);
}

/** The journal stays on disk, so that killing the app during an insert cannot corrupt the file. */
export async function configureCacheDatabase(
  cache: SqlDatabase,
  journalMode: JournalMode,
): Promise<void> {
  await cache.execAsync(`
    PRAGMA journal_mode = ${journalMode};
    PRAGMA journal_size_limit = ${JOURNAL_LIMIT_BYTES};
    PRAGMA synchronous = NORMAL;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -${PAGE_CACHE_KIB};`);
}

/** The models that have a row in any table. Each costs one index search, where DISTINCT scans. */
export async function listCachedModelIds(cache: SqlDatabase): Promise<Set<string>> {
  const selects = (await listTableNames(cache)).map(
    (table) => `SELECT cached_id FROM (
      WITH RECURSIVE cached (cached_id) AS (
        SELECT min(model_id) FROM ${table}
        UNION ALL
        SELECT (SELECT min(model_id) FROM ${table} WHERE model_id > cached_id)
        FROM cached WHERE cached_id IS NOT NULL
      ) SELECT cached_id FROM cached WHERE cached_id IS NOT NULL)`,
  );
  const rows = await cache.getAllAsync<{ cached_id: number }>(selects.join(' UNION '), []);
  return new Set(rows.map((row) => String(row.cached_id)));
}

async function deleteRows(cache: SqlDatabase, whereClause: string): Promise<void> {
  const statements = (await listTableNames(cache)).map(
    (table) => `DELETE FROM ${table} ${whereClause};`,
  );
  await cache.execAsync(statements.join('\n'));
}

export function deleteCachedRows(cache: SqlDatabase, modelId: string): Promise<void> {
  return deleteRows(cache, `WHERE model_id = ${Number(modelId)}`);
}

/** Without a WHERE clause, SQLite frees a table's pages and neither rewrites nor journals them. */
export function deleteAllCachedRows(cache: SqlDatabase): Promise<void> {
  return deleteRows(cache, '');
}

export async function measureDatabase(database: SqlDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
    [],
  );
  return row?.sizeBytes ?? 0;
}
