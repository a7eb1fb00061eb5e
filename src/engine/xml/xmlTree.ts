import type { XmlName } from './xmlNames';
import { XmlSyntaxError } from './xmlSyntaxError';
import { XmlTokenizer, type XmlAttribute, type XmlHandler } from './xmlTokenizer';

export interface XmlElement {
  /** Without its prefix. */
  name: string;
  /** The URI that the element's prefix, or the default namespace, is bound to. */
  namespace: string | null;
  /** By name as written, such as `name` or `xsi:schemaLocation`. */
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The element's own text, untrimmed. */
  text: string;
  /** The line of the start tag, counted from 1. */
  line: number;
}

class TreeBuilder implements XmlHandler {
  private readonly tokenizer = new XmlTokenizer(this);
  private readonly roots: XmlElement[] = [];
  /** Innermost first. */
  private readonly openElements: XmlElement[] = [];

  buildTree(bytes: Uint8Array): XmlElement {
    this.tokenizer.write(bytes);
    this.tokenizer.finish();
    return this.roots[0];
  }

  openElement({ qualified, local }: XmlName, attributeList: XmlAttribute[]): void {
    const line = this.tokenizer.getLine();
    const attributes: XmlElement['attributes'] = Object.create(null);
    for (const { name, value } of attributeList) {
      if (name.qualified in attributes)
        throw new XmlSyntaxError(line, `The attribute ${name.qualified} is given twice.`);
      attributes[name.qualified] = value;
    }
    const element: XmlElement = {
      name: local,
      namespace: null,
      attributes,
      children: [],
      text: '',
      line,
    };
    (this.openElements[0]?.children ?? this.roots).push(element);
    this.openElements.unshift(element);
    element.namespace = this.findNamespace(qualified);
  }

  closeElement(): void {
    this.openElements.shift();
  }

  acceptsText(): boolean {
    return true;
  }

  addText(text: string): void {
    this.openElements[0].text += text;
  }

  private findNamespace(qualifiedName: string): string | null {
    const declarationName = qualifiedName.includes(':')
      ? `xmlns:${qualifiedName.split(':')[0]}`
      : 'xmlns';
    const declaringElement = this.openElements.find(
      ({ attributes }) => declarationName in attributes,
    );
    return declaringElement?.attributes[declarationName] || null;
  }
}

/** Reads a small document whole. Throws `XmlSyntaxError` when it is not well-formed. */
export function parseXmlTree(bytes: Uint8Array): XmlElement {
  return new TreeBuilder().buildTree(bytes);
}

export function findChild(parent: XmlElement | null | undefined, name: string): XmlElement | null {
  return parent?.children.find((child) => child.name === name) ?? null;
}

export function findChildren(parent: XmlElement | null | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}
