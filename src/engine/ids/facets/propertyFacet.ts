import type { Property, PropertySet, PropertyValue } from '../../model/properties/property';
import type { IfcRecord } from '../../step/ifcRecord';
import type { Constraint } from '../constraints/constraint';
import { describeConstraint } from '../constraints/describeConstraint';
import { matchesText } from '../constraints/matchConstraint';
import type { PropertyFacet } from '../document/idsDocument';
import { joinItems } from '../phrases';
import type { ModelView } from '../view/modelView';
import {
  createAbsentResult,
  createComparisonResult,
  selectResult,
  type Expectation,
  type FacetResult,
} from './facetResult';
import { describeValue, findSiUnitLabel, isEmptyValue, matchesValue } from './modelValues';

/** Every set and every property that the facet names must match, so the worst result stands. */
const WORST_OUTCOME_FIRST: FacetResult['outcome'][] = ['mismatch', 'absent', 'match'];

/** The side on which a bounded property is open although `constraint` has a bound there. */
function findOpenSide(
  { kind, values }: Property,
  constraint: Constraint,
): 'lower' | 'upper' | null {
  if (kind !== 'bounded') return null;
  const [lowerBound, upperBound] = values;
  const hasBound = (prefix: string): boolean =>
    constraint.bounds.some((bound) => bound.kind.startsWith(prefix));
  if (upperBound && !lowerBound && hasBound('min')) return 'lower';
  return lowerBound && !upperBound && hasBound('max') ? 'upper' : null;
}

function matchesValues(constraint: Constraint, values: PropertyValue[], view: ModelView): boolean {
  const isMatch = (value: PropertyValue): boolean => matchesValue(constraint, value, view);
  // All of a property's values must lie in a range. For any other constraint, one is enough.
  return constraint.bounds.length > 0 ? values.every(isMatch) : values.some(isMatch);
}

function checkValues(facet: PropertyFacet, property: Property, view: ModelView): FacetResult {
  const { name } = property;
  if (property.kind === 'reference')
    return createAbsentResult(`${name} is a reference, which IDS can't check`);
  const values = property.values.filter(
    (value): value is PropertyValue => value !== null && !isEmptyValue(value),
  );
  if (values.length === 0) return createAbsentResult(`${name} is empty`);

  const describeValues = (): string => `${name} is ${joinItems(values.map(describeValue))}`;
  const typedValues = values.filter(
    ({ typeName }) => !facet.dataType || typeName === facet.dataType,
  );
  if (typedValues.length === 0) {
    return createComparisonResult(
      false,
      () => `${describeValues()}, stored as ${view.getSchemaSpelling(values[0].typeName)}`,
    );
  }
  if (!facet.value) return createComparisonResult(true, describeValues);
  const openSide = findOpenSide(property, facet.value);
  if (openSide)
    return createComparisonResult(false, () => `${describeValues()}, with no ${openSide} bound`);
  return createComparisonResult(matchesValues(facet.value, typedValues, view), describeValues);
}

function listNamedProperties({ baseName }: PropertyFacet, set: PropertySet): Property[] {
  return set.ownProperties
    .concat(set.typeProperties)
    .filter(({ name, isComplexMember }) => !isComplexMember && matchesText(baseName, name));
}

/** Names any other set that has the property, since exporters often put it in the wrong one. */
function createMissingResult(
  facet: PropertyFacet,
  sets: PropertySet[],
  found: string,
): FacetResult {
  const describeFound = (): string => {
    const otherSet = sets.find((set) => listNamedProperties(facet, set).length > 0);
    return otherSet ? `${found}. The property is in ${otherSet.name}` : found;
  };
  return { outcome: 'absent', describeFound };
}

export function checkProperty(
  facet: PropertyFacet,
  record: IfcRecord,
  view: ModelView,
): FacetResult {
  const sets = view.listPropertySets(record);
  const results = sets
    .filter(({ name }) => matchesText(facet.propertySet, name))
    .flatMap((set) => {
      const properties = listNamedProperties(facet, set);
      return properties.length > 0
        ? properties.map((property) => checkValues(facet, property, view))
        : createMissingResult(facet, sets, `Missing from ${set.name}`);
    });
  return (
    selectResult(results, WORST_OUTCOME_FIRST) ??
    createMissingResult(facet, sets, 'No such property set')
  );
}

function describeExpectedValue({ value, dataType }: PropertyFacet): string {
  if (!value) return 'filled in';
  const unitLabel = dataType && findSiUnitLabel(dataType);
  return unitLabel
    ? `${describeConstraint(value, String)} ${unitLabel}`
    : describeConstraint(value);
}

export function describePropertyFacet(facet: PropertyFacet, view: ModelView): Expectation {
  const { propertySet, baseName, dataType } = facet;
  const setPhrase =
    (propertySet.literals.size > 0 ? '' : 'a set ') + describeConstraint(propertySet, String);
  const typePhrase = dataType ? `, stored as ${view.getSchemaSpelling(dataType)}` : '';
  return {
    subject: `The property ${describeConstraint(baseName, String)} in ${setPhrase}`,
    condition: describeExpectedValue(facet) + typePhrase,
  };
}
