import type { SqlValue } from '../sqlDatabase';

/** An SQL expression with positional `?` parameters. */
export interface SqlCondition {
  sql: string;
  params: SqlValue[];
}

/**
 * A list of one model's entities, as queries on the cache database. Each feature's DAO creates its
 * own; the element list, the 3D view and the exports accept any of them.
 */
export interface EntitySet {
  modelId: string;
  /** A SELECT with one column, `id`, and positional `?` parameters. */
  idQuery: string;
  params: SqlValue[];
  /** The same set as a SELECT of distinct `block`s and their `mask`s (see `LIST_INDEX_SCHEMA`). */
  maskQuery: SqlCondition;
}

export function createEntitySetOfMasks(modelId: string, maskQuery: SqlCondition): EntitySet {
  return {
    modelId,
    // Without MATERIALIZED, SQLite can compute a block's mask again for each of its entries.
    idQuery: `WITH masks AS MATERIALIZED (${maskQuery.sql})
      SELECT id FROM masks CROSS JOIN list_entries USING (block)
      WHERE mask AND model_id = ? AND bit & mask`,
    params: [...maskQuery.params, modelId],
    maskQuery,
  };
}

/** The ids of a set, by class and then in natural name order. */
export function createOrderedIdQuery({ modelId, maskQuery }: EntitySet): SqlCondition {
  const { idQuery, params } = createEntitySetOfMasks(modelId, maskQuery);
  return { sql: `${idQuery} ORDER BY block, bit`, params };
}

/** `idsJson` is a JSON array of entity ids. */
export function createEntitySetOfJsonIds(modelId: string, idsJson: string): EntitySet {
  const idQuery = 'SELECT value AS id FROM json_each(?)';
  const sql = `SELECT block, sum(bit) AS mask FROM list_entries INDEXED BY list_entries_by_id
    WHERE id IN (${idQuery}) AND model_id = ? GROUP BY block`;
  return { modelId, idQuery, params: [idsJson], maskQuery: { sql, params: [idsJson, modelId] } };
}
