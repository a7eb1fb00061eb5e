// PLACEHOLDER: contract only. The reader replaces it with the implementation.
export type SchemaName = 'IFC2X3' | 'IFC4' | 'IFC4X3' | 'OTHER';

export interface IfcClass {
  /** The schema's spelling, such as `IfcWallStandardCase`. */
  readonly name: string;
  readonly supertype: IfcClass | null;
  /** Explicit attributes in STEP order, inherited ones first. */
  readonly attributeNames: readonly string[];
  /** True for `className` itself and for its subtypes. */
  isA(className: string): boolean;
}

export interface IfcSchema {
  /** Case-insensitive. */
  findClass(className: string): IfcClass | null;
  /** `className` and all its subtypes; empty when the schema lacks the class. */
  listSubtypeNames(className: string): string[];
}
