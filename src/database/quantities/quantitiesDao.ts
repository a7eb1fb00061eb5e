import { createStoreyCondition, joinConditions, type StoreyFilter } from '../entities/entitiesDao';
import type { EntitySet, SqlCondition } from '../entity-set/entitySet';
import type { SqlDatabase } from '../sqlDatabase';
import {
  mergeQuantityGroups,
  type QuantityBasis,
  type QuantityGroup,
  type QuantityRow,
} from './quantityRows';

export interface QuantityFilter {
  basis: QuantityBasis;
  storey: StoreyFilter;
}

export const DEFAULT_QUANTITY_FILTER: QuantityFilter = { basis: 'net', storey: 'all' };

/** Takes the basis as its parameter. */
const ELEMENTS_WITH_QUANTITIES = `entities element
  LEFT JOIN element_quantities quantity
    ON quantity.model_id = element.model_id AND quantity.entity_id = element.id AND basis = ?`;

/** NULL stands for no value, and an empty string for a value in a file that declares no unit. */
const AREA_UNIT = `iif(quantity.area IS NULL, NULL, ifnull(area_unit, ''))`;
const VOLUME_UNIT = `iif(quantity.volume IS NULL, NULL, ifnull(volume_unit, ''))`;

/** An open shape has no volume, and one whose openings are uncut has too much. */
const IS_MEASURABLE = 'is_closed AND problem IS NULL';

/** NULL during a build, when a sum of the shapes so far would be too small. Takes the model's id. */
const BUILT_MODEL_ID = '(SELECT model_id FROM geometry_caches WHERE model_id = ?)';

const HAS_MEASURED_WHOLE = `EXISTS (
  WITH RECURSIVE wholes (id) AS (
    SELECT element.whole_id
    UNION
    SELECT whole.whole_id FROM wholes
    CROSS JOIN entities whole ON whole.model_id = element.model_id AND whole.id = wholes.id)
  SELECT 1 FROM wholes
  CROSS JOIN shapes ON shapes.model_id = element.model_id AND shapes.id = wholes.id
  WHERE ${IS_MEASURABLE})`;

/** Measured volumes are null until the model's shapes are built. */
export async function listQuantityRows(
  cache: SqlDatabase,
  modelId: string,
  { basis, storey }: QuantityFilter,
): Promise<QuantityRow[]> {
  const storeyCondition = createStoreyCondition(storey);
  const groups = await cache.getAllAsync<QuantityGroup>(
    `SELECT group_class AS type, count(*) AS count,
       sum(quantity.area) FILTER (WHERE NOT is_area_in_whole) AS area,
       ${AREA_UNIT} AS areaUnit, area_name AS areaName,
       sum(quantity.volume) FILTER (WHERE NOT is_volume_in_whole) AS volume,
       ${VOLUME_UNIT} AS volumeUnit, volume_name AS volumeName,
       sum(shape.volume) AS measuredVolume, count(shape.volume) AS measuredCount
     FROM ${ELEMENTS_WITH_QUANTITIES}
     LEFT JOIN shapes shape ON shape.model_id = ${BUILT_MODEL_ID} AND shape.id = element.id
       AND ${IS_MEASURABLE} AND (element.whole_id IS NULL OR NOT ${HAS_MEASURED_WHOLE})
     WHERE element.model_id = ? AND is_element AND ${storeyCondition.sql}
     -- One key sorts faster than five, and keeps the scan in primary key order.
     GROUP BY json_array(type, areaUnit, areaName, volumeUnit, volumeName)`,
    [basis, modelId, modelId, ...storeyCondition.params],
  );
  return mergeQuantityGroups(groups);
}

function createQuantitySet(
  modelId: string,
  { basis, storey }: QuantityFilter,
  ...conditions: SqlCondition[]
): EntitySet {
  const { sql, params } = joinConditions('AND', [
    { sql: 'element.model_id = ? AND is_element', params: [modelId] },
    createStoreyCondition(storey),
    ...conditions,
  ]);
  const source = `${ELEMENTS_WITH_QUANTITIES} WHERE ${sql}`;
  return {
    modelId,
    idQuery: `SELECT id FROM ${source}`,
    coveringQuery: `SELECT id, group_class, sort_rank FROM ${source}`,
    params: [basis, ...params],
  };
}

/** The elements that `row` counts. */
export function createQuantityRowSet(
  modelId: string,
  filter: QuantityFilter,
  row: QuantityRow,
): EntitySet {
  const classCondition = { sql: 'group_class = ?', params: [row.type] };
  const unitConditions = row.unitPairs.map(({ areaUnit, volumeUnit }) => ({
    sql: `${AREA_UNIT} IS ? AND ${VOLUME_UNIT} IS ?`,
    params: [areaUnit, volumeUnit],
  }));
  return createQuantitySet(modelId, filter, classCondition, joinConditions('OR', unitConditions));
}

/** The elements with neither an area nor a volume. */
export function createNoDataSet(modelId: string, filter: QuantityFilter): EntitySet {
  return createQuantitySet(modelId, filter, { sql: 'quantity.entity_id IS NULL', params: [] });
}
