import type { SqlDatabase } from '../sqlDatabase';
import {
  countBits,
  countEntities,
  listPositions,
  type EntityGroup,
  type ListPosition,
} from './entityGroup';
import { createEntitySetOfMasks, type EntitySet, type SqlCondition } from './entitySet';
import { parseIdList } from './parseIdList';
import { selectTextMask } from './textCondition';

export interface EntityRow {
  id: number;
  className: string;
  guid: string | null;
  name: string | null;
  longName: string | null;
  typeName: string | null;
  storeyName: string | null;
  childCount: number;
}

export type ListedEntityRow = EntityRow & ListPosition;

interface BlockRange {
  className: string;
  startBlock: number;
  endBlock: number;
}

interface MaskColumns {
  blockList: string | null;
  maskList: string | null;
  blockCount: number;
}

const ROW_COLUMNS = `e.id, e.class_name AS className, e.guid, e.name, e.long_name AS longName,
  e.type_name AS typeName, e.child_count AS childCount,
  (SELECT name FROM entities WHERE model_id = e.model_id AND id = e.storey_id) AS storeyName`;

/**
 * Runs a SELECT of `block` and `mask`, and returns the masks by block, up to the last selected one.
 * Rows of one block are combined by bitwise OR, for which SQLite has no aggregate function.
 */
export async function readMasks(
  cache: SqlDatabase,
  { sql, params }: SqlCondition,
): Promise<Uint32Array> {
  const [{ blockList, maskList, blockCount }] = await cache.getAllAsync<MaskColumns>(
    `SELECT group_concat(block) AS blockList, group_concat(mask) AS maskList,
       ifnull(max(block) + 1, 0) AS blockCount
     FROM (${sql})`,
    params,
  );
  const blocks = parseIdList(blockList);
  const masksByBlock = new Uint32Array(blockCount);
  parseIdList(maskList).forEach((mask, rowIndex) => (masksByBlock[blocks[rowIndex]] |= mask));
  return masksByBlock;
}

/** Groups and orders a whole set without reading its ids. `listGroupRows` reads a page of it. */
export async function listEntityGroups(
  cache: SqlDatabase,
  { modelId, maskQuery }: EntitySet,
): Promise<EntityGroup[]> {
  const [ranges, memberMasks] = await Promise.all([
    cache.getAllAsync<BlockRange>(
      `SELECT group_class AS className, start_block AS startBlock, end_block AS endBlock
       FROM list_groups WHERE model_id = ? ORDER BY group_class`,
      [modelId],
    ),
    readMasks(cache, maskQuery),
  ]);
  return ranges
    .map(({ className, startBlock, endBlock }) => {
      const masks = memberMasks.subarray(startBlock, endBlock);
      const entityCount = masks.reduce((total, mask) => total + countBits(mask), 0);
      return { className, entityCount, startBlock, masks };
    })
    .filter(({ entityCount }) => entityCount > 0);
}

export async function countEntitySet(cache: SqlDatabase, entitySet: EntitySet): Promise<number> {
  return countEntities(await listEntityGroups(cache, entitySet));
}

/** The members of the concatenated `groups` from `startIndex` up to, but not including, `endIndex`. */
export async function listGroupRows(
  cache: SqlDatabase,
  modelId: string,
  groups: readonly EntityGroup[],
  startIndex: number,
  endIndex: number,
): Promise<ListedEntityRow[]> {
  const positions = listPositions(groups, startIndex, endIndex);
  if (positions.length === 0) return [];
  return cache.getAllAsync<ListedEntityRow>(
    `SELECT block, bit, ${ROW_COLUMNS} FROM json_each(?2) item
     CROSS JOIN list_entries entry ON entry.model_id = ?1
       AND block = item.value ->> 'block' AND bit = item.value ->> 'bit'
     CROSS JOIN entities e ON e.model_id = ?1 AND e.id = entry.id
     ORDER BY item.key`,
    [modelId, JSON.stringify(positions)],
  );
}

/** Returns the rows in the order of `ids`. */
export function listEntityRows(
  cache: SqlDatabase,
  modelId: string,
  ids: number[],
): Promise<EntityRow[]> {
  return cache.getAllAsync<EntityRow>(
    `SELECT ${ROW_COLUMNS} FROM json_each(?) item
     CROSS JOIN entities e ON e.model_id = ? AND e.id = item.value
     ORDER BY item.key`,
    [JSON.stringify(ids), modelId],
  );
}

function narrowToClass(modelId: string, query: SqlCondition, groupClass: string): SqlCondition {
  return {
    sql: `SELECT block, mask FROM list_groups CROSS JOIN (${query.sql})
      WHERE model_id = ? AND group_class = ? AND block >= start_block AND block < end_block`,
    params: [...query.params, modelId, groupClass],
  };
}

function narrowToText(modelId: string, query: SqlCondition, searchText: string): SqlCondition {
  const match = selectTextMask(searchText);
  return {
    sql: `SELECT block, mask & ${match.sql} AS mask
      FROM (${query.sql}) CROSS JOIN label_prefixes USING (block) WHERE model_id = ?`,
    params: [...match.params, ...query.params, modelId],
  };
}

/** Narrows a set to the entities whose name, GUID, Tag or LongName contains `searchText`. */
export function filterEntitySet(
  entitySet: EntitySet,
  searchText: string,
  groupClass: string | null,
): EntitySet {
  const { modelId, maskQuery } = entitySet;
  let query = maskQuery;
  if (groupClass !== null) query = narrowToClass(modelId, query, groupClass);
  if (searchText.trim() !== '') query = narrowToText(modelId, query, searchText);
  return query === maskQuery ? entitySet : createEntitySetOfMasks(modelId, query);
}
