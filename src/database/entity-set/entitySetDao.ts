import { createElementSet, createTextCondition, joinConditions } from '../entities/entitiesDao';
import type { SqlDatabase } from '../sqlDatabase';
import type { EntitySet, SqlCondition } from './entitySet';
import { parseIdList } from './parseIdList';

export interface EntityGroup {
  /** With `…StandardCase` and `…ElementedCase` folded into their supertype. */
  className: string;
  /** In natural name order. */
  ids: number[];
}

export interface EntityRow {
  id: number;
  className: string;
  guid: string | null;
  name: string | null;
  longName: string | null;
  typeName: string | null;
  storeyName: string | null;
  childCount: number;
}

export async function countEntitySet(
  cache: SqlDatabase,
  { idQuery, params }: EntitySet,
): Promise<number> {
  const row = await cache.getFirstAsync<{ count: number }>(
    `SELECT count(DISTINCT id) AS count FROM (${idQuery})`,
    params,
  );
  return row?.count ?? 0;
}

/** Groups and orders a whole set in one query. It returns ids only; `listEntityRows` reads a page. */
export async function listEntityGroups(
  cache: SqlDatabase,
  { modelId, idQuery, params, coveringQuery }: EntitySet,
): Promise<EntityGroup[]> {
  const members =
    coveringQuery ??
    `SELECT id, group_class, sort_rank FROM entities WHERE id IN (${idQuery}) AND model_id = ?`;
  // SQLite feeds an order-sensitive aggregate in its subquery's order, which an index can supply.
  // An ORDER BY inside the aggregate always sorts, and takes three times as long.
  const rows = await cache.getAllAsync<{ className: string; idList: string }>(
    `SELECT group_class AS className, group_concat(id) AS idList
     FROM (${members} ORDER BY group_class, sort_rank)
     GROUP BY group_class`,
    coveringQuery ? params : [...params, modelId],
  );
  return rows.map(({ className, idList }) => ({
    className,
    ids: parseIdList(idList),
  }));
}

/** Returns the rows in the order of `ids`. */
export function listEntityRows(
  cache: SqlDatabase,
  modelId: string,
  ids: number[],
): Promise<EntityRow[]> {
  return cache.getAllAsync<EntityRow>(
    `SELECT e.id, e.class_name AS className, e.guid, e.name, e.long_name AS longName,
       e.type_name AS typeName, storey.name AS storeyName, e.child_count AS childCount
     FROM json_each(?) item
     CROSS JOIN entities e ON e.model_id = ? AND e.id = item.value
     LEFT JOIN entities storey ON storey.model_id = e.model_id AND storey.id = e.storey_id
     ORDER BY item.key`,
    [JSON.stringify(ids), modelId],
  );
}

/** Narrows a set to the entities whose name, GUID, Tag or LongName contains `searchText`. */
export function filterEntitySet(
  entitySet: EntitySet,
  searchText: string,
  groupClass: string | null,
): EntitySet {
  const searchTerm = searchText.trim();
  const conditions: SqlCondition[] = [];
  if (groupClass !== null) conditions.push({ sql: 'group_class = ?', params: [groupClass] });
  if (searchTerm) conditions.push(createTextCondition(searchTerm));
  if (conditions.length === 0) return entitySet;

  const { modelId, idQuery, params, elementCondition } = entitySet;
  if (elementCondition) return createElementSet(modelId, elementCondition, ...conditions);
  const filter = joinConditions('AND', conditions);
  return {
    modelId,
    idQuery: `SELECT id FROM entities WHERE id IN (${idQuery}) AND model_id = ? AND ${filter.sql}`,
    params: [...params, modelId, ...filter.params],
  };
}
