import { describe, expect, it } from 'vitest';
import type { QueryRow } from '../../database/query/queryRow';
import { BLANK_QUERY_ROW, QUERY_FORM_SCHEMA } from './queryForm';

function listErrors(...rows: Partial<QueryRow>[]): string[] {
  const result = QUERY_FORM_SCHEMA.safeParse({
    rows: rows.map((row) => ({ ...BLANK_QUERY_ROW, ...row })),
  });
  return result.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('the query form', () => {
  it('rejects an empty query', () => {
    expect(listErrors({}, { propName: ' ' })).toEqual([
      'rows.0.propName: Choose a type or enter a property name.',
    ]);
  });

  it('accepts a type alone', () => {
    expect(listErrors({ type: 'IfcWall' })).toEqual([]);
  });

  it('ignores a blank row beside a filled one', () => {
    expect(listErrors({}, { propName: 'FireRating', operator: 'exists' })).toEqual([]);
  });

  it('needs a number after >', () => {
    expect(listErrors({ propName: 'Width', operator: 'gt', value: 'abc' })).toEqual([
      'rows.0.value: Enter a number, such as 2.5.',
    ]);
  });

  it('needs a value after equals', () => {
    expect(listErrors({ type: 'IfcWall' }, { propName: 'Width' })).toEqual([
      'rows.1.value: Enter a value.',
    ]);
  });

  it.each([{ value: 'true' }, { operator: 'isMissing' as const }])(
    'needs a property for %j',
    (entry) => {
      expect(listErrors({ type: 'IfcWall', ...entry })).toEqual([
        'rows.0.propName: Enter a property name.',
      ]);
    },
  );

  it.each(['equals', 'isNot', 'lt'] as const)('says that 1,250 is ambiguous for %s', (operator) => {
    expect(listErrors({ propName: 'Width', operator, value: '1,250' })).toEqual([
      'rows.0.value: 1,250 is ambiguous. Enter 1250 or 1.25.',
    ]);
  });

  it('takes 1,250 as text for contains', () => {
    expect(listErrors({ propName: 'Size', operator: 'contains', value: '1,250' })).toEqual([]);
  });
});
