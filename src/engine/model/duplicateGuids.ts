import { hashGuid } from '../step/guidHash';
import type { IfcModel } from '../step/ifcModel';
import { HASH_MULTIPLIER } from '../step/textCache';

/** Finds the rows that share the hash of their GUID, without holding a million strings in memory. */
function findCandidateRows(model: IfcModel): Int32Array {
  const rootCounts = model.classes.map(({ ifcClass, count }) =>
    ifcClass.isA('IfcRoot') ? count : 0,
  );
  const hashShift = Math.clz32(1.5 * rootCounts.reduce((total, count) => total + count, 1));
  const slotMask = -1 >>> hashShift;
  /** By slot. A stored hash is odd, so 0 is an empty slot. */
  const hashes = new Int32Array(slotMask + 1);
  const latestRows = new Int32Array(slotMask + 1);
  const candidateRows = new Set<number>();
  const { classIndexes, storedRows, storedGuidHashes, storedCount } = model.index;
  for (let index = 0; index < storedCount; index++) {
    const row = storedRows[index];
    if (rootCounts[classIndexes[row]] === 0) continue;
    const guidHash =
      storedGuidHashes[index] || hashGuid(model.getRecordAt(row).getString('GlobalId') ?? '');
    const hash = Math.imul(guidHash, HASH_MULTIPLIER) | 1;
    let slot = hash >>> hashShift;
    while (hashes[slot] !== 0 && hashes[slot] !== hash) slot = (slot + 1) & slotMask;
    if (hashes[slot] === hash) candidateRows.add(latestRows[slot]).add(row);
    hashes[slot] = hash;
    latestRows[slot] = row;
  }
  return Int32Array.from(candidateRows).sort();
}

/** The IfcRoot records that share their GUID with another, compared case-sensitively. */
export function findDuplicateGuidIds(model: IfcModel): Set<number> {
  const duplicateIds = new Set<number>();
  const firstIdByGuid = new Map<string, number>();
  for (const row of findCandidateRows(model)) {
    const record = model.getRecordAt(row);
    const guid = record.getString('GlobalId');
    if (!guid) continue;
    const firstId = firstIdByGuid.get(guid);
    if (firstId === undefined) firstIdByGuid.set(guid, record.id);
    else duplicateIds.add(firstId).add(record.id);
  }
  return duplicateIds;
}
