import type { RowSource } from '../../../database/export/rowSource';
import type { ReportSection, ReportTable } from '../../../engine/export/report/report';
import type { JobOptions } from '../../../services/engine/engineHost';
import type { ExportedModel } from '../fileExport';

export interface SectionContext extends ExportedModel, Pick<JobOptions, 'signal' | 'onProgress'> {
  /** Gives the `rows` of a long table, which then go from SQLite to the worker in pages. */
  streamRows(rowSource: RowSource): ReportTable['rows'];
}

/** Null leaves the section out. */
export type SectionBuilder = (
  context: SectionContext,
) => ReportSection | Promise<ReportSection | null>;
