import type { IfcModel } from '../step/ifcModel';
import { hashText } from './hashText';
import type { PropertySetResolver } from './properties/propertySetResolver';
import type { EntityNode } from './structure/entityTree';

/** The IfcRoot records that share their GUID with another, compared case-sensitively. */
export function findDuplicateGuidIds(model: IfcModel): Set<number> {
  const readGuid = (id: number): string => model.getRecord(id)?.getString('GlobalId') ?? '';
  const ids = model.listIds('IfcRoot');
  // Sorted hashes find the candidates without holding a million GUID strings in memory.
  const hashes = new Float64Array(ids.length);
  for (let index = 0; index < ids.length; index++) hashes[index] = hashText(readGuid(ids[index]));
  const sortedHashes = hashes.slice().sort();
  const repeatedHashes = new Set<number>();
  for (let index = 1; index < ids.length; index++) {
    if (sortedHashes[index] === sortedHashes[index - 1]) repeatedHashes.add(sortedHashes[index]);
  }

  const duplicateIds = new Set<number>();
  if (repeatedHashes.size === 0) return duplicateIds;
  const firstIdByGuid = new Map<string, number>();
  for (const id of ids.filter((_, index) => repeatedHashes.has(hashes[index]))) {
    const guid = readGuid(id);
    const firstId = firstIdByGuid.get(guid);
    if (firstId !== undefined) duplicateIds.add(firstId).add(id);
    else if (guid !== '') firstIdByGuid.set(guid, id);
  }
  return duplicateIds;
}

/** The property and quantity sets that have no member, whether or not an object uses them. */
export function findEmptySetIds(model: IfcModel, resolver: PropertySetResolver): Set<number> {
  const setIds = model.listIds('IfcPropertySet').concat(model.listIds('IfcElementQuantity'));
  return new Set(setIds.filter((id) => resolver.getSet(id)?.ownProperties.length === 0));
}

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
