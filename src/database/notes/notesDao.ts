import type { EditableValues } from '../../engine/bcf/bcfTopic';
import type { Note } from '../../engine/bcf/note';
import { createSqlRowSource, type RowSource } from '../export/rowSource';
import type { SqlDatabase } from '../sqlDatabase';

/** What a card shows of a note. */
export interface NoteSummary extends EditableValues {
  guid: string;
  author: string;
  creationDate: string;
  commentCount: number;
  hasConflict: 0 | 1;
  snapshotPath: string | null;
}

/** Newest first. */
export function listNoteSummaries(user: SqlDatabase, modelId: string): Promise<NoteSummary[]> {
  return user.getAllAsync<NoteSummary>(
    `SELECT guid, note ->> '$.topic.title' AS title, note ->> '$.topic.description' AS description,
       note ->> '$.topic.status' AS status, note ->> '$.topic.priority' AS priority,
       note ->> '$.topic.creationAuthor' AS author, note ->> '$.topic.creationDate' AS creationDate,
       json_array_length(note, '$.topic.comments') AS commentCount,
       note -> '$.conflictingValues' <> '{}' AS hasConflict,
       note ->> '$.topic.viewpoints[0].snapshot.path' AS snapshotPath
     FROM notes WHERE model_id = ? ORDER BY julianday(creationDate) DESC, rowid`,
    [modelId],
  );
}

export async function countNotes(user: SqlDatabase, modelId: string): Promise<number> {
  const row = await user.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM notes WHERE model_id = ?',
    [modelId],
  );
  return row?.count ?? 0;
}

export async function getNote(
  user: SqlDatabase,
  modelId: string,
  guid: string,
): Promise<Note | null> {
  const row = await user.getFirstAsync<{ note: string }>(
    'SELECT note FROM notes WHERE model_id = ? AND guid = ?',
    [modelId, guid],
  );
  return row && (JSON.parse(row.note) as Note);
}

/** Inserts or replaces each note of the JSON array `notesJson`. */
export async function saveNotesJson(
  user: SqlDatabase,
  modelId: string,
  notesJson: string,
): Promise<void> {
  await user.runAsync(
    `INSERT INTO notes (model_id, guid, note)
     SELECT ?, value ->> '$.topic.guid', value FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET note = excluded.note`,
    [modelId, notesJson],
  );
}

export function saveNote(user: SqlDatabase, modelId: string, note: Note): Promise<void> {
  return saveNotesJson(user, modelId, JSON.stringify([note]));
}

export async function deleteNote(user: SqlDatabase, modelId: string, guid: string): Promise<void> {
  await user.runAsync('DELETE FROM notes WHERE model_id = ? AND guid = ?', [modelId, guid]);
}

export async function setExportDate(
  user: SqlDatabase,
  modelId: string,
  guids: string[],
  date: string,
): Promise<void> {
  await user.runAsync(
    `UPDATE notes SET note = json_set(note, '$.exportDate', ?)
     WHERE model_id = ? AND guid IN (SELECT value FROM json_each(?))`,
    [date, modelId, JSON.stringify(guids)],
  );
}

/** The stored path of every snapshot and other attachment that the model's notes reference. */
export async function listAttachmentPaths(user: SqlDatabase, modelId: string): Promise<string[]> {
  const rows = await user.getAllAsync<{ path: string }>(
    `SELECT DISTINCT node.atom AS path FROM notes, json_tree(note) node
     WHERE model_id = ? AND node.key = 'path'`,
    [modelId],
  );
  return rows.map(({ path }) => path);
}

/** The notes with `guids`, or all of the model's notes. */
export function createNoteRowSource(
  user: SqlDatabase,
  modelId: string,
  guids?: string[],
): Promise<RowSource> {
  const guidCondition = guids ? 'guid IN (SELECT value FROM json_each(?))' : 'TRUE';
  return createSqlRowSource(user, {
    idQuery: `SELECT rowid AS id FROM notes WHERE model_id = ? AND ${guidCondition} ORDER BY rowid`,
    idParams: guids ? [modelId, JSON.stringify(guids)] : [modelId],
    rowQuery: 'SELECT note FROM notes WHERE rowid = row_key.value',
    rowParams: [],
  });
}
