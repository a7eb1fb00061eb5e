import type { SqlValue } from '../sqlDatabase';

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
   * The same SELECT with `group_class` and `sort_rank` beside `id`, where an index covers all three.
   * The element list then reads no table row to group and order the set.
   */
  coveringQuery?: string;
}
