import { hasUniqueGuid, selectSameGuid, type ChangeQuery } from './changeQuery';
import type { Side } from './comparison';

const SIDE_SQL = {
  A: { model: '?1', otherModel: '?2', ids: 'id AS id_a, NULL AS id_b' },
  B: { model: '?2', otherModel: '?1', ids: 'NULL AS id_a, id AS id_b' },
};

const WITHOUT_FIELDS = "SELECT position, id_a, id_b, '[]' AS fields FROM candidate";

function selectElements(side: Side, condition: string): string {
  const { model, ids } = SIDE_SQL[side];
  return `SELECT ${ids}, group_class, sort_rank FROM entities WHERE model_id = ${model} AND id IN (
    SELECT id FROM entities element INDEXED BY entities_by_guid
    WHERE model_id = ${model} AND is_element = 1 AND (${condition}))`;
}

function createOneSidedQuery(side: Side): ChangeQuery {
  const condition = `${hasUniqueGuid('element')} AND NOT EXISTS (
    SELECT 1 ${selectSameGuid(SIDE_SQL[side].otherModel)}
      AND (other.is_element = 1 OR other.has_duplicate_guid))`;
  return { candidateQuery: selectElements(side, condition), fieldQuery: WITHOUT_FIELDS };
}

export const ADDED_QUERY: ChangeQuery = createOneSidedQuery('B');

export const REMOVED_QUERY: ChangeQuery = createOneSidedQuery('A');

// A GUID that one model repeats is ambiguous for the other model's element too.
const IS_NOT_COMPARABLE = `NOT ${hasUniqueGuid('element')} OR element.guid IN duplicate_guid`;

export const NOT_COMPARABLE_QUERY: ChangeQuery = {
  candidateQuery: `WITH duplicate_guid AS MATERIALIZED (
      SELECT guid FROM entities WHERE model_id IN (?1, ?2) AND has_duplicate_guid)
    ${selectElements('A', IS_NOT_COMPARABLE)}
    UNION ALL
    ${selectElements('B', IS_NOT_COMPARABLE)}`,
  fieldQuery: WITHOUT_FIELDS,
};
