import type { Cardinality, SkippedFacet } from './document/idsDocument';

export type SpecificationState = 'pass' | 'fail' | 'skipped';

export interface ClassCount {
  className: string;
  count: number;
}

export interface RequirementResult {
  /** The requirement as a sentence. */
  expected: string;
  instructions: string | null;
  failedCount: number;
}

export interface SpecificationResult {
  name: string;
  description: string | null;
  instructions: string | null;
  cardinality: Cardinality;
  state: SpecificationState;
  /** A sentence for each facet. */
  applicability: string[];
  requirements: RequirementResult[];
  applicableCount: number;
  failedCount: number;
  skippedFacets: SkippedFacet[];
  uncheckedSubtypes: ClassCount[];
}

/** One requirement that an element fails. */
export interface Finding {
  /** The index in `SpecificationResult.requirements`. */
  requirementIndex: number;
  found: string;
}

/** The tables to which the `runIds` job sends rows. */
export type IdsTableName = 'ids_elements' | 'ids_failures' | 'ids_findings';

export function getRunState(specifications: SpecificationResult[]): SpecificationState {
  const states = new Set(specifications.map(({ state }) => state));
  if (states.has('fail')) return 'fail';
  return states.has('skipped') ? 'skipped' : 'pass';
}
