import type { IfcRecord } from '../../step/ifcRecord';
import type { PartOfFacet, PartRelation } from '../document/idsDocument';
import { joinItems } from '../phrases';
import type { ModelView } from '../view/modelView';
import { checkEntity, describeEntityFacet } from './entityFacet';
import {
  createAbsentResult,
  createComparisonResult,
  type Expectation,
  type FacetResult,
} from './facetResult';

const RELATION_PHRASES: Record<PartRelation, string> = {
  aggregation: 'aggregated into',
  group: 'grouped in',
  containment: 'contained in',
  nesting: 'nested in',
  opening: 'set into',
  any: 'part of',
};

export function checkPartOf(
  { entity, relation }: PartOfFacet,
  record: IfcRecord,
  view: ModelView,
): FacetResult {
  const phrase = RELATION_PHRASES[relation];
  const results = view
    .listWholes(record, relation)
    .map((whole) => checkEntity(entity, whole, view));
  if (results.length === 0) return createAbsentResult(`It is not ${phrase} anything`);
  return createComparisonResult(
    results.some(({ outcome }) => outcome === 'match'),
    () => `It is ${phrase} ${joinItems(results.map((result) => result.describeFound()))}`,
  );
}

export function describePartOfFacet(
  { entity, relation }: PartOfFacet,
  view: ModelView,
): Expectation {
  const article = entity.name.literals.size > 0 ? 'an' : 'a class';
  return {
    subject: 'The element',
    condition: `${RELATION_PHRASES[relation]} ${article} ${describeEntityFacet(entity, view).condition}`,
  };
}
