import { COMPARE_TEXT } from '../../constants/text/compareText';
import { REPORT_TEXT } from '../../constants/text/reportText';
import {
  createChangeTableRows,
  createElementReportRows,
  createFieldReportRows,
  type ChangeExportRequest,
} from '../../database/compare/changeExportDao';
import {
  CHANGE_KINDS,
  getChangeCount,
  listKindsWithChanges,
  SIDES,
  type ChangeKind,
  type Comparison,
} from '../../database/compare/comparison';
import type { RowSource } from '../../database/export/rowSource';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { Report, ReportBlock, ReportSection } from '../../engine/export/report/report';
import type { AppServices } from '../../services/appServices';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { createRowProvider, describeExportFile, type FileExport } from '../export/fileExport';
import type { ExportableTable } from '../export/tableExport';
import { formatPairName, listWarnings } from './describeChange';

const LABELS = { ...COMPARE_TEXT.kinds, ...COMPARE_TEXT.fields };

function createRequest({ id }: Comparison, kinds: ChangeKind[]): ChangeExportRequest {
  return { comparisonId: id, kinds, labels: LABELS };
}

export function createComparisonTable(user: SqlDatabase, comparison: Comparison): ExportableTable {
  return {
    modelName: comparison.modelNames.B,
    title: COMPARE_TEXT.comparison,
    headers: COMPARE_TEXT.tableHeaders,
    createRowSource: () =>
      createChangeTableRows(user, createRequest(comparison, listKindsWithChanges(comparison))),
  };
}

function hasFields(kind: ChangeKind): boolean {
  return kind === 'modified' || kind === 'reshaped';
}

function createSummarySection(comparison: Comparison): ReportSection {
  const warnings = listWarnings(comparison).map(({ title, message = '' }) => `${title} ${message}`);
  if (!comparison.hasShapes) warnings.push(COMPARE_TEXT.shapesNotCompared);
  const facts = SIDES.map((side) => ({
    label: COMPARE_TEXT.modelLabels[side],
    value: comparison.modelNames[side],
  }));
  const tiles = CHANGE_KINDS.flatMap((kind) => {
    const count = getChangeCount(comparison, kind);
    return count === null ? [] : { label: COMPARE_TEXT.kinds[kind], value: formatCount(count) };
  });
  return {
    title: null,
    blocks: [
      ...warnings.map((text): ReportBlock => ({ kind: 'notice', state: 'warn', text })),
      { kind: 'facts', facts },
      { kind: 'tiles', tiles },
    ],
  };
}

/** Its rows come from the row source that is named `kind`. */
function createChangeSection(kind: ChangeKind): ReportSection {
  const headers = COMPARE_TEXT[hasFields(kind) ? 'fieldReportHeaders' : 'elementReportHeaders'];
  const columns = headers.map((header) => ({ header }));
  return {
    title: COMPARE_TEXT.kinds[kind],
    blocks: [{ kind: 'table', columns, rows: { sourceName: kind } }],
  };
}

/** It reads only the stored comparison, so neither model has to be parsed. */
export function createComparisonReport(
  { databases, engine }: AppServices,
  comparison: Comparison,
): FileExport {
  const { modelNames, createdAt } = comparison;
  const kinds = listKindsWithChanges(comparison);
  const report: Report = {
    documentType: COMPARE_TEXT.comparison,
    title: modelNames.B,
    subtitle: COMPARE_TEXT.comparedWith(modelNames.A, formatDateTime(createdAt)),
    footer: REPORT_TEXT.footer(formatPairName(comparison), formatDateTime(Date.now())),
    sections: [createSummarySection(comparison), ...kinds.map(createChangeSection)],
  };
  return {
    ...describeExportFile('report', modelNames.B, COMPARE_TEXT.comparison),
    async writeFile(outputPath, options): Promise<void> {
      const rowSources: Record<string, RowSource> = {};
      for (const kind of kinds) {
        const createRows = hasFields(kind) ? createFieldReportRows : createElementReportRows;
        rowSources[kind] = await createRows(databases.user, createRequest(comparison, [kind]));
      }
      const provideRows = createRowProvider(rowSources);
      await engine.runJob('exportReport', { outputPath, report }, { ...options, provideRows });
    },
  };
}
