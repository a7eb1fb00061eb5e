import initSqlJs, { type Database } from 'sql.js';
import { CACHE_SCHEMA, USER_MIGRATIONS } from '../schemas';
import type { Databases, SqlDatabase, SqlValue } from '../sqlDatabase';

/** An in-memory SQLite database for scripts and tests. */
export class SqlJsDatabase implements SqlDatabase {
  constructor(private readonly database: Database) {}

  async execAsync(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]): ReturnType<SqlDatabase['runAsync']> {
    this.database.run(sql, params);
    const [result] = this.database.exec('SELECT changes(), last_insert_rowid()');
    const [changes, lastInsertRowId] = result.values[0] as number[];
    return { changes, lastInsertRowId };
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = this.database.prepare(sql, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null> {
    const rows = await this.getAllAsync<Row>(sql, params);
    return rows[0] ?? null;
  }

  close(): void {
    this.database.close();
  }
}

interface SqlJsDatabases extends Databases {
  user: SqlJsDatabase;
  cache: SqlJsDatabase;
}

/** Creates a database with no tables. */
export async function createSqlJsDatabase(): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  return new SqlJsDatabase(new sqlJs.Database());
}

/** Creates both databases, with the app's tables. */
export async function createSqlJsDatabases(): Promise<SqlJsDatabases> {
  const user = await createSqlJsDatabase();
  const cache = await createSqlJsDatabase();
  await user.execAsync(USER_MIGRATIONS.join('\n'));
  await cache.execAsync(CACHE_SCHEMA);
  return { user, cache };
}
