export interface Pattern {
  source: string;
  matchesText(text: string): boolean;
}

export const BOUND_KINDS = [
  'minInclusive',
  'minExclusive',
  'maxInclusive',
  'maxExclusive',
] as const;
export const SIZE_KINDS = [
  'length',
  'minLength',
  'maxLength',
  'totalDigits',
  'fractionDigits',
] as const;

export interface Bound {
  kind: (typeof BOUND_KINDS)[number];
  /** As written in the IDS. */
  text: string;
  /** See `parseOrderedValue`. */
  value: number;
}

export interface SizeLimit {
  kind: (typeof SIZE_KINDS)[number];
  count: number;
}

/** An IDS simple value or XSD restriction. A value must satisfy every list that is not empty. */
export interface Constraint {
  /** The XSD type without its prefix, such as `double`. */
  baseType: string;
  /** Alternatives. A simple value is the only item. */
  literals: ReadonlySet<string>;
  /** Alternatives. */
  patterns: Pattern[];
  bounds: Bound[];
  sizeLimits: SizeLimit[];
}

export const ANY_VALUE: Constraint = {
  baseType: 'string',
  literals: new Set(),
  patterns: [],
  bounds: [],
  sizeLimits: [],
};
