import { createElementSet, createStoreyCondition } from '../entities/entitiesDao';
import { createEntitySetOfMasks, type EntitySet } from '../entity-set/entitySet';
import type { SqlDatabase } from '../sqlDatabase';

/** The project, or a spatial element other than a space. */
export interface SpatialNode {
  id: number;
  className: string;
  name: string | null;
  longName: string | null;
  /** Of a storey, in the model's length unit. */
  elevation: number | null;
  childCount: number;
  spatialChildCount: number;
}

// The planner has no statistics, and would otherwise scan the model's rows by primary key.
const SPATIAL_NODE_SELECT = `
  SELECT id, class_name AS className, name, long_name AS longName, elevation,
    child_count AS childCount,
    (SELECT count(*) FROM entities child INDEXED BY entities_by_parent
     WHERE child.parent_id = node.id AND child.model_id = node.model_id
       AND child.is_spatial = 1 AND child.is_element = 0) AS spatialChildCount
  FROM entities node INDEXED BY entities_by_parent`;

/** The project first, then the spatial elements that nothing aggregates. */
export function listRootNodes(cache: SqlDatabase, modelId: string): Promise<SpatialNode[]> {
  return cache.getAllAsync<SpatialNode>(
    `${SPATIAL_NODE_SELECT}
     WHERE parent_id IS NULL AND model_id = ? AND is_element = 0
       AND (is_spatial = 1 OR class_name = 'IfcProject')
     ORDER BY is_spatial, elevation NULLS LAST, sort_rank`,
    [modelId],
  );
}

export function listSpatialChildren(
  cache: SqlDatabase,
  modelId: string,
  parentId: number,
): Promise<SpatialNode[]> {
  return cache.getAllAsync<SpatialNode>(
    `${SPATIAL_NODE_SELECT}
     WHERE parent_id = ? AND model_id = ? AND is_spatial = 1 AND is_element = 0
     ORDER BY elevation NULLS LAST, sort_rank`,
    [parentId, modelId],
  );
}

/** Every element whose nearest storey is `storeyId`, with the parts of wholes and the contents of spaces. */
export function createStoreySet(modelId: string, storeyId: number): EntitySet {
  return createElementSet(modelId, createStoreyCondition(storeyId));
}

/** Every element below `ancestorId`. It serves a facility part as `createStoreySet` does a storey. */
export function createDescendantSet(modelId: string, ancestorId: number): EntitySet {
  return createEntitySetOfMasks(modelId, {
    sql: `WITH RECURSIVE parent (parent_id) AS (
        VALUES (?)
        UNION
        SELECT id FROM parent CROSS JOIN child_masks USING (parent_id)
        CROSS JOIN list_entries USING (model_id, block)
        WHERE model_id = ? AND has_children AND bit & mask
      )
      SELECT block, sum(mask) AS mask FROM parent CROSS JOIN child_masks USING (parent_id)
      WHERE model_id = ? AND is_element GROUP BY block`,
    params: [ancestorId, modelId, modelId],
  });
}

/** `condition` is on columns of `child_masks`. */
function createFilteredChildSet(modelId: string, parentId: number, condition: string): EntitySet {
  return createEntitySetOfMasks(modelId, {
    sql: `SELECT block, sum(mask) AS mask FROM child_masks
      WHERE model_id = ? AND parent_id = ? AND (${condition}) GROUP BY block`,
    params: [modelId, parentId],
  });
}

/** The direct children that are not spatial nodes: elements, and the openings that hold some. */
export function createChildSet(modelId: string, parentId: number): EntitySet {
  return createFilteredChildSet(modelId, parentId, 'is_element OR NOT is_spatial');
}

/** The parts of a whole, or the direct contents of a spatial element. */
export function createPartSet(modelId: string, parentId: number): EntitySet {
  return createFilteredChildSet(modelId, parentId, 'TRUE');
}

export function createUnassignedSet(modelId: string): EntitySet {
  return createElementSet(modelId, { sql: 'NOT has_container', params: [] });
}
