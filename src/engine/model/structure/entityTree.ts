import { MAX_NESTING_DEPTH } from '../../limits';
import type { IfcClass } from '../../schema/ifcClass';
import { mergeRows, type IfcModel } from '../../step/ifcModel';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../../step/unreadableModel';
import { getGroupClass, isElementClass, isSpatialClass } from '../elements';
import { memoizeByKey } from '../../memoize';
import type { Structure } from './readStructure';

interface ClassTraits {
  isElement: boolean;
  isSpatial: boolean;
  isSpace: boolean;
  isStorey: boolean;
  isProject: boolean;
  className: string;
  groupClass: string;
}

/** A record with its place in the model's hierarchy. */
export interface EntityNode {
  id: number;
  /** The record's row in the model's index. */
  row: number;
  traits: ClassTraits;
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
    className: ifcClass.name,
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

function createNode(
  id: number,
  row: number,
  traits: ClassTraits,
  parent: EntityNode | null,
): EntityNode {
  return {
    id,
    row,
    traits,
    parentId: parent && parent.id,
    storeyId: parent && (parent.traits.isStorey ? parent.id : parent.storeyId),
    containerId: parent && (parent.traits.isSpatial ? parent.id : parent.containerId),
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
  const getTraits = memoizeByKey(readClassTraits);
  const nodesById = new Map<number, EntityNode>();

  function addNode(id: number, recursionDepth: number): EntityNode | null {
    const existingNode = nodesById.get(id);
    if (existingNode) return existingNode;
    const row = model.findRowInMemory(id);
    if (row < 0) return null;
    checkDepth(recursionDepth);
    const parentId = parentIds.get(id);
    const parent = parentId === undefined ? null : addNode(parentId, recursionDepth + 1);
    const node = createNode(id, row, getTraits(model.getClassAt(row)), parent);
    checkDepth(node.depth);
    if (parent) parent.childCount++;
    nodesById.set(id, node);
    return node;
  }

  for (const id of model.listIds('IfcProject')) addNode(id, 0);
  const listedClasses = model.classes.filter(({ ifcClass }) => {
    const traits = ifcClass.isA('IfcProduct') && getTraits(ifcClass);
    return traits && (traits.isElement || traits.isSpatial);
  });
  mergeRows(listedClasses).forEach((row) => addNode(model.index.ids[row], 0));
  wholeIds.forEach((wholeId, id) => {
    const node = nodesById.get(id);
    if (node) node.whole = nodesById.get(wholeId) ?? null;
  });
  nodesById.forEach(checkAssemblyDepth);
  // These get no parent, so that a fault in an opening or a grid does not add it to the Tree.
  for (const id of extraIds) {
    const row = nodesById.has(id) ? -1 : model.findRowInMemory(id);
    if (row >= 0) nodesById.set(id, createNode(id, row, getTraits(model.getClassAt(row)), null));
  }
  return [...nodesById.values()];
}

/** The nearest whole above `node` that has its folded class. */
export function findWholeOfSameClass(node: EntityNode): EntityNode | null {
  let { whole } = node;
  while (whole && whole.traits.groupClass !== node.traits.groupClass) whole = whole.whole;
  return whole;
}
