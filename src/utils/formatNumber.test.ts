import { expect, it } from 'vitest';
import { formatFileSize, formatNumber, formatPercent, formatQuantity } from './formatNumber';

it.each([
  [3139.99999999982, '3,140'],
  [20.36549, '20.365'],
  [0.00045678, '0.000457'],
  [1.2e-9, '1.20e-9'],
  [-0, '0'],
])('the number %d prints as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

it.each([
  [1190.4712, '1,190.47 m³'],
  [12, '12.00 m³'],
  [0.002, '0.002 m³'],
])('the volume %d prints as %s', (value, expected) => {
  expect(formatQuantity(value, 'm³')).toBe(expected);
});

it.each([
  [89.96, '89.9%'],
  [99.99, '99.9%'],
  [(57 / 100) * 100, '57%'],
])('the percentage %d prints as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

it.each([
  [11, '11 B'],
  [999_999, '1 MB'],
  [2_380_763, '2.4 MB'],
])('a file of %d bytes is %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
