import { foldCase } from '../../engine/model/foldCase';
import type { SqlDatabase } from '../sqlDatabase';

export type Grouping =
  { kind: 'type' | 'storey' | 'material' } | { kind: 'property'; name: string };

/** The drawn elements of one model that share a value. */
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

interface ShapeGroupRow extends Omit<ShapeGroup, 'modelId' | 'ids'> {
  valueType: string | null;
  ids: string;
}

/** Each gives at most one row for an entity. With `max()`, SQLite takes the rest from that row. */
const VALUE_QUERIES: Record<Grouping['kind'], string> = {
  type: `SELECT id, group_class, NULL, NULL, NULL, NULL, NULL FROM entities WHERE model_id = ?1`,
  storey: `
    SELECT e.id, coalesce(storey.name, storey.long_name, '#' || storey.id), NULL, NULL, NULL,
      storey.elevation, NULL
    FROM entities e
    CROSS JOIN entities storey ON storey.model_id = e.model_id AND storey.id = e.storey_id
    WHERE e.model_id = ?1`,
  // The thickest layer, or else the first material.
  material: `
    SELECT entity_id, name, NULL, NULL, NULL, NULL, max(coalesce(thickness, -position))
    FROM entity_materials WHERE model_id = ?1 GROUP BY entity_id`,
  property: `
    SELECT entity_id, value, value_type, unit, measure,
      iif(value_type = 'number', coalesce(si_value, value), NULL), max(-set_id)
    FROM entities_with_property
    WHERE model_id = ?1 AND folded_name = ?2 AND value <> ''
    GROUP BY entity_id`,
};

export async function listShapeGroups(
  cache: SqlDatabase,
  modelId: string,
  grouping: Grouping,
): Promise<ShapeGroup[]> {
  const rows = await cache.getAllAsync<ShapeGroupRow>(
    `WITH valued (id, value, value_type, unit, measure, magnitude, priority) AS MATERIALIZED (
       ${VALUE_QUERIES[grouping.kind]}
     )
     SELECT value, value_type AS valueType, unit, measure, min(magnitude) AS magnitude,
       json_group_array(s.id) AS ids
     FROM valued CROSS JOIN shapes s ON s.model_id = ?1 AND s.id = valued.id
     WHERE s.triangle_count > 0
     GROUP BY value, value_type, unit
     UNION ALL
     SELECT NULL, NULL, NULL, NULL, NULL, json_group_array(id) FROM shapes
     WHERE model_id = ?1 AND triangle_count > 0 AND id NOT IN (SELECT id FROM valued)
     GROUP BY model_id`,
    grouping.kind === 'property' ? [modelId, foldCase(grouping.name)] : [modelId],
  );
  return rows.map(({ valueType, value, ids, ...group }) => ({
    ...group,
    modelId,
    value: valueType === 'boolean' ? value === 1 : value,
    ids: JSON.parse(ids) as number[],
  }));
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
