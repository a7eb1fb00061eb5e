import { foldCase } from '../../engine/model/foldCase';
import { listClassCounts, type ClassCount } from '../../engine/model/modelSummary';
import { createClassCondition, createElementSet } from '../entities/entitiesDao';
import type { EntitySet, SqlCondition } from '../entity-set/entitySet';
import type { QueryRow } from './queryRow';
import { matchEqualValue, matchNumberRange, matchSubstring } from './valueConditions';

const ANY_VALUE: SqlCondition = { sql: 'TRUE', params: [] };

function createPropertyConditions(modelId: string, row: QueryRow): SqlCondition[] {
  const foldedName = foldCase(row.propName.trim());
  const value = row.value.trim();
  if (!foldedName) return [];

  const selectByValue = (membership: 'IN' | 'NOT IN', match: SqlCondition): SqlCondition => ({
    sql: `id ${membership} (SELECT entity_id FROM entities_with_property
      WHERE model_id = ? AND folded_name = ? AND ${match.sql})`,
    params: [modelId, foldedName, ...match.params],
  });

  switch (row.operator) {
    case 'equals':
      return [selectByValue('IN', matchEqualValue(value))];
    case 'isNot':
      return [selectByValue('IN', ANY_VALUE), selectByValue('NOT IN', matchEqualValue(value))];
    case 'contains':
      return [selectByValue('IN', matchSubstring(value))];
    case 'gt':
      return [selectByValue('IN', matchNumberRange('>', value))];
    case 'lt':
      return [selectByValue('IN', matchNumberRange('<', value))];
    case 'exists':
      return [selectByValue('IN', ANY_VALUE)];
    case 'isMissing':
      return [selectByValue('NOT IN', ANY_VALUE)];
  }
}

function createClassConditions(classCounts: ClassCount[], row: QueryRow): SqlCondition[] {
  if (!row.type) return [];
  return [createClassCondition(listClassCounts(classCounts, row.type).map(({ name }) => name))];
}

/** The elements that meet every one of the validated `rows`. */
export function createQuerySet(
  modelId: string,
  classCounts: ClassCount[],
  rows: QueryRow[],
): EntitySet {
  return createElementSet(
    modelId,
    ...rows.flatMap((row) => createClassConditions(classCounts, row)),
    ...rows.flatMap((row) => createPropertyConditions(modelId, row)),
  );
}
