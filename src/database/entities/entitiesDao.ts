import { getGroupClass } from '../../engine/model/elements';
import { foldCase } from '../../engine/model/foldCase';
import type { EntitySet, SqlCondition } from '../entity-set/entitySet';
import type { SqlDatabase } from '../sqlDatabase';

/** Shorter text, such as "wc", occurs in many GUIDs by chance. */
const MIN_GUID_FRAGMENT_LENGTH = 4;

export function joinConditions(operator: 'AND' | 'OR', conditions: SqlCondition[]): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

/** The model's elements that meet all `conditions`, which are on columns of `entities`. */
export function createElementSet(modelId: string, ...conditions: SqlCondition[]): EntitySet {
  const isElement = { sql: 'model_id = ? AND is_element', params: [modelId] };
  const { sql, params } = joinConditions('AND', [isElement, ...conditions]);
  return {
    modelId,
    idQuery: `SELECT id FROM entities WHERE ${sql}`,
    coveringQuery: `SELECT id, group_class, sort_rank FROM entities WHERE ${sql}`,
    params,
    elementCondition: { sql, params },
  };
}

export function createEmptySet(modelId: string): EntitySet {
  return createElementSet(modelId, { sql: 'FALSE', params: [] });
}

/** Matches `classNames` exactly, so the caller lists the subtypes. */
export function createClassCondition(classNames: string[]): SqlCondition {
  const placeholders = classNames.map(() => '?').join(', ');
  return {
    // The second term is implied by the first, but it lets the index skip the other classes.
    sql: `class_name IN (${placeholders}) AND group_class IN (${placeholders})`,
    params: [...classNames, ...classNames.map(getGroupClass)],
  };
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

/** Matches a name, Tag, LongName or GUID. `instr` has no wildcards, unlike LIKE. */
export function createTextCondition(
  typedText: string,
  { searchText, guid } = { searchText: 'search_text', guid: 'guid' },
): SqlCondition {
  const text = typedText.trim();
  if (text === '') return { sql: 'TRUE', params: [] };

  const matchPosition = `instr(${searchText}, ?)`;
  const foldedText = foldCase(text);
  if (text.length >= MIN_GUID_FRAGMENT_LENGTH) return { sql: matchPosition, params: [foldedText] };
  // The GUID is the last line of searchText. It still matches whole, as some files have short ones.
  return {
    sql: `(${matchPosition} BETWEEN 1 AND length(${searchText}) - ifnull(length(${guid}), 0)
      OR ${guid} = ? COLLATE NOCASE)`,
    params: [foldedText, text],
  };
}

export function createSearchSet(modelId: string, search: Search): EntitySet {
  const conditions = [createStoreyCondition(search.storey)];
  if (search.groupClass) conditions.push({ sql: 'group_class = ?', params: [search.groupClass] });
  return createElementSet(modelId, ...conditions, createTextCondition(search.text));
}
