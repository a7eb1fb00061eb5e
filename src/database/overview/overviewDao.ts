import { createClassCondition, createElementSet } from '../entities/entitiesDao';
import type { EntitySet } from '../entity-set/entitySet';

export function createAllElementsSet(modelId: string): EntitySet {
  return createElementSet(modelId);
}

/** The elements of exactly `classNames`. */
export function createClassSet(modelId: string, classNames: string[]): EntitySet {
  return createElementSet(modelId, createClassCondition(classNames));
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
