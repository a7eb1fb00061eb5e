import { expect, it } from 'vitest';
import { formatModelLength, formatPropertyValue } from './formatMeasure';

const FEET = { label: 'ft', factor: 0.3048 };

it('a year of construction has no separator', () => {
  const year = { value: 1998, siValue: null, unit: null, measure: null };
  expect(formatPropertyValue(year, false)).toBe('1998');
});

it('the metric setting converts an area and its label', () => {
  const area = { value: 100, siValue: 9.290304, unit: 'ft²', measure: 'area' } as const;
  expect(formatPropertyValue(area, true)).toBe('9.29 m²');
});

it("the metric setting leaves a roof's pitch in degrees", () => {
  const pitch = { value: 30, siValue: 0.5236, unit: '°', measure: null };
  expect(formatPropertyValue(pitch, true)).toBe('30°');
});

it('the metric setting converts an elevation in feet', () => {
  expect(formatModelLength(10, { isMetric: true, modelLengthUnit: FEET })).toBe('3.048 m');
});

it("a ground floor that an exporter's rounding puts just below zero is at zero", () => {
  expect(formatModelLength(-2.1e-13, { isMetric: false, modelLengthUnit: FEET })).toBe('0 ft');
});
