import { createStoreyCondition, joinConditions, type StoreyFilter } from '../entities/entitiesDao';
import { createEntitySetOfMasks, type EntitySet, type SqlCondition } from '../entity-set/entitySet';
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

/** An open shape has no volume, and one whose openings are uncut has too much. */
const IS_MEASURABLE = 'is_closed AND problem IS NULL';

/** False during a build, when a sum of the shapes so far would be too small. */
const HAS_ALL_SHAPES = 'model_id IN (SELECT model_id FROM geometry_caches)';

const HAS_MEASURED_WHOLE = `EXISTS (
  WITH RECURSIVE wholes (id) AS (
    SELECT whole_id FROM entities WHERE model_id = shape.model_id AND id = shape.id
    UNION
    SELECT whole.whole_id FROM wholes
    CROSS JOIN entities whole ON whole.model_id = shape.model_id AND whole.id = wholes.id)
  SELECT 1 FROM wholes
  CROSS JOIN shapes ON shapes.model_id = shape.model_id AND shapes.id = wholes.id
  WHERE ${IS_MEASURABLE})`;

const GROUP_COLUMNS = 'group_class, area_unit, area_name, volume_unit, volume_name';

/** A condition on `quantity_masks`. */
function createFilterCondition(modelId: string, { basis, storey }: QuantityFilter): SqlCondition {
  return joinConditions('AND', [
    { sql: 'model_id = ? AND basis = ?', params: [modelId, basis] },
    createStoreyCondition(storey),
  ]);
}

/** Measured volumes are null until the model's shapes are built. */
export async function listQuantityRows(
  cache: SqlDatabase,
  modelId: string,
  filter: QuantityFilter,
): Promise<QuantityRow[]> {
  const { sql, params } = createFilterCondition(modelId, filter);
  const groups = await cache.getAllAsync<QuantityGroup>(
    `SELECT group_class AS type, sum(entity_count) AS count,
       sum(area) AS area, area_unit AS areaUnit, area_name AS areaName,
       sum(volume) AS volume, volume_unit AS volumeUnit, volume_name AS volumeName,
       sum(measured_volume) AS measuredVolume, sum(measured_count) AS measuredCount
     FROM (
       SELECT ${GROUP_COLUMNS}, entity_count, area, volume,
         NULL AS measured_volume, 0 AS measured_count
       FROM quantity_masks WHERE ${sql}
       UNION ALL
       SELECT ${GROUP_COLUMNS}, 0, NULL, NULL, sum(shape.volume), count(shape.volume)
       FROM quantity_masks CROSS JOIN list_entries USING (model_id, block)
       CROSS JOIN shapes shape USING (model_id, id)
       WHERE ${sql} AND ${HAS_ALL_SHAPES} AND bit & mask
         AND ${IS_MEASURABLE} AND NOT (has_whole AND ${HAS_MEASURED_WHOLE})
       GROUP BY block, mask)
     GROUP BY ${GROUP_COLUMNS}`,
    [...params, ...params],
  );
  return mergeQuantityGroups(groups);
}

function createQuantitySet(
  modelId: string,
  filter: QuantityFilter,
  ...conditions: SqlCondition[]
): EntitySet {
  const { sql, params } = joinConditions('AND', [
    createFilterCondition(modelId, filter),
    ...conditions,
  ]);
  return createEntitySetOfMasks(modelId, {
    sql: `SELECT block, sum(mask) AS mask FROM quantity_masks WHERE ${sql} GROUP BY block`,
    params,
  });
}

/** The elements that `row` counts. */
export function createQuantityRowSet(
  modelId: string,
  filter: QuantityFilter,
  row: QuantityRow,
): EntitySet {
  const classCondition = { sql: 'group_class = ?', params: [row.type] };
  const unitConditions = row.unitPairs.map(({ areaUnit, volumeUnit }) => ({
    sql: 'area_unit IS ? AND volume_unit IS ?',
    params: [areaUnit, volumeUnit],
  }));
  return createQuantitySet(modelId, filter, classCondition, joinConditions('OR', unitConditions));
}

/** The elements with neither an area nor a volume. */
export function createNoDataSet(modelId: string, filter: QuantityFilter): EntitySet {
  return createQuantitySet(modelId, filter, {
    sql: 'area_unit IS NULL AND volume_unit IS NULL',
    params: [],
  });
}
