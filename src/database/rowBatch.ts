/**
 * The table `batch`, with the `cells` of each row in the JSON array `?2` that a job sent. Without
 * MATERIALIZED, SQLite renders and parses a row's JSON again for each column.
 */
export const WITH_BATCH =
  'WITH batch AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?2))';

/** Selects `?1` and the first `cellCount` cells of each row of `batch`. */
export function selectCells(cellCount: number): string {
  const cells = Array.from({ length: cellCount }, (_, index) => `cells ->> ${index}`);
  return `SELECT ?1, ${cells.join(', ')} FROM batch`;
}
