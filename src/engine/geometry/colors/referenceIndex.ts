import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';

/** The records of `className` by the id that their `attributeName` references. */
export function indexByReference(
  model: IfcModel,
  className: string,
  attributeName: string,
): Map<number, IfcRecord> {
  const recordsByReference = new Map<number, IfcRecord>();
  for (const record of model.listRecords(className)) {
    const id = record.getReferenceId(attributeName);
    if (id !== null) recordsByReference.set(id, record);
  }
  return recordsByReference;
}
