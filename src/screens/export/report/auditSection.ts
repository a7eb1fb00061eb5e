import { AUDIT_TEXT } from '../../../constants/text/auditText';
import { REPORT_TEXT } from '../../../constants/text/reportText';
import { createFaultSet, getAudit, listFaultExamples } from '../../../database/audit/auditDao';
import { AUDIT_CHECKS, type Audit, type FaultKind } from '../../../database/audit/auditResult';
import { countEntitySet } from '../../../database/entity-set/entitySetDao';
import type { ReportBlock, ReportSection, ReportTable } from '../../../engine/export/report/report';
import { describeOutsideTree, describeResult } from '../../audit/describeResult';
import type { SectionContext } from './sectionBuilder';

const EXAMPLE_COUNT = 10;

function createResultsTable({ results, outsideTreeCount }: Audit): ReportTable {
  return {
    kind: 'table',
    columns: [
      { header: REPORT_TEXT.check },
      { header: REPORT_TEXT.finding },
      { header: REPORT_TEXT.result, isNumeric: true },
      { header: REPORT_TEXT.state, isNumeric: true },
    ],
    rows: results.map((result) => {
      const { title, reason, finding, figure, stateLabel } = describeResult(result);
      return [
        { text: title, secondaryText: reason },
        result.check === 'rooted'
          ? `${finding}\n${describeOutsideTree(outsideTreeCount)}`
          : finding,
        { text: figure ?? '', secondaryText: null },
        { text: stateLabel, state: result.state ?? 'neutral' },
      ];
    }),
  };
}

async function createFaultBlocks(
  { services, modelFile }: SectionContext,
  faultKind: FaultKind,
): Promise<ReportBlock[]> {
  const { cache } = services.databases;
  const examples = await listFaultExamples(cache, modelFile.id, faultKind, EXAMPLE_COUNT);
  if (examples.length === 0) return [];

  const faultCount = await countEntitySet(cache, createFaultSet(modelFile.id, faultKind));
  const headers = [REPORT_TEXT.name, REPORT_TEXT.type, REPORT_TEXT.storey, REPORT_TEXT.guid];
  return [
    {
      kind: 'heading',
      text: REPORT_TEXT.faultListTitle(
        AUDIT_TEXT.faults[faultKind].listTitle,
        examples.length,
        faultCount,
      ),
    },
    {
      kind: 'table',
      columns: headers.map((header) => ({ header })),
      rows: examples.map(({ id, name, className, storeyName, guid }) => [
        name?.trim() || `#${id}`,
        className,
        storeyName,
        guid,
      ]),
    },
  ];
}

export async function buildAuditSection(context: SectionContext): Promise<ReportSection> {
  const audit = await getAudit(context.services.databases.cache, context.modelFile.id);
  const faultKinds: FaultKind[] = [...AUDIT_CHECKS, 'outsideTree'];
  const faultBlocks = await Promise.all(
    faultKinds.map((faultKind) => createFaultBlocks(context, faultKind)),
  );
  return {
    title: AUDIT_TEXT.title,
    blocks: [
      { kind: 'paragraph', text: AUDIT_TEXT.thresholds },
      createResultsTable(audit),
      ...faultBlocks.flat(),
    ],
  };
}
