import type { IfcRecord } from '../../step/ifcRecord';
import { describeConstraint } from '../constraints/describeConstraint';
import { matchesText } from '../constraints/matchConstraint';
import type { MaterialFacet } from '../document/idsDocument';
import { joinItems, quoteText } from '../phrases';
import type { ModelView } from '../view/modelView';
import {
  createAbsentResult,
  createComparisonResult,
  type Expectation,
  type FacetResult,
} from './facetResult';

export function checkMaterial(
  { value }: MaterialFacet,
  record: IfcRecord,
  view: ModelView,
): FacetResult {
  const labels = view.listMaterialLabels(record);
  if (!labels) return createAbsentResult('No material');
  return createComparisonResult(
    !value || labels.some((label) => matchesText(value, label)),
    () => joinItems(labels.map(quoteText)) || 'A material with no name',
  );
}

export function describeMaterialFacet({ value }: MaterialFacet): Expectation {
  return value
    ? { subject: 'The material', condition: describeConstraint(value) }
    : { subject: 'A material', condition: 'assigned' };
}
