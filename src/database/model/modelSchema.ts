/**
 * The parsed tables. Flags are 0 or 1. The query planner has no statistics and takes `model_id = ?`
 * for a selective filter, so queries fix their join order with CROSS JOIN and name a secondary index
 * with INDEXED BY.
 */
export const MODEL_SCHEMA = `
CREATE TABLE IF NOT EXISTS model_summaries (
  model_id INTEGER PRIMARY KEY,
  summary TEXT NOT NULL -- ModelSummary as JSON
);

-- Elements, spatial elements, the project, any other parent of those (an opening), and the records
-- that Audit lists (empty sets, any IfcRoot with a duplicate GUID).
CREATE TABLE IF NOT EXISTS entities (
  model_id INTEGER NOT NULL,
  id INTEGER NOT NULL,                 -- STEP record number
  is_element INTEGER NOT NULL,
  is_spatial INTEGER NOT NULL,         -- a space is both; the project is neither
  class_name TEXT NOT NULL,            -- exact: IfcWallStandardCase
  group_class TEXT NOT NULL,           -- folded: IfcWall
  sort_rank INTEGER NOT NULL,          -- unique position in natural name order, unnamed last
  parent_id INTEGER,
  storey_id INTEGER,                   -- nearest storey above it
  container_id INTEGER,                -- nearest spatial element above it; NULL is Unassigned
  whole_id INTEGER,                    -- nearest whole of the same group_class that it is a part of
  child_count INTEGER NOT NULL,
  has_owner INTEGER NOT NULL,
  is_in_tree INTEGER NOT NULL,         -- its parent chain reaches the project
  has_name INTEGER NOT NULL,           -- neither unset nor blank
  has_property_set INTEGER NOT NULL,   -- its own or its type's; quantity sets do not count
  has_material INTEGER,                -- itself, or all of its parts; NULL for a space
  has_classification INTEGER NOT NULL,
  has_duplicate_guid INTEGER NOT NULL,
  is_empty_set INTEGER NOT NULL,       -- a property or quantity set with no member
  search_text TEXT NOT NULL,           -- foldCase of name, LongName, Tag and GUID, one on each line
  guid TEXT,
  name TEXT,
  long_name TEXT,
  tag TEXT,
  description TEXT,
  predefined_type TEXT,
  type_id INTEGER,                     -- its IfcTypeObject
  type_name TEXT,
  elevation REAL,                      -- storeys only, in the model's length unit
  properties_hash INTEGER NOT NULL,    -- equal hashes mean equal sets, in any model and any units
  PRIMARY KEY (model_id, id)
) WITHOUT ROWID;
CREATE INDEX IF NOT EXISTS entities_by_parent
  ON entities (parent_id, model_id, is_spatial, is_element);
CREATE INDEX IF NOT EXISTS spatial_entities
  ON entities (model_id, is_element, is_spatial) WHERE is_spatial;
CREATE INDEX IF NOT EXISTS entities_by_guid
  ON entities (model_id, guid, is_element, has_duplicate_guid);

-- Each distinct pair of name and value, once. A member of a complex property is named Outer.Inner.
CREATE TABLE IF NOT EXISTS properties (
  model_id INTEGER NOT NULL,
  id INTEGER NOT NULL,
  name TEXT NOT NULL,
  folded_name TEXT NOT NULL,
  value_type TEXT NOT NULL, -- text, number, boolean, list (several values) or empty
  value,                    -- in the file's units; a boolean is 1 or 0; a list is its display text
  si_value,                 -- a number in SI units, or a list's text with its numbers in SI units
  folded_value TEXT,        -- foldCase of the value's text ('true', '2.5'); list items on lines
  unit TEXT,                -- symbol: mm, m², W/(m²·K)
  measure TEXT,             -- length, area or volume: what the metric setting converts
  si_items TEXT,            -- a list: its items as JSON, numbers unrounded in SI units
  PRIMARY KEY (model_id, id)
) WITHOUT ROWID;

-- Each distinct pair of set name and property name, for suggestions and column pickers.
CREATE TABLE IF NOT EXISTS property_names (
  model_id INTEGER NOT NULL,
  folded_name TEXT NOT NULL,
  name TEXT NOT NULL,
  set_name TEXT NOT NULL,
  unit TEXT,                      -- of the first value that has one
  element_count INTEGER NOT NULL, -- 0 when only sites, storeys and the like have it
  PRIMARY KEY (model_id, folded_name, name, set_name)
) WITHOUT ROWID;

-- Each distinct set, once, after merging an entity's and its type's sets of one name.
CREATE TABLE IF NOT EXISTS property_sets (
  model_id INTEGER NOT NULL,
  id INTEGER NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,            -- property or quantity
  content_hash INTEGER NOT NULL, -- equal hashes mean equal names and SI values, in any model
  PRIMARY KEY (model_id, id)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS set_properties (
  model_id INTEGER NOT NULL,
  set_id INTEGER NOT NULL,
  property_ids TEXT NOT NULL, -- a JSON array, in which the id of a property from the type is negated
  PRIMARY KEY (model_id, set_id)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS entity_property_sets (
  model_id INTEGER NOT NULL,
  entity_id INTEGER NOT NULL,
  set_ids TEXT NOT NULL, -- a JSON array
  PRIMARY KEY (model_id, entity_id)
) WITHOUT ROWID;

-- The one area and one volume of an element on each basis. An element with neither has no row.
CREATE TABLE IF NOT EXISTS element_quantities (
  model_id INTEGER NOT NULL,
  entity_id INTEGER NOT NULL,
  basis TEXT NOT NULL,                 -- net or gross
  area REAL,
  area_unit TEXT,
  area_name TEXT,                      -- NetSideArea
  is_area_in_whole INTEGER NOT NULL,   -- a whole of its class has an area: do not sum this one
  volume REAL,
  volume_unit TEXT,
  volume_name TEXT,
  is_volume_in_whole INTEGER NOT NULL,
  PRIMARY KEY (model_id, entity_id, basis)
) WITHOUT ROWID;

-- One row for each layer, profile, constituent or list member, so a name can repeat.
CREATE TABLE IF NOT EXISTS entity_materials (
  model_id INTEGER NOT NULL,
  entity_id INTEGER NOT NULL,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  thickness REAL, -- of a layer, in the model's length unit
  is_from_type INTEGER NOT NULL,
  PRIMARY KEY (model_id, entity_id, position)
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS entity_classifications (
  model_id INTEGER NOT NULL,
  entity_id INTEGER NOT NULL,
  position INTEGER NOT NULL,
  system TEXT, -- Uniclass 2015
  code TEXT,   -- EF_25_10
  name TEXT,   -- Walls
  is_from_type INTEGER NOT NULL,
  PRIMARY KEY (model_id, entity_id, position)
) WITHOUT ROWID;

-- Filter on model_id and set_id.
CREATE VIEW IF NOT EXISTS set_members AS
SELECT model_id, set_id, key AS position, abs(value) AS property_id, value < 0 AS is_from_type
FROM set_properties, json_each(property_ids);

-- Filter on model_id and entity_id.
CREATE VIEW IF NOT EXISTS entity_set_links AS
SELECT model_id, entity_id, value AS set_id FROM entity_property_sets, json_each(set_ids);

-- Filter on model_id and entity_id.
CREATE VIEW IF NOT EXISTS properties_of_entity AS
SELECT link.model_id, link.entity_id, link.set_id, s.name AS set_name, s.kind AS set_kind,
  member.position, member.is_from_type, p.name, p.folded_name, p.value_type, p.value, p.si_value,
  p.folded_value, p.unit, p.measure
FROM entity_set_links link
CROSS JOIN property_sets s ON s.model_id = link.model_id AND s.id = link.set_id
CROSS JOIN set_members member ON member.model_id = link.model_id AND member.set_id = link.set_id
CROSS JOIN properties p ON p.model_id = link.model_id AND p.id = member.property_id;
`;
