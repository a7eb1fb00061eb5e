import { createEntitySet } from '../entities/entitiesDao';
import type { EntitySet } from '../entity-set/entitySet';
import type { SqlDatabase } from '../sqlDatabase';
import {
  AUDIT_CHECKS,
  gradeCheck,
  type Audit,
  type FaultCounts,
  type FaultKind,
} from './auditResult';

/** SQL expressions on the columns of `entity_masks`. */
interface FaultRule {
  /** The records of which a percentage is taken. A count check has none. */
  scope?: string;
  fault: string;
  /** The argument of `count()` on `entities`, when it is not the records themselves. */
  counted?: string;
}

const FAULT_RULES: Record<FaultKind, FaultRule> = {
  rooted: { scope: '(is_element OR is_spatial)', fault: 'NOT has_owner AND NOT is_in_tree' },
  outsideTree: { fault: '(is_element OR is_spatial) AND NOT is_in_tree' },
  propertyCoverage: { scope: 'is_element', fault: 'NOT has_property_set' },
  materials: { scope: 'is_element AND has_material IS NOT NULL', fault: 'NOT has_material' },
  classification: { scope: 'is_element', fault: 'NOT has_classification' },
  duplicateGuid: { fault: 'has_duplicate_guid', counted: 'DISTINCT guid' },
  missingName: { fault: 'is_element AND NOT has_name' },
  emptyPset: { fault: 'is_empty_set' },
};

type CountsByKind = Record<FaultKind, FaultCounts>;

function getFaultCondition({ scope, fault }: FaultRule): string {
  return scope ? `${scope} AND ${fault}` : fault;
}

/** Takes the model's id as `?1`. The rows of `entities` are named `fault`. */
function selectFaultRecords(columns: string, rule: FaultRule): string {
  return `SELECT ${columns} FROM (
      SELECT group_class AS mask_class, block, mask FROM entity_masks
      WHERE model_id = ?1 AND ${getFaultCondition(rule)})
    CROSS JOIN list_entries USING (block) CROSS JOIN entities fault USING (model_id, id)
    WHERE model_id = ?1 AND bit & mask`;
}

function selectEntityCount(condition: string): string {
  return `ifnull(sum(entity_count) FILTER (WHERE ${condition}), 0)`;
}

/** Counts every kind of fault in one scan of the model's masks. */
async function storeFaultCounts(cache: SqlDatabase, modelId: string): Promise<void> {
  const entries = Object.entries(FAULT_RULES).map(([faultKind, rule]) => {
    const faultCount = rule.counted
      ? `(${selectFaultRecords(`count(${rule.counted})`, rule)})`
      : selectEntityCount(getFaultCondition(rule));
    const checkedCount = rule.scope ? selectEntityCount(rule.scope) : 'NULL';
    return `'${faultKind}', json_array(${faultCount}, ${checkedCount})`;
  });
  // The summary is a model's last row, so nothing is stored for one that is incomplete or removed.
  await cache.runAsync(
    `INSERT OR REPLACE INTO audit_results
     SELECT model_id, key, value ->> 0, value ->> 1
     FROM model_summaries,
       json_each((SELECT json_object(${entries.join(', ')}) FROM entity_masks WHERE model_id = ?1))
     WHERE model_id = ?1`,
    [modelId],
  );
}

async function readFaultCounts(cache: SqlDatabase, modelId: string): Promise<CountsByKind | null> {
  const rows = await cache.getAllAsync<FaultCounts & { faultKind: FaultKind }>(
    `SELECT fault_kind AS faultKind, fault_count AS count, checked_count AS checkedCount
     FROM audit_results WHERE model_id = ?`,
    [modelId],
  );
  if (rows.length === 0) return null;
  return Object.fromEntries(
    rows.map(({ faultKind, ...counts }) => [faultKind, counts]),
  ) as CountsByKind;
}

/** Returns the model's stored audit, and runs it first if none is stored. */
export async function getAudit(cache: SqlDatabase, modelId: string): Promise<Audit> {
  if (!(await readFaultCounts(cache, modelId))) await storeFaultCounts(cache, modelId);
  const counts = await readFaultCounts(cache, modelId);
  if (!counts) throw new Error(`modelId ${modelId} has no rows in the cache`);
  return {
    results: AUDIT_CHECKS.map((check) => gradeCheck(check, counts[check])),
    outsideTreeCount: counts.outsideTree.count,
  };
}

/** The records at fault. Storeys, property sets and relationships can be among them. */
export function createFaultSet(modelId: string, faultKind: FaultKind): EntitySet {
  return createEntitySet(modelId, { sql: getFaultCondition(FAULT_RULES[faultKind]), params: [] });
}

interface FaultRecord {
  id: number;
  guid: string | null;
  className: string;
  name: string | null;
  storeyName: string | null;
}

/** The first `limit` records at fault. Records that share a GUID are adjacent. */
export function listFaultExamples(
  cache: SqlDatabase,
  modelId: string,
  faultKind: FaultKind,
  limit: number,
): Promise<FaultRecord[]> {
  const order = faultKind === 'duplicateGuid' ? 'guid, id' : 'mask_class, block, bit';
  const columns = `id, guid, class_name AS className, name,
    (SELECT name FROM entities WHERE model_id = ?1 AND id = fault.storey_id) AS storeyName`;
  return cache.getAllAsync(
    `${selectFaultRecords(columns, FAULT_RULES[faultKind])} ORDER BY ${order} LIMIT ?2`,
    [modelId, limit],
  );
}
