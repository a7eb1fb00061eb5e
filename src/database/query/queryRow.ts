export const QUERY_OPERATORS = [
  'equals',
  'isNot',
  'contains',
  'gt',
  'lt',
  'exists',
  'isMissing',
] as const;

export type QueryOperator = (typeof QUERY_OPERATORS)[number];

/** One condition as the user typed it. An unset field is an empty string. */
export interface QueryRow {
  /** A class name, which includes its subtypes. */
  type: string;
  propName: string;
  operator: QueryOperator;
  value: string;
}

export function takesValue(operator: QueryOperator): boolean {
  return operator !== 'exists' && operator !== 'isMissing';
}

export function takesNumber(operator: QueryOperator): boolean {
  return operator === 'gt' || operator === 'lt';
}
