import { IfcSchema } from './ifcSchema';
import { IFC2X3_TABLE } from './tables/ifc2x3';
import { IFC4_TABLE } from './tables/ifc4';
import { IFC4X1_TABLE } from './tables/ifc4x1';
import { IFC4X3_TABLE } from './tables/ifc4x3';

const SCHEMA_FACTORIES = {
  ifc2x3: (): IfcSchema => new IfcSchema(IFC2X3_TABLE),
  ifc4: (): IfcSchema => new IfcSchema(IFC4_TABLE),
  ifc4x1: (): IfcSchema => new IfcSchema(IFC4X1_TABLE),
  // IFC4X2 and the release candidates of IFC4X3 still hold classes of IFC4X1.
  ifc4x3Draft: (): IfcSchema => new IfcSchema(IFC4X3_TABLE, getSchema('IFC4X1')),
  ifc4x3: (): IfcSchema => new IfcSchema(IFC4X3_TABLE),
};

type SchemaKey = keyof typeof SCHEMA_FACTORIES;

const schemas: Partial<Record<SchemaKey, IfcSchema>> = {};

function getSchemaKey(identifier: string): SchemaKey {
  // IFC2X4 was the working name of IFC4.
  if (/^IFC(4(?!X)|2X4)/i.test(identifier)) return 'ifc4';
  if (/^IFC[12]/i.test(identifier)) return 'ifc2x3';
  if (/^IFC4X1/i.test(identifier)) return 'ifc4x1';
  return /^IFC4X(2|3_?RC)/i.test(identifier) ? 'ifc4x3Draft' : 'ifc4x3';
}

/** Returns the schema nearest to the name in a file's header, such as `IFC2X2_FINAL`. */
export function getSchema(identifier: string): IfcSchema {
  const key = getSchemaKey(identifier);
  return (schemas[key] ??= SCHEMA_FACTORIES[key]());
}
