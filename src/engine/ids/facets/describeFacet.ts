import type { Cardinality, Facet, Requirement } from '../document/idsDocument';
import type { ModelView } from '../view/modelView';
import { describeAttributeFacet } from './attributeFacet';
import { describeClassificationFacet } from './classificationFacet';
import { describeEntityFacet } from './entityFacet';
import type { Expectation } from './facetResult';
import { describeMaterialFacet } from './materialFacet';
import { describePartOfFacet } from './partOfFacet';
import { describePropertyFacet } from './propertyFacet';

const CARDINALITY_PHRASES: Record<Cardinality, string> = {
  required: ' must be',
  optional: ', if there is one, must be',
  prohibited: ' must not be',
};

function describeFacet(facet: Facet, view: ModelView): Expectation {
  switch (facet.kind) {
    case 'entity':
      return describeEntityFacet(facet, view);
    case 'attribute':
      return describeAttributeFacet(facet);
    case 'property':
      return describePropertyFacet(facet, view);
    case 'classification':
      return describeClassificationFacet(facet);
    case 'material':
      return describeMaterialFacet(facet);
    case 'partOf':
      return describePartOfFacet(facet, view);
  }
}

export function describeApplicability(facet: Facet, view: ModelView): string {
  const { subject, condition } = describeFacet(facet, view);
  return `${subject} is ${condition}`;
}

export function describeRequirement({ facet, cardinality }: Requirement, view: ModelView): string {
  const { subject, condition } = describeFacet(facet, view);
  return `${subject}${CARDINALITY_PHRASES[cardinality]} ${condition}`;
}
