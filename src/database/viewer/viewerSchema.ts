export const VIEWER_SCHEMA = `
-- One row for each element with a body, in metres. A missing shape has a problem and no triangles;
-- an uncut one has both.
CREATE TABLE IF NOT EXISTS shapes (
  model_id INTEGER NOT NULL,
  id INTEGER NOT NULL,
  min_x REAL,
  min_y REAL,
  min_z REAL,
  max_x REAL,
  max_y REAL,
  max_z REAL,
  volume REAL,
  area REAL,
  is_closed INTEGER NOT NULL,
  triangle_count INTEGER NOT NULL,
  problem TEXT,
  is_curved INTEGER, -- has curved faces, so its measures depend on the faceting
  PRIMARY KEY (model_id, id)
) WITHOUT ROWID;

-- The members of each row of \`entity_masks\` that have triangles.
CREATE TABLE IF NOT EXISTS drawn_entities (
  model_id INTEGER NOT NULL,
  group_class TEXT NOT NULL,
  block INTEGER NOT NULL,
  mask INTEGER NOT NULL,
  storey_id INTEGER,
  id_list TEXT NOT NULL, -- comma-separated
  PRIMARY KEY (model_id, group_class, block, mask)
) WITHOUT ROWID;

-- Written last, so a row means that the mesh file and the shape rows are complete.
CREATE TABLE IF NOT EXISTS geometry_caches (
  model_id INTEGER PRIMARY KEY,
  mesh_path TEXT NOT NULL,
  built_at TEXT NOT NULL,
  summary TEXT NOT NULL -- MeshFileSummary as JSON
);
`;
