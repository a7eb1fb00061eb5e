import type { SqlDatabase } from '../sqlDatabase';
import type { QueryRow } from './queryRow';

export interface SavedQuery {
  id: string;
  name: string;
  rows: QueryRow[];
  createdAt: string;
}

export async function listSavedQueries(user: SqlDatabase): Promise<SavedQuery[]> {
  const records = await user.getAllAsync<Omit<SavedQuery, 'rows'> & { rowsJson: string }>(
    `SELECT CAST(id AS TEXT) AS id, name, query_rows AS rowsJson, created_at AS createdAt
     FROM saved_queries ORDER BY name COLLATE NOCASE`,
    [],
  );
  return records.map(({ rowsJson, ...query }) => ({
    ...query,
    rows: JSON.parse(rowsJson) as QueryRow[],
  }));
}

/** Adds a query, or replaces the rows of the one that is already named `name`. */
export async function saveQuery(user: SqlDatabase, name: string, rows: QueryRow[]): Promise<void> {
  await user.runAsync(
    `INSERT INTO saved_queries (name, query_rows, created_at) VALUES (?, ?, ?)
     ON CONFLICT (name) DO UPDATE SET query_rows = excluded.query_rows`,
    [name, JSON.stringify(rows), new Date().toISOString()],
  );
}

/** Replaces any other query that is already named `name`. */
export async function renameSavedQuery(user: SqlDatabase, id: string, name: string): Promise<void> {
  await user.runAsync('UPDATE OR REPLACE saved_queries SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteSavedQuery(user: SqlDatabase, id: string): Promise<void> {
  await user.runAsync('DELETE FROM saved_queries WHERE id = ?', [id]);
}
