import type { SqlValue } from '../sqlDatabase';

/** An SQL expression with positional `?` parameters. */
export interface SqlCondition {
  sql: string;
  params: SqlValue[];
}

/**
 * A list of one model's entities, as a query on the cache database. Each feature's DAO creates its
 * own; the element list, the 3D view and the exports accept any of them.
 */
export interface EntitySet {
  modelId: string;
  /** A SELECT with one column, `id`, and positional `?` parameters. */
  idQuery: string;
  params: SqlValue[];
  /**
   * The same SELECT with `group_class` and `sort_rank` beside `id`. The element list then groups
   * and orders the set without looking up each id.
   */
  coveringQuery?: string;
  /** Gives the same set through `createElementSet`, so that a search of it is one index scan. */
  elementCondition?: SqlCondition;
}

/** `idsJson` is a JSON array of entity ids. */
export function createEntitySetOfJsonIds(modelId: string, idsJson: string): EntitySet {
  return { modelId, idQuery: 'SELECT value AS id FROM json_each(?)', params: [idsJson] };
}
