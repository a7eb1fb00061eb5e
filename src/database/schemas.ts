import { AUDIT_SCHEMA } from './audit/auditSchema';
import { COMPARE_SCHEMA } from './compare/compareSchema';
import { IDS_SCHEMA } from './ids/idsSchema';
import { LIBRARY_SCHEMA } from './library/librarySchema';
import { LIST_INDEX_SCHEMA } from './list-index/listIndexSchema';
import { MODEL_SCHEMA } from './model/modelSchema';
import { NOTES_SCHEMA } from './notes/notesSchema';
import { QUERY_SCHEMA } from './query/querySchema';
import { VIEWER_SCHEMA } from './viewer/viewerSchema';

/** The entry at index N upgrades the user database from version N. Released entries never change. */
export const USER_MIGRATIONS: readonly string[] = [
  [LIBRARY_SCHEMA, QUERY_SCHEMA, COMPARE_SCHEMA, IDS_SCHEMA, NOTES_SCHEMA].join('\n'),
];

/** Every cache table has `model_id INTEGER` as the first column of its primary key. */
export const CACHE_SCHEMA: string = [
  MODEL_SCHEMA,
  LIST_INDEX_SCHEMA,
  VIEWER_SCHEMA,
  AUDIT_SCHEMA,
].join('\n');
