import type { SqlDatabase } from '../sqlDatabase';
import type { ModelFile } from './modelFile';

export type NewModelFile = Pick<ModelFile, 'name' | 'sizeBytes' | 'source'>;
export type ModelFileChanges = Partial<Omit<ModelFile, 'id'>>;

const COLUMNS_BY_FIELD: Record<keyof ModelFileChanges, string> = {
  name: 'name',
  localPath: 'local_path',
  sizeBytes: 'size_bytes',
  schema: 'schema',
  source: 'source',
  openedAt: 'opened_at',
  parseStatus: 'parse_status',
  parseError: 'parse_error',
  parseErrorDetail: 'parse_error_detail',
  entityCount: 'entity_count',
};

const SELECTED_COLUMNS = Object.entries(COLUMNS_BY_FIELD)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');
const SELECT_MODEL_FILES = `SELECT CAST(id AS TEXT) AS id, ${SELECTED_COLUMNS} FROM model_files`;

/** Most recently opened first. */
export function listModelFiles(user: SqlDatabase): Promise<ModelFile[]> {
  return user.getAllAsync(`${SELECT_MODEL_FILES} ORDER BY opened_at DESC, model_files.id DESC`, []);
}

/** Inserts a pending entry that has no copy yet. */
export async function insertModelFile(user: SqlDatabase, file: NewModelFile): Promise<ModelFile> {
  const { lastInsertRowId } = await user.runAsync(
    'INSERT INTO model_files (name, size_bytes, source, opened_at) VALUES (?, ?, ?, ?)',
    [file.name, file.sizeBytes, file.source, new Date().toISOString()],
  );
  const [model] = await user.getAllAsync<ModelFile>(
    `${SELECT_MODEL_FILES} WHERE model_files.id = ?`,
    [lastInsertRowId],
  );
  return model;
}

export async function updateModelFile(
  user: SqlDatabase,
  modelId: string,
  changes: ModelFileChanges,
): Promise<void> {
  const fields = Object.keys(changes) as (keyof ModelFileChanges)[];
  const assignments = fields.map((field) => `${COLUMNS_BY_FIELD[field]} = ?`).join(', ');
  await user.runAsync(`UPDATE model_files SET ${assignments} WHERE id = ?`, [
    ...Object.values(changes),
    modelId,
  ]);
}

/** Foreign keys delete the model's comparisons, IDS runs and notes with it. */
export async function deleteModelFile(user: SqlDatabase, modelId: string): Promise<void> {
  await user.runAsync('DELETE FROM model_files WHERE id = ?', [modelId]);
}
