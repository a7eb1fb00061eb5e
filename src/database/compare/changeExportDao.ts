import type { RowSource } from '../export/rowSource';
import type { SqlDatabase } from '../sqlDatabase';
import { CHANGE_COLUMNS as CHANGE, FIELD_COLUMNS as FIELD, STORED_CHANGES } from './changeJson';
import type { BuiltInField, ChangeKind } from './comparison';

export interface ChangeExportRequest {
  comparisonId: string;
  /** In output order. */
  kinds: readonly ChangeKind[];
  labels: Record<ChangeKind | BuiltInField, string>;
}

/** One row for each changed field, and one for each change that has no fields. */
const FIELD_ROWS = `${STORED_CHANGES} LEFT JOIN json_each(${CHANGE.fields}) field`;

const KIND_LABEL = 'labels ->> page.kind';
const FIELD_LABEL = `iif(${FIELD.setName} IS NULL, labels ->> (${FIELD.name}), ${FIELD.name})`;
const MODELS = `concat_ws(', ', iif(${CHANGE.idA} IS NULL, NULL, 'A'), iif(${CHANGE.idB} IS NULL, NULL, 'B'))`;

function selectValueText(valueJson: string, unit: string): string {
  const text = `iif(json_type(${valueJson}) IN ('text', 'null'), ${valueJson} ->> '$', ${valueJson})`;
  return `coalesce(${text} || coalesce(' ' || (${unit}), ''), '—')`;
}

async function createFieldRowSource(
  user: SqlDatabase,
  { comparisonId, kinds, labels }: ChangeExportRequest,
  cells: string[],
): Promise<RowSource> {
  const pages = await user.getAllAsync<{ id: number; rowCount: number }>(
    `SELECT page.id, sum(max(1, json_array_length(${CHANGE.fields}))) AS rowCount
     FROM json_each(?2) exported_kind CROSS JOIN ${STORED_CHANGES}
     WHERE page.comparison_id = ?1 AND page.kind = exported_kind.value
     GROUP BY exported_kind.key, page.id ORDER BY exported_kind.key, page.id`,
    [comparisonId, JSON.stringify(kinds)],
  );
  return {
    rowCount: pages.reduce((total, page) => total + page.rowCount, 0),
    async readNextPage(): Promise<string | null> {
      const page = pages.shift();
      if (!page) return null;
      const [{ rowsJson }] = await user.getAllAsync<{ rowsJson: string }>(
        `SELECT json_group_array(json_array(${cells.join(', ')})) AS rowsJson
         FROM (SELECT ?2 AS labels) CROSS JOIN ${FIELD_ROWS} WHERE page.id = ?1`,
        [page.id, JSON.stringify(labels)],
      );
      return rowsJson;
    },
  };
}

/** The cells match `COMPARE_TEXT.tableHeaders`. Values keep their type and their model's unit. */
export function createChangeTableRows(
  user: SqlDatabase,
  request: ChangeExportRequest,
): Promise<RowSource> {
  return createFieldRowSource(user, request, [
    KIND_LABEL,
    MODELS,
    CHANGE.guid,
    CHANGE.className,
    CHANGE.name,
    CHANGE.storeyName,
    FIELD.setName,
    FIELD_LABEL,
    FIELD.oldValue,
    FIELD.oldUnit,
    FIELD.newValue,
    FIELD.newUnit,
  ]);
}

const ELEMENT_CELL = `json_object('text', coalesce(nullif(${CHANGE.name}, ''), ${CHANGE.className}),
  'secondaryText', ${CHANGE.guid})`;

/** Report cells: the element, its class, its storey and the model that has it. */
export function createElementReportRows(
  user: SqlDatabase,
  request: ChangeExportRequest,
): Promise<RowSource> {
  const cells = [ELEMENT_CELL, CHANGE.className, CHANGE.storeyName, MODELS];
  return createFieldRowSource(user, request, cells);
}

/** Report cells: the element, the field, its old value and its new value. */
export function createFieldReportRows(
  user: SqlDatabase,
  request: ChangeExportRequest,
): Promise<RowSource> {
  return createFieldRowSource(user, request, [
    ELEMENT_CELL,
    `json_object('text', ${FIELD_LABEL}, 'secondaryText', ${FIELD.setName})`,
    selectValueText(FIELD.oldValue, FIELD.oldUnit),
    selectValueText(FIELD.newValue, FIELD.newUnit),
  ]);
}
