/** A kept IDS file belongs to no model. A run holds all that it shows, so it needs no cache. */
export const IDS_SCHEMA = `
CREATE TABLE ids_files (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  local_path TEXT NOT NULL UNIQUE, -- named after the content, so equal files share a row
  file_name TEXT NOT NULL,
  title TEXT NOT NULL,
  description TEXT,
  specification_count INTEGER NOT NULL,
  imported_at TEXT NOT NULL        -- ISO 8601, in UTC
);

CREATE TABLE ids_runs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  model_id INTEGER NOT NULL REFERENCES model_files (id) ON DELETE CASCADE,
  ids_file_id INTEGER REFERENCES ids_files (id) ON DELETE SET NULL,
  ids_name TEXT NOT NULL,
  run_at TEXT NOT NULL, -- ISO 8601, in UTC
  specifications TEXT   -- SpecificationResult[] as JSON; NULL until all rows are stored
);

CREATE TABLE ids_elements (
  run_id INTEGER NOT NULL REFERENCES ids_runs (id) ON DELETE CASCADE,
  entity_id INTEGER NOT NULL,
  class_name TEXT NOT NULL,
  has_detail INTEGER NOT NULL, -- 0 for a record with no Element Detail, such as a material
  guid TEXT,
  name TEXT,
  long_name TEXT,
  storey_name TEXT,
  search_text TEXT NOT NULL,   -- foldCase of name, LongName, storey and GUID, one on each line
  PRIMARY KEY (run_id, entity_id)
) WITHOUT ROWID;

CREATE TABLE ids_failures (
  run_id INTEGER NOT NULL REFERENCES ids_runs (id) ON DELETE CASCADE,
  specification_index INTEGER NOT NULL,
  sort_rank INTEGER NOT NULL, -- position in natural name order
  entity_id INTEGER NOT NULL,
  finding_list_id INTEGER NOT NULL,
  PRIMARY KEY (run_id, specification_index, sort_rank)
) WITHOUT ROWID;

-- Elements that fail in the same way share one list of findings.
CREATE TABLE ids_findings (
  run_id INTEGER NOT NULL REFERENCES ids_runs (id) ON DELETE CASCADE,
  finding_list_id INTEGER NOT NULL,
  requirement_index INTEGER NOT NULL,
  found TEXT NOT NULL,
  PRIMARY KEY (run_id, finding_list_id, requirement_index)
) WITHOUT ROWID;
`;
