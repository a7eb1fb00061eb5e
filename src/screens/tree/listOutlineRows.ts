import type { OutlineRow, TreeNode } from './treeNode';

const childrenByNode = new WeakMap<TreeNode, TreeNode[]>();

async function getChildren(node: TreeNode): Promise<TreeNode[]> {
  const children = childrenByNode.get(node) ?? (await node.loadChildren?.()) ?? [];
  childrenByNode.set(node, children);
  return children;
}

/** Flattens the visible nodes. `toggledPaths` are those whose initial state the user reversed. */
export async function listOutlineRows(
  nodes: TreeNode[],
  toggledPaths: ReadonlySet<string>,
  parent?: OutlineRow,
): Promise<OutlineRow[]> {
  const branches = nodes.map(async (node) => {
    const path = `${parent?.path ?? ''}/${node.key}`;
    const isExpanded = Boolean(node.isInitiallyExpanded) !== toggledPaths.has(path);
    const row = { path, node, depth: parent ? parent.depth + 1 : 0, isExpanded };
    if (!isExpanded) return [row];
    return [row, ...(await listOutlineRows(await getChildren(node), toggledPaths, row))];
  });
  return (await Promise.all(branches)).flat();
}
