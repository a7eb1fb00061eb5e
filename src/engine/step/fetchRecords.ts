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

/** Reads the bytes of each location. `locations` are in file order. */
export async function fetchRecordBytes(
  locations: RecordLocation[],
  stepFile: StoredFile,
  context: JobContext,
): Promise<Uint8Array[]> {
  const fetchGroup = async (group: RecordLocation[]): Promise<Uint8Array[]> => {
    const start = group[0].startOffset;
    const bytes = await context.readRange(
      stepFile.path,
      start,
      group[group.length - 1].endOffset - start,
    );
    return group.map(({ startOffset, endOffset }) =>
      bytes.subarray(startOffset - start, endOffset - start),
    );
  };
  return (await Promise.all(groupNearbyLocations(locations).map(fetchGroup))).flat();
}

/** `locations` are in file order. The records cannot follow their references. */
export async function fetchRecords(
  locations: RecordLocation[],
  stepFile: StoredFile,
  context: JobContext,
): Promise<IfcRecord[]> {
  const ranges = await fetchRecordBytes(locations, stepFile, context);
  const scanner = new RecordScanner();
  return locations.map(({ id, ifcClass, startOffset }, index) => {
    const window = new ByteWindow();
    window.append(ranges[index]);
    scanner.scanRecord(window.bytes, 0, window.length);
    if (scanner.id !== id || scanner.flaws === RecordFlaw.Malformed) {
      throw new Error(
        `The index is stale: ${stepFile.path} has no #${id} at offset ${startOffset}`,
      );
    }
    return new IfcRecord(id, ifcClass, window.bytes, scanner.parametersStart, {
      getRecord: () => null,
    });
  });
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
