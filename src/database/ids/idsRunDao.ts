import type { IdsTableName, SpecificationResult } from '../../engine/ids/idsResult';
import { selectCells, WITH_BATCH } from '../rowBatch';
import type { SqlDatabase } from '../sqlDatabase';
import type { IdsFile } from './idsFileDao';

export interface IdsRun {
  id: string;
  modelId: string;
  /** Null once the file has been removed. */
  idsFileId: string | null;
  idsName: string;
  runAt: string;
  specifications: SpecificationResult[];
}

/** The number of cells in a row that the job sends: the table's columns after `run_id`. */
const CELL_COUNTS: Record<IdsTableName, number> = {
  ids_elements: 8,
  ids_failures: 4,
  ids_findings: 3,
};

async function selectRuns(
  user: SqlDatabase,
  column: 'id' | 'model_id',
  value: string,
): Promise<IdsRun[]> {
  const rows = await user.getAllAsync<Omit<IdsRun, 'specifications'> & { specifications: string }>(
    `SELECT CAST(id AS TEXT) AS id, CAST(model_id AS TEXT) AS modelId,
       CAST(ids_file_id AS TEXT) AS idsFileId, ids_name AS idsName, run_at AS runAt, specifications
     FROM ids_runs WHERE ${column} = ? AND specifications IS NOT NULL ORDER BY ids_runs.id DESC`,
    [value],
  );
  return rows.map((row) => ({
    ...row,
    specifications: JSON.parse(row.specifications) as SpecificationResult[],
  }));
}

/** Newest first. */
export function listIdsRuns(user: SqlDatabase, modelId: string): Promise<IdsRun[]> {
  return selectRuns(user, 'model_id', modelId);
}

export async function getIdsRun(user: SqlDatabase, runId: string): Promise<IdsRun | null> {
  return (await selectRuns(user, 'id', runId))[0] ?? null;
}

/** Returns the id of a run that stays hidden until `finishIdsRun`. */
export async function startIdsRun(
  user: SqlDatabase,
  modelId: string,
  idsFile: IdsFile,
): Promise<string> {
  const { lastInsertRowId } = await user.runAsync(
    'INSERT INTO ids_runs (model_id, ids_file_id, ids_name, run_at) VALUES (?, ?, ?, ?)',
    [modelId, idsFile.id, idsFile.title, new Date().toISOString()],
  );
  return String(lastInsertRowId);
}

/** Inserts one batch that the `runIds` job sent. Only SQLite parses `rowsJson`. */
export async function insertIdsRows(
  user: SqlDatabase,
  runId: string,
  tableName: string,
  rowsJson: string,
): Promise<void> {
  if (!(tableName in CELL_COUNTS)) throw new Error(`tableName "${tableName}" is not an IDS table`);
  const select = selectCells(CELL_COUNTS[tableName as IdsTableName]);
  await user.runAsync(`INSERT INTO ${tableName} ${WITH_BATCH} ${select}`, [
    Number(runId),
    rowsJson,
  ]);
}

/** Completes a run, which replaces earlier runs of the same file on the same model. */
export async function finishIdsRun(
  user: SqlDatabase,
  runId: string,
  specifications: SpecificationResult[],
): Promise<void> {
  await user.runAsync('UPDATE ids_runs SET specifications = ? WHERE id = ?', [
    JSON.stringify(specifications),
    runId,
  ]);
  await user.runAsync(
    `DELETE FROM ids_runs WHERE id < ?1
       AND (model_id, ids_file_id) = (SELECT model_id, ids_file_id FROM ids_runs WHERE id = ?1)`,
    [runId],
  );
}

export async function deleteIdsRun(user: SqlDatabase, runId: string): Promise<void> {
  await user.runAsync('DELETE FROM ids_runs WHERE id = ?', [runId]);
}

export async function deleteUnfinishedIdsRuns(user: SqlDatabase): Promise<void> {
  await user.runAsync('DELETE FROM ids_runs WHERE specifications IS NULL', []);
}
