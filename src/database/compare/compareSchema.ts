/**
 * Changes are stored in pages of JSON (see `changeJson.ts`). The cache database builds a page and the
 * user database stores it as it is, so the app's thread only relays text.
 */
export const COMPARE_SCHEMA = `
CREATE TABLE comparisons (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  model_a_id INTEGER NOT NULL REFERENCES model_files (id) ON DELETE CASCADE,
  model_b_id INTEGER NOT NULL REFERENCES model_files (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  is_a_cut_short INTEGER NOT NULL,
  is_b_cut_short INTEGER NOT NULL,
  shared_guid_count INTEGER,  -- NULL until every page of data changes is stored
  unbuilt_shape_count INTEGER -- NULL until every page of shape changes is stored
);

CREATE TABLE comparison_pages (
  id INTEGER PRIMARY KEY,
  comparison_id INTEGER NOT NULL REFERENCES comparisons (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  change_count INTEGER NOT NULL,
  changes TEXT NOT NULL
);
CREATE INDEX comparison_pages_by_kind ON comparison_pages (comparison_id, kind);`;
