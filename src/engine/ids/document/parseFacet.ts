import { findChild, type XmlElement } from '../../xml/xmlTree';
import { ANY_VALUE, type Constraint } from '../constraints/constraint';
import { quoteText } from '../phrases';
import type { EntityFacet, Facet, PartOfFacet, PartRelation, PropertyFacet } from './idsDocument';
import { createInvalidIdsError } from './idsErrors';
import { parseConstraint } from './parseConstraint';
import { assertSingleChildren, requireChild } from './xmlElements';

const RELATIONS = new Map<string, PartRelation>([
  ['', 'any'],
  ['IFCRELAGGREGATES', 'aggregation'],
  ['IFCRELASSIGNSTOGROUP', 'group'],
  ['IFCRELCONTAINEDINSPATIALSTRUCTURE', 'containment'],
  ['IFCRELNESTS', 'nesting'],
  ['IFCRELVOIDSELEMENT IFCRELFILLSELEMENT', 'opening'],
  // IDS 0.9 names the two halves separately.
  ['IFCRELVOIDSELEMENT', 'opening'],
  ['IFCRELFILLSELEMENT', 'opening'],
]);

function parseParameter(facet: XmlElement, name: string): Constraint {
  return parseConstraint(requireChild(facet, name));
}

function parseOptionalParameter(facet: XmlElement, name: string): Constraint | null {
  const parameter = findChild(facet, name);
  return parameter && parseConstraint(parameter);
}

function parseClassName(parameter: XmlElement, isLegacy: boolean): Constraint {
  const constraint = parseConstraint(parameter);
  const classNames = [...constraint.literals].map((literal) => {
    const className = literal.trim().toUpperCase();
    if (isLegacy || className === literal.trim()) return className;
    throw createInvalidIdsError(
      parameter,
      `Write the class ${quoteText(literal)} in capitals, as ${quoteText(className)}.`,
    );
  });
  return { ...constraint, literals: new Set(classNames) };
}

function parseEntity(element: XmlElement, isLegacy: boolean): EntityFacet {
  assertSingleChildren(element, ['name', 'predefinedType']);
  return {
    kind: 'entity',
    name: parseClassName(requireChild(element, 'name'), isLegacy),
    predefinedType: parseOptionalParameter(element, 'predefinedType'),
  };
}

/** IDS 0.9 has `name` for `baseName`, and `datatype` or `measure` for `dataType`. */
function parseProperty(element: XmlElement): PropertyFacet {
  const nameParameter = findChild(element, 'name') ? 'name' : 'baseName';
  assertSingleChildren(element, ['propertySet', nameParameter, 'value']);
  const { dataType, datatype, measure = '' } = element.attributes;
  // The earliest drafts give a kind of quantity as the measure, such as Length, which is no type.
  const typeName = dataType ?? datatype ?? (/^ifc/i.test(measure) ? measure : '');
  return {
    kind: 'property',
    propertySet: parseParameter(element, 'propertySet'),
    baseName: parseParameter(element, nameParameter),
    dataType: typeName.trim().toUpperCase() || null,
    value: parseOptionalParameter(element, 'value'),
  };
}

/** In IDS 0.9 the entity is optional, and may hold the class name directly. */
function parseWhole(partOf: XmlElement, isLegacy: boolean): EntityFacet {
  const entity = isLegacy ? findChild(partOf, 'entity') : requireChild(partOf, 'entity');
  if (entity && findChild(entity, 'name')) return parseEntity(entity, isLegacy);
  const name = entity ? parseClassName(entity, isLegacy) : ANY_VALUE;
  return { kind: 'entity', name, predefinedType: null };
}

function parsePartOf(element: XmlElement, isLegacy: boolean): PartOfFacet {
  assertSingleChildren(element, ['entity']);
  const relationName = element.attributes.relation ?? '';
  const relation = RELATIONS.get(relationName.trim().toUpperCase());
  if (!relation)
    throw createInvalidIdsError(
      element,
      `${quoteText(relationName)} isn't a relation of <partOf>.`,
    );
  return { kind: 'partOf', entity: parseWhole(element, isLegacy), relation };
}

/** Returns null for a facet that IDS 1.0 does not define. `isLegacy` is true for IDS 0.9.x. */
export function parseFacet(element: XmlElement, isLegacy: boolean): Facet | null {
  const kind = element.name;
  switch (kind) {
    case 'entity':
      return parseEntity(element, isLegacy);
    case 'property':
      return parseProperty(element);
    case 'partOf':
      return parsePartOf(element, isLegacy);
    case 'attribute':
      assertSingleChildren(element, ['name', 'value']);
      return {
        kind,
        name: parseParameter(element, 'name'),
        value: parseOptionalParameter(element, 'value'),
      };
    case 'classification':
      assertSingleChildren(element, ['system', 'value']);
      return {
        kind,
        system: parseOptionalParameter(element, 'system'),
        value: parseOptionalParameter(element, 'value'),
      };
    case 'material':
      assertSingleChildren(element, ['value']);
      return { kind, value: parseOptionalParameter(element, 'value') };
    default:
      return null;
  }
}
