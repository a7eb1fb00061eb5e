import type { IfcRecord } from '../../step/ifcRecord';
import { isLengthMeasure } from '../curves/curveAttributes';
import { isBounded, type ParametricCurve } from '../curves/math/parametricCurve';
import { getPeriodicSpan } from '../curves/math/trimCurve';
import { createInvalidAttributeError } from '../shapeError';

const WHOLE_LENGTH_FRACTION = 0.9999;

/**
 * The part of `curve` between StartParam and EndParam. Many exporters write 0 and 1 for the whole
 * of a directrix that has several segments, or a range that exceeds it.
 */
export function readDirectrixRange(
  record: IfcRecord,
  curve: ParametricCurve,
  toCurveParameter: (value: number, attributeName: string) => number = (value) => value,
): [number, number] {
  const startValue = record.getNumber('StartParam');
  const endValue = record.getNumber('EndParam');
  const isNormalized = startValue === 0 && endValue === 1 && !isLengthMeasure(record, 'EndParam');
  if (isNormalized && isBounded(curve) && !curve.isPeriodic) return [curve.start, curve.end];

  const start = startValue === null ? curve.start : toCurveParameter(startValue, 'StartParam');
  const end = endValue === null ? curve.end : toCurveParameter(endValue, 'EndParam');
  if (!Number.isFinite(end - start)) throw createInvalidAttributeError(record, 'EndParam');
  const length = curve.end - curve.start;
  if (curve.isPeriodic) return [start, start + getPeriodicSpan(end - start, length)];
  const low = Math.max(Math.min(start, end), curve.start);
  const high = Math.min(Math.max(start, end), curve.end);
  // A range as long as the directrix is in the parameters of a trimmed curve's basis.
  const isWhole = low >= high || Math.abs(end - start) >= length * WHOLE_LENGTH_FRACTION;
  return isWhole && isBounded(curve) ? [curve.start, curve.end] : [low, high];
}
