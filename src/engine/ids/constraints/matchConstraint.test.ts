import { describe, expect, it } from 'vitest';
import { parseXmlTree } from '../../xml/xmlTree';
import { parseConstraint } from '../document/parseConstraint';
import { createRestriction } from '../testing/idsText';
import { describeConstraint } from './describeConstraint';
import { matchesBoolean, matchesNumber, matchesText } from './matchConstraint';

type Limits = Parameters<typeof createRestriction>[0];

function createConstraint(limits: Limits, base?: string) {
  return parseConstraint(
    parseXmlTree(new TextEncoder().encode(`<value>${createRestriction(limits, base)}</value>`)),
  );
}

describe('a restriction on text', () => {
  it.each<[string, Limits, string, string]>([
    ['string', { enumeration: ['EI30', 'EI60'] }, 'EI60', 'ei60'],
    ['string', { enumeration: 'Tu\u0308r' }, 'Tür', 'Tur'],
    ['string', { pattern: 'Tür.*' }, 'Tu\u0308r 1', 'Tur 1'],
    ['string', { pattern: 'EI\\d+' }, 'EI30', 'REI30'],
    ['string', { pattern: ['A.', 'B.'] }, 'B1', 'C1'],
    ['string', { pattern: '^(?:\\d\\/\\d)$' }, '1/2', '1/23'],
    ['string', { pattern: '\\d+$' }, '12$', '12'],
    ['string', { length: '2' }, '𠮷田', 'abc'],
    ['string', { minLength: '2', maxLength: '3' }, 'abc', 'abcd'],
    ['date', { minInclusive: '2024-03-01' }, '2024-03-01', '2024-02-29'],
    [
      'dateTime',
      { maxExclusive: '2024-03-01T12:00:00Z' },
      '2024-03-01T12:30:00+01:00',
      '2024-03-01T12:00:00',
    ],
    ['time', { minExclusive: '08:00:00' }, '08:00:01', 'noon'],
    ['duration', { minInclusive: 'PT2H' }, 'P1D', 'PT90M'],
  ])('of xs:%s with %j accepts %s and rejects %s', (base, limits, accepted, rejected) => {
    const constraint = createConstraint(limits, base);
    expect([accepted, rejected].filter((text) => matchesText(constraint, text))).toEqual([
      accepted,
    ]);
  });
});

describe('a restriction on a number', () => {
  it.each<[Limits, number, number]>([
    [{ enumeration: '1' }, 1.000002, 1.0000021],
    [{ enumeration: '0' }, -0.000001, -0.0000011],
    [{ minInclusive: '0' }, 0, -0.0000001],
    [{ minExclusive: '0', maxExclusive: '10' }, 9.9, 10],
    [{ totalDigits: '3' }, 12.5, 1200],
    [{ fractionDigits: '2' }, 1200.25, 0.125],
  ])('with %j accepts %d and rejects %d', (limits, accepted, rejected) => {
    const constraint = createConstraint(limits, 'double');
    expect([accepted, rejected].filter((value) => matchesNumber(constraint, value, false))).toEqual(
      [accepted],
    );
  });

  it('never matches by pattern', () => {
    expect(matchesNumber(createConstraint({ pattern: '.*' }), 42, false)).toBe(false);
  });

  it('does not take 42.0 for an integer', () => {
    expect(matchesNumber(createConstraint({ enumeration: '42.0' }), 42, true)).toBe(false);
  });
});

it('reads a boolean only as XSD spells it', () => {
  const isTrue = (enumeration: string) => matchesBoolean(createConstraint({ enumeration }), true);
  expect(['true', '1', 'TRUE', 'false'].filter(isTrue)).toEqual(['true', '1']);
});

it('shortens a long list of allowed values', () => {
  const enumeration = Array.from({ length: 500 }, (_, index) => String(index));
  expect(describeConstraint(createConstraint({ enumeration }), String)).toBe(
    '0, 1, 2, 3, 4, 5, 6 or 493 others',
  );
});
