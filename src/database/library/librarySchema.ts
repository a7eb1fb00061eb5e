/** AUTOINCREMENT never reuses an id, so a removed model's leftovers cannot attach to a new one. */
export const LIBRARY_SCHEMA = `
CREATE TABLE model_files (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  local_path TEXT,
  size_bytes INTEGER NOT NULL,
  schema TEXT,
  source TEXT NOT NULL CHECK (source IN ('opened', 'scanned')),
  opened_at TEXT NOT NULL,
  parse_status TEXT NOT NULL DEFAULT 'pending'
    CHECK (parse_status IN ('pending', 'parsing', 'ready', 'failed')),
  parse_error TEXT,
  parse_error_detail TEXT,
  entity_count INTEGER NOT NULL DEFAULT 0
);`;
