import type { SqlDatabase } from '../sqlDatabase';

export interface IdsFile {
  id: string;
  localPath: string;
  fileName: string;
  title: string;
  description: string | null;
  specificationCount: number;
  importedAt: string;
}

const COLUMNS = `CAST(id AS TEXT) AS id, local_path AS localPath, file_name AS fileName, title,
  description, specification_count AS specificationCount, imported_at AS importedAt`;

/** Newest first. */
export function listIdsFiles(user: SqlDatabase): Promise<IdsFile[]> {
  return user.getAllAsync(`SELECT ${COLUMNS} FROM ids_files ORDER BY imported_at DESC`, []);
}

/** Adds a file, or renames the one that already has its `localPath`. */
export async function saveIdsFile(
  user: SqlDatabase,
  file: Omit<IdsFile, 'id' | 'importedAt'>,
): Promise<IdsFile> {
  const { localPath, fileName, title, description, specificationCount } = file;
  await user.runAsync(
    `INSERT INTO ids_files
       (local_path, file_name, title, description, specification_count, imported_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (local_path)
       DO UPDATE SET file_name = excluded.file_name, imported_at = excluded.imported_at`,
    [localPath, fileName, title, description, specificationCount, new Date().toISOString()],
  );
  const [savedFile] = await user.getAllAsync<IdsFile>(
    `SELECT ${COLUMNS} FROM ids_files WHERE local_path = ?`,
    [localPath],
  );
  return savedFile;
}

export async function deleteIdsFile(user: SqlDatabase, id: string): Promise<void> {
  await user.runAsync('DELETE FROM ids_files WHERE id = ?', [id]);
}
