import type { EntitySet } from '../entity-set/entitySet';

export function createAllElementsSet(modelId: string): EntitySet {
  return {
    modelId,
    idQuery: 'SELECT id FROM entities WHERE model_id = ? AND is_element = 1',
    coveringQuery: `SELECT id, group_class, sort_rank FROM entities INDEXED BY entities_by_storey
      WHERE model_id = ? AND is_element = 1`,
    params: [modelId],
  };
}

/** Matches `classNames` exactly, so the caller lists the subtypes. */
export function createClassSet(modelId: string, classNames: string[]): EntitySet {
  return {
    modelId,
    idQuery: `SELECT id FROM entities
      WHERE model_id = ? AND class_name IN (SELECT value FROM json_each(?))`,
    params: [modelId, JSON.stringify(classNames)],
  };
}

export function createMaterialSet(modelId: string, materialName: string): EntitySet {
  return {
    modelId,
    idQuery: `SELECT DISTINCT e.id FROM entity_materials material
      CROSS JOIN entities e ON e.model_id = material.model_id AND e.id = material.entity_id
      WHERE material.model_id = ? AND material.name = ? AND e.is_element = 1`,
    params: [modelId, materialName],
  };
}
