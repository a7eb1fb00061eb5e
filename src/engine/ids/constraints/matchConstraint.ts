import type { Bound, Constraint, SizeLimit } from './constraint';
import { isTemporalType, parseDouble, parseInteger, parseOrderedValue } from './xsdValues';

/** IDS applies it as both a relative and an absolute margin, to equality and never to bounds. */
const TOLERANCE = 1e-6;

function isNearlyEqual(actual: number, expected: number): boolean {
  // The margin is inclusive, so it is widened by the rounding error of the subtraction.
  return Math.abs(actual - expected) <= (Math.abs(expected) + 1) * (TOLERANCE + Number.EPSILON);
}

function isWithinBound(value: number, bound: Bound): boolean {
  switch (bound.kind) {
    case 'minInclusive':
      return value >= bound.value;
    case 'minExclusive':
      return value > bound.value;
    case 'maxInclusive':
      return value <= bound.value;
    case 'maxExclusive':
      return value < bound.value;
  }
}

function hasAllowedLength(text: string, { kind, count }: SizeLimit): boolean {
  const codePointCount = [...text].length;
  if (kind === 'minLength') return codePointCount >= count;
  if (kind === 'maxLength') return codePointCount <= count;
  return kind === 'length' && codePointCount === count;
}

function hasAllowedDigits(value: number, { kind, count }: SizeLimit): boolean {
  const [mantissa, exponent] = Math.abs(value).toExponential().split('e');
  const integerDigitCount = Number(exponent) + 1;
  const fractionDigitCount = Math.max(mantissa.replace('.', '').length - integerDigitCount, 0);
  if (kind === 'fractionDigits') return fractionDigitCount <= count;
  return kind === 'totalDigits' && Math.max(integerDigitCount, 0) + fractionDigitCount <= count;
}

export function matchesText(constraint: Constraint, text: string): boolean {
  const { baseType, literals, patterns, bounds, sizeLimits } = constraint;
  if (literals.size > 0 && !literals.has(text)) return false;
  if (patterns.length > 0 && !patterns.some((pattern) => pattern.matchesText(text))) return false;
  if (bounds.length > 0 && !isTemporalType(baseType)) return false;
  return (
    bounds.every((bound) => isWithinBound(parseOrderedValue(text, baseType), bound)) &&
    sizeLimits.every((limit) => hasAllowedLength(text, limit))
  );
}

/** A pattern never matches a number, and an integer never equals a literal with a decimal point. */
export function matchesNumber(constraint: Constraint, value: number, isInteger: boolean): boolean {
  const { literals, patterns, bounds, sizeLimits } = constraint;
  const equalsLiteral = (literal: string): boolean =>
    isInteger ? value === parseInteger(literal) : isNearlyEqual(value, parseDouble(literal));
  return (
    patterns.length === 0 &&
    (literals.size === 0 || [...literals].some(equalsLiteral)) &&
    bounds.every((bound) => isWithinBound(value, bound)) &&
    sizeLimits.every((limit) => hasAllowedDigits(value, limit))
  );
}

export function matchesBoolean(constraint: Constraint, value: boolean): boolean {
  return matchesText(constraint, String(value)) || constraint.literals.has(value ? '1' : '0');
}
