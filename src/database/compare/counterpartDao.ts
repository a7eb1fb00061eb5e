import type { SqlDatabase } from '../sqlDatabase';
import { hasUniqueGuid, selectSameGuid } from './changeQuery';

export interface Ancestor {
  id: number;
  groupClass: string;
  /** 1 for the project, and for a spatial element other than a space. */
  isSpatialNode: number;
}

/** The entity of `otherModelId` with the same GUID. Null unless each model has it exactly once. */
export async function findCounterpartId(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
  otherModelId: string,
): Promise<number | null> {
  const row = await cache.getFirstAsync<{ id: number | null }>(
    `SELECT (SELECT other.id ${selectSameGuid('?3')}
       AND other.is_element = element.is_element AND NOT other.has_duplicate_guid) AS id
     FROM entities element WHERE model_id = ?1 AND element.id = ?2 AND ${hasUniqueGuid('element')}`,
    [modelId, entityId, otherModelId],
  );
  return row?.id ?? null;
}

/** From the top of the entity's parent chain down to the entity itself. */
export function listAncestors(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
): Promise<Ancestor[]> {
  return cache.getAllAsync<Ancestor>(
    `WITH RECURSIVE ancestor (id, height) AS (
       VALUES (?2, 0)
       UNION ALL
       SELECT e.parent_id, height + 1 FROM ancestor
       CROSS JOIN entities e ON e.model_id = ?1 AND e.id = ancestor.id
     )
     SELECT e.id, group_class AS groupClass,
       is_element = 0 AND (is_spatial = 1 OR class_name = 'IfcProject') AS isSpatialNode
     FROM ancestor CROSS JOIN entities e ON e.model_id = ?1 AND e.id = ancestor.id
     ORDER BY height DESC`,
    [modelId, entityId],
  );
}
