import { COMMON_TEXT } from '../constants/text/commonText';
import type { EntityProperty } from '../database/element-detail/elementDetail';
import type { ModelSummary } from '../engine/model/modelSummary';
import { appendUnit, formatNumber } from './formatNumber';

export interface UnitDisplay {
  isMetric: boolean;
  modelLengthUnit: ModelSummary['lengthUnit'];
}

type PropertyValue = Pick<EntityProperty, 'value' | 'siValue' | 'unit' | 'measure'>;

const METRIC_UNITS = { length: 'm', area: 'm²', volume: 'm³' } as const;

function formatValue(value: PropertyValue['value'], unit: string | null): string {
  if (value === null || value === '') return COMMON_TEXT.noValue;
  if (typeof value === 'boolean') return value ? COMMON_TEXT.true : COMMON_TEXT.false;
  if (typeof value === 'string') return appendUnit(value, unit);
  // A whole number without a unit is often a year or an identifier, which takes no separators.
  if (unit === null && Number.isInteger(value)) return String(value);
  return appendUnit(formatNumber(value), unit);
}

export function formatPropertyValue(
  { value, siValue, unit, measure }: PropertyValue,
  isMetric: boolean,
): string {
  const isConverted = isMetric && measure !== null && siValue !== null;
  return isConverted ? formatValue(siValue, METRIC_UNITS[measure]) : formatValue(value, unit);
}

/** `length` is in the model's length unit. */
export function formatModelLength(
  length: number,
  { isMetric, modelLengthUnit }: UnitDisplay,
): string {
  // Exporters write a ground floor's elevation as -2.1e-13 and the like.
  const roundedLength = Number(length.toFixed(6));
  if (modelLengthUnit === null) return formatNumber(roundedLength);
  return isMetric
    ? formatValue(roundedLength * modelLengthUnit.factor, METRIC_UNITS.length)
    : formatValue(roundedLength, modelLengthUnit.label);
}
