import { findChild, type XmlElement } from '../../xml/xmlTree';
import { parseInteger } from '../constraints/xsdValues';
import { quoteText } from '../phrases';
import {
  CARDINALITIES,
  type Cardinality,
  type Facet,
  type Requirement,
  type SkippedFacet,
  type Specification,
} from './idsDocument';
import { createInvalidIdsError } from './idsErrors';
import { parseFacet } from './parseFacet';
import {
  assertSingleChildren,
  normalizeProse,
  requireAttribute,
  requireChild,
} from './xmlElements';

function parseOccurrenceCount(element: XmlElement, attributeName: string): number | null {
  const text = element.attributes[attributeName];
  if (text === undefined) return null;
  const count = text.trim() === 'unbounded' ? Infinity : parseInteger(text);
  if (count >= 0) return count;
  throw createInvalidIdsError(element, `${attributeName} can't be ${quoteText(text)}.`);
}

/** Returns null when the element states no cardinality. Early drafts name the attribute `use`. */
function parseCardinality(element: XmlElement): Cardinality | null {
  const text = element.attributes.cardinality ?? element.attributes.use;
  if (text !== undefined) {
    const cardinality = CARDINALITIES.find((name) => name === text.trim());
    if (cardinality) return cardinality;
    throw createInvalidIdsError(
      element,
      `The cardinality must be required, optional or prohibited, not ${quoteText(text)}.`,
    );
  }
  const minCount = parseOccurrenceCount(element, 'minOccurs');
  if (parseOccurrenceCount(element, 'maxOccurs') === 0) return 'prohibited';
  if (minCount === null) return null;
  return minCount === 0 ? 'optional' : 'required';
}

export function parseSpecification(element: XmlElement, isLegacy: boolean): Specification {
  assertSingleChildren(element, ['applicability', 'requirements']);
  const name = requireAttribute(element, 'name');
  // The version must be stated, but it is metadata and never changes a result.
  if (!isLegacy) requireAttribute(element, 'ifcVersion');
  const applicabilityElement = requireChild(element, 'applicability');
  if (applicabilityElement.children.length === 0) {
    throw createInvalidIdsError(applicabilityElement, '<applicability> has no facet.');
  }
  // IDS 0.9.6 and earlier put the cardinality on the specification.
  const cardinality =
    parseCardinality(applicabilityElement) ?? parseCardinality(element) ?? 'required';
  const requirementElements = findChild(element, 'requirements')?.children ?? [];
  if (cardinality === 'prohibited' && requirementElements.length > 0 && !isLegacy) {
    throw createInvalidIdsError(
      requirementElements[0],
      `A prohibited specification (maxOccurs="0") can't have requirements.`,
    );
  }

  const skippedFacets: SkippedFacet[] = [];
  const parseOrSkipFacet = (child: XmlElement, isApplicability: boolean): Facet[] => {
    const facet = parseFacet(child, isLegacy);
    if (!facet) skippedFacets.push({ name: child.name, line: child.line, isApplicability });
    return facet ? [facet] : [];
  };
  const applicability = applicabilityElement.children.flatMap((child) =>
    parseOrSkipFacet(child, true),
  );
  const requirements = requirementElements.flatMap((child): Requirement[] =>
    parseOrSkipFacet(child, false).map((facet) => ({
      facet,
      cardinality: parseCardinality(child) ?? 'required',
      instructions: normalizeProse(child.attributes.instructions),
    })),
  );
  return {
    name: normalizeProse(name) ?? `Specification on line ${element.line}`,
    description: normalizeProse(element.attributes.description),
    instructions: normalizeProse(element.attributes.instructions),
    cardinality,
    applicability,
    requirements,
    skippedFacets,
  };
}
