import { z } from 'zod';
import { QUERY_TEXT } from '../../constants/text/queryText';
import {
  QUERY_OPERATORS,
  takesNumber,
  takesValue,
  type QueryRow,
} from '../../database/query/queryRow';
import { parseTypedNumber } from '../../database/query/typedNumber';

export interface QueryFormValues {
  rows: QueryRow[];
}

export const BLANK_QUERY_ROW: QueryRow = { type: '', propName: '', operator: 'equals', value: '' };

function isBlankRow({ type, propName, operator, value }: QueryRow): boolean {
  return !type && !propName.trim() && !(takesValue(operator) && value.trim());
}

/** A row may name a type alone. Any other entry in it needs a property to apply to. */
function testsProperty(row: QueryRow): boolean {
  const hasEntry =
    row.propName.trim() || row.value.trim() || row.operator !== BLANK_QUERY_ROW.operator;
  return Boolean(hasEntry) && !isBlankRow(row);
}

function findValueError({ operator, value }: QueryRow): string | null {
  if (!takesValue(operator)) return null;
  const typedNumber = parseTypedNumber(value);
  if (typedNumber.kind === 'ambiguous' && operator !== 'contains') {
    return QUERY_TEXT.ambiguousNumber(
      value.trim(),
      typedNumber.withGroupingComma,
      typedNumber.withDecimalComma,
    );
  }
  if (takesNumber(operator) && typedNumber.kind !== 'number') return QUERY_TEXT.numberRequired;
  return value.trim() ? null : QUERY_TEXT.valueRequired;
}

export const QUERY_FORM_SCHEMA = z
  .object({
    rows: z.array(
      z.object({
        type: z.string(),
        propName: z.string(),
        operator: z.enum(QUERY_OPERATORS),
        value: z.string(),
      }),
    ),
  })
  .superRefine(({ rows }, context) => {
    const addError = (index: number, field: keyof QueryRow, message: string): void =>
      context.addIssue({ code: 'custom', path: ['rows', index, field], message });

    if (rows.every(isBlankRow)) addError(0, 'propName', QUERY_TEXT.emptyQuery);
    rows.forEach((row, index) => {
      if (!testsProperty(row)) return;
      if (!row.propName.trim()) addError(index, 'propName', QUERY_TEXT.propertyRequired);
      const valueError = findValueError(row);
      if (valueError) addError(index, 'value', valueError);
    });
  })
  .transform(({ rows }) => ({ rows: rows.filter((row) => !isBlankRow(row)) }));
