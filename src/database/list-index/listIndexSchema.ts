/** The number of bits in a mask, which is the width of JavaScript's bitwise operators. */
export const BLOCK_SIZE = 32;

/**
 * A bitmap index of the parsed tables. A model's entities are ordered as lists show them, by class
 * and then by name, and cut into blocks of one class. Each entity has one `bit` (1, 2, 4, ...) in its
 * `block`, and a `mask` is the sum of the bits of some of a block's entities.
 */
export const LIST_INDEX_SCHEMA = `
CREATE TABLE IF NOT EXISTS list_groups (
  model_id INTEGER NOT NULL,
  group_class TEXT NOT NULL,
  start_block INTEGER NOT NULL,
  end_block INTEGER NOT NULL, -- exclusive
  PRIMARY KEY (model_id, group_class)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS list_entries (
  model_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  bit INTEGER NOT NULL,
  id INTEGER NOT NULL,
  PRIMARY KEY (model_id, block, bit)
) WITHOUT ROWID;
CREATE UNIQUE INDEX IF NOT EXISTS list_entries_by_id ON list_entries (model_id, id);

-- The two parts of a block's \`search_text\` values, as JSON arrays in bit order.
CREATE TABLE IF NOT EXISTS search_blocks (
  model_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  labels TEXT NOT NULL, -- name, LongName and Tag
  guids TEXT NOT NULL,
  PRIMARY KEY (model_id, block)
) WITHOUT ROWID;

-- Sorted names share a prefix. A match in it selects the whole block without reading its labels.
CREATE TABLE IF NOT EXISTS label_prefixes (
  model_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  common_prefix TEXT NOT NULL,
  PRIMARY KEY (model_id, block)
) WITHOUT ROWID;

-- The entities of a block that agree in these columns of \`entities\`.
CREATE TABLE IF NOT EXISTS entity_masks (
  model_id INTEGER NOT NULL,
  group_class TEXT NOT NULL,
  block INTEGER NOT NULL,
  mask INTEGER NOT NULL,
  entity_count INTEGER NOT NULL,
  is_element INTEGER NOT NULL,
  is_spatial INTEGER NOT NULL,
  storey_id INTEGER,
  class_name TEXT NOT NULL,
  has_container INTEGER NOT NULL,
  has_whole INTEGER NOT NULL,
  has_owner INTEGER NOT NULL,
  is_in_tree INTEGER NOT NULL,
  has_name INTEGER NOT NULL,
  has_property_set INTEGER NOT NULL,
  has_material INTEGER,
  has_classification INTEGER NOT NULL,
  has_duplicate_guid INTEGER NOT NULL,
  is_empty_set INTEGER NOT NULL,
  PRIMARY KEY (model_id, group_class, block, mask)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS child_masks (
  model_id INTEGER NOT NULL,
  parent_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  mask INTEGER NOT NULL,
  is_element INTEGER NOT NULL,
  is_spatial INTEGER NOT NULL,
  has_children INTEGER NOT NULL,
  PRIMARY KEY (model_id, parent_id, block, mask)
) WITHOUT ROWID;

-- On each basis, every element is in one row. A unit is NULL where the elements have no such value,
-- and an empty string where the file declares no unit.
CREATE TABLE IF NOT EXISTS quantity_masks (
  model_id INTEGER NOT NULL,
  basis TEXT NOT NULL,
  block INTEGER NOT NULL,
  mask INTEGER NOT NULL,
  entity_count INTEGER NOT NULL,
  group_class TEXT NOT NULL,
  storey_id INTEGER,
  has_whole INTEGER NOT NULL,
  area_unit TEXT,
  area_name TEXT,
  volume_unit TEXT,
  volume_name TEXT,
  area REAL,   -- the total, without parts that a whole includes
  volume REAL,
  PRIMARY KEY (model_id, basis, block, mask)
) WITHOUT ROWID;

-- The owners of each property set that has several. A family is the sets of one name and member
-- count. An entity has at most one set of a family, so the masks of a family never overlap.
CREATE TABLE IF NOT EXISTS shared_set_masks (
  model_id INTEGER NOT NULL,
  family_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  set_id INTEGER NOT NULL,
  mask INTEGER NOT NULL,
  PRIMARY KEY (model_id, family_id, block, set_id)
) WITHOUT ROWID;

-- The members of every property set by name, with the columns of \`properties\` that a query tests.
CREATE TABLE IF NOT EXISTS set_values (
  model_id INTEGER NOT NULL,
  folded_name TEXT NOT NULL,
  is_shared INTEGER NOT NULL,
  block INTEGER NOT NULL, -- of the set's only owner, or 0 for a shared set
  set_id INTEGER NOT NULL,
  property_id INTEGER NOT NULL,
  bit INTEGER,            -- of the set's only owner
  family_id INTEGER,      -- of a shared set
  number REAL,            -- the value, if it is a number or the text of one
  value_type TEXT NOT NULL,
  folded_value TEXT,      -- trimmed
  value,
  unit TEXT,
  PRIMARY KEY (model_id, folded_name, is_shared, block, set_id, property_id)
) WITHOUT ROWID;

-- These two have rows only while the index is built.
CREATE TABLE IF NOT EXISTS block_sets (
  model_id INTEGER NOT NULL,
  block INTEGER NOT NULL,
  masks_by_set_id TEXT NOT NULL, -- a JSON object
  PRIMARY KEY (model_id, block)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS set_owners (
  model_id INTEGER NOT NULL,
  set_id INTEGER NOT NULL,
  block INTEGER NOT NULL, -- of its first owner
  mask INTEGER NOT NULL,
  is_shared INTEGER NOT NULL,
  family_id INTEGER,
  PRIMARY KEY (model_id, set_id)
) WITHOUT ROWID;
`;
