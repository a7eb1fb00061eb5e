import {
  createEntitySetOfJsonIds,
  createOrderedIdQuery,
  type EntitySet,
} from '../entity-set/entitySet';
import { parseIdList } from '../entity-set/parseIdList';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';

interface ElementCaption {
  id: number;
  name: string | null;
  longName: string | null;
  className: string;

  storeyName: string | null;
}

/** One string crosses from SQLite far faster than a row for each id. */
export async function listIds(
  cache: SqlDatabase,
  idQuery: string,
  params: SqlValue[],
): Promise<number[]> {
  const row = await cache.getFirstAsync<{ ids: string | null }>(
    `SELECT group_concat(id) AS ids FROM (${idQuery})`,
    params,
  );
  return parseIdList(row?.ids ?? null);
}

/** By class, and then in natural name order. */
export function listOrderedIds(cache: SqlDatabase, entitySet: EntitySet): Promise<number[]> {
  const { sql, params } = createOrderedIdQuery(entitySet);
  return listIds(cache, sql, params);
}

export function listSpaceIds(cache: SqlDatabase, modelId: string): Promise<number[]> {
  return listIds(
    cache,
    `SELECT id FROM entities INDEXED BY spatial_entities
     WHERE model_id = ? AND is_spatial AND is_element = 1`,
    [modelId],
  );
}

/**
 * The set's entities with their parts, since a stair or a storey has no shape of its own. A space
 * stands for itself alone, and a wall does not bring the doors that fill its openings.
 */
export function listIdsWithParts(
  cache: SqlDatabase,
  { modelId, idQuery, params }: EntitySet,
): Promise<number[]> {
  return listIds(
    cache,
    `WITH RECURSIVE shown (id) AS (
       SELECT id FROM (${idQuery})
       UNION
       SELECT part.id FROM shown
       CROSS JOIN entities part INDEXED BY entities_by_parent
         ON part.parent_id = shown.id AND part.model_id = ?
       CROSS JOIN entities whole ON whole.model_id = part.model_id AND whole.id = shown.id
       WHERE NOT (whole.is_element AND whole.is_spatial) AND part.is_element <> part.is_spatial
     )
     SELECT id FROM shown`,
    [...params, modelId],
  );
}

export function createEntitySetOfIds(modelId: string, ids: readonly number[]): EntitySet {
  return createEntitySetOfJsonIds(modelId, JSON.stringify(ids));
}

export function getElementCaption(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
): Promise<ElementCaption | null> {
  return cache.getFirstAsync<ElementCaption>(
    `SELECT e.id, e.name, e.long_name AS longName, e.class_name AS className,
       storey.name AS storeyName
     FROM entities e
     LEFT JOIN entities storey ON storey.model_id = e.model_id AND storey.id = e.storey_id
     WHERE e.model_id = ? AND e.id = ?`,
    [modelId, entityId],
  );
}
