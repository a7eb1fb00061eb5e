import { describe, expect, it } from 'vitest';
import { parseTypedNumber } from './typedNumber';

describe('a number typed into a query', () => {
  it.each([
    ['3140', 3140],
    [' -0.25 ', -0.25],
    ['−4', -4],
    ['2,5', 2.5],
    [',5', 0.5],
    ['0,250', 0.25],
    ['1234,567', 1234.567],
    ['1.250', 1.25],
    ['1e-3', 0.001],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1_250_000],
    ['1 250', 1250],
    ["1'250.5", 1250.5],
  ])('reads %j as %d', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ kind: 'number', value });
  });

  it('is ambiguous when one comma stands before three digits', () => {
    expect(parseTypedNumber('1,250')).toEqual({
      kind: 'ambiguous',
      withDecimalComma: 1.25,
      withGroupingComma: 1250,
    });
  });

  it.each(['', 'abc', '12 mm', '1,2,3', '1.2.3', '0x10', 'Infinity', '1e999', '-'])(
    'is not a number in %j',
    (text) => {
      expect(parseTypedNumber(text)).toEqual({ kind: 'notNumeric' });
    },
  );
});
