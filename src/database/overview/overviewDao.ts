import { createClassCondition, createElementSet } from '../entities/entitiesDao';
import { createEntitySetOfMasks, type EntitySet } from '../entity-set/entitySet';

export function createAllElementsSet(modelId: string): EntitySet {
  return createElementSet(modelId);
}

/** The elements of exactly `classNames`. */
export function createClassSet(modelId: string, classNames: string[]): EntitySet {
  return createElementSet(modelId, createClassCondition(classNames));
}

export function createMaterialSet(modelId: string, materialName: string): EntitySet {
  const elements = createElementSet(modelId).maskQuery;
  return createEntitySetOfMasks(modelId, {
    sql: `SELECT block, owners.mask & elements.mask AS mask FROM (
        SELECT block, sum(DISTINCT bit) AS mask
        FROM entity_materials CROSS JOIN list_entries INDEXED BY list_entries_by_id USING (model_id)
        WHERE model_id = ? AND name = ? AND id = entity_id GROUP BY block) owners
      JOIN (${elements.sql}) elements USING (block)`,
    params: [modelId, materialName, ...elements.params],
  });
}
