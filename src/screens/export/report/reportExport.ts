import { REPORT_TEXT } from '../../../constants/text/reportText';
import type { RowSource } from '../../../database/export/rowSource';
import type { Report, ReportSection } from '../../../engine/export/report/report';
import { formatDateTime } from '../../../utils/formatDate';
import { listDistinctTexts } from '../../../utils/listDistinctTexts';
import {
  createRowProvider,
  describeExportFile,
  type ExportedModel,
  type FileExport,
} from '../fileExport';
import type { SectionBuilder, SectionContext } from './sectionBuilder';

export interface ReportOutline {
  /** Printed above the project's name, and part of the file's name. */
  documentType: string;
  sectionBuilders: SectionBuilder[];
}

function createReport(
  { modelFile, summary }: ExportedModel,
  documentType: string,
  sections: ReportSection[],
): Report {
  const date = formatDateTime(Date.now());
  // Where a project has both, its Name is usually only its number.
  const projectNames = [summary.project?.longName, summary.project?.name];
  const [title = modelFile.name, ...otherNames] = listDistinctTexts(projectNames);
  return {
    documentType,
    title,
    subtitle: [...otherNames, date].join(' · '),
    footer: REPORT_TEXT.footer(modelFile.name, date),
    sections,
  };
}

export function createReportExport(
  model: ExportedModel,
  { documentType, sectionBuilders }: ReportOutline,
): FileExport {
  return {
    ...describeExportFile('report', model.modelFile.name, documentType),
    async writeFile(outputPath, options): Promise<void> {
      const rowSources: Record<string, RowSource> = {};
      const context: SectionContext = {
        ...model,
        ...options,
        streamRows(rowSource) {
          const sourceName = `table${Object.keys(rowSources).length}`;
          rowSources[sourceName] = rowSource;
          return { sourceName };
        },
      };
      // In order, since the picture builds the shapes whose volumes the quantities then include.
      const sections: ReportSection[] = [];
      for (const buildSection of sectionBuilders) {
        const section = await buildSection(context);
        if (section) sections.push(section);
      }
      const report = createReport(model, documentType, sections);
      await model.services.engine.runJob(
        'exportReport',
        { outputPath, report },
        { ...options, provideRows: createRowProvider(rowSources) },
      );
    },
  };
}
