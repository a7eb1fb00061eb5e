import { describe, expect, it } from 'vitest';
import { parseLength } from './parseLength';

describe('a typed length', () => {
  it.each(['3.45', '3,45', ' 3,450 ', '3.45m', '3,45 M', '345 cm', '3450 mm', '3450mm'])(
    'reads %j as 3.45 m',
    (text) => {
      expect(parseLength(text)).toBeCloseTo(3.45, 9);
    },
  );

  it.each(['3,450 mm', '3.450 mm', '3 450 mm', '3\u00a0450 mm', "3'450 mm"])(
    'reads the separator in %j as a thousands separator',
    (text) => {
      expect(parseLength(text)).toBeCloseTo(3.45, 9);
    },
  );

  it.each([
    `11' 4"`,
    `11'4"`,
    `11'-4"`,
    '11’ 4”',
    '11′ 4″',
    `11' 4''`,
    `11' 4`,
    '11 ft 4 in',
    '136"',
  ])('reads %s as 136 inches', (text) => {
    expect(parseLength(text)).toBeCloseTo(3.4544, 9);
  });

  it.each([`11' 4 1/2"`, `11'-4-1/2"`, `11' 4½"`, `11' 4.5"`, '11.375 ft'])(
    'reads %s as 136.5 inches',
    (text) => {
      expect(parseLength(text)).toBeCloseTo(3.4671, 9);
    },
  );

  it.each(['', 'abc', '-3', '3..4', '3,4,5', '3 45', '1e3', '3 km', '"', `11' 1/0"`])(
    'rejects %j',
    (text) => {
      expect(parseLength(text)).toBeNull();
    },
  );
});
