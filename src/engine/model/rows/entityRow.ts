import { createColumnReader } from '../../step/fields/columnReader';
import type { IfcModel } from '../../step/ifcModel';
import { foldCase } from '../foldCase';
import { createPredefinedTypeReader } from '../predefinedType';
import { findWholeOfSameClass, type EntityNode } from '../structure/entityTree';
import type { Row } from './rowBuffer';

/** The attributes of a group of entities. */
export interface EntityColumns {
  guids: (string | null)[];
  ownerIds: (number | null)[];
  descriptions: (string | null)[];
  longNames: (string | null)[];
  tags: (string | null)[];
  predefinedTypes: (string | null)[];
}

export function createEntityReader(model: IfcModel): (rows: Int32Array) => EntityColumns {
  const readGuids = createColumnReader(model, 'IfcProduct', 'GlobalId', 'text');
  const readOwnerIds = createColumnReader(model, 'IfcProduct', 'OwnerHistory', 'referenceId');
  const readDescriptions = createColumnReader(model, 'IfcProduct', 'Description', 'text');
  const readLongNames = createColumnReader(model, 'IfcProduct', 'LongName', 'text');
  const readTags = createColumnReader(model, 'IfcProduct', 'Tag', 'text');
  const readPredefinedTypes = createPredefinedTypeReader(model, 'IfcProduct');
  return (rows) => ({
    guids: readGuids(rows),
    ownerIds: readOwnerIds(rows),
    descriptions: readDescriptions(rows),
    longNames: readLongNames(rows),
    tags: readTags(rows),
    predefinedTypes: readPredefinedTypes(rows),
  });
}

export interface EntityType {
  id: number;
  name: string | null;
  predefinedType: string | null;
}

/** What an entity's row holds beside its own attributes and its position in the hierarchy. */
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

/** Creates a row of the `entities` table. `index` is the node's in `columns`. */
export function createEntityRow(
  node: EntityNode,
  columns: EntityColumns,
  index: number,
  facts: EntityFacts,
): Row {
  const { traits } = node;
  const guid = columns.guids[index];
  const longName = columns.longNames[index];
  const tag = columns.tags[index];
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
    columns.descriptions[index],
    columns.predefinedTypes[index] ?? facts.type?.predefinedType ?? null,
    facts.type?.id ?? null,
    facts.type?.name ?? null,
    facts.elevation,
    facts.propertiesHash,
  ];
}
