/** A saved query belongs to no model, so it can be run on any of them. */
export const QUERY_SCHEMA = `
CREATE TABLE saved_queries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL UNIQUE,
  query_rows TEXT NOT NULL, -- QueryRow[] as JSON
  created_at TEXT NOT NULL  -- ISO 8601, in UTC
);
`;
