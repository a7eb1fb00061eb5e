import { XmlSyntaxError } from '../../xml/xmlSyntaxError';
import { findChild, parseXmlTree, type XmlElement } from '../../xml/xmlTree';
import type { IdsDocument } from './idsDocument';
import { createInvalidIdsError } from './idsErrors';
import { parseSpecification } from './parseSpecification';
import {
  assertChildNames,
  assertSingleChildren,
  normalizeProse,
  requireChild,
} from './xmlElements';

/** Matches `…/IDS/0.9.6/ids.xsd` and `ids_09.xsd`. */
const LEGACY_SCHEMA_LOCATION = /\/0\.9\b|ids_0\d/;

function parseRoot(bytes: Uint8Array): XmlElement {
  try {
    return parseXmlTree(bytes);
  } catch (error) {
    throw error instanceof XmlSyntaxError ? createInvalidIdsError(error, error.reason) : error;
  }
}

/** Line breaks in an element's text come from XML formatters, not from the author. */
function readSingleLine(element: XmlElement | null): string | null {
  return normalizeProse(element?.text.replace(/\s+/g, ' '));
}

/** Reads IDS 1.0 or 0.9.x. Throws a `UserFacingError` with the line and reason when it is invalid. */
export function parseIds(bytes: Uint8Array): IdsDocument {
  const root = parseRoot(bytes);
  if (root.name !== 'ids')
    throw createInvalidIdsError(root, `The document starts with <${root.name}>, not <ids>.`);
  assertSingleChildren(root, ['info', 'specifications']);
  const info = requireChild(root, 'info');
  const specifications = requireChild(root, 'specifications');
  assertChildNames(specifications, ['specification']);
  requireChild(specifications, 'specification');
  const isLegacy = Object.entries(root.attributes).some(
    ([name, value = '']) => name.endsWith(':schemaLocation') && LEGACY_SCHEMA_LOCATION.test(value),
  );
  return {
    title: readSingleLine(requireChild(info, 'title')),
    description: readSingleLine(findChild(info, 'description')),
    specifications: specifications.children.map((child) => parseSpecification(child, isLegacy)),
  };
}
