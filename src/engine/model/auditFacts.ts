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

/** In the order of `forEachRecord`. */
function hashGuids(model: IfcModel): Int32Array {
  const rootClasses = model.listClassCounts().filter(({ ifcClass }) => ifcClass.isA('IfcRoot'));
  const hashes = new Int32Array(rootClasses.reduce((total, { count }) => total + count, 0));
  let index = 0;
  model.forEachRecord('IfcRoot', (record) => (hashes[index++] = record.hashString('GlobalId')));
  return hashes;
}

/** The IfcRoot records that share their GUID with another, compared case-sensitively. */
export function findDuplicateGuidIds(model: IfcModel): Set<number> {
  // Hashes find the candidates without holding a million GUID strings in memory.
  const hashes = hashGuids(model);
  const repeatedHashes = findRepeatedValues(hashes.slice().sort());

  const duplicateIds = new Set<number>();
  if (repeatedHashes.size === 0) return duplicateIds;
  const firstIdByGuid = new Map<string, number>();
  let index = 0;
  model.forEachRecord('IfcRoot', (record) => {
    const guid = repeatedHashes.has(hashes[index++]) && record.getString('GlobalId');
    if (!guid) return;
    const firstId = firstIdByGuid.get(guid);
    if (firstId === undefined) firstIdByGuid.set(guid, record.id);
    else duplicateIds.add(firstId).add(record.id);
  });
  return duplicateIds;
}

/** The property and quantity sets that have no member, whether or not an object uses them. */
export function findEmptySetIds(model: IfcModel, resolver: PropertySetResolver): Set<number> {
  const emptySetIds = new Set<number>();
  for (const className of ['IfcPropertySet', 'IfcElementQuantity']) {
    model.forEachRecord(className, ({ id }) => {
      if (resolver.getSet(id)?.ownProperties.length === 0) emptySetIds.add(id);
    });
  }
  return emptySetIds;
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
