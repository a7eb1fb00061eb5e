import type { ProgressListener, SqlDatabase } from '../sqlDatabase';
import { BLOCK_SIZE } from './listIndexSchema';

const LISTED_ENTITIES = 'entities NOT INDEXED CROSS JOIN list_entries USING (model_id, id)';

const ORDER_STATEMENTS = [
  `INSERT INTO list_groups
   SELECT ?1, group_class, sum(block_count) OVER cumulative - block_count, sum(block_count) OVER cumulative
   FROM (SELECT group_class, (count(*) - 1) / ${BLOCK_SIZE} + 1 AS block_count
     FROM entities WHERE model_id = ?1 GROUP BY group_class)
   WINDOW cumulative AS (ORDER BY group_class)`,

  `INSERT INTO list_entries
   SELECT ?1, start_block + position / ${BLOCK_SIZE}, 1 << (position % ${BLOCK_SIZE}), id
   FROM (SELECT id, group_class,
       row_number() OVER (PARTITION BY group_class ORDER BY sort_rank) - 1 AS position
     FROM entities WHERE model_id = ?1)
   CROSS JOIN list_groups USING (group_class) WHERE model_id = ?1`,
];

const ENTITY_MASK_COLUMNS = `is_element, is_spatial, storey_id, class_name, container_id IS NOT NULL,
  whole_id IS NOT NULL, has_owner, is_in_tree, has_name, has_property_set, has_material,
  has_classification, has_duplicate_guid, is_empty_set`;
const CHILD_MASK_COLUMNS = 'is_element, is_spatial, child_count > 0';

/** `search_text` is a label and then the GUID. It is split as bytes, since text functions stop at a NUL. */
const LABEL_BYTE_COUNT = 'octet_length(search_text) - ifnull(octet_length(guid), 0)';
const LABEL = `CAST(substr(CAST(search_text AS BLOB), 1, ${LABEL_BYTE_COUNT}) AS TEXT)`;
const FOLDED_GUID = `CAST(substr(CAST(search_text AS BLOB), ${LABEL_BYTE_COUNT} + 1) AS TEXT)`;

/** A binary search for the length that `first_label` and `last_label` share, up to 255. */
const COMMON_PREFIX = `(
  WITH RECURSIVE prefix (length, step) AS (
    VALUES (0, 128)
    UNION ALL
    SELECT length + step * (substr(first_label, 1, length + step) = substr(last_label, 1, length + step)),
      step / 2
    FROM prefix WHERE step > 0)
  SELECT substr(first_label, 1, max(length)) FROM prefix)`;

const ENTITY_STATEMENTS = [
  // SQLite feeds an order-sensitive aggregate in its subquery's order.
  `INSERT INTO search_blocks
   SELECT ?1, block, json_group_array(label), json_group_array(folded_guid) FROM (
     SELECT block, ${LABEL} AS label, ${FOLDED_GUID} AS folded_guid
     FROM ${LISTED_ENTITIES} WHERE model_id = ?1 ORDER BY block, bit)
   GROUP BY block`,

  `INSERT INTO label_prefixes
   SELECT ?1, block, ${COMMON_PREFIX} FROM (
     SELECT block, min(value) AS first_label, max(value) AS last_label
     FROM search_blocks, json_each(labels) WHERE model_id = ?1 GROUP BY block)`,

  `INSERT INTO entity_masks
   SELECT ?1, group_class, block, sum(bit), count(*), ${ENTITY_MASK_COLUMNS}
   FROM ${LISTED_ENTITIES} WHERE model_id = ?1 GROUP BY block, ${ENTITY_MASK_COLUMNS}`,

  `INSERT INTO child_masks
   SELECT ?1, parent_id, block, sum(bit), ${CHILD_MASK_COLUMNS}
   FROM ${LISTED_ENTITIES} WHERE model_id = ?1 AND parent_id IS NOT NULL
   GROUP BY parent_id, block, ${CHILD_MASK_COLUMNS}`,
];

const QUANTITY_MASK_COLUMNS = `storey_id, whole_id IS NOT NULL,
  iif(area IS NULL, NULL, ifnull(area_unit, '')), area_name,
  iif(volume IS NULL, NULL, ifnull(volume_unit, '')), volume_name`;

