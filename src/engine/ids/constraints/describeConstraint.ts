import { joinAlternatives, quoteText } from '../phrases';
import type { Bound, Constraint, SizeLimit } from './constraint';

const BOUND_PHRASES: Record<Bound['kind'], string> = {
  minInclusive: 'at least',
  minExclusive: 'more than',
  maxInclusive: 'at most',
  maxExclusive: 'less than',
};

const SIZE_PHRASES: Record<SizeLimit['kind'], (count: number) => string> = {
  length: (count) => `${count} characters long`,
  minLength: (count) => `${count} or more characters long`,
  maxLength: (count) => `${count} or fewer characters long`,
  totalDigits: (count) => `written with ${count} or fewer digits`,
  fractionDigits: (count) => `written with ${count} or fewer decimals`,
};

/** A phrase that can follow "must be", such as `at least 1 and less than 3`. */
export function describeConstraint(
  { literals, patterns, bounds, sizeLimits }: Constraint,
  formatLiteral: (literal: string) => string = quoteText,
): string {
  const patternTexts = patterns.map(({ source }) => quoteText(source));
  const phrases = [
    joinAlternatives([...literals].map((literal) => formatLiteral(literal.normalize()))),
    patterns.length > 0 && `matched by the pattern ${joinAlternatives(patternTexts)}`,
    ...bounds.map(({ kind, text }) => `${BOUND_PHRASES[kind]} ${text}`),
    ...sizeLimits.map(({ kind, count }) => SIZE_PHRASES[kind](count)),
  ];
  return phrases.filter(Boolean).join(' and ') || 'of any value';
}
