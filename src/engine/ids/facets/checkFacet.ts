import type { IfcRecord } from '../../step/ifcRecord';
import type { Cardinality, Facet, Requirement } from '../document/idsDocument';
import type { ModelView } from '../view/modelView';
import { checkAttribute } from './attributeFacet';
import { checkClassification } from './classificationFacet';
import { checkEntity } from './entityFacet';
import type { FacetResult } from './facetResult';
import { checkMaterial } from './materialFacet';
import { checkPartOf } from './partOfFacet';
import { checkProperty } from './propertyFacet';

const PASSING_OUTCOMES: Record<Cardinality, FacetResult['outcome'][]> = {
  required: ['match'],
  optional: ['match', 'absent'],
  prohibited: ['mismatch', 'absent'],
};

export function checkFacet(facet: Facet, record: IfcRecord, view: ModelView): FacetResult {
  switch (facet.kind) {
    case 'entity':
      return checkEntity(facet, record, view);
    case 'attribute':
      return checkAttribute(facet, record, view);
    case 'property':
      return checkProperty(facet, record, view);
    case 'classification':
      return checkClassification(facet, record, view);
    case 'material':
      return checkMaterial(facet, record, view);
    case 'partOf':
      return checkPartOf(facet, record, view);
  }
}

/** Returns what was found when `record` fails the requirement, and null when it passes. */
export function checkRequirement(
  { facet, cardinality }: Requirement,
  record: IfcRecord,
  view: ModelView,
): string | null {
  const result = checkFacet(facet, record, view);
  return PASSING_OUTCOMES[cardinality].includes(result.outcome) ? null : result.describeFound();
}
