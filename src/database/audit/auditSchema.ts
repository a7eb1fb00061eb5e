/** The counts behind each check. The records at fault are those with its flags in `entity_masks`. */
export const AUDIT_SCHEMA = `
CREATE TABLE IF NOT EXISTS audit_results (
  model_id INTEGER NOT NULL,
  fault_kind TEXT NOT NULL,
  fault_count INTEGER NOT NULL,
  checked_count INTEGER, -- NULL for a check that is a count, not a percentage
  PRIMARY KEY (model_id, fault_kind)
) WITHOUT ROWID;
`;
