import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcClass } from '../../schema/ifcClass';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../../step/unreadableModel';
import { getGroupClass, isElementClass, isSpatialClass } from '../elements';
import { memoize } from '../memoize';
import type { Structure } from './readStructure';

interface ClassTraits {
  isElement: boolean;
  isSpatial: boolean;
  isSpace: boolean;
  isStorey: boolean;
  isProject: boolean;
  groupClass: string;
}

/** A record with its place in the model's hierarchy. */
export interface EntityNode {
  record: IfcRecord;
  traits: ClassTraits;
  name: string | null;
  parentId: number | null;
  storeyId: number | null;
  /** The nearest spatial element above it. */
  containerId: number | null;
  /** The node that aggregates or nests it. */
  whole: EntityNode | null;
  depth: number;
  childCount: number;
  /** True when its parent chain reaches the project. */
  isInTree: boolean;
}

function readClassTraits(ifcClass: IfcClass): ClassTraits {
  return {
    isElement: isElementClass(ifcClass),
    isSpatial: isSpatialClass(ifcClass),
    isSpace: ifcClass.isA('IfcSpace'),
    isStorey: ifcClass.isA('IfcBuildingStorey'),
    isProject: ifcClass.isA('IfcProject'),
    groupClass: getGroupClass(ifcClass.name),
  };
}

function checkDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw createUnreadableModelError(UNREADABLE_CAUSES.tooDeep('assemblies'));
  }
}

/** A part that has a spatial container is not below its whole in the parent chain. */
function checkAssemblyDepth(node: EntityNode): void {
  for (let depth = 1, { whole } = node; whole; depth++, whole = whole.whole) checkDepth(depth);
}

function createNode(record: IfcRecord, traits: ClassTraits, parent: EntityNode | null): EntityNode {
  return {
    record,
    traits,
    name: record.getString('Name'),
    parentId: parent && parent.record.id,
    storeyId: parent && (parent.traits.isStorey ? parent.record.id : parent.storeyId),
    containerId: parent && (parent.traits.isSpatial ? parent.record.id : parent.containerId),
    whole: null,
    depth: parent ? parent.depth + 1 : 0,
    childCount: 0,
    isInTree: traits.isProject || (parent?.isInTree ?? false),
  };
}

/** Lists the project, every element and spatial element, `extraIds`, and the parents of those. */
export function buildEntityTree(
  model: IfcModel,
  { parentIds, wholeIds }: Structure,
  extraIds: number[],
): EntityNode[] {
  const getTraits = memoize(readClassTraits);
  const nodesById = new Map<number, EntityNode>();

  function addNode(id: number, recursionDepth: number): EntityNode | null {
    const existingNode = nodesById.get(id);
    if (existingNode) return existingNode;
    const record = model.getRecord(id);
    if (!record) return null;
    checkDepth(recursionDepth);
    const parentId = parentIds.get(id);
    const parent = parentId === undefined ? null : addNode(parentId, recursionDepth + 1);
    const node = createNode(record, getTraits(record.ifcClass), parent);
    checkDepth(node.depth);
    if (parent) parent.childCount++;
    nodesById.set(id, node);
    return node;
  }

  for (const id of model.listIds('IfcProject')) addNode(id, 0);
  model.forEachRecord('IfcProduct', ({ id, ifcClass }) => {
    const { isElement, isSpatial } = getTraits(ifcClass);
    if (isElement || isSpatial) addNode(id, 0);
  });
  wholeIds.forEach((wholeId, id) => {
    const node = nodesById.get(id);
    if (node) node.whole = nodesById.get(wholeId) ?? null;
  });
  nodesById.forEach(checkAssemblyDepth);
  // These get no parent, so that a fault in an opening or a grid does not add it to the Tree.
  for (const id of extraIds) {
    const record = nodesById.has(id) ? null : model.getRecord(id);
    if (record) nodesById.set(id, createNode(record, getTraits(record.ifcClass), null));
  }
  return [...nodesById.values()];
}

/** The nearest whole above `node` that has its folded class. */
export function findWholeOfSameClass(node: EntityNode): EntityNode | null {
  let { whole } = node;
  while (whole && whole.traits.groupClass !== node.traits.groupClass) whole = whole.whole;
  return whole;
}
