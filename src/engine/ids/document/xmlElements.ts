import { findChild, type XmlElement } from '../../xml/xmlTree';
import { createInvalidIdsError } from './idsErrors';

export function requireChild(parent: XmlElement, name: string): XmlElement {
  const child = findChild(parent, name);
  if (!child) throw createInvalidIdsError(parent, `<${parent.name}> has no <${name}>.`);
  return child;
}

export function requireAttribute(element: XmlElement, name: string): string {
  const value = element.attributes[name];
  if (value !== undefined) return value;
  throw createInvalidIdsError(element, `<${element.name}> has no ${name} attribute.`);
}

export function assertChildNames(parent: XmlElement, allowedNames: readonly string[]): void {
  const child = parent.children.find(({ name }) => !allowedNames.includes(name));
  if (child)
    throw createInvalidIdsError(child, `<${child.name}> isn't allowed in <${parent.name}>.`);
}

/** Rejects an unknown or repeated child, since ignoring one would silently weaken the check. */
export function assertSingleChildren(parent: XmlElement, allowedNames: readonly string[]): void {
  assertChildNames(parent, allowedNames);
  const repeat = parent.children.find((child) => findChild(parent, child.name) !== child);
  if (repeat)
    throw createInvalidIdsError(repeat, `<${parent.name}> has more than one <${repeat.name}>.`);
}

/** Text for people to read: trimmed, with Unix line breaks, and null when blank. */
export function normalizeProse(text: string | undefined): string | null {
  return text?.replace(/\r\n?/g, '\n').trim() || null;
}
