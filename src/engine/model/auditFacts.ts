import type { EntityNode } from './structure/entityTree';

function getWhole({ traits, whole }: EntityNode): EntityNode | null {
  return whole && traits.isElement && !traits.isSpace ? whole : null;
}

/** The wholes all of whose parts have a material, or are such wholes themselves. */
export function findCoveredWholes(
  nodes: EntityNode[],
  hasMaterial: (nodeIndex: number) => boolean,
): Set<EntityNode> {
  const unassignedPartsByWhole = new Map<EntityNode, EntityNode[]>();
  nodes.forEach((node, nodeIndex) => {
    const whole = getWhole(node);
    if (!whole) return;
    const unassignedParts = unassignedPartsByWhole.get(whole) ?? [];
    if (!hasMaterial(nodeIndex)) unassignedParts.push(node);
    unassignedPartsByWhole.set(whole, unassignedParts);
  });
  // Assemblies have no cycles, and a bounded depth.
  const isCovered = (node: EntityNode): boolean =>
    unassignedPartsByWhole.get(node)?.every(isCovered) ?? false;
  return new Set([...unassignedPartsByWhole.keys()].filter(isCovered));
}
