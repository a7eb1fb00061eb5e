import type { IfcSchema } from '../../schema/ifcSchema';
import type { JobContext, StoredFile } from '../../worker/jobContext';
import { fetchRecords } from '../fetchRecords';
import { StepEnum, StepReference, StepTypedValue, type StepValue } from '../stepValue';
import { IndexFile } from './indexFile';
import type { RawRecord, RawValue, RecordListItem } from './rawRecord';

interface RecordJobInput {
  stepFile: StoredFile;
  indexFile: StoredFile;
}

function listReferenceIds(value: StepValue): number[] {
  if (Array.isArray(value)) return value.flatMap(listReferenceIds);
  if (value instanceof StepTypedValue) return listReferenceIds(value.value);
  return value instanceof StepReference ? [value.id] : [];
}

function toRawValue(
  value: StepValue,
  schema: IfcSchema,
  classNames: Map<number, string>,
): RawValue {
  if (Array.isArray(value)) return value.map((item) => toRawValue(item, schema, classNames));
  if (value instanceof StepEnum) return { kind: 'enum', name: value.name };
  if (value instanceof StepReference) {
    return { kind: 'reference', id: value.id, className: classNames.get(value.id) ?? null };
  }
  if (value instanceof StepTypedValue) {
    const typeName = schema.findType(value.typeName)?.name ?? value.typeName;
    return { kind: 'typed', typeName, value: toRawValue(value.value, schema, classNames) };
  }
  return value;
}

/** Lists one page of the records of exactly `className`, in file order. */
export async function listClassRecords(
  input: RecordJobInput & { className: string; offset: number; limit: number },
  context: JobContext,
): Promise<RecordListItem[]> {
  const indexFile = await IndexFile.open(input.indexFile.path, context);
  const locations = await indexFile.locateClassPage(input.className, input.offset, input.limit);
  if (!locations[0]?.ifcClass.attributeNames.includes('Name')) {
    return locations.map(({ id }) => ({ id, name: null }));
  }
  const records = await fetchRecords(locations, input.stepFile, context);
  return records.map((record) => ({
    id: record.id,
    name: record.getString('Name') ?? record.getEnum('Name'),
  }));
}

/** Returns null when the file has no record with `id`. */
export async function readRawRecord(
  input: RecordJobInput & { id: number },
  context: JobContext,
): Promise<RawRecord | null> {
  const indexFile = await IndexFile.open(input.indexFile.path, context);
  const [record] = await fetchRecords(
    await indexFile.locateIds([input.id]),
    input.stepFile,
    context,
  );
  if (!record) return null;
  const values = record.getValues();
  const targets = await indexFile.locateIds(listReferenceIds(values));
  const classNames = new Map(targets.map(({ id, ifcClass }) => [id, ifcClass.name]));
  const { attributeNames } = record.ifcClass;
  const attributes = Array.from(
    { length: Math.max(attributeNames.length, values.length) },
    (_, index) => ({
      name: attributeNames[index] ?? String(index + 1),
      value: toRawValue(values[index] ?? null, indexFile.schema, classNames),
    }),
  );
  return { id: record.id, className: record.className, attributes };
}
