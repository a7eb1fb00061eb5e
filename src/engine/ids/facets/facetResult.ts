export interface FacetResult {
  /** `absent` means that there is nothing to compare, which satisfies an optional requirement. */
  outcome: 'match' | 'mismatch' | 'absent';
  /** What the model has, in the user's words. It is only called for a failure. */
  describeFound(): string;
}

/** What a facet expects, as the parts of "`subject` must be `condition`". */
export interface Expectation {
  subject: string;
  condition: string;
}

export function createAbsentResult(found: string): FacetResult {
  return { outcome: 'absent', describeFound: () => found };
}

export function createComparisonResult(isMatch: boolean, describeFound: () => string): FacetResult {
  return { outcome: isMatch ? 'match' : 'mismatch', describeFound };
}

/** The first result that has the earliest of `outcomes`; null when there are no results. */
export function selectResult(
  results: FacetResult[],
  outcomes: FacetResult['outcome'][],
): FacetResult | null {
  for (const outcome of outcomes) {
    const result = results.find((candidate) => candidate.outcome === outcome);
    if (result) return result;
  }
  return null;
}
