import type { SqlDatabase } from '../sqlDatabase';
import { hasUniqueGuid, selectSameGuid } from './changeQuery';

export interface Ancestor {
  id: number;
  groupClass: string;
  /** 1 for the project, and for a spatial element other than a space. */
  isSpatialNode: number;
}

interface EntityMatch {
  /** Only elements are compared. A site or an opening can be selected too. */
  isElement: boolean;
  /** The other model's entity of the same GUID. Null unless each model has that GUID once. */
  counterpartId: number | null;
}

export async function matchEntity(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
  otherModelId: string,
): Promise<EntityMatch> {
  const row = await cache.getFirstAsync<{ isElement: number; counterpartId: number | null }>(
    `SELECT is_element AS isElement,
       (SELECT other.id ${selectSameGuid('?3')} AND other.is_element = element.is_element
          AND ${hasUniqueGuid('element')} AND ${hasUniqueGuid('other')}) AS counterpartId
     FROM entities element WHERE model_id = ?1 AND id = ?2`,
    [modelId, entityId, otherModelId],
  );
  return { isElement: row?.isElement === 1, counterpartId: row?.counterpartId ?? null };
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
