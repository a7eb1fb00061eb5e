import { foldCase } from '../../engine/model/foldCase';
import { joinConditions } from '../entities/entitiesDao';
import type { SqlCondition } from '../entity-set/entitySet';
import { parseTypedNumber } from './typedNumber';

const BOOLEAN_SYNONYMS = [
  ['true', 'yes'],
  ['false', 'no'],
];

const RELATIVE_TOLERANCE = 1e-6;
const MIN_TOLERANCE = 1e-9;
/** Keeps large whole numbers, such as consecutive asset numbers, apart. */
const MAX_TOLERANCE = 1e-3;

/** The distance from `value` within which an exporter's rounding leaves the same number. */
function getTolerance(value: number): number {
  return Math.min(Math.abs(value) * RELATIVE_TOLERANCE + MIN_TOLERANCE, MAX_TOLERANCE);
}

function replaceDecimalComma(text: string): string {
  return text.replace(/^([+-]?\d*),(\d+)$/, '$1.$2');
}

/** Matches a whole value, or one item of a list, whose items are on separate lines. */
function matchItem(foldedText: string): SqlCondition {
  return {
    sql: `iif(value_type = 'list', instr(char(10) || folded_value || char(10), ?), folded_value = ?)`,
    params: [`\n${foldedText}\n`, foldedText],
  };
}

export function matchEqualValue(typedValue: string): SqlCondition {
  const foldedText = foldCase(typedValue);
  const typedNumber = parseTypedNumber(typedValue);
  if (typedNumber.kind !== 'number') {
    const spellings = BOOLEAN_SYNONYMS.find((words) => words.includes(foldedText)) ?? [foldedText];
    return joinConditions('OR', spellings.map(matchItem));
  }

  const { value } = typedNumber;
  // Text is compared digit by digit, so that the room numbers 1.1 and 1.10 differ.
  const textMatch = joinConditions(
    'OR',
    [foldedText, replaceDecimalComma(foldedText)].map(matchItem),
  );
  const listMatch = joinConditions('OR', [textMatch, matchItem(String(value))]);
  return {
    sql: `CASE value_type WHEN 'number' THEN abs(number - ?) <= ?
      WHEN 'list' THEN ${listMatch.sql} ELSE ${textMatch.sql} END`,
    params: [value, getTolerance(value), ...listMatch.params, ...textMatch.params],
  };
}

export function matchSubstring(typedValue: string): SqlCondition {
  const foldedText = foldCase(typedValue);
  const spellings = new Set([foldedText, replaceDecimalComma(foldedText)]);
  return joinConditions(
    'OR',
    [...spellings].map((text) => ({ sql: 'instr(folded_value, ?)', params: [text] })),
  );
}

/** A number that equals `typedValue` is neither above nor below it. */
export function matchNumberRange(comparison: '>' | '<', typedValue: string): SqlCondition {
  const typedNumber = parseTypedNumber(typedValue);
  if (typedNumber.kind !== 'number') throw new Error(`typedValue "${typedValue}" is not a number`);
  const { value } = typedNumber;
  const limit = comparison === '>' ? value + getTolerance(value) : value - getTolerance(value);
  return { sql: `number ${comparison} ?`, params: [limit] };
}
