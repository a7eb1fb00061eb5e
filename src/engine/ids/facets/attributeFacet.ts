import type { IfcClass } from '../../schema/ifcClass';
import type { IfcRecord } from '../../step/ifcRecord';
import { describeConstraint } from '../constraints/describeConstraint';
import { matchesText } from '../constraints/matchConstraint';
import type { AttributeFacet } from '../document/idsDocument';
import type { ModelView } from '../view/modelView';
import {
  createAbsentResult,
  createComparisonResult,
  selectResult,
  type Expectation,
  type FacetResult,
} from './facetResult';
import { describeValue, isEmptyValue, matchesValue } from './modelValues';

export function listMatchingAttributes(facet: AttributeFacet, ifcClass: IfcClass): string[] {
  return ifcClass.attributeNames.filter((name) => matchesText(facet.name, name));
}

/** Where the facet names several attributes, one that matches is enough. */
export function checkAttribute(
  facet: AttributeFacet,
  record: IfcRecord,
  view: ModelView,
): FacetResult {
  const results = listMatchingAttributes(facet, record.ifcClass).map((name) => {
    const value = view.readAttribute(record, name);
    if (value === 'unset') return createAbsentResult(`${name} is not set`);
    if (value === 'object') {
      return createComparisonResult(!facet.value, () => `${name} holds an object or a list`);
    }
    if (value === 'empty' || isEmptyValue(value)) {
      return createComparisonResult(false, () => `${name} is empty`);
    }
    const isMatch = !facet.value || matchesValue(facet.value, value, view);
    return createComparisonResult(isMatch, () => `${name} is ${describeValue(value)}`);
  });
  return (
    selectResult(results, ['match', 'mismatch', 'absent']) ??
    createAbsentResult(`${record.className} has no such attribute`)
  );
}

export function describeAttributeFacet({ name, value }: AttributeFacet): Expectation {
  return {
    subject: `The attribute ${describeConstraint(name, String)}`,
    condition: value ? describeConstraint(value) : 'filled in',
  };
}
