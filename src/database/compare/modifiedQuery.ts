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

const ATTRIBUTE_CHANGES = ATTRIBUTES.map(
  (attribute, index) => `
    SELECT candidate.*, NULL AS set_name, ${index} AS sort_key, json_array(NULL, '${attribute.name}',
      json_array(${attribute.oldValue}), json_array(${attribute.newValue})) AS field
    FROM candidate
    CROSS JOIN entities a ON a.model_id = ?1 AND a.id = id_a
    CROSS JOIN entities b ON b.model_id = ?2 AND b.id = id_b
    WHERE ${isAttributeChanged(attribute)}`,
).join(' UNION ALL ');

function selectValueTuple(alias: string): string {
  return `json_array(${selectJsonValue(alias)},
    ${alias}.unit, ${alias}.si_value, ${alias}.measure)`;
}

function joinSets(model: string, entityId: string): string {
  return `CROSS JOIN entity_set_links link
      ON link.model_id = ${model} AND link.entity_id = ${entityId}
    CROSS JOIN property_sets s ON s.model_id = ${model} AND s.id = link.set_id`;
}

function joinProperties(model: string, setId: string): string {
  return `CROSS JOIN set_members member ON member.model_id = ${model} AND member.set_id = ${setId}
    CROSS JOIN properties p ON p.model_id = ${model} AND p.id = member.property_id`;
}

/**
 * Hashes rule out most elements, and then most of their sets. Each remaining pair of sets is read
 * once, however many elements share it. A union grouped by name serves as a full outer join.
 */
export const MODIFIED_QUERY: ChangeQuery = {
  candidateQuery: `SELECT a.id AS id_a, b.id AS id_b, b.group_class, b.sort_rank
    FROM ${MATCHED_ELEMENTS}
    WHERE a.properties_hash <> b.properties_hash OR ${ATTRIBUTES.map(isAttributeChanged).join(' OR ')}`,
  fieldQuery: `
    WITH set_pair AS MATERIALIZED (
      SELECT position, id_a, id_b, set_name, max(set_a) AS set_a, max(set_b) AS set_b FROM (
        SELECT candidate.*, s.name AS set_name, s.content_hash, s.id AS set_a, NULL AS set_b
        FROM candidate ${joinSets('?1', 'id_a')}
        UNION ALL
        SELECT candidate.*, s.name, s.content_hash, NULL, s.id
        FROM candidate ${joinSets('?2', 'id_b')})
      GROUP BY position, set_name
      HAVING count(*) = 1 OR min(content_hash) <> max(content_hash)
    ), distinct_pair AS MATERIALIZED (
      SELECT DISTINCT set_a, set_b FROM set_pair
    ), property_pair AS (
      SELECT set_a, set_b, name, max(property_a) AS property_a, max(property_b) AS property_b FROM (
        SELECT set_a, set_b, p.name, p.id AS property_a, NULL AS property_b
        FROM distinct_pair ${joinProperties('?1', 'set_a')}
        UNION ALL
        SELECT set_a, set_b, p.name, NULL, p.id FROM distinct_pair ${joinProperties('?2', 'set_b')})
      GROUP BY set_a, set_b, name
    ), property_change AS MATERIALIZED (
      SELECT set_a, set_b, property_pair.name,
        ${selectValueTuple('a')} AS old_value, ${selectValueTuple('b')} AS new_value
      FROM property_pair
      LEFT JOIN properties a ON a.model_id = ?1 AND a.id = property_a
      LEFT JOIN properties b ON b.model_id = ?2 AND b.id = property_b
      WHERE NOT (${IS_SAME_VALUE})
    ), field_change AS (
      ${ATTRIBUTE_CHANGES}
      UNION ALL
      SELECT position, id_a, id_b, set_name, name,
        json_array(set_name, name, json(old_value), json(new_value))
      FROM set_pair CROSS JOIN property_change
        ON property_change.set_a IS set_pair.set_a AND property_change.set_b IS set_pair.set_b
    )
    SELECT position, id_a, id_b, json_group_array(json(field) ORDER BY set_name, sort_key) AS fields
    FROM field_change GROUP BY position`,
};
