import type { IfcClass } from '../schema/ifcClass';
import type { JobContext, StoredFile } from '../worker/jobContext';
import type { IfcModel } from './ifcModel';
import { IfcRecord } from './ifcRecord';
import { RecordFlaw, RecordScanner } from './recordScanner';
import { ByteWindow } from './byteWindow';

export interface RecordLocation {
  id: number;
  ifcClass: IfcClass;
  startOffset: number;
  /** At or after the end of the record. */
  endOffset: number;
}

/** Records within this many bytes share one range read, which saves round trips to the host. */
const MAX_SHARED_RANGE_LENGTH = 128 * 1024;

function groupNearbyLocations(locations: RecordLocation[]): RecordLocation[][] {
  const groups: RecordLocation[][] = [];
  for (const location of locations) {
    const group = groups[groups.length - 1];
    const isNearby = group && location.endOffset - group[0].startOffset <= MAX_SHARED_RANGE_LENGTH;
    if (isNearby) group.push(location);
    else groups.push([location]);
  }
  return groups;
}

/** Reads records by range. `locations` are in file order. The records cannot follow references. */
export async function fetchRecords(
  locations: RecordLocation[],
  { path }: StoredFile,
  context: JobContext,
): Promise<IfcRecord[]> {
  const scanner = new RecordScanner();
  const fetchGroup = async (group: RecordLocation[]): Promise<IfcRecord[]> => {
    const rangeStart = group[0].startOffset;
    const rangeLength = group[group.length - 1].endOffset - rangeStart;
    const window = new ByteWindow();
    window.append(await context.readRange(path, rangeStart, rangeLength));
    const { bytes, length } = window;
    return group.map(({ id, ifcClass, startOffset }) => {
      scanner.scanRecord(bytes, Math.min(startOffset - rangeStart, length), length);
      if (scanner.id !== id || scanner.flaws === RecordFlaw.Malformed) {
        throw new Error(`The index is stale: ${path} has no #${id} at offset ${startOffset}`);
      }
      return new IfcRecord(id, ifcClass, bytes, scanner.parametersStart, { getRecord: () => null });
    });
  };
  return (await Promise.all(groupNearbyLocations(locations).map(fetchGroup))).flat();
}

/** Like `model.getRecord`, but reads a record that `skipGeometry` left out from `stepFile`. */
export async function fetchRecord(
  model: IfcModel,
  id: number,
  stepFile: StoredFile,
  context: JobContext,
): Promise<IfcRecord | null> {
  const location = model.locateRecord(id);
  if (!location) return null;
  return model.getRecord(id) ?? (await fetchRecords([location], stepFile, context))[0];
}
