import { createStoreyCondition } from '../entities/entitiesDao';
import type { EntitySet } from '../entity-set/entitySet';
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
  const source = `FROM entities INDEXED BY entities_by_storey
    WHERE storey_id = ? AND model_id = ? AND is_element = 1`;
  return {
    modelId,
    idQuery: `SELECT id ${source}`,
    coveringQuery: `SELECT id, group_class, sort_rank ${source}`,
    params: [storeyId, modelId],
    elementCondition: createStoreyCondition(storeyId),
  };
}

/** Every element below `ancestorId`. It serves a facility part as `createStoreySet` does a storey. */
export function createDescendantSet(modelId: string, ancestorId: number): EntitySet {
  return {
    modelId,
    idQuery: `WITH RECURSIVE descendant (id, is_element, child_count) AS (
        VALUES (?, 0, 1)
        UNION
        SELECT e.id, e.is_element, e.child_count FROM descendant
        CROSS JOIN entities e INDEXED BY entities_by_parent
          ON e.parent_id = descendant.id AND e.model_id = ?
        WHERE descendant.child_count > 0
      )
      SELECT id FROM descendant WHERE is_element = 1`,
    params: [ancestorId, modelId],
  };
}

/** The direct children that are not spatial nodes: elements, and the openings that hold some. */
export function createChildSet(modelId: string, parentId: number): EntitySet {
  const source = `FROM entities INDEXED BY entities_by_parent
    WHERE parent_id = ? AND model_id = ? AND (is_element = 1 OR is_spatial = 0)`;
  return {
    modelId,
    idQuery: `SELECT id ${source}`,
    coveringQuery: `SELECT id, group_class, sort_rank ${source}`,
    params: [parentId, modelId],
  };
}

export function createUnassignedSet(modelId: string): EntitySet {
  return {
    modelId,
    idQuery: `SELECT id FROM entities INDEXED BY entities_by_storey
      WHERE storey_id IS NULL AND model_id = ? AND is_element = 1 AND container_id IS NULL`,
    params: [modelId],
  };
}
