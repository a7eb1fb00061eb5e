import type { JobContext } from '../worker/jobContext';
import { TABLE_FORMATTERS } from './exportTable';
import { formatJsonArray } from './formatJson';
import { mapRowPages, readRowPages, trackProgress } from './rowPages';
import type { TableCell, TableFormat } from './table';
import { writeChunks, type OutputChunks } from './writeChunks';

export interface PropertyColumn {
  setName: string;
  propertyName: string;
  unit: string | null;
}

export interface ElementExportInput {
  outputPath: string;
  format: TableFormat;
  elementCount: number;
  /** The value of `project` in JSON. */
  project: Record<string, string | null>;
  /** The columns after the four fixed ones in CSV and XLSX. JSON holds every property. */
  propertyColumns: PropertyColumn[];
}

type Text = string | null;
type ElementRow = [guid: Text, type: string, name: Text, storey: Text, setIds: number[]];
type PropertyRow = [name: string, value: TableCell, unit: Text];
type PropertySetRow = [id: number, name: string, properties: PropertyRow[]];

const FIXED_HEADERS = ['guid', 'type', 'name', 'storey'];

/** Reads all sets, and keeps of each only what `convertSet` returns. */
async function readPropertySets<Item>(
  context: JobContext,
  convertSet: (setName: string, properties: PropertyRow[]) => Item[],
): Promise<(setIds: number[]) => Item[]> {
  const itemsBySetId = new Map<number, Item[]>();
  for await (const rows of readRowPages<PropertySetRow>(context, 'propertySets')) {
    for (const [id, name, properties] of rows) itemsBySetId.set(id, convertSet(name, properties));
  }
  return (setIds) => setIds.flatMap((setId) => itemsBySetId.get(setId) ?? []);
}

function readElementPages(context: JobContext, elementCount: number): AsyncIterable<ElementRow[]> {
  return trackProgress(context, readRowPages<ElementRow>(context, 'elements'), elementCount);
}

function formatSetMember(setName: string, properties: PropertyRow[]): string {
  const values = Object.fromEntries(properties.map(([name, value]) => [name, value]));
  return `${JSON.stringify(setName)}:${JSON.stringify(values)}`;
}

/** Each set is serialised once, however many elements share it. */
async function* formatElementJson(input: ElementExportInput, context: JobContext): OutputChunks {
  const getSetMembers = await readPropertySets(context, (setName, properties) => [
    [setName, formatSetMember(setName, properties)] as const,
  ]);
  const formatElement = ([guid, type, name, storey, setIds]: ElementRow): string => {
    const fixedMembers = JSON.stringify({ guid, type, name, storey }).slice(1, -1);
    // The map keeps one set of each name, since the keys of a JSON object should be unique.
    const setMembers = [...new Map(getSetMembers(setIds)).values()];
    return `{${fixedMembers},"psets":{${setMembers.join(',')}}}`;
  };
  yield `{"project":${JSON.stringify(input.project)},"entities":`;
  yield* formatJsonArray(mapRowPages(readElementPages(context, input.elementCount), formatElement));
  yield '}\n';
}

function formatColumnHeader({ setName, propertyName, unit }: PropertyColumn): string {
  return `${setName}.${propertyName}${unit ? ` (${unit})` : ''}`;
}

/** A number in another unit than its column's is written with its unit, so no sum includes it. */
function formatPropertyCell([, value, unit]: PropertyRow, column: PropertyColumn): TableCell {
  return typeof value === 'number' && unit && unit !== column.unit ? `${value} ${unit}` : value;
}

async function* formatElementTable(input: ElementExportInput, context: JobContext): OutputChunks {
  const columns = input.propertyColumns;
  const getPropertyCells = await readPropertySets(context, (setName, properties) =>
    columns.flatMap((column, columnIndex) => {
      if (column.setName !== setName) return [];
      const property = properties.find(([name]) => name === column.propertyName);
      return property ? [{ columnIndex, cell: formatPropertyCell(property, column) }] : [];
    }),
  );
  const createCells = ([guid, type, name, storey, setIds]: ElementRow): TableCell[] => {
    const propertyCells = new Array<TableCell>(columns.length).fill(null);
    for (const { columnIndex, cell } of getPropertyCells(setIds)) propertyCells[columnIndex] = cell;
    return [guid, type, name, storey, ...propertyCells];
  };
  yield* TABLE_FORMATTERS[input.format]({
    sheetName: 'Elements',
    headers: [...FIXED_HEADERS, ...columns.map(formatColumnHeader)],
    rowCount: input.elementCount,
    pages: mapRowPages(readElementPages(context, input.elementCount), createCells),
  });
}

/** Writes a list of elements from the row sources `propertySets` and `elements`. */
export async function exportElements(
  input: ElementExportInput,
  context: JobContext,
): Promise<void> {
  const formatElements = input.format === 'json' ? formatElementJson : formatElementTable;
  await writeChunks(context, input.outputPath, formatElements(input, context));
}
