import { createEntitySetOfMasks, type EntitySet, type SqlCondition } from '../entity-set/entitySet';
import { filterEntitySet } from '../entity-set/entitySetDao';
import type { SqlDatabase } from '../sqlDatabase';

export function joinConditions(operator: 'AND' | 'OR', conditions: SqlCondition[]): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

/** The model's entities that meet all `conditions`, which are on columns of `entity_masks`. */
export function createEntitySet(modelId: string, ...conditions: SqlCondition[]): EntitySet {
  const isInModel = { sql: 'model_id = ?', params: [modelId] };
  const { sql, params } = joinConditions('AND', [isInModel, ...conditions]);
  return createEntitySetOfMasks(modelId, {
    sql: `SELECT block, sum(mask) AS mask FROM entity_masks WHERE ${sql} GROUP BY group_class, block`,
    params,
  });
}

/** As `createEntitySet`, for elements only. */
export function createElementSet(modelId: string, ...conditions: SqlCondition[]): EntitySet {
  return createEntitySet(modelId, { sql: 'is_element', params: [] }, ...conditions);
}

/** Matches `classNames` exactly, so the caller lists the subtypes. */
export function createClassCondition(classNames: string[]): SqlCondition {
  const placeholders = classNames.map(() => '?').join(', ');
  return { sql: `class_name IN (${placeholders})`, params: classNames };
}

/** A storey's id, 'none' for the elements that are in no storey, or 'all'. */
export type StoreyFilter = number | 'none' | 'all';

export function createStoreyCondition(storey: StoreyFilter): SqlCondition {
  if (storey === 'all') return { sql: 'TRUE', params: [] };
  return { sql: 'storey_id IS ?', params: [storey === 'none' ? null : storey] };
}

interface Storey {
  id: number;
  className: string;
  name: string | null;
  /** Usually that of its building. */
  parentName: string | null;
}

/** Lowest first. */
export function listStoreys(cache: SqlDatabase, modelId: string): Promise<Storey[]> {
  return cache.getAllAsync(
    `SELECT id, class_name AS className, name,
       (SELECT name FROM entities WHERE model_id = storey.model_id AND id = storey.parent_id) AS parentName
     FROM entities storey INDEXED BY spatial_entities
     WHERE model_id = ? AND is_spatial AND is_element = 0 AND class_name = 'IfcBuildingStorey'
     ORDER BY elevation NULLS LAST, sort_rank`,
    [modelId],
  );
}

export interface Search {
  text: string;
  groupClass: string | null;
  storey: StoreyFilter;
}

export function createSearchSet(modelId: string, search: Search): EntitySet {
  const elements = createElementSet(modelId, createStoreyCondition(search.storey));
  return filterEntitySet(elements, search.text, search.groupClass);
}
