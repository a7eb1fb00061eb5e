import { foldCase } from '../../engine/model/foldCase';
import { listClassCounts, type ClassCount } from '../../engine/model/modelSummary';
import { createClassCondition, createElementSet } from '../entities/entitiesDao';
import { createEntitySetOfMasks, type EntitySet, type SqlCondition } from '../entity-set/entitySet';
import { readMasks } from '../entity-set/entitySetDao';
import type { SqlDatabase } from '../sqlDatabase';
import type { QueryRow } from './queryRow';
import { matchEqualValue, matchNumberRange, matchSubstring } from './valueConditions';

interface MaskQuery extends SqlCondition {
  /** Whether a result is an element that `sql` does not select. */
  isNegated?: boolean;
}

const ANY_VALUE: SqlCondition = { sql: 'TRUE', params: [] };

/** The entities with a property `foldedName` that meets `match`, a condition on `set_values`. */
function selectOwners(modelId: string, foldedName: string, match: SqlCondition): MaskQuery {
  const matches = `set_values WHERE model_id = ? AND folded_name = ? AND ${match.sql}`;
  const matchParams = [modelId, foldedName, ...match.params];
  return {
    // The unary plus keeps the scan of a family's masks in block order, so that nothing is sorted.
    sql: `WITH shared_match AS MATERIALIZED (SELECT family_id, set_id FROM ${matches} AND is_shared = 1)
      SELECT block, sum(mask) AS mask FROM shared_set_masks
      WHERE model_id = ? AND family_id IN (SELECT family_id FROM shared_match)
        AND +set_id IN (SELECT set_id FROM shared_match)
      GROUP BY family_id, block
      UNION ALL
      SELECT block, sum(DISTINCT bit) FROM ${matches} AND is_shared = 0 GROUP BY block`,
    params: [...matchParams, modelId, ...matchParams],
  };
}

function createPropertyQueries(modelId: string, row: QueryRow): MaskQuery[] {
  const foldedName = foldCase(row.propName.trim());
  const value = row.value.trim();
  if (!foldedName) return [];

  const includeMatches = (match: SqlCondition): MaskQuery =>
    selectOwners(modelId, foldedName, match);
  const excludeMatches = (match: SqlCondition): MaskQuery => ({
    ...includeMatches(match),
    isNegated: true,
  });

  switch (row.operator) {
    case 'equals':
      return [includeMatches(matchEqualValue(value))];
    case 'isNot':
      return [includeMatches(ANY_VALUE), excludeMatches(matchEqualValue(value))];
    case 'contains':
      return [includeMatches(matchSubstring(value))];
    case 'gt':
      return [includeMatches(matchNumberRange('>', value))];
    case 'lt':
      return [includeMatches(matchNumberRange('<', value))];
    case 'exists':
      return [includeMatches(ANY_VALUE)];
    case 'isMissing':
      return [excludeMatches(ANY_VALUE)];
  }
}

function createClassConditions(classCounts: ClassCount[], row: QueryRow): SqlCondition[] {
  if (!row.type) return [];
  return [createClassCondition(listClassCounts(classCounts, row.type).map(({ name }) => name))];
}

/** The elements that meet every one of the validated `rows`. */
export async function runQuery(
  cache: SqlDatabase,
  modelId: string,
  classCounts: ClassCount[],
  rows: QueryRow[],
): Promise<EntitySet> {
  const classConditions = rows.flatMap((row) => createClassConditions(classCounts, row));
  const propertyQueries = rows.flatMap((row) => createPropertyQueries(modelId, row));
  const [resultMasks, ...masksByQuery] = await Promise.all([
    readMasks(cache, createElementSet(modelId, ...classConditions).maskQuery),
    ...propertyQueries.map((query) => readMasks(cache, query)),
  ]);
  propertyQueries.forEach(({ isNegated }, queryIndex) => {
    for (let block = 0; block < resultMasks.length; block++) {
      const mask = masksByQuery[queryIndex][block] ?? 0;
      resultMasks[block] &= isNegated ? ~mask : mask;
    }
  });
  return createEntitySetOfMasks(modelId, {
    sql: 'SELECT key AS block, value AS mask FROM json_each(?) WHERE value',
    params: [`[${resultMasks.join()}]`],
  });
}
