import type { FieldValues } from '../../step/fields/fields';
import { foldCase } from '../foldCase';
import { PREDEFINED_TYPE_FIELDS, resolvePredefinedType } from '../predefinedType';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { Row } from './rowBuffer';

export const ENTITY_FIELDS = {
  guid: ['text', 'GlobalId'],
  ownerId: ['referenceId', 'OwnerHistory'],
  description: ['text', 'Description'],
  longName: ['text', 'LongName'],
  tag: ['text', 'Tag'],
  ...PREDEFINED_TYPE_FIELDS,
} as const;

export type EntityAttributes = FieldValues<typeof ENTITY_FIELDS>;

export interface EntityType {
  id: number;
  name: string | null;
  predefinedType: string | null;
}

/** What an entity's row holds beside its own attributes and its place in the hierarchy. */
interface EntityFacts {
  name: string | null;
  hasOwner: boolean;
  type: EntityType | null;
  sortRank: number;
  elevation: number | null;
  propertiesHash: number;
  hasPropertySet: boolean;
  hasMaterial: boolean;
  hasClassification: boolean;
  hasDuplicateGuid: boolean;
  isEmptySet: boolean;
}

/** Creates a row of the `entities` table. */
export function createEntityRow(
  node: EntityNode,
  attributes: EntityAttributes,
  facts: EntityFacts,
): Row {
  const { traits } = node;
  const { guid, description, longName, tag } = attributes;
  const { name } = facts;
  return [
    node.id,
    traits.isElement ? 1 : 0,
    traits.isSpatial ? 1 : 0,
    traits.className,
    traits.groupClass,
    facts.sortRank,
    node.parentId,
    node.storeyId,
    node.containerId,
    findWholeOfSameClass(node)?.id ?? null,
    node.childCount,
    facts.hasOwner ? 1 : 0,
    node.isInTree ? 1 : 0,
    name !== null && name.trim() !== '' ? 1 : 0,
    facts.hasPropertySet ? 1 : 0,
    traits.isSpace ? null : Number(facts.hasMaterial),
    facts.hasClassification ? 1 : 0,
    facts.hasDuplicateGuid ? 1 : 0,
    facts.isEmptySet ? 1 : 0,
    foldCase(`${name ?? ''}\n${longName ?? ''}\n${tag ?? ''}\n${guid ?? ''}`),
    guid || null,
    name,
    longName,
    tag,
    description,
    resolvePredefinedType(attributes) ?? facts.type?.predefinedType ?? null,
    facts.type?.id ?? null,
    facts.type?.name ?? null,
    facts.elevation,
    facts.propertiesHash,
  ];
}
