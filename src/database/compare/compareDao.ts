import { createTextCondition } from '../entity-set/textCondition';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';
import { CHANGE_COLUMNS, decodeChange, STORED_CHANGES } from './changeJson';
import type { ChangeKind, Comparison, ElementChange, ModelPair, Side } from './comparison';

interface ComparisonRow {
  id: number;
  modelAId: number;
  modelBId: number;
  modelAName: string;
  modelBName: string;
  isACutShort: number;
  isBCutShort: number;
  createdAt: string;
  sharedGuidCount: number;
  unbuiltShapeCount: number | null;
  countsJson: string;
}

interface ChangeFilter {
  kind: ChangeKind;
  /** Matches a name, a LongName, a Tag or a GUID. */
  searchTerm?: string;
  offset?: number;
  limit?: number;
}

const ZERO_COUNTS = { added: 0, removed: 0, modified: 0, reshaped: 0, notComparable: 0 };
const NO_LIMIT = -1;

/** The comparison is listed only after `completeComparison`. */
export async function insertComparison(
  user: SqlDatabase,
  modelIds: ModelPair,
  isCutShort: Comparison['isCutShort'],
): Promise<string> {
  const { lastInsertRowId } = await user.runAsync(
    `INSERT INTO comparisons (model_a_id, model_b_id, created_at, is_a_cut_short, is_b_cut_short)
     VALUES (?, ?, ?, ?, ?)`,
    [modelIds.A, modelIds.B, new Date().toISOString(), Number(isCutShort.A), Number(isCutShort.B)],
  );
  return String(lastInsertRowId);
}

export async function insertChangePage(
  user: SqlDatabase,
  comparisonId: string,
  kind: ChangeKind,
  changesJson: string,
): Promise<void> {
  await user.runAsync(
    `INSERT INTO comparison_pages (comparison_id, kind, change_count, changes)
     SELECT ?1, ?2, json_array_length(?3), ?3 WHERE ?3 <> '[]'`,
    [comparisonId, kind, changesJson],
  );
}

/** Also deletes the earlier comparison of the same pair, and any that a killed app left unfinished. */
export async function completeComparison(
  user: SqlDatabase,
  comparisonId: string,
  sharedGuidCount: number,
): Promise<void> {
  await user.runAsync('UPDATE comparisons SET shared_guid_count = ? WHERE id = ?', [
    sharedGuidCount,
    comparisonId,
  ]);
  await user.runAsync(
    `DELETE FROM comparisons WHERE id < ?1 AND (shared_guid_count IS NULL
       OR (model_a_id, model_b_id) = (SELECT model_a_id, model_b_id FROM comparisons WHERE id = ?1))`,
    [comparisonId],
  );
}

export async function completeShapeComparison(
  user: SqlDatabase,
  comparisonId: string,
  unbuiltShapeCount: number,
): Promise<void> {
  await user.runAsync('UPDATE comparisons SET unbuilt_shape_count = ? WHERE id = ?', [
    unbuiltShapeCount,
    comparisonId,
  ]);
}

export async function deleteComparison(user: SqlDatabase, comparisonId: string): Promise<void> {
  await user.runAsync('DELETE FROM comparisons WHERE id = ?', [comparisonId]);
}

export async function deleteChanges(
  user: SqlDatabase,
  comparisonId: string,
  kind: ChangeKind,
): Promise<void> {
  await user.runAsync('DELETE FROM comparison_pages WHERE comparison_id = ? AND kind = ?', [
    comparisonId,
    kind,
  ]);
}

function decodeComparison(row: ComparisonRow): Comparison {
  const hasShapes = row.unbuiltShapeCount !== null;
  const counts = { ...ZERO_COUNTS, ...(JSON.parse(row.countsJson) as object) };
  return {
    id: String(row.id),
    modelIds: { A: String(row.modelAId), B: String(row.modelBId) },
    modelNames: { A: row.modelAName, B: row.modelBName },
    isCutShort: { A: row.isACutShort === 1, B: row.isBCutShort === 1 },
    createdAt: row.createdAt,
    counts: hasShapes ? counts : { ...counts, reshaped: 0 },
    sharedGuidCount: row.sharedGuidCount,
    hasShapes,
    unbuiltShapeCount: row.unbuiltShapeCount ?? 0,
  };
}

