import { COMMON_TEXT } from '../../../constants/text/commonText';
import { QUANTITIES_TEXT } from '../../../constants/text/quantitiesText';
import { REPORT_TEXT } from '../../../constants/text/reportText';
import {
  DEFAULT_QUANTITY_FILTER,
  listQuantityRows,
} from '../../../database/quantities/quantitiesDao';
import type { ReportBlock, ReportSection } from '../../../engine/export/report/report';
import { createQuantityTable } from '../../quantities/quantityTable';
import type { SectionContext } from './sectionBuilder';

export async function buildQuantitiesSection({
  services,
  modelFile,
  summary,
}: SectionContext): Promise<ReportSection> {
  const { title } = QUANTITIES_TEXT;
  const rows = await listQuantityRows(
    services.databases.cache,
    modelFile.id,
    DEFAULT_QUANTITY_FILTER,
  );
  if (rows.length === 0)
    return { title, blocks: [{ kind: 'paragraph', text: QUANTITIES_TEXT.noElements }] };

  const { measures, shareMeasure, lines } = createQuantityTable(rows, summary.lengthUnit, null);
  const numericHeaders = [
    ...measures.map((measure) => QUANTITIES_TEXT.measures[measure]),
    QUANTITIES_TEXT.noData,
  ];
  const blocks: ReportBlock[] = [
    { kind: 'paragraph', text: REPORT_TEXT.quantitiesBasis },
    {
      kind: 'table',
      columns: [
        { header: QUANTITIES_TEXT.type },
        ...numericHeaders.map((header) => ({ header, isNumeric: true })),
        { header: QUANTITIES_TEXT.shareHeader(QUANTITIES_TEXT.measures[shareMeasure]) },
      ],
      rows: lines.map(({ row, label, figures, share }) => [
        { text: label, secondaryText: row.type },
        ...measures.map((measure) => figures[measure] ?? COMMON_TEXT.noValue),
        row.noData,
        share,
      ]),
    },
  ];
  if (measures.includes('measuredVolume'))
    blocks.push({ kind: 'paragraph', text: QUANTITIES_TEXT.measuredNote });
  return { title, blocks };
}
