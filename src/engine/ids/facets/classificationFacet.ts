import type { Classification } from '../../model/classifications';
import type { IfcRecord } from '../../step/ifcRecord';
import { describeConstraint } from '../constraints/describeConstraint';
import { matchesText } from '../constraints/matchConstraint';
import type { ClassificationFacet } from '../document/idsDocument';
import { joinItems, quoteText } from '../phrases';
import type { ModelView } from '../view/modelView';
import {
  createAbsentResult,
  createComparisonResult,
  type Expectation,
  type FacetResult,
} from './facetResult';

/** A reference also has the codes above it, so EF_25_10 matches a reference to EF_25_10_30. */
function matchesClassification(
  facet: ClassificationFacet,
  { system, code, parentCodes }: Classification,
): boolean {
  if (facet.system && !(system && matchesText(facet.system, system))) return false;
  const { value } = facet;
  return !value || [code, ...parentCodes].some((text) => text && matchesText(value, text));
}

function describeClassification({ system, code }: Classification): string {
  return `${code ? quoteText(code) : 'No code'} from ${system ? quoteText(system) : 'an unnamed system'}`;
}

export function checkClassification(
  facet: ClassificationFacet,
  record: IfcRecord,
  view: ModelView,
): FacetResult {
  const classifications = view.listClassifications(record);
  if (classifications.length === 0) return createAbsentResult('No classification');
  return createComparisonResult(
    classifications.some((classification) => matchesClassification(facet, classification)),
    () => joinItems(classifications.map(describeClassification)),
  );
}

export function describeClassificationFacet({ system, value }: ClassificationFacet): Expectation {
  const systemPhrase = system ? ` from the system ${describeConstraint(system)}` : '';
  return value
    ? { subject: `The classification${systemPhrase}`, condition: describeConstraint(value) }
    : { subject: `A classification${systemPhrase}`, condition: 'assigned' };
}