async function selectComparisons(
  user: SqlDatabase,
  comparisonId: string | null,
): Promise<Comparison[]> {
  const rows = await user.getAllAsync<ComparisonRow>(
    `SELECT c.id, a.id AS modelAId, b.id AS modelBId, a.name AS modelAName, b.name AS modelBName,
       is_a_cut_short AS isACutShort, is_b_cut_short AS isBCutShort, c.created_at AS createdAt,
       shared_guid_count AS sharedGuidCount, unbuilt_shape_count AS unbuiltShapeCount,
       (SELECT json_group_object(kind, total) FROM (
          SELECT kind, sum(change_count) AS total FROM comparison_pages
          WHERE comparison_id = c.id GROUP BY kind)) AS countsJson
     FROM comparisons c
     JOIN model_files a ON a.id = model_a_id
     JOIN model_files b ON b.id = model_b_id
     WHERE shared_guid_count IS NOT NULL AND (?1 IS NULL OR c.id = ?1)
     ORDER BY c.id DESC`,
    [comparisonId],
  );
  return rows.map(decodeComparison);
}

/** Newest first. */
export function listComparisons(user: SqlDatabase): Promise<Comparison[]> {
  return selectComparisons(user, null);
}

export async function getComparison(
  user: SqlDatabase,
  comparisonId: string,
): Promise<Comparison | null> {
  const [comparison = null] = await selectComparisons(user, comparisonId);
  return comparison;
}

/** The changes of comparison `?1`, without the pages of a shape comparison that is unfinished. */
const FINISHED_CHANGES = `FROM ${STORED_CHANGES}
  WHERE page.comparison_id = ?1 AND (page.kind <> 'reshaped'
    OR (SELECT unbuilt_shape_count IS NOT NULL FROM comparisons WHERE id = ?1))`;

async function selectChanges(
  user: SqlDatabase,
  clauses: string,
  params: SqlValue[],
): Promise<ElementChange[]> {
  const rows = await user.getAllAsync<{ kind: ChangeKind; changeJson: string }>(
    `SELECT page.kind, change.value AS changeJson ${FINISHED_CHANGES} AND ${clauses}`,
    params,
  );
  return rows.map(({ kind, changeJson }) => decodeChange(kind, changeJson));
}

export function listChanges(
  user: SqlDatabase,
  comparisonId: string,
  { kind, searchTerm = '', offset = 0, limit = NO_LIMIT }: ChangeFilter,
): Promise<ElementChange[]> {
  const { sql, params } = createTextCondition(searchTerm, CHANGE_COLUMNS);
  return selectChanges(
    user,
    `page.kind = ? AND ${sql} ORDER BY page.id, change.key LIMIT ? OFFSET ?`,
    [comparisonId, kind, ...params, limit, offset],
  );
}

/** An element can be both modified and reshaped. */
export function listElementChanges(
  user: SqlDatabase,
  comparisonId: string,
  { side, id, guid }: Pick<ElementChange, 'side' | 'id' | 'guid'>,
): Promise<ElementChange[]> {
  // The text search spares parsing the pages that do not hold the GUID.
  return selectChanges(
    user,
    `instr(page.changes, json_quote(?2)) AND ${CHANGE_COLUMNS[`id${side}`]} = ?3 ORDER BY page.id`,
    [comparisonId, guid, id],
  );
}

/** The entity ids, in each model, of the elements with a change of `kind`. */
export async function listChangedIds(
  user: SqlDatabase,
  comparisonId: string,
  kind: ChangeKind,
): Promise<Record<Side, number[]>> {
  const [{ idsJson }] = await user.getAllAsync<{ idsJson: string }>(
    `SELECT json_object(
       'A', json_group_array(id_a) FILTER (WHERE id_a IS NOT NULL),
       'B', json_group_array(id_b) FILTER (WHERE id_b IS NOT NULL)) AS idsJson
     FROM (SELECT ${CHANGE_COLUMNS.idA} AS id_a, ${CHANGE_COLUMNS.idB} AS id_b
       ${FINISHED_CHANGES} AND page.kind = ?2)`,
    [comparisonId, kind],
  );
  return JSON.parse(idsJson) as Record<Side, number[]>;
}
