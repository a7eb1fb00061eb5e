import { getRowKey, type SchemaTable } from '../../src/engine/schema/schemaTable';
import type { ExpressEntity, ExpressSchema, ExpressType, ExpressTypeUse } from './parseExpress';

function formatTypeUse(type: ExpressTypeUse): string {
  const brackets = '[]'.repeat(type.aggregateDepth).replace(/\]$/, `${type.fixedSize ?? ''}]`);
  return `${type.typeName}${brackets}${type.isOptional ? '?' : ''}`;
}

function formatEntity(entity: ExpressEntity): string {
  return [
    entity.name,
    entity.supertypeName ?? '',
    entity.attributes.map(({ name, type }) => `${name}:${formatTypeUse(type)}`).join(' '),
    entity.derivedOverrideNames.join(' '),
    entity.inverses
      .map(({ name, className, attributeName }) => `${name}:${className}:${attributeName}`)
      .join(' '),
  ].join('|');
}

function formatType(type: ExpressType): string {
  const definition =
    type.kind === 'defined' ? formatTypeUse(type.underlyingType) : type.items.join(' ');
  return [type.name, type.kind, definition].join('|');
}

function joinSortedRows(rows: string[]): string {
  return rows.sort((first, second) => (getRowKey(first) < getRowKey(second) ? -1 : 1)).join('\n');
}

export function formatTable(schema: ExpressSchema): SchemaTable {
  return {
    classes: joinSortedRows(schema.entities.map(formatEntity)),
    types: joinSortedRows(schema.types.map(formatType)),
  };
}
