import { hashGuids } from '../step/guidHash';
import type { IfcModel } from '../step/ifcModel';

/** Finds the rows that share the hash of their GUID, without holding a million strings in memory. */
function findCandidateRows(model: IfcModel): Int32Array {
  const rootClasses = model.classes.filter(({ ifcClass }) => ifcClass.isA('IfcRoot'));
  const hashShift = Math.clz32(1.5 * rootClasses.reduce((total, { count }) => total + count, 1));
  const slotMask = -1 >>> hashShift;
  /** By slot. A stored hash is odd, so 0 is an empty slot. */
  const hashes = new Int32Array(slotMask + 1);
  const latestRows = new Int32Array(slotMask + 1);
  const candidateRows = new Set<number>();
  for (const { rows } of rootClasses) {
    hashGuids(model, rows).forEach((guidHash, index) => {
      const hash = guidHash | 1;
      let slot = hash >>> hashShift;
      while (hashes[slot] !== 0 && hashes[slot] !== hash) slot = (slot + 1) & slotMask;
      if (hashes[slot] === hash) candidateRows.add(latestRows[slot]).add(rows[index]);
      hashes[slot] = hash;
      latestRows[slot] = rows[index];
    });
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
