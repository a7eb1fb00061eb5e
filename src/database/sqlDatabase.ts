export type SqlValue = string | number | null;

/** The subset of expo-sqlite's async API that the DAOs use. Scripts and tests back it with sql.js. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
}

export interface Databases {
  /** What the user made. It changes only through numbered migrations. */
  user: SqlDatabase;
  /** Parsed tables, which are rebuilt from the app's copy of a model when stale. */
  cache: SqlDatabase;
}

/** Called between statements, with a fraction from 0 to 1. It can throw to cancel the work. */
export type ProgressListener = (fraction: number) => void;

/** SQLite on the web has no write-ahead log. */
export type JournalMode = 'WAL' | 'TRUNCATE';

export async function getUserVersion(database: SqlDatabase): Promise<number> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

export async function listTableNames(cache: SqlDatabase): Promise<string[]> {
  const rows = await cache.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
    [],
  );
  return rows.map((row) => row.name);
}
