import type { EntityNode } from './structure/entityTree';

/** `assignedNodes`, which have a material, and each whole all of whose parts are covered. */
export function findMaterialCoverage(
  nodes: EntityNode[],
  assignedNodes: EntityNode[],
): Set<EntityNode> {
  const getWhole = ({ traits, whole }: EntityNode): EntityNode | null =>
    traits.isElement && !traits.isSpace ? whole : null;
  const uncoveredPartCounts = new Map<EntityNode, number>();
  for (const whole of nodes.map(getWhole)) {
    if (whole) uncoveredPartCounts.set(whole, (uncoveredPartCounts.get(whole) ?? 0) + 1);
  }
  const coveredNodes = new Set(assignedNodes);
  // A Set's iteration also visits what is added on the way, which carries coverage upwards.
  for (const node of coveredNodes) {
    const whole = getWhole(node);
    if (!whole) continue;
    const uncoveredPartCount = (uncoveredPartCounts.get(whole) ?? 0) - 1;
    uncoveredPartCounts.set(whole, uncoveredPartCount);
    if (uncoveredPartCount === 0) coveredNodes.add(whole);
  }
  return coveredNodes;
}