const QUANTITY_STATEMENTS = [
  `INSERT INTO quantity_masks
   SELECT ?1, basis, block, sum(bit), count(*), group_class, ${QUANTITY_MASK_COLUMNS},
     sum(area) FILTER (WHERE NOT is_area_in_whole), sum(volume) FILTER (WHERE NOT is_volume_in_whole)
   FROM element_quantities CROSS JOIN entities USING (model_id)
   CROSS JOIN list_entries USING (model_id, id)
   WHERE model_id = ?1 AND id = entity_id GROUP BY block, basis, ${QUANTITY_MASK_COLUMNS}`,

  // The elements with no quantity are all elements, minus those of the rows above.
  `INSERT INTO quantity_masks
     (model_id, basis, block, mask, entity_count, group_class, storey_id, has_whole)
   SELECT ?1, basis, block, sum(mask), sum(entity_count), group_class, storey_id, has_whole FROM (
     SELECT basis, block, mask, entity_count, group_class, storey_id, has_whole
     FROM entity_masks, (SELECT 'net' AS basis UNION ALL SELECT 'gross')
     WHERE model_id = ?1 AND is_element
     UNION ALL
     SELECT basis, block, -mask, -entity_count, group_class, storey_id, has_whole
     FROM quantity_masks WHERE model_id = ?1)
   GROUP BY basis, block, storey_id, has_whole HAVING sum(mask) > 0`,
];

/** Text that is nothing but a number, such as a fire rating of '60', equals its own cast. */
const NUMBER_VALUE = `iif(value_type = 'number' OR (value_type = 'text' AND CAST(value AS REAL) = value),
  CAST(value AS REAL), NULL)`;

const PROPERTY_STATEMENTS = [
  // A sort for each block takes half as long as one sort of all links.
  `INSERT INTO block_sets
   SELECT ?1, block, (
     SELECT json_group_object(CAST(set_id AS TEXT), mask) FROM (
       SELECT set_id, sum(bit) AS mask FROM list_entries CROSS JOIN entity_set_links USING (model_id)
       WHERE model_id = ?1 AND block = first_entry.block AND entity_id = id GROUP BY set_id))
   FROM list_entries first_entry WHERE model_id = ?1 AND bit = 1 ORDER BY block`,

  // Subtracting 1 clears the lowest bit, so the AND is 0 only for a mask of one bit.
  `INSERT INTO set_owners
   SELECT ?1, key, block, value, value & (value - 1) > 0, NULL
   FROM block_sets, json_each(masks_by_set_id) WHERE model_id = ?1
   ON CONFLICT DO UPDATE SET is_shared = 1 WHERE NOT is_shared`,

  `UPDATE set_owners SET family_id = first_set_id
   FROM (
     SELECT id, min(id) OVER (PARTITION BY name, json_array_length(property_ids)) AS first_set_id
     FROM set_owners CROSS JOIN set_properties USING (model_id, set_id)
     CROSS JOIN property_sets USING (model_id)
     WHERE model_id = ?1 AND is_shared AND id = set_id)
   WHERE model_id = ?1 AND set_id = id`,

  `INSERT INTO shared_set_masks
   SELECT ?1, family_id, block_sets.block, set_id, value
   FROM block_sets, json_each(masks_by_set_id) CROSS JOIN set_owners USING (model_id)
   WHERE model_id = ?1 AND set_id = CAST(key AS INTEGER) AND is_shared
   ORDER BY family_id, block_sets.block`,

  `INSERT INTO set_values
   SELECT ?1, folded_name, is_shared, iif(is_shared, 0, block) AS owner_block, set_id, property_id,
     iif(is_shared, NULL, mask), family_id,
     ${NUMBER_VALUE}, value_type, trim(folded_value, char(9, 10, 13, 32)), value, unit
   FROM set_owners CROSS JOIN set_members USING (model_id, set_id)
   CROSS JOIN properties USING (model_id)
   WHERE model_id = ?1 AND id = property_id ORDER BY folded_name, is_shared, owner_block`,

  'DELETE FROM block_sets WHERE model_id = ?1',
  'DELETE FROM set_owners WHERE model_id = ?1',
];

/** In each, `?1` is the model's id. Rows are sorted first, since SQLite appends faster than it inserts. */
export const LIST_INDEX_STATEMENTS: readonly string[] = [
  ...ORDER_STATEMENTS,
  ...ENTITY_STATEMENTS,
  ...QUANTITY_STATEMENTS,
  ...PROPERTY_STATEMENTS,
];

/** Fills the tables of `LIST_INDEX_SCHEMA` from the parsed tables. */
export async function buildListIndex(
  cache: SqlDatabase,
  modelId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const [index, sql] of LIST_INDEX_STATEMENTS.entries()) {
    onProgress?.(index / LIST_INDEX_STATEMENTS.length);
    await cache.runAsync(sql, [Number(modelId)]);
  }
}
