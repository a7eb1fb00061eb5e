import type { PropertyColumn } from '../../engine/export/exportElements';
import { createOrderedIdQuery, type EntitySet } from '../entity-set/entitySet';
import { selectJsonValue } from '../model/modelDao';
import type { SqlDatabase } from '../sqlDatabase';
import { createSqlRowSource, type RowSource } from './rowSource';

interface PropertyColumnOption extends PropertyColumn {
  elementCount: number;
}

/** Gives an `ElementRow` for each entity, by type and then by name, as lists show them. */
export function createElementRowSource(
  cache: SqlDatabase,
  entitySet: EntitySet,
): Promise<RowSource> {
  const { sql, params } = createOrderedIdQuery(entitySet);
  return createSqlRowSource(cache, {
    idQuery: sql,
    idParams: params,
    rowQuery: `SELECT json_array(entity.guid, entity.class_name, entity.name, storey.name,
        json(ifnull(set_ids, '[]')))
      FROM entities entity
      LEFT JOIN entity_property_sets link ON link.model_id = entity.model_id AND entity_id = entity.id
      LEFT JOIN entities storey ON storey.model_id = entity.model_id AND storey.id = entity.storey_id
      WHERE entity.model_id = ? AND entity.id = row_key.value`,
    rowParams: [entitySet.modelId],
  });
}

/** Gives a `PropertySetRow` for each distinct set of the entities, so a shared set is sent once. */
export function createPropertySetRowSource(
  cache: SqlDatabase,
  { modelId, idQuery, params }: EntitySet,
): Promise<RowSource> {
  return createSqlRowSource(cache, {
    idQuery: `SELECT DISTINCT set_id AS id FROM entity_set_links
      WHERE model_id = ? AND entity_id IN (${idQuery})`,
    idParams: [modelId, ...params],
    rowQuery: `SELECT json_array(property_set.id, property_set.name, json((
        SELECT json_group_array(json_array(property.name, ${selectJsonValue('property')}, unit))
        FROM set_members member
        CROSS JOIN properties property
          ON property.model_id = member.model_id AND property.id = member.property_id
        WHERE member.model_id = property_set.model_id AND member.set_id = property_set.id)))
      FROM property_sets property_set
      WHERE property_set.model_id = ? AND property_set.id = row_key.value`,
    rowParams: [modelId],
  });
}

export function listModelPropertyColumns(
  cache: SqlDatabase,
  modelId: string,
): Promise<PropertyColumnOption[]> {
  return cache.getAllAsync(
    `SELECT set_name AS setName, name AS propertyName, unit, element_count AS elementCount
     FROM property_names WHERE model_id = ? AND element_count > 0
     ORDER BY setName COLLATE NOCASE, propertyName COLLATE NOCASE`,
    [modelId],
  );
}

/** The properties that at least one member of the entity set has. */
export function listEntitySetPropertyColumns(
  cache: SqlDatabase,
  { modelId, idQuery, params }: EntitySet,
): Promise<PropertyColumnOption[]> {
  return cache.getAllAsync(
    `SELECT property_set.name AS setName, property.name AS propertyName, max(unit) AS unit,
       sum(usage.entity_count) AS elementCount
     FROM (SELECT model_id, set_id, count(*) AS entity_count FROM entity_set_links
       WHERE model_id = ? AND entity_id IN (${idQuery}) GROUP BY set_id) usage
     CROSS JOIN property_sets property_set
       ON property_set.model_id = usage.model_id AND property_set.id = usage.set_id
     CROSS JOIN set_members member
       ON member.model_id = usage.model_id AND member.set_id = usage.set_id
     CROSS JOIN properties property
       ON property.model_id = usage.model_id AND property.id = member.property_id
     GROUP BY setName, propertyName
     ORDER BY setName COLLATE NOCASE, propertyName COLLATE NOCASE`,
    [modelId, ...params],
  );
}
