import type { ModelSummary } from '../../engine/model/modelSummary';
import type { ModelTableName, PropertyValueType } from '../../engine/model/rows/modelTables';
import { buildListIndex } from '../list-index/buildListIndex';
import { selectCells, WITH_BATCH } from '../rowBatch';
import type { ProgressListener, SqlDatabase, SqlValue } from '../sqlDatabase';

/** A row holds a table's columns after `model_id`, in order. */
const CELL_COUNTS: Record<ModelTableName, number> = {
  entities: 30,
  properties: 10,
  property_names: 5,
  property_sets: 4,
  element_quantities: 10,
  entity_materials: 5,
  entity_classifications: 6,
  set_properties: 2,
  entity_property_sets: 2,
};

/** Inserts one batch that the `openModel` job sent. Only SQLite parses `rowsJson`. */
export async function insertModelRows(
  cache: SqlDatabase,
  modelId: string,
  tableName: string,
  rowsJson: string,
): Promise<void> {
  if (!(tableName in CELL_COUNTS)) throw new Error(`tableName "${tableName}" is not a model table`);
  const select = selectCells(CELL_COUNTS[tableName as ModelTableName]);
  await cache.runAsync(`INSERT INTO ${tableName} ${WITH_BATCH} ${select}`, [
    Number(modelId),
    rowsJson,
  ]);
}

/** Call once, after the last batch. The summary marks a model as complete, so its index comes first. */
export async function saveModelSummary(
  cache: SqlDatabase,
  modelId: string,
  summary: ModelSummary,
  onIndexProgress?: ProgressListener,
): Promise<void> {
  await buildListIndex(cache, modelId, onIndexProgress);
  await cache.runAsync('INSERT OR REPLACE INTO model_summaries VALUES (?, ?)', [
    modelId,
    JSON.stringify(summary),
  ]);
}

type InsertRows = (tableName: string, rowsJson: string) => Promise<void>;

/**
 * Stores the batches and the summary that `parseModel` gives, in one transaction: a commit for each
 * batch would write most of every index again. One call runs at a time.
 */
export async function storeModel(
  cache: SqlDatabase,
  modelId: string,
  parseModel: (insertRows: InsertRows) => Promise<{ summary: ModelSummary }>,
  onIndexProgress?: ProgressListener,
): Promise<ModelSummary> {
  let hasBegun = false;
  try {
    const { summary } = await parseModel(async (tableName, rowsJson) => {
      // Not earlier, since the job can wait behind one that writes on the same connection.
      if (!hasBegun) await cache.execAsync('BEGIN');
      hasBegun = true;
      await insertModelRows(cache, modelId, tableName, rowsJson);
    });
    await saveModelSummary(cache, modelId, summary, onIndexProgress);
    if (hasBegun) await cache.execAsync('COMMIT');
    return summary;
  } catch (error) {
    // A rollback would also undo other writes on the connection, so the caller deletes the rows.
    // The savepoint keeps COMMIT valid when a full disk has already ended the transaction.
    if (hasBegun) await cache.execAsync('SAVEPOINT failed_parse; COMMIT');
    throw error;
  }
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

/** As `decodePropertyValue`, in SQL: the value of the property row `alias`, for a JSON function. */
export function selectJsonValue(alias: string): string {
  const booleanJson = `json(iif(${alias}.value, 'true', 'false'))`;
  return `iif(${alias}.value_type = 'boolean', ${booleanJson}, ${alias}.value)`;
}
