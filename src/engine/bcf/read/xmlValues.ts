import type { Point } from '../../mesh/meshChunk';
import { findChild, findChildren, type XmlElement } from '../../xml/xmlTree';
import { convertToDateTime, convertToGuid } from '../bcfValues';

/** Null when the child is missing or blank. */
export function readText(parent: XmlElement | null, name: string): string | null {
  return findChild(parent, name)?.text.trim() || null;
}

export function readAttribute(element: XmlElement | null, name: string): string | null {
  return element?.attributes[name]?.trim() || null;
}

export function readGuid(element: XmlElement | null): string | null {
  const identifier = readAttribute(element, 'Guid');
  return identifier && convertToGuid(identifier);
}

export function readBoolean(element: XmlElement | null, attributeName: string): boolean | null {
  const text = readAttribute(element, attributeName);
  return text === null ? null : /^(true|1)$/i.test(text);
}

export function readDate(parent: XmlElement | null, name: string): string | null {
  return convertToDateTime(readText(parent, name));
}

/** Null unless the number is finite. Accepts the decimal comma that some localised tools write. */
export function readNumber(parent: XmlElement | null, name: string): number | null {
  const value = Number(readText(parent, name)?.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function readIndex(parent: XmlElement | null): number | null {
  const index = readNumber(parent, 'Index');
  return Number.isInteger(index) ? index : null;
}

export function readPoint(parent: XmlElement | null, name: string): Point | null {
  const [x, y, z] = ['X', 'Y', 'Z'].map((axis) => readNumber(findChild(parent, name), axis));
  return x === null || y === null || z === null ? null : [x, y, z];
}

/** BCF 2.1 repeats an item directly in `parent`, and 3.0 wraps the items in a list element. */
export function findItems(
  parent: XmlElement | null,
  listName: string,
  itemName: string,
): XmlElement[] {
  return findChildren(findChild(parent, listName) ?? parent, itemName);
}
