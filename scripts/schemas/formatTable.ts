import type { SchemaTable } from '../../src/engine/schema/schemaTable';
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

export function formatTable(schema: ExpressSchema): SchemaTable {
  return {
    classes: schema.entities.map(formatEntity).join('\n'),
    types: schema.types.map(formatType).join('\n'),
  };
}
