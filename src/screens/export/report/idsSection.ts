import { IDS_TEXT } from '../../../constants/text/idsText';
import { REPORT_TEXT } from '../../../constants/text/reportText';
import { listIdsFailures } from '../../../database/ids/idsFailureDao';
import { listIdsRuns, type IdsRun } from '../../../database/ids/idsRunDao';
import type { SqlDatabase } from '../../../database/sqlDatabase';
import type {
  ReportBlock,
  ReportSection,
  ReportState,
  ReportTable,
} from '../../../engine/export/report/report';
import {
  getRunState,
  type SpecificationResult,
  type SpecificationState,
} from '../../../engine/ids/idsResult';
import { formatDateTime } from '../../../utils/formatDate';
import { formatEntityName } from '../../../utils/formatEntityName';
import { describeOutcome, describeRun, listCaveats, STATE_TONES } from '../../ids/describeResults';
import type { SectionContext } from './sectionBuilder';

/** For each specification. The table export has every failure. */
const MAX_LISTED_FAILURE_COUNT = 50;

function createBadge(state: SpecificationState): { text: string; state: ReportState } {
  return { text: IDS_TEXT.states[state], state: STATE_TONES[state] };
}

function createResultsTable(specifications: SpecificationResult[]): ReportTable {
  return {
    kind: 'table',
    columns: [
      { header: IDS_TEXT.specification },
      { header: REPORT_TEXT.result },
      { header: REPORT_TEXT.state, isNumeric: true },
    ],
    rows: specifications.map((specification) => {
      const caveats = listCaveats(specification).map(({ message }) => message);
      return [
        { text: specification.name, secondaryText: specification.instructions },
        { text: describeOutcome(specification), secondaryText: caveats.join('\n') || null },
        createBadge(specification.state),
      ];
    }),
  };
}

async function createFailureBlocks(
  user: SqlDatabase,
  run: IdsRun,
  specificationIndex: number,
): Promise<ReportBlock[]> {
  const { name, requirements, failedCount } = run.specifications[specificationIndex];
  if (failedCount === 0) return [];
  const page = { firstSortRank: 0, limit: MAX_LISTED_FAILURE_COUNT };
  const failures = await listIdsFailures(user, run.id, { specificationIndex }, page);
  const headers = [REPORT_TEXT.name, REPORT_TEXT.storey, IDS_TEXT.required, IDS_TEXT.found];
  return [
    {
      kind: 'heading',
      text: REPORT_TEXT.faultListTitle(IDS_TEXT.failuresOf(name), failures.length, failedCount),
    },
    {
      kind: 'table',
      columns: headers.map((header) => ({ header })),
      rows: failures.flatMap((failure) =>
        failure.findings.map(({ requirementIndex, found }) => [
          { text: formatEntityName(failure), secondaryText: failure.guid },
          failure.storeyName,
          requirements[requirementIndex].expected,
          found,
        ]),
      ),
    },
  ];
}

async function createRunBlocks(user: SqlDatabase, run: IdsRun): Promise<ReportBlock[]> {
  const { idsName, runAt, specifications } = run;
  const failureBlocks = await Promise.all(
    specifications.map((_, index) => createFailureBlocks(user, run, index)),
  );
  return [
    { kind: 'heading', text: idsName, badge: createBadge(getRunState(specifications)) },
    {
      kind: 'paragraph',
      text: `${describeRun(specifications)}. ${IDS_TEXT.checkedAt(formatDateTime(runAt))}.`,
    },
    createResultsTable(specifications),
    ...failureBlocks.flat(),
  ];
}

/** Null for a model that has no stored run. */
export async function buildIdsSection({
  services,
  modelFile,
}: SectionContext): Promise<ReportSection | null> {
  const { user } = services.databases;
  const runs = await listIdsRuns(user, modelFile.id);
  if (runs.length === 0) return null;
  const runBlocks = await Promise.all(runs.map((run) => createRunBlocks(user, run)));
  return { title: IDS_TEXT.title, blocks: runBlocks.flat() };
}
