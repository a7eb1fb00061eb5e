import { selectJsonValue } from '../model/modelDao';
import { MATCHED_ELEMENTS, type ChangeQuery } from './changeQuery';
import { IS_SAME_VALUE } from './sameValueCondition';

function selectStoreyName(alias: string): string {
  return `(SELECT name FROM entities WHERE model_id = ${alias}.model_id AND id = ${alias}.storey_id)`;
}

/** The SQL of each attribute's old and new value, given the elements `a` and `b`. */
const ATTRIBUTES = [
  { name: 'name', oldValue: 'a.name', newValue: 'b.name' },
  { name: 'type', oldValue: 'a.class_name', newValue: 'b.class_name' },
  { name: 'storey', oldValue: selectStoreyName('a'), newValue: selectStoreyName('b') },
];

function isAttributeChanged({ oldValue, newValue }: (typeof ATTRIBUTES)[number]): string {
  return `coalesce(${oldValue}, '') <> coalesce(${newValue}, '')`;
}

/** NULL where the attribute is unchanged. */
const ATTRIBUTE_FIELDS = ATTRIBUTES.map(
  (attribute) => `iif(${isAttributeChanged(attribute)}, json_array(NULL, '${attribute.name}',
    json_array(${attribute.oldValue}), json_array(${attribute.newValue})), NULL)`,
);

function selectValueTuple(alias: string): string {
  return `json_array(${selectJsonValue(alias)},
    ${alias}.unit, ${alias}.si_value, ${alias}.measure)`;
}

function selectMembers(columns: string, model: string, setId: string): string {
  return `SELECT ${columns} FROM set_members CROSS JOIN properties USING (model_id)
    WHERE model_id = ${model} AND set_id = ${setId} AND id = property_id`;
}

/** The changed fields of the sets `set_a` and `set_b`, joined by commas, or else NULL. */
const SET_FIELDS = `(
  SELECT group_concat(json_array(set_name, pair.name, ${selectValueTuple('a')}, ${selectValueTuple('b')}))
  FROM (
    SELECT name, max(property_a) AS property_a, max(property_b) AS property_b FROM (
      ${selectMembers('name, id AS property_a, NULL AS property_b', '?1', 'set_a')}
      UNION ALL
      ${selectMembers('name, NULL, id', '?2', 'set_b')})
    GROUP BY name ORDER BY name) pair
  LEFT JOIN properties a ON a.model_id = ?1 AND a.id = property_a
  LEFT JOIN properties b ON b.model_id = ?2 AND b.id = property_b
  WHERE NOT (${IS_SAME_VALUE}))`;

/**
 * The sets of each candidate, side by side by their index, without the equal ones. An exporter keeps
 * the order of sets, so few remain to be paired by name.
 */
const UNEQUAL_SETS = `
  SELECT position, a.id AS set_a, a.name AS name_a, a.content_hash AS hash_a,
    b.id AS set_b, b.name AS name_b, b.content_hash AS hash_b
  FROM candidate
  LEFT JOIN entity_property_sets link_a ON link_a.model_id = ?1 AND link_a.entity_id = id_a
  LEFT JOIN entity_property_sets link_b ON link_b.model_id = ?2 AND link_b.entity_id = id_b
  CROSS JOIN json_each(iif(json_array_length(link_a.set_ids) > ifnull(json_array_length(link_b.set_ids), 0),
    link_a.set_ids, link_b.set_ids)) slot
  LEFT JOIN property_sets a ON a.model_id = ?1 AND a.id = link_a.set_ids ->> slot.key
  LEFT JOIN property_sets b ON b.model_id = ?2 AND b.id = link_b.set_ids ->> slot.key
  WHERE a.content_hash IS NOT b.content_hash`;

/**
 * Hashes rule out most elements, and then most of their sets. Each remaining pair of sets is read
 * once, however many elements share it. A union grouped by name serves as a full outer join.
 */
export const MODIFIED_QUERY: ChangeQuery = {
  candidateQuery: `SELECT a.id AS id_a, b.id AS id_b, b.group_class, b.sort_rank
    FROM ${MATCHED_ELEMENTS}
    WHERE a.properties_hash <> b.properties_hash OR ${ATTRIBUTES.map(isAttributeChanged).join(' OR ')}`,
  fieldQuery: `
    WITH unequal_set AS MATERIALIZED (${UNEQUAL_SETS}), set_pair AS MATERIALIZED (
      SELECT position, set_name, max(set_a) AS set_a, max(set_b) AS set_b FROM (
        SELECT position, name_a AS set_name, hash_a AS hash, set_a, 0 AS set_b FROM unequal_set WHERE set_a
        UNION ALL
        SELECT position, name_b, hash_b, 0, set_b FROM unequal_set WHERE set_b)
      GROUP BY position, set_name HAVING count(*) = 1 OR min(hash) <> max(hash)
    ), set_change AS MATERIALIZED (
      SELECT set_a, set_b, ${SET_FIELDS} AS set_fields
      FROM (SELECT DISTINCT set_a, set_b, set_name FROM set_pair)
    ), property_change AS MATERIALIZED (
      SELECT position, group_concat(set_fields ORDER BY set_name) AS property_fields
      FROM set_pair CROSS JOIN set_change USING (set_a, set_b) GROUP BY position
    ), element_change AS MATERIALIZED (
      SELECT position, id_a, id_b,
        '[' || concat_ws(',', ${ATTRIBUTE_FIELDS.join(', ')}, property_fields) || ']' AS fields
      FROM candidate LEFT JOIN property_change USING (position)
      CROSS JOIN entities a ON a.model_id = ?1 AND a.id = id_a
      CROSS JOIN entities b ON b.model_id = ?2 AND b.id = id_b
    )
    SELECT * FROM element_change WHERE fields <> '[]'`,
};
