import { foldCase } from '../../engine/model/foldCase';
import { listClassCounts, type ClassCount } from '../../engine/model/modelSummary';
import { createClassCondition, createElementSet, joinConditions } from '../entities/entitiesDao';
import type { EntitySet, SqlCondition } from '../entity-set/entitySet';
import type { QueryRow } from './queryRow';
import { parseTypedNumber } from './typedNumber';

const BOOLEAN_SYNONYMS = [
  ['true', 'yes'],
  ['false', 'no'],
];

const RELATIVE_TOLERANCE = 1e-6;
const MIN_TOLERANCE = 1e-9;
/** Keeps large whole numbers, such as consecutive asset numbers, apart. */
const MAX_TOLERANCE = 1e-3;

const ANY_VALUE: SqlCondition = { sql: 'TRUE', params: [] };

/** The distance from `value` within which an exporter's rounding leaves the same number. */
function getTolerance(value: number): number {
  return Math.min(Math.abs(value) * RELATIVE_TOLERANCE + MIN_TOLERANCE, MAX_TOLERANCE);
}

/** Matches a whole value, or one item of a list, whose items are on separate lines. */
function matchItem(foldedText: string): SqlCondition {
  return {
    sql: 'instr(char(10) || trim(folded_value) || char(10), ?)',
    params: [`\n${foldedText}\n`],
  };
}

function matchEqualValue(typedValue: string): SqlCondition {
  const foldedText = foldCase(typedValue);
  const typedNumber = parseTypedNumber(typedValue);
  if (typedNumber.kind !== 'number') {
    const spellings = BOOLEAN_SYNONYMS.find((words) => words.includes(foldedText)) ?? [foldedText];
    return joinConditions('OR', spellings.map(matchItem));
  }

  const { value } = typedNumber;
  const textMatch = matchItem(foldedText);
  const listMatch = joinConditions('OR', [textMatch, matchItem(String(value))]);
  return {
    sql: `CASE value_type WHEN 'number' THEN abs(value - ?) <= ?
      WHEN 'list' THEN ${listMatch.sql} ELSE ${textMatch.sql} END`,
    params: [value, getTolerance(value), ...listMatch.params, ...textMatch.params],
  };
}

/** Text that is nothing but a number, such as a fire rating of '60', equals its own cast. */
function matchNumberRange(comparison: '>' | '<', typedValue: string): SqlCondition {
  const typedNumber = parseTypedNumber(typedValue);
  if (typedNumber.kind !== 'number') throw new Error(`typedValue "${typedValue}" is not a number`);
  return {
    sql: `value_type IN ('number', 'text') AND CAST(value AS REAL) = value
      AND CAST(value AS REAL) ${comparison} ? AND abs(value - ?) > ?`,
    params: [typedNumber.value, typedNumber.value, getTolerance(typedNumber.value)],
  };
}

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
      return [selectByValue('IN', { sql: 'instr(folded_value, ?)', params: [foldCase(value)] })];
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
