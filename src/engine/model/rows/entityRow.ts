import { foldCase } from '../foldCase';
import { readPredefinedType } from '../predefinedType';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { Row } from './rowBuffer';

export interface EntityType {
  id: number;
  name: string | null;
  predefinedType: string | null;
}

/** What an entity's row holds beside its own attributes and its place in the hierarchy. */
interface EntityFacts {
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
export function createEntityRow(node: EntityNode, facts: EntityFacts): Row {
  const { record, traits, name } = node;
  const guid = record.getString('GlobalId') || null;
  const hasOwner = record.getRecord('OwnerHistory') !== null;
  const description = record.getString('Description');
  const longName = record.getString('LongName');
  const tag = record.getString('Tag');
  return [
    record.id,
    Number(traits.isElement),
    Number(traits.isSpatial),
    record.className,
    traits.groupClass,
    facts.sortRank,
    node.parentId,
    node.storeyId,
    node.containerId,
    findWholeOfSameClass(node)?.record.id ?? null,
    node.childCount,
    Number(hasOwner),
    Number(node.isInTree),
    Number(name !== null && name.trim() !== ''),
    Number(facts.hasPropertySet),
    traits.isSpace ? null : Number(facts.hasMaterial),
    Number(facts.hasClassification),
    Number(facts.hasDuplicateGuid),
    Number(facts.isEmptySet),
    foldCase(`${name ?? ''}\n${longName ?? ''}\n${tag ?? ''}\n${guid ?? ''}`),
    guid,
    name,
    longName,
    tag,
    description,
    readPredefinedType(record) ?? facts.type?.predefinedType ?? null,
    facts.type?.id ?? null,
    facts.type?.name ?? null,
    facts.elevation,
    facts.propertiesHash,
  ];
}
