import type { SchemaName } from '../schema/ifcSchema';
import type { FileProblemKind } from '../step/fileProblems';

export interface ClassCount {
  /** The exact class, such as `IfcWallStandardCase`. */
  name: string;
  /** Nearest first. Empty for a class that the schema lacks. */
  supertypes: string[];
  /** Records of exactly this class. */
  count: number;
  isElement: boolean;
}

export interface MaterialUsage {
  name: string;
  /** The number of elements that have the material. */
  usageCount: number;
}

export interface FileProblem {
  kind: FileProblemKind;
  count: number;
  /** Whole sentences for the user, with the count in them. */
  message: string;
}

/** What Overview and Entities show, without a query on the model's rows. */
export interface ModelSummary {
  schema: SchemaName;
  header: {
    /** As the file spells it, such as `IFC4X3_ADD2`. */
    schemaIdentifier: string;
    application: string | null;
    /** As the file spells it: usually ISO 8601, but any text is possible. */
    createdAt: string | null;
    author: string | null;
    organization: string | null;
  };
  project: {
    id: number;
    guid: string | null;
    name: string | null;
    longName: string | null;
    description: string | null;
    phase: string | null;
  } | null;
  /** `factor` is metres per unit. Null when the project declares no length unit. */
  lengthUnit: { label: string; factor: number } | null;
  /** Every record in the file. */
  entityCount: number;
  elementCount: number;
  /** Element classes first, then by name. */
  classCounts: ClassCount[];
  /** IfcPropertySet and IfcProperty records in the file. */
  propertySetCount: number;
  propertyCount: number;
  /** Most used first. */
  materials: MaterialUsage[];
  problems: FileProblem[];
  isCutShort: boolean;
}

/** The classes in the file that are `className` or a subtype of it. */
export function listClassCounts(classCounts: ClassCount[], className: string): ClassCount[] {
  return classCounts.filter(
    ({ name, supertypes }) => name === className || supertypes.includes(className),
  );
}

/** The number of records of `className` and its subtypes. */
export function countRecords(classCounts: ClassCount[], className: string): number {
  return listClassCounts(classCounts, className).reduce((total, { count }) => total + count, 0);
}
