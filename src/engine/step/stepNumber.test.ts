import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_TEST_OPTIONS } from '../testing/byteArbitraries';
import { parseExactNumber, parseNumber } from './stepNumber';

const OPTIONS = { ...PROPERTY_TEST_OPTIONS, numRuns: 5000 };

function parseText(text: string): number {
  return parseExactNumber(new TextEncoder().encode(`${text})`), 0) ?? NaN;
}

describe('a STEP number', () => {
  it.each([
    '0.',
    '-0.',
    '+2',
    '.3',
    '1.E-05',
    '1.5e2',
    '6.12323399573677E-17',
    '9007199254740993',
    '4.9E-324',
    '1.7976931348623157E308',
  ])('reads %s exactly', (text) => {
    expect(parseText(text)).toBe(Number(text));
  });

  it.each(['nan', '-1.#IND', '1.2.3', '-', '.', '1E', '1.E999', '1 000'])(
    'reads %s as not a number',
    (text) => {
      expect(parseText(text)).toBeNaN();
    },
  );

  it('gives back any coordinate that was printed in full', () => {
    const coordinateArbitrary = fc
      .tuple(fc.integer(), fc.integer({ min: 1 }))
      .map(([dividend, divisor]) => dividend / divisor);
    fc.assert(
      fc.property(coordinateArbitrary, (value) => parseText(value.toPrecision(17)) === value),
      OPTIONS,
    );
  });

  const textArbitrary = fc
    .tuple(fc.nat(), fc.bigInt({ min: 0n, max: 10n ** 24n }), fc.integer({ min: -99, max: 99 }))
    .map(([whole, fraction, exponent]) => `${whole}.${fraction}E${exponent}`);

  it('rounds any digits as the language does', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => parseText(text) === Number(text)),
      OPTIONS,
    );
  });

  it('reads any coordinate to 15 significant digits', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const target = [NaN];
        parseNumber(new TextEncoder().encode(`${text})`), 0, target, 0);
        return Math.abs(target[0] - Number(text)) <= Number(text) * 1e-15;
      }),
      OPTIONS,
    );
  });
});
