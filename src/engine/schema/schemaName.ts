import type { SchemaName } from './ifcSchema';

export function isIfcSchemaIdentifier(identifier: string): boolean {
  return identifier.toUpperCase().startsWith('IFC');
}

/** `identifier` is the name in a file's header, such as `IFC4X3_ADD2`. */
export function getSchemaName(identifier: string): SchemaName {
  const [version] = identifier.toUpperCase().split('_');
  return version === 'IFC2X3' || version === 'IFC4' || version === 'IFC4X3' ? version : 'OTHER';
}
