import type { ModelSummary } from '../../engine/model/modelSummary';
import type { ModelTableName, PropertyValueType } from '../../engine/model/rows/modelTables';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';

/** Without MATERIALIZED, SQLite renders and parses a row's JSON again for each column. */
const BATCH = 'WITH batch AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?2))';

/** Selects the cells of rows that hold a table's columns after `model_id`, in order. */
function selectColumns(columnCount: number): string {
  const columns = Array.from({ length: columnCount }, (_, index) => `cells ->> ${index}`);
  return `SELECT ?1, ${columns.join(', ')} FROM batch`;
}

const ROW_SELECTS: Record<ModelTableName, string> = {
  entities: selectColumns(30),
  properties: selectColumns(9),
  property_names: selectColumns(5),
  property_sets: selectColumns(4),
  element_quantities: selectColumns(10),
  entity_materials: selectColumns(5),
  entity_classifications: selectColumns(6),
  // A row is [setId, propertyIds], where the id of a property from the type is negated.
  set_properties: `SELECT ?1, cells ->> 0, member.key, abs(member.value), member.value < 0
    FROM batch, json_each(cells, '$[1]') member`,
  // A row is [entityId, setIds].
  entity_property_sets: `SELECT ?1, cells ->> 0, member.value
    FROM batch, json_each(cells, '$[1]') member`,
};

/** Inserts one batch that the `openModel` job sent. Only SQLite parses `rowsJson`. */
export async function insertModelRows(
  cache: SqlDatabase,
  modelId: string,
  tableName: string,
  rowsJson: string,
): Promise<void> {
  if (!(tableName in ROW_SELECTS)) throw new Error(`tableName "${tableName}" is not a model table`);
  const select = ROW_SELECTS[tableName as ModelTableName];
  await cache.runAsync(`INSERT INTO ${tableName} ${BATCH} ${select}`, [Number(modelId), rowsJson]);
}

export async function saveModelSummary(
  cache: SqlDatabase,
  modelId: string,
  summary: ModelSummary,
): Promise<void> {
  await cache.runAsync('INSERT OR REPLACE INTO model_summaries VALUES (?, ?)', [
    modelId,
    JSON.stringify(summary),
  ]);
}

/** Null when the model's rows are not in the cache. */
export async function getModelSummary(
  cache: SqlDatabase,
  modelId: string,
): Promise<ModelSummary | null> {
  const row = await cache.getFirstAsync<{ summary: string }>(
    'SELECT summary FROM model_summaries WHERE model_id = ?',
    [modelId],
  );
  return row ? (JSON.parse(row.summary) as ModelSummary) : null;
}

/** Restores the type of a `properties.value`, since SQLite stores a boolean as 1 or 0. */
export function decodePropertyValue(
  valueType: PropertyValueType,
  value: SqlValue,
): SqlValue | boolean {
  return valueType === 'boolean' ? value === 1 : value;
}
