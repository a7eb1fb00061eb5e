import { AUDIT_TEXT } from '../../../constants/text/auditText';
import { REPORT_TEXT } from '../../../constants/text/reportText';
import { createFaultSet, getAudit, listFaultExamples } from '../../../database/audit/auditDao';
import { AUDIT_CHECKS, type Audit, type FaultKind } from '../../../database/audit/auditResult';
import { countEntitySet } from '../../../database/entity-set/entitySetDao';
import type { ReportBlock, ReportSection, ReportTable } from '../../../engine/export/report/report';
import { formatEntityName } from '../../../utils/formatEntityName';
import { describeOutsideTree, describeResult } from '../../audit/describeResult';
import type { SectionContext } from './sectionBuilder';

const EXAMPLE_COUNT = 10;

function createResultsTable({ results, outsideTreeCount }: Audit): ReportTable {
  return {
    kind: 'table',
    columns: [
      { header: REPORT_TEXT.check },
      { header: REPORT_TEXT.result },
      { header: REPORT_TEXT.state, isNumeric: true },
    ],
    rows: results.map((result) => {
      const { title, reason, finding, figure, stateLabel } = describeResult(result);
      const findings =
        result.check === 'rooted' ? [finding, describeOutsideTree(outsideTreeCount)] : [finding];
      return [
        { text: title, secondaryText: reason },
        { text: figure ?? '', secondaryText: findings.join('\n') },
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
  const headers = [REPORT_TEXT.name, REPORT_TEXT.type, REPORT_TEXT.storey];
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
      rows: examples.map((fault) => [
        { text: formatEntityName(fault), secondaryText: fault.guid },
        fault.className,
        fault.storeyName,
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
