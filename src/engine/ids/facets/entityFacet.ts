import type { IfcRecord } from '../../step/ifcRecord';
import { describeConstraint } from '../constraints/describeConstraint';
import { matchesText } from '../constraints/matchConstraint';
import type { EntityFacet } from '../document/idsDocument';
import { quoteText } from '../phrases';
import type { ModelView } from '../view/modelView';
import { createComparisonResult, type Expectation, type FacetResult } from './facetResult';

function describeEntity(facet: EntityFacet, record: IfcRecord, view: ModelView): string {
  if (!facet.predefinedType) return record.className;
  const [typeName] = view.listPredefinedTypes(record);
  return `${record.className} with ${typeName ? `the predefined type ${quoteText(typeName)}` : 'no predefined type'}`;
}

/** The class must match exactly: a subtype does not. */
export function checkEntity(facet: EntityFacet, record: IfcRecord, view: ModelView): FacetResult {
  const { name, predefinedType } = facet;
  const isMatch =
    view.listClassNames(record).some((className) => matchesText(name, className)) &&
    (!predefinedType ||
      view.listPredefinedTypes(record).some((typeName) => matchesText(predefinedType, typeName)));
  return createComparisonResult(isMatch, () => describeEntity(facet, record, view));
}

export function describeEntityFacet(
  { name, predefinedType }: EntityFacet,
  view: ModelView,
): Expectation {
  const classPhrase = describeConstraint(name, (className) => view.getSchemaSpelling(className));
  const typePhrase = predefinedType
    ? ` with the predefined type ${describeConstraint(predefinedType)}`
    : '';
  return { subject: 'The class', condition: classPhrase + typePhrase };
}
