import type { Classification } from '../../model/classifications';
import type { PropertySet, PropertyValue } from '../../model/properties/property';
import type { IfcRecord } from '../../step/ifcRecord';
import type { PartRelation } from '../document/idsDocument';

/** `object` is a reference, a list or a select: it counts as filled in, but equals no IDS value. */
export type AttributeValue = PropertyValue | 'unset' | 'empty' | 'object';

/** All that facets can ask about a record. Inheritance from its type is already applied. */
export interface ModelView {
  /** In upper case: the exact class, then any name that the IFC2X3 type mapping gives it. */
  listClassNames(record: IfcRecord): string[];
  /** The enumeration item, preceded by the user's own name when it is USERDEFINED. */
  listPredefinedTypes(record: IfcRecord): string[];
  readAttribute(record: IfcRecord, attributeName: string): AttributeValue;
  listPropertySets(record: IfcRecord): PropertySet[];
  listClassifications(record: IfcRecord): Classification[];
  /** Names and categories of materials, their sets and their layers; null without a material. */
  listMaterialLabels(record: IfcRecord): string[] | null;
  /** Direct and indirect wholes, nearest first. */
  listWholes(record: IfcRecord, relation: PartRelation): IfcRecord[];
  /** `typeName` is that of a `PropertyValue`. */
  isIntegerType(typeName: string): boolean;
  /** `IfcWall` for `IFCWALL`, and `name` itself when the schema has no such class or type. */
  getSchemaSpelling(name: string): string;
}
