import type { IfcSchema } from '../../schema/ifcSchema';
import type { JobContext, StoredFile } from '../../worker/jobContext';
import { fetchRecordBytes, fetchRecords } from '../fetchRecords';
import { StepEnum, StepReference, StepTypedValue, type StepValue } from '../stepValue';
import { IndexFile } from './indexFile';
import type { RawRecord, RawValue, RecordListItem } from './rawRecord';

interface RecordJobInput {
  stepFile: StoredFile;
  indexFile: StoredFile;
}

/** A list can hold millions of items, and a job's result is parsed on the app's main thread. */
const MAX_VALUE_ITEM_COUNT = 50;
const MAX_REFERENCE_ITEM_COUNT = 5000;
const PREVIEW_LENGTH = 80;
/** Enough for an id, a class name and a preview. */
const PREVIEW_RANGE_LENGTH = 512;

function limitItems(items: StepValue[]): StepValue[] {
  return items.slice(
    0,
    items[0] instanceof StepReference ? MAX_REFERENCE_ITEM_COUNT : MAX_VALUE_ITEM_COUNT,
  );
}

function formatPreview(recordBytes: Uint8Array): string {
  const text = new TextDecoder().decode(recordBytes).replace(/\s+/g, ' ');
  const parameters = text.slice(text.indexOf('(') + 1).replace(/\) ?; ?(?:$|\/\*|#|ENDSEC).*/i, '');
  return parameters.length > PREVIEW_LENGTH
    ? `${parameters.slice(0, PREVIEW_LENGTH)}…`
    : parameters;
}

function listReferenceIds(value: StepValue): number[] {
  if (Array.isArray(value)) return limitItems(value).flatMap(listReferenceIds);
  if (value instanceof StepTypedValue) return listReferenceIds(value.value);
  return value instanceof StepReference ? [value.id] : [];
}

function toRawValue(
  value: StepValue,
  schema: IfcSchema,
  classNames: Map<number, string>,
): RawValue {
  if (Array.isArray(value)) {
    const items = limitItems(value).map((item) => toRawValue(item, schema, classNames));
    const count = value.length - items.length;
    return count > 0 ? [...items, { kind: 'omitted', count }] : items;
  }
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
  const hasNames = locations[0]?.ifcClass.attributeNames.includes('Name');
  const records = hasNames ? await fetchRecords(locations, input.stepFile, context) : [];
  const previewLocations = locations.map((location) => ({
    ...location,
    endOffset: Math.min(location.endOffset, location.startOffset + PREVIEW_RANGE_LENGTH),
  }));
  const previewRanges = await fetchRecordBytes(previewLocations, input.stepFile, context);
  return locations.map(({ id }, index) => ({
    id,
    name: records[index]?.getString('Name') ?? records[index]?.getEnum('Name') ?? null,
    preview: formatPreview(previewRanges[index]),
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
