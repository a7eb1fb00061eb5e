import { foldCase } from '../../engine/model/foldCase';
import type { PropertyValueType } from '../../engine/model/rows/modelTables';
import { parseIdList } from '../entity-set/parseIdList';
import { decodePropertyValue } from '../model/modelDao';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';
import { listIds } from './viewerDao';

export type Grouping =
  { kind: 'type' | 'storey' | 'material' } | { kind: 'property'; name: string };

/** Drawn elements of one model that share a value. A property's value can have several groups. */
export interface ShapeGroup {
  modelId: string;
  /** A class name, a storey's or a material's name, or a property's value. Null for none. */
  value: string | number | boolean | null;
  unit: string | null;
  /** A storey's elevation, or a number's value in SI units. */
  magnitude: number | null;
  /** The kind of measure that the metric setting converts. */
  measure: 'length' | 'area' | 'volume' | null;
  ids: number[];
}

interface ShapeGroupRow extends Omit<ShapeGroup, 'modelId' | 'value' | 'ids'> {
  value: SqlValue;
  valueType: PropertyValueType | null;
  idList: string | null;
}

const NAMED_VALUES = `model_id = ?1 AND folded_name = ?2 AND value <> ''`;
const SET_NAME = '(SELECT name FROM property_sets WHERE model_id = ?1 AND id = set_id)';

/**
 * Each gives rows of a value and its entities. An entity in several rows belongs to the first. With
 * `max()`, SQLite takes the other columns from the row of the maximum.
 */
const GROUP_QUERIES: Record<Grouping['kind'], string> = {
  type: `
    SELECT group_class, NULL, NULL, NULL, NULL, group_concat(id_list)
    FROM drawn_entities WHERE model_id = ?1 GROUP BY group_class`,
  storey: `
    SELECT coalesce(name, long_name, '#' || id), NULL, NULL, NULL, elevation, group_concat(id_list)
    FROM drawn_entities drawn
    LEFT JOIN entities storey ON storey.model_id = ?1 AND storey.id = drawn.storey_id
    WHERE drawn.model_id = ?1 GROUP BY id ORDER BY elevation`,
  // The thickest layer, or else the first material.
  material: `
    SELECT name, NULL, NULL, NULL, NULL, group_concat(entity_id)
    FROM (
      SELECT entity_id, name, max(coalesce(thickness, -position)) FROM entity_materials
      WHERE model_id = ?1 GROUP BY entity_id)
    GROUP BY name`,
  // `mask & -mask` is the lowest bit of the mask.
  property: `
    SELECT value, value_type, unit, measure,
      iif(value_type = 'number', coalesce(si_value, value), NULL), id_list
    FROM (
      SELECT ${SET_NAME} AS set_name, property_id, group_concat(id) AS id_list
      FROM set_values CROSS JOIN list_entries USING (model_id, block, bit)
      WHERE ${NAMED_VALUES} AND is_shared = 0 GROUP BY property_id, set_name
      UNION ALL
      SELECT ${SET_NAME}, property_id, group_concat((
        SELECT group_concat(id) FROM list_entries WHERE model_id = ?1 AND block = owners.block
          AND bit BETWEEN mask & -mask AND mask AND bit & mask))
      FROM shared_set_masks owners CROSS JOIN set_values member USING (model_id, family_id, set_id)
      WHERE ${NAMED_VALUES} AND is_shared = 1 AND member.block = 0 AND family_id IN (
        SELECT family_id FROM set_values WHERE ${NAMED_VALUES} AND is_shared = 1)
      GROUP BY family_id, property_id)
    CROSS JOIN properties ON model_id = ?1 AND id = property_id
    ORDER BY set_name COLLATE NOCASE, set_name`,
};

async function listValueGroups(
  cache: SqlDatabase,
  modelId: string,
  grouping: Grouping,
): Promise<ShapeGroup[]> {
  const rows = await cache.getAllAsync<ShapeGroupRow>(
    `WITH shape_group (value, valueType, unit, measure, magnitude, idList)
     AS (${GROUP_QUERIES[grouping.kind]}) SELECT * FROM shape_group`,
    grouping.kind === 'property' ? [modelId, foldCase(grouping.name)] : [modelId],
  );
  return rows.map(({ valueType, value, idList, ...group }) => ({
    ...group,
    modelId,
    value: valueType ? decodePropertyValue(valueType, value) : value,
    ids: parseIdList(idList),
  }));
}

export async function listShapeGroups(
  cache: SqlDatabase,
  modelId: string,
  grouping: Grouping,
): Promise<ShapeGroup[]> {
  const valueGroups = await listValueGroups(cache, modelId, grouping);
  // These already hold each drawn entity once.
  if (grouping.kind === 'type' || grouping.kind === 'storey') return valueGroups;

  // A join with `shapes` would search it once for each element, which takes several times as long.
  const ungroupedIds = new Set(
    await listIds(cache, 'SELECT id_list AS id FROM drawn_entities WHERE model_id = ?', [modelId]),
  );
  const groups = valueGroups.map((group) => ({
    ...group,
    ids: group.ids.filter((id) => ungroupedIds.delete(id)),
  }));
  const noValue = { value: null, unit: null, magnitude: null, measure: null };
  return [...groups, { ...noValue, modelId, ids: [...ungroupedIds] }].filter(
    ({ ids }) => ids.length > 0,
  );
}

/** The names of the properties that some element of the models has. */
export async function listColorProperties(
  cache: SqlDatabase,
  modelIds: readonly string[],
): Promise<string[]> {
  const rows = await cache.getAllAsync<{ name: string }>(
    `SELECT min(name) AS name FROM property_names
     WHERE model_id IN (SELECT value FROM json_each(?)) AND element_count > 0
     GROUP BY folded_name ORDER BY folded_name`,
    [JSON.stringify(modelIds.map(Number))],
  );
  return rows.map(({ name }) => name);
}
