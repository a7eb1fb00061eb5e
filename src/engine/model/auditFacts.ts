import type { IfcModel } from '../step/ifcModel';
import type { PropertySetResolver } from './properties/propertySetResolver';
import type { EntityNode } from './structure/entityTree';

function findRepeatedValues(sortedValues: Int32Array): Set<number> {
  const repeatedValues = new Set<number>();
  for (let index = 1; index < sortedValues.length; index++) {
    if (sortedValues[index] === sortedValues[index - 1]) repeatedValues.add(sortedValues[index]);
  }
  return repeatedValues;
}

/** The IfcRoot records that share their GUID with another, compared case-sensitively. */
export function findDuplicateGuidIds(model: IfcModel): Set<number> {
  // Hashes find the candidates without holding a million GUID strings in memory.
  const hashes: number[] = [];
  model.forEachRecord('IfcRoot', (record) => hashes.push(record.hashString('GlobalId')));
  const repeatedHashes = findRepeatedValues(new Int32Array(hashes).sort());

  const duplicateIds = new Set<number>();
  if (repeatedHashes.size === 0) return duplicateIds;
  const candidateIds = model
    .listIds('IfcRoot')
    .filter((_, index) => repeatedHashes.has(hashes[index]));
  const firstIdByGuid = new Map<string, number>();
  for (const id of candidateIds) {
    const guid = model.getRecord(id)?.getString('GlobalId');
    if (!guid) continue;
    const firstId = firstIdByGuid.get(guid);
    if (firstId === undefined) firstIdByGuid.set(guid, id);
    else duplicateIds.add(firstId).add(id);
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
