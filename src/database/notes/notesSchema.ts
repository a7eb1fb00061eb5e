/** A note is one row, so one statement saves a whole import, or none of it. */
export const NOTES_SCHEMA = `
CREATE TABLE notes (
  model_id INTEGER NOT NULL REFERENCES model_files (id) ON DELETE CASCADE,
  guid TEXT NOT NULL COLLATE NOCASE, -- the BCF topic's
  note TEXT NOT NULL,                -- Note as JSON; it names elements by GUID, never by record id
  PRIMARY KEY (model_id, guid)
);`;
