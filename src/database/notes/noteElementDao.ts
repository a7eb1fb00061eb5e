/** Converts between the GUIDs that notes store and the record ids of the current parse. */
import type { EntitySet } from '../entity-set/entitySet';
import type { SqlDatabase } from '../sqlDatabase';

export async function listEntityGuids(
  cache: SqlDatabase,
  { modelId, idQuery, params }: EntitySet,
): Promise<string[]> {
  // DISTINCT on every GUID would take longer than reading them.
  const [{ uniqueJson, duplicatedJson }] = await cache.getAllAsync<Record<string, string>>(
    `SELECT json_group_array(guid) FILTER (WHERE NOT has_duplicate_guid) AS uniqueJson,
       json_group_array(DISTINCT guid) FILTER (WHERE has_duplicate_guid) AS duplicatedJson
     FROM entities NOT INDEXED WHERE id IN (${idQuery}) AND model_id = ? AND +guid IS NOT NULL`,
    [...params, modelId],
  );
  return (JSON.parse(uniqueJson) as string[]).concat(JSON.parse(duplicatedJson) as string[]);
}

export interface GuidMatches {
  /** A duplicated GUID gives every entity that has it. */
  ids: number[];
  /** The number of GUIDs that no entity of the model has. */
  missingCount: number;
}

export async function findEntitiesByGuid(
  cache: SqlDatabase,
  modelId: string,
  guids: string[],
): Promise<GuidMatches> {
  const distinctGuids = [...new Set(guids)];
  const [{ idsJson, matchedCount }] = await cache.getAllAsync<{
    idsJson: string;
    matchedCount: number;
  }>(
    `SELECT json_group_array(e.id) AS idsJson, count(DISTINCT e.guid) AS matchedCount
     FROM json_each(?) item
     CROSS JOIN entities e INDEXED BY entities_by_guid ON e.guid = item.value AND e.model_id = ?`,
    [JSON.stringify(distinctGuids), modelId],
  );
  return {
    ids: JSON.parse(idsJson) as number[],
    missingCount: distinctGuids.length - matchedCount,
  };
}
