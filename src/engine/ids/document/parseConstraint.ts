import { findChildren, type XmlElement } from '../../xml/xmlTree';
import { compilePattern } from '../constraints/compilePattern';
import {
  ANY_VALUE,
  BOUND_KINDS,
  SIZE_KINDS,
  type Bound,
  type Constraint,
  type Pattern,
  type SizeLimit,
} from '../constraints/constraint';
import { isTemporalType, parseInteger, parseOrderedValue } from '../constraints/xsdValues';
import { quoteText } from '../phrases';
import { createInvalidIdsError } from './idsErrors';
import { assertChildNames, requireAttribute } from './xmlElements';

const RESTRICTION_CHILD_NAMES = [
  'annotation',
  'whiteSpace',
  'enumeration',
  'pattern',
  ...BOUND_KINDS,
  ...SIZE_KINDS,
];

function readValue(element: XmlElement): string {
  return requireAttribute(element, 'value');
}

/** Holds both Unicode forms of each literal, since "ü" and "u" with a diaeresis look the same. */
function createLiteralSet(literals: string[]): Set<string> {
  return new Set(literals.flatMap((text) => [text, text.normalize('NFC'), text.normalize('NFD')]));
}

function parsePattern(element: XmlElement): Pattern {
  const source = readValue(element);
  try {
    return compilePattern(source);
  } catch (error) {
    const problem =
      error instanceof RangeError ? 'is too large a pattern to check' : "isn't a valid pattern";
    throw createInvalidIdsError(element, `${quoteText(source)} ${problem}.`);
  }
}

function parseBound(element: XmlElement, kind: Bound['kind'], baseType: string): Bound {
  const text = readValue(element).trim();
  const value = parseOrderedValue(text, baseType);
  if (!Number.isNaN(value)) return { kind, text, value };
  const expected = isTemporalType(baseType) ? `an xs:${baseType}` : 'a number such as 1250.5';
  throw createInvalidIdsError(element, `<${kind}> needs ${expected}, not ${quoteText(text)}.`);
}

function parseSizeLimit(element: XmlElement, kind: SizeLimit['kind']): SizeLimit {
  const text = readValue(element);
  const count = parseInteger(text);
  if (count >= 0) return { kind, count };
  throw createInvalidIdsError(element, `<${kind}> needs a whole number, not ${quoteText(text)}.`);
}

function parseRestriction(restriction: XmlElement): Constraint {
  assertChildNames(restriction, RESTRICTION_CHILD_NAMES);
  const baseType = restriction.attributes.base?.trim().split(':').at(-1) ?? 'string';
  return {
    baseType,
    literals: createLiteralSet(findChildren(restriction, 'enumeration').map(readValue)),
    patterns: findChildren(restriction, 'pattern').map(parsePattern),
    bounds: BOUND_KINDS.flatMap((kind) =>
      findChildren(restriction, kind).map((child) => parseBound(child, kind, baseType)),
    ),
    sizeLimits: SIZE_KINDS.flatMap((kind) =>
      findChildren(restriction, kind).map((child) => parseSizeLimit(child, kind)),
    ),
  };
}

/** Reads a facet parameter, such as `<baseName>`. */
export function parseConstraint(parameter: XmlElement): Constraint {
  assertChildNames(parameter, ['simpleValue', 'restriction']);
  if (parameter.children.length !== 1) {
    throw createInvalidIdsError(
      parameter,
      `<${parameter.name}> needs one <simpleValue> or one <xs:restriction>.`,
    );
  }
  const [child] = parameter.children;
  if (child.name === 'restriction') return parseRestriction(child);
  assertChildNames(child, []);
  // Spaces are part of a value, unless an XML formatter has put the value on a line of its own.
  const literal = /[\r\n]/.test(child.text) ? child.text.trim() : child.text;
  return { ...ANY_VALUE, literals: createLiteralSet([literal]) };
}
