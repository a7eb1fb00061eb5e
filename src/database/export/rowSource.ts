import type { SqlDatabase, SqlValue } from '../sqlDatabase';

/** The rows of an export, as pages of JSON text that only the worker parses. It is read once. */
export interface RowSource {
  rowCount: number;
  /** A JSON array of rows, or null after the last page. */
  readNextPage(): Promise<string | null>;
}

interface RowQueries {
  /** A SELECT with one column, `id`, that gives the key of each row in output order. */
  idQuery: string;
  idParams: SqlValue[];
  /** A SELECT that gives the JSON text of the one row whose key is `row_key.value`. */
  rowQuery: string;
  rowParams: SqlValue[];
}

const PAGE_ROW_COUNT = 2000;

/** Runs `idQuery` once, so that the cost of a page does not grow with its offset. */
export async function createSqlRowSource(
  database: SqlDatabase,
  { idQuery, idParams, rowQuery, rowParams }: RowQueries,
): Promise<RowSource> {
  const pages = await database.getAllAsync<{ idsJson: string; rowCount: number }>(
    `SELECT json_group_array(value ORDER BY key) AS idsJson, count(*) AS rowCount
     FROM json_each((SELECT json_group_array(id) FROM (${idQuery})))
     GROUP BY key / ${PAGE_ROW_COUNT} ORDER BY key / ${PAGE_ROW_COUNT}`,
    idParams,
  );
  return {
    rowCount: pages.reduce((total, page) => total + page.rowCount, 0),
    async readNextPage(): Promise<string | null> {
      const page = pages.shift();
      if (!page) return null;
      const [{ rowsJson }] = await database.getAllAsync<{ rowsJson: string }>(
        `SELECT concat('[', group_concat((${rowQuery})), ']') AS rowsJson FROM json_each(?) row_key`,
        [...rowParams, page.idsJson],
      );
      return rowsJson;
    },
  };
}

/** For a short table that is already in memory. */
export function createArrayRowSource(rows: unknown[]): RowSource {
  const pages = [JSON.stringify(rows)];
  return { rowCount: rows.length, readNextPage: async () => pages.shift() ?? null };
}
