import { expect, it } from 'vitest';
import { listAncestors } from '../../../database/compare/counterpartDao';
import {
  getTestElementId,
  openTestBuilding,
  type TestElement,
} from '../../../database/entities/testing/testBuilding';
import type { TreeNode } from '../../tree/treeNode';
import { loadRootNodes } from '../../tree/treeNodes';
import { getOutlinePath } from './outlinePath';

const ELEMENTS: TestElement[] = [
  { name: 'a wall on a storey', className: 'IfcWallStandardCase' },
  { name: 'a space', className: 'IfcSpace' },
  { name: 'a stair', className: 'IfcStair' },
  { name: 'a flight of a stair', className: 'IfcStairFlight', partOf: 'a stair' },
  { name: 'an unassigned roof', className: 'IfcRoof', storeyId: null },
  { name: 'a part of an unassigned roof', className: 'IfcSlab', partOf: 'an unassigned roof' },
];

async function findNode(
  nodes: TreeNode[],
  [key, ...childKeys]: string[],
): Promise<TreeNode | undefined> {
  const node = nodes.find((sibling) => sibling.key === key);
  return childKeys.length === 0 ? node : findNode((await node?.loadChildren?.()) ?? [], childKeys);
}

it.each(ELEMENTS)('leads to the tree row of $name', async (element) => {
  const { cache, modelId } = await openTestBuilding(ELEMENTS);
  const entityId = getTestElementId(ELEMENTS.indexOf(element));
  const path = getOutlinePath(await listAncestors(cache, modelId, entityId));
  const node = await findNode(await loadRootNodes(cache, modelId), path.split('/').slice(1));
  expect(node?.title).toBe(element.name);
});
