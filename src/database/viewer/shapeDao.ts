import type { MeshFileSummary } from '../../engine/mesh/meshChunk';
import { WITH_BATCH } from '../rowBatch';
import type { SqlDatabase } from '../sqlDatabase';

interface GeometryCache {
  meshPath: string;
  summary: MeshFileSummary;
}

export interface ShapeProblem {
  modelId: string;
  id: number;
  name: string | null;
  className: string;
  /** 0 for a missing shape. */
  triangleCount: number;
  problem: string;
}

/** `rowsJson` is a batch from the `buildMeshes` job. Its shape index, at 12, is not stored. */
export async function insertShapeRows(
  cache: SqlDatabase,
  modelId: string,
  rowsJson: string,
): Promise<void> {
  await cache.runAsync(
    `INSERT INTO shapes ${WITH_BATCH}
     SELECT ?1, cells ->> 0, cells ->> 1, cells ->> 2, cells ->> 3, cells ->> 4, cells ->> 5,
       cells ->> 6, cells ->> 7, cells ->> 8, cells ->> 9, cells ->> 10, cells ->> 11, cells ->> 13
     FROM batch`,
    [modelId, rowsJson],
  );
}

export async function deleteShapes(cache: SqlDatabase, modelId: string): Promise<void> {
  await cache.runAsync('DELETE FROM geometry_caches WHERE model_id = ?', [modelId]);
  await cache.runAsync('DELETE FROM drawn_entities WHERE model_id = ?', [modelId]);
  await cache.runAsync('DELETE FROM shapes WHERE model_id = ?', [modelId]);
}

/** Call after the last batch of shape rows. */
export async function saveGeometryCache(
  cache: SqlDatabase,
  modelId: string,
  { meshPath, summary }: GeometryCache,
): Promise<void> {
  await cache.runAsync(
    `INSERT OR REPLACE INTO drawn_entities
     SELECT model_id, group_class, block, sum(bit), storey_id, group_concat(id)
     FROM entity_masks CROSS JOIN list_entries USING (model_id, block)
     CROSS JOIN shapes USING (model_id, id)
     WHERE model_id = ? AND bit & mask AND triangle_count > 0 GROUP BY group_class, block, mask`,
    [modelId],
  );
  await cache.runAsync('INSERT OR REPLACE INTO geometry_caches VALUES (?, ?, ?, ?)', [
    modelId,
    meshPath,
    new Date().toISOString(),
    JSON.stringify(summary),
  ]);
}

export async function getGeometryCache(
  cache: SqlDatabase,
  modelId: string,
): Promise<GeometryCache | null> {
  const row = await cache.getFirstAsync<{ meshPath: string; summary: string }>(
    'SELECT mesh_path AS meshPath, summary FROM geometry_caches WHERE model_id = ?',
    [modelId],
  );
  return row && { meshPath: row.meshPath, summary: JSON.parse(row.summary) as MeshFileSummary };
}

/** Missing shapes come before uncut ones. */
export function listShapeProblems(
  cache: SqlDatabase,
  modelIds: readonly string[],
): Promise<ShapeProblem[]> {
  return cache.getAllAsync<ShapeProblem>(
    `SELECT CAST(s.model_id AS TEXT) AS modelId, s.id, e.name, s.problem,
       coalesce(e.class_name, 'IfcProduct') AS className, s.triangle_count AS triangleCount
     FROM shapes s
     LEFT JOIN entities e ON e.model_id = s.model_id AND e.id = s.id
     WHERE s.model_id IN (SELECT value FROM json_each(?)) AND s.problem IS NOT NULL
     ORDER BY s.triangle_count > 0, e.sort_rank`,
    [JSON.stringify(modelIds.map(Number))],
  );
}
