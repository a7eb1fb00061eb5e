import type { Constraint } from '../constraints/constraint';

export const CARDINALITIES = ['required', 'optional', 'prohibited'] as const;
export type Cardinality = (typeof CARDINALITIES)[number];

/** `opening` leads from a door to its opening, and from there to the wall. */
export type PartRelation = 'aggregation' | 'group' | 'containment' | 'nesting' | 'opening' | 'any';

export interface EntityFacet {
  kind: 'entity';
  name: Constraint;
  predefinedType: Constraint | null;
}

export interface AttributeFacet {
  kind: 'attribute';
  name: Constraint;
  value: Constraint | null;
}

export interface PropertyFacet {
  kind: 'property';
  propertySet: Constraint;
  baseName: Constraint;
  /** A defined type in upper case. */
  dataType: string | null;
  value: Constraint | null;
}

export interface ClassificationFacet {
  kind: 'classification';
  system: Constraint | null;
  value: Constraint | null;
}

export interface MaterialFacet {
  kind: 'material';
  value: Constraint | null;
}

export interface PartOfFacet {
  kind: 'partOf';
  entity: EntityFacet;
  relation: PartRelation;
}

export type Facet =
  EntityFacet | AttributeFacet | PropertyFacet | ClassificationFacet | MaterialFacet | PartOfFacet;

export interface Requirement {
  facet: Facet;
  cardinality: Cardinality;
  instructions: string | null;
}

/** A facet that IDS 1.0 does not define. */
export interface SkippedFacet {
  name: string;
  line: number;
  isApplicability: boolean;
}

export interface Specification {
  name: string;
  description: string | null;
  instructions: string | null;
  cardinality: Cardinality;
  applicability: Facet[];
  requirements: Requirement[];
  skippedFacets: SkippedFacet[];
}

export interface IdsDocument {
  title: string | null;
  description: string | null;
  specifications: Specification[];
}
