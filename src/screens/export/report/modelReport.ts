import { REPORT_TEXT } from '../../../constants/text/reportText';
import { buildAuditSection } from './auditSection';
import { buildIdsSection } from './idsSection';
import { buildFileProblemsSection, buildOverviewSection } from './overviewSection';
import { buildPictureSection } from './pictureSection';
import { buildQuantitiesSection } from './quantitiesSection';
import type { ReportOutline } from './reportExport';

export function createModelReportOutline(includesPicture: boolean): ReportOutline {
  return {
    documentType: REPORT_TEXT.documentType,
    sectionBuilders: [
      ...(includesPicture ? [buildPictureSection] : []),
      buildOverviewSection,
      buildQuantitiesSection,
      buildAuditSection,
      buildIdsSection,
      buildFileProblemsSection,
    ],
  };
}
