import { parseTypeUse, splitItems, type TypeUse } from './schemaTable';

export interface IfcAttribute extends TypeUse {
  readonly name: string;
  /** True when this class redeclares the attribute as derived; STEP writes `*` for it. */
  readonly isDerived: boolean;
}

export interface IfcInverseAttribute {
  readonly name: string;
  /** The class and the attribute that refer to the owner of the inverse attribute. */
  readonly className: string;
  readonly attributeName: string;
}

const ATTRIBUTE_NAMES = /\b\w+(?=:)/g;

export class IfcClass {
  private readonly ancestorNames: Set<string>;
  private readonly attributeIndexes = new Map<string, number>();
  private parsedAttributeNames: readonly string[] | null = null;
  private parsedAttributes: readonly IfcAttribute[] | null = null;

  /** The cells are those of a `SchemaTable` row. */
  constructor(
    /** The schema's spelling, such as `IfcWallStandardCase`, or the file's for an unknown class. */
    readonly name: string,
    readonly supertype: IfcClass | null,
    private readonly attributeCell = '',
    private readonly derivedCell = '',
    private readonly inverseCell = '',
  ) {
    this.ancestorNames = new Set(supertype?.ancestorNames).add(name);
  }

  /** True for `className` itself and for its subtypes. */
  isA(className: string): boolean {
    return this.ancestorNames.has(className);
  }

  /** Nearest first. */
  listSupertypeNames(): string[] {
    return [...this.ancestorNames].reverse().slice(1);
  }

  /** Returns -1 when the class has no such attribute. */
  getAttributeIndex(attributeName: string): number {
    // Keyed by the caller's string, so that later lookups compare by identity.
    let index = this.attributeIndexes.get(attributeName);
    if (index === undefined) {
      index = this.attributeNames.indexOf(attributeName);
      this.attributeIndexes.set(attributeName, index);
    }
    return index;
  }

  /** Explicit attributes in STEP order, inherited ones first. */
  get attributeNames(): readonly string[] {
    this.parsedAttributeNames ??= (this.supertype?.attributeNames ?? []).concat(
      this.attributeCell.match(ATTRIBUTE_NAMES) ?? [],
    );
    return this.parsedAttributeNames;
  }

  /** In the order of `attributeNames`. */
  get attributes(): readonly IfcAttribute[] {
    this.parsedAttributes ??= this.parseAttributes();
    return this.parsedAttributes;
  }

  get ownInverseAttributes(): IfcInverseAttribute[] {
    return splitItems(this.inverseCell).map((item) => {
      const [name, className, attributeName] = item.split(':');
      return { name, className, attributeName };
    });
  }

  /** Inherited ones first. */
  listInverseAttributes(): IfcInverseAttribute[] {
    return [...(this.supertype?.listInverseAttributes() ?? []), ...this.ownInverseAttributes];
  }

  private parseAttributes(): IfcAttribute[] {
    const derivedNames = splitItems(this.derivedCell);
    const inheritedAttributes = (this.supertype?.attributes ?? []).map((attribute) =>
      derivedNames.includes(attribute.name) ? { ...attribute, isDerived: true } : attribute,
    );
    const ownAttributes = splitItems(this.attributeCell).map((item) => {
      const [name, typeText] = item.split(':');
      return { name, isDerived: false, ...parseTypeUse(typeText) };
    });
    return [...inheritedAttributes, ...ownAttributes];
  }
}
