import type { PropertyValueType } from '../../engine/model/rows/modelTables';
import type { SqlDatabase, SqlValue } from '../sqlDatabase';
import { decodePropertyValue } from './modelDao';

interface ElementIdentity {
  id: number;
  guid: string | null;
  type: string;
  name: string | null;
  storey: string | null;
}

interface ElementFacts extends ElementIdentity {
  materials: string[];
  classified: boolean;
  psets: Record<string, Record<string, SqlValue | boolean>>;
}

interface PropertyRow {
  setName: string;
  name: string;
  valueType: PropertyValueType;
  value: SqlValue;
}

async function getPropertySets(
  cache: SqlDatabase,
  modelId: string,
  entityId: number,
): Promise<ElementFacts['psets']> {
  const rows = await cache.getAllAsync<PropertyRow>(
    `SELECT set_name AS setName, name, value_type AS valueType, value
     FROM properties_of_entity WHERE model_id = ? AND entity_id = ?`,
    [modelId, entityId],
  );
  // No prototype, since a file can name a set "constructor" or a property "__proto__".
  const sets: ElementFacts['psets'] = Object.create(null);
  for (const { setName, name, valueType, value } of rows) {
    sets[setName] ??= Object.create(null);
    sets[setName][name] = decodePropertyValue(valueType, value);
  }
  return sets;
}

/** All that the parsed tables hold on each element, for `npm run inspect` and for tests. */
export async function listElementFacts(
  cache: SqlDatabase,
  modelId: string,
): Promise<ElementFacts[]> {
  const rows = await cache.getAllAsync<ElementIdentity & { materials: string; classified: number }>(
    `SELECT e.id, e.guid, e.class_name AS type, e.name, storey.name AS storey,
       (SELECT json_group_array(DISTINCT name) FROM entity_materials
        WHERE model_id = e.model_id AND entity_id = e.id) AS materials,
       e.has_classification AS classified
     FROM entities e
     LEFT JOIN entities storey ON storey.model_id = e.model_id AND storey.id = e.storey_id
     WHERE e.model_id = ? AND e.is_element = 1
     ORDER BY e.id`,
    [modelId],
  );
  const elements: ElementFacts[] = [];
  for (const row of rows) {
    elements.push({
      ...row,
      materials: JSON.parse(row.materials) as string[],
      classified: row.classified === 1,
      psets: await getPropertySets(cache, modelId, row.id),
    });
  }
  return elements;
}
