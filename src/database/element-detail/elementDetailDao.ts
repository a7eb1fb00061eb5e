import type { PropertyValueType } from '../../engine/model/rows/modelTables';
import { listEntityRows } from '../entity-set/entitySetDao';
import { decodePropertyValue } from '../model/modelDao';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';
import type {
  ElementDetail,
  EntityAttributes,
  EntityClassification,
  EntityMaterial,
  EntityProperty,
} from './elementDetail';

interface PropertyRow extends EntityProperty {
  valueType: PropertyValueType;
  value: SqlValue;
}

const ATTRIBUTES_QUERY = `
  SELECT id, class_name AS className, guid, name, long_name AS longName, tag, description,
    predefined_type AS predefinedType, type_id AS typeId, type_name AS typeName, elevation,
    parent_id AS parentId, storey_id AS storeyId, child_count AS childCount,
    is_element AS isElement, is_spatial AS isSpatial,
    is_element AND container_id IS NULL AS isUnassigned, has_duplicate_guid AS hasDuplicateGuid
  FROM entities WHERE model_id = ? AND id = ?`;

const PROPERTIES_QUERY = `
  SELECT set_name AS setName, set_kind AS setKind, name, value_type AS valueType, value,
    si_value AS siValue, unit, measure, is_from_type AS isFromType
  FROM properties_of_entity WHERE model_id = ? AND entity_id = ?
  ORDER BY set_kind, set_name COLLATE NOCASE, set_id, position`;

const MATERIALS_QUERY = `
  SELECT name, thickness, is_from_type AS isFromType
  FROM entity_materials WHERE model_id = ? AND entity_id = ? ORDER BY position`;

const CLASSIFICATIONS_QUERY = `
  SELECT system, code, name, is_from_type AS isFromType
  FROM entity_classifications WHERE model_id = ? AND entity_id = ? ORDER BY position`;

/** Null when the model's tables have no row for `entityId`. */
export async function getElementDetail(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
): Promise<ElementDetail | null> {
  const params = [modelId, entityId];
  const attributes = await cache.getFirstAsync<EntityAttributes>(ATTRIBUTES_QUERY, params);
  if (!attributes) return null;

  const ancestorIds = [attributes.parentId, attributes.storeyId].filter((id) => id !== null);
  const [ancestors, propertyRows, materials, classifications] = await Promise.all([
    listEntityRows(cache, modelId, ancestorIds),
    cache.getAllAsync<PropertyRow>(PROPERTIES_QUERY, params),
    cache.getAllAsync<EntityMaterial>(MATERIALS_QUERY, params),
    cache.getAllAsync<EntityClassification>(CLASSIFICATIONS_QUERY, params),
  ]);
  return {
    ...attributes,
    parent: ancestors.find(({ id }) => id === attributes.parentId) ?? null,
    storey: ancestors.find(({ id }) => id === attributes.storeyId) ?? null,
    properties: propertyRows.map(({ valueType, ...property }) => ({
      ...property,
      value: decodePropertyValue(valueType, property.value),
    })),
    materials,
    classifications,
  };
}
