/** Each function returns XML text. The empty string stands for an omitted element. */
import type { Point } from '../../mesh/meshChunk';
import { escapeXml } from '../../xml/escapeXml';

type Attributes = Record<string, string | boolean | null>;

export function formatElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([attributeName, value]) => ` ${attributeName}="${escapeXml(String(value))}"`)
    .join('');
  const content = children.filter(Boolean).join('\n');
  return content
    ? `<${name}${attributeText}>\n${content}\n</${name}>`
    : `<${name}${attributeText}/>`;
}

/** Omits the element when it has no items, as the BCF 2.1 schemas require. */
export function formatList(name: string, items: string[]): string {
  return items.length > 0 ? formatElement(name, {}, items) : '';
}

export function formatValue(name: string, value: string | number | null | undefined): string {
  return value === null || value === undefined
    ? ''
    : `<${name}>${escapeXml(String(value))}</${name}>`;
}

export function formatPoint(name: string, [x, y, z]: Point): string {
  return formatElement(name, {}, [formatValue('X', x), formatValue('Y', y), formatValue('Z', z)]);
}
