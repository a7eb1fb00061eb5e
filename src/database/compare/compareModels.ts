import { getModelSummary } from '../model/modelDao';
import type { Databases, ProgressListener, SqlDatabase } from '../sqlDatabase';
import { CHANGE_TUPLE } from './changeJson';
import { MATCHED_ELEMENTS, type ChangeQuery } from './changeQuery';
import {
  completeComparison,
  completeShapeComparison,
  deleteChanges,
  deleteComparison,
  insertChangePage,
  insertComparison,
} from './compareDao';
import type { ChangeKind, Comparison, ModelPair } from './comparison';
import { MODIFIED_QUERY } from './modifiedQuery';
import { RESHAPED_QUERY, UNBUILT_SHAPE_QUERY } from './reshapedQuery';
import { ADDED_QUERY, NOT_COMPARABLE_QUERY, REMOVED_QUERY } from './unmatchedQueries';

type ComparedModels = Pick<Comparison, 'id' | 'modelIds'>;

/** The elements of a page share the work on their sets, and Cancel waits for at most one page. */
const PAGE_ELEMENT_COUNT = 3000;

const CHANGE_QUERIES: Record<ChangeKind, ChangeQuery> = {
  added: ADDED_QUERY,
  removed: REMOVED_QUERY,
  modified: MODIFIED_QUERY,
  reshaped: RESHAPED_QUERY,
  notComparable: NOT_COMPARABLE_QUERY,
};

const DATA_KINDS = ['notComparable', 'added', 'removed', 'modified'] as const;

function listModelParameters({ A, B }: ModelPair): number[] {
  return [Number(A), Number(B)];
}

async function countRows(cache: SqlDatabase, query: string, modelIds: ModelPair): Promise<number> {
  const [{ rowCount }] = await cache.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM (${query})`,
    listModelParameters(modelIds),
  );
  return rowCount;
}

/** Each page is a JSON array of `[idA, idB]`. They are ordered by class, and then by name. */
async function listCandidatePages(
  cache: SqlDatabase,
  { candidateQuery }: ChangeQuery,
  modelIds: ModelPair,
): Promise<string[]> {
  const pages = await cache.getAllAsync<{ candidatesJson: string }>(
    `SELECT '[' || group_concat(value ORDER BY key) || ']' AS candidatesJson
     FROM json_each((
       SELECT json_group_array(json_array(id_a, id_b))
       FROM (SELECT * FROM (${candidateQuery}) ORDER BY group_class, sort_rank)))
     GROUP BY key / ${PAGE_ELEMENT_COUNT} ORDER BY key / ${PAGE_ELEMENT_COUNT}`,
    listModelParameters(modelIds),
  );
  return pages.map((page) => page.candidatesJson);
}

async function buildChangePage(
  cache: SqlDatabase,
  { fieldQuery }: ChangeQuery,
  modelIds: ModelPair,
  candidatesJson: string,
): Promise<string> {
  const [{ changesJson }] = await cache.getAllAsync<{ changesJson: string }>(
    `WITH candidate AS MATERIALIZED (
       SELECT key AS position, value ->> 0 AS id_a, value ->> 1 AS id_b FROM json_each(?3))
     SELECT json_group_array(${CHANGE_TUPLE} ORDER BY pair.position) AS changesJson
     FROM (${fieldQuery}) pair
     CROSS JOIN entities element ON element.model_id = iif(pair.id_b IS NULL, ?1, ?2)
       AND element.id = coalesce(pair.id_b, pair.id_a)
     LEFT JOIN entities storey
       ON storey.model_id = element.model_id AND storey.id = element.storey_id`,
    [...listModelParameters(modelIds), candidatesJson],
  );
  return changesJson;
}

async function storeChanges(
  { cache, user }: Databases,
  { id, modelIds }: ComparedModels,
  kind: ChangeKind,
  onProgress?: ProgressListener,
): Promise<void> {
  onProgress?.(0);
  const query = CHANGE_QUERIES[kind];
  const pages = await listCandidatePages(cache, query, modelIds);
  for (const [pageIndex, candidatesJson] of pages.entries()) {
    const changesJson = await buildChangePage(cache, query, modelIds, candidatesJson);
    await insertChangePage(user, id, kind, changesJson);
    onProgress?.((pageIndex + 1) / pages.length);
  }
}

async function isModelCutShort(cache: SqlDatabase, modelId: string): Promise<boolean> {
  const summary = await getModelSummary(cache, modelId);
  if (!summary) throw new Error(`modelId ${modelId} has no rows in the cache database`);
  return summary.isCutShort;
}

/** Compares the data of two parsed models, stores the result, and returns the comparison's id. */
export async function compareModels(
  databases: Databases,
  modelIds: ModelPair,
  onProgress?: ProgressListener,
): Promise<string> {
  const { cache, user } = databases;
  const id = await insertComparison(user, modelIds, {
    A: await isModelCutShort(cache, modelIds.A),
    B: await isModelCutShort(cache, modelIds.B),
  });
  try {
    const sharedGuidCount = await countRows(cache, `SELECT 1 FROM ${MATCHED_ELEMENTS}`, modelIds);
    for (const [kindIndex, kind] of DATA_KINDS.entries()) {
      await storeChanges(databases, { id, modelIds }, kind, (fraction) =>
        onProgress?.((kindIndex + fraction) / DATA_KINDS.length),
      );
    }
    onProgress?.(1);
    await completeComparison(user, id, sharedGuidCount);
    return id;
  } catch (error) {
    await deleteComparison(user, id);
    throw error;
  }
}

/** Adds the moved or reshaped elements to a comparison. Both models' `shapes` rows must be built. */
export async function compareShapes(
  databases: Databases,
  comparison: ComparedModels,
  onProgress?: ProgressListener,
): Promise<void> {
  const { cache, user } = databases;
  await deleteChanges(user, comparison.id, 'reshaped');
  const unbuiltShapeCount = await countRows(cache, UNBUILT_SHAPE_QUERY, comparison.modelIds);
  await storeChanges(databases, comparison, 'reshaped', onProgress);
  await completeShapeComparison(user, comparison.id, unbuiltShapeCount);
}
