import { COUNTED_CLASSES } from '../../../constants/countedClasses';
import { AUDIT_TEXT } from '../../../constants/text/auditText';
import { REPORT_TEXT } from '../../../constants/text/reportText';
import type {
  LabelledValue,
  ReportBlock,
  ReportSection,
} from '../../../engine/export/report/report';
import { countRecords, type ModelSummary } from '../../../engine/model/modelSummary';
import { getCountedClassLabel } from '../../../utils/classLabels';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount, formatFileSize } from '../../../utils/formatNumber';
import type { SectionContext } from './sectionBuilder';

function listFacts({ modelFile, summary }: SectionContext): LabelledValue[] {
  const { header } = summary;
  const facts: [label: string, value: string | null | undefined][] = [
    [REPORT_TEXT.file, `${modelFile.name} (${formatFileSize(modelFile.sizeBytes)})`],
    [REPORT_TEXT.schema, summary.schema === 'OTHER' ? header.schemaIdentifier : summary.schema],
    [REPORT_TEXT.application, header.application],
    [REPORT_TEXT.created, header.createdAt && formatDateTime(header.createdAt)],
    [REPORT_TEXT.entities, formatCount(summary.entityCount)],
    [REPORT_TEXT.elements, formatCount(summary.elementCount)],
    [REPORT_TEXT.propertySets, formatCount(summary.propertySetCount)],
    [REPORT_TEXT.properties, formatCount(summary.propertyCount)],
    [REPORT_TEXT.lengthUnit, summary.lengthUnit?.label],
    [REPORT_TEXT.phase, summary.project?.phase],
    [REPORT_TEXT.author, header.author],
    [REPORT_TEXT.organization, header.organization],
  ];
  return facts.flatMap(([label, value]) => (value?.trim() ? [{ label, value }] : []));
}

function createMaterialBlocks({ materials }: ModelSummary): ReportBlock[] {
  if (materials.length === 0) return [];
  return [
    { kind: 'heading', text: REPORT_TEXT.materials },
    {
      kind: 'table',
      columns: [
        { header: REPORT_TEXT.material },
        { header: REPORT_TEXT.elements, isNumeric: true },
      ],
      rows: materials.map(({ name, usageCount }) => [name, usageCount]),
    },
  ];
}

function createCutShortBlocks({ modelFile, summary }: SectionContext): ReportBlock[] {
  const text = `${AUDIT_TEXT.cutShort(modelFile.name)} ${AUDIT_TEXT.cutShortDetail}`;
  return summary.isCutShort ? [{ kind: 'notice', state: 'warn', text }] : [];
}

export function buildOverviewSection(context: SectionContext): ReportSection {
  const { summary } = context;
  const tiles = COUNTED_CLASSES.map((className) => {
    const count = countRecords(summary.classCounts, className);
    return { label: getCountedClassLabel(className, count), value: formatCount(count) };
  });
  return {
    title: REPORT_TEXT.overview,
    blocks: [
      ...createCutShortBlocks(context),
      { kind: 'tiles', tiles },
      { kind: 'facts', facts: listFacts(context) },
      ...createMaterialBlocks(summary),
    ],
  };
}

export function buildFileProblemsSection({ summary }: SectionContext): ReportSection {
  const notices = summary.problems.map(({ message }): ReportBlock => ({
    kind: 'notice',
    state: 'warn',
    text: message,
  }));
  return {
    title: REPORT_TEXT.fileProblems,
    blocks:
      notices.length > 0 ? notices : [{ kind: 'paragraph', text: REPORT_TEXT.noFileProblems }],
  };
}
