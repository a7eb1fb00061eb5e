import { IfcClass } from './ifcClass';
import { findRow, getRowKey, parseTypeUse, splitItems, type SchemaTable } from './schemaTable';

export type { IfcClass };

export type SchemaName = 'IFC2X3' | 'IFC4' | 'IFC4X3' | 'OTHER';

export type PrimitiveType =
  'REAL' | 'NUMBER' | 'INTEGER' | 'STRING' | 'BOOLEAN' | 'LOGICAL' | 'BINARY';

export type IfcType =
  | {
      kind: 'defined';
      name: string;
      /** The type that the declaration names, such as `IfcLengthMeasure` or `REAL`. */
      underlyingTypeName: string;
      /** The end of the chain of underlying types: a `PrimitiveType`, or a class for a set of records. */
      baseTypeName: string;
      aggregateDepth: number;
    }
  | { kind: 'enum'; name: string; items: string[] }
  | { kind: 'select'; name: string; memberNames: string[] };

export class IfcSchema {
  private readonly classRows: string[];
  private typeRows: string[] | null = null;
  private readonly classes = new Map<string, IfcClass>();
  private readonly types = new Map<string, IfcType>();

  /** `fallback` supplies the declarations that `table` lacks. */
  constructor(
    private readonly table: SchemaTable,
    private readonly fallback: IfcSchema | null = null,
  ) {
    this.classRows = table.classes.split('\n');
  }

  /** Case-insensitive. */
  findClass(className: string): IfcClass | null {
    const key = className.toUpperCase();
    const cachedClass = this.classes.get(key);
    if (cachedClass) return cachedClass;
    const row = findRow(this.classRows, key);
    if (row === null) return this.fallback?.findClass(key) ?? null;
    const [name, supertypeName, attributeCell, derivedCell, inverseCell] = row.split('|');
    const supertype = supertypeName === '' ? null : this.findClass(supertypeName);
    const ifcClass = new IfcClass(name, supertype, attributeCell, derivedCell, inverseCell);
    this.classes.set(key, ifcClass);
    return ifcClass;
  }

  /** Like `findClass`, but prefers the fallback's class when only that has `attributeCount`. */
  findClassVariant(className: string, attributeCount: number): IfcClass | null {
    const variants = [this.findClass(className), this.fallback?.findClass(className)];
    const match = variants.find((variant) => variant?.attributeNames.length === attributeCount);
    return match ?? this.findClass(className);
  }

  /** Finds a defined type, an enumeration or a select. Case-insensitive. */
  findType(typeName: string): IfcType | null {
    const cachedType = this.types.get(typeName);
    if (cachedType) return cachedType;
    const key = typeName.toUpperCase();
    this.typeRows ??= this.table.types.split('\n');
    const row = findRow(this.typeRows, key);
    if (row === null) return this.fallback?.findType(key) ?? null;
    const type = this.types.get(key) ?? this.parseType(row);
    this.types.set(key, type).set(type.name, type);
    return type;
  }

  /** `className` and all its subtypes; empty when the schema lacks the class. */
  listSubtypeNames(className: string): string[] {
    const baseName = this.findClass(className)?.name ?? className;
    return this.listClasses()
      .filter((ifcClass) => ifcClass.isA(baseName))
      .map((ifcClass) => ifcClass.name);
  }

  listClasses(): IfcClass[] {
    const keys = new Set(this.classRows.concat(this.fallback?.classRows ?? []).map(getRowKey));
    return [...keys].flatMap((key) => this.findClass(key) ?? []);
  }

  private parseType(row: string): IfcType {
    const [name, kind, definition] = row.split('|');
    if (kind === 'enum') return { kind, name, items: splitItems(definition) };
    if (kind === 'select') return { kind, name, memberNames: splitItems(definition) };
    const { typeName, aggregateDepth } = parseTypeUse(definition);
    const underlyingType = this.findType(typeName);
    const parent = underlyingType?.kind === 'defined' ? underlyingType : null;
    return {
      kind: 'defined',
      name,
      underlyingTypeName: typeName,
      baseTypeName: parent?.baseTypeName ?? typeName,
      aggregateDepth: aggregateDepth + (parent?.aggregateDepth ?? 0),
    };
  }
}
