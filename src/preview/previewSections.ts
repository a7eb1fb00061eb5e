import { PREVIEW_TEXT } from '../constants/text/previewText';
import type { ReportSection } from '../engine/export/report/report';
import type { StepHeader } from '../engine/step/stepHeader';
import { describeError } from '../utils/describeError';
import { formatDateTime } from '../utils/formatDate';
import { formatCount } from '../utils/formatNumber';

export function createModelSections(header: StepHeader, recordCount: number): ReportSection[] {
  const tiles = [
    { label: PREVIEW_TEXT.schema, value: header.schemaIdentifier.toUpperCase() },
    { label: PREVIEW_TEXT.entities, value: formatCount(recordCount) },
  ];
  const facts = [
    { label: PREVIEW_TEXT.name, value: header.fileName ?? '' },
    { label: PREVIEW_TEXT.created, value: formatDateTime(header.timestamp ?? '') },
    { label: PREVIEW_TEXT.application, value: header.originatingSystem ?? '' },
    { label: PREVIEW_TEXT.exporter, value: header.preprocessorVersion ?? '' },
    { label: PREVIEW_TEXT.authors, value: header.authors.join(', ') },
    { label: PREVIEW_TEXT.organizations, value: header.organizations.join(', ') },
    // Further descriptions are the exporter's options, and can fill pages.
    { label: PREVIEW_TEXT.description, value: header.descriptions[0] ?? '' },
  ].filter((fact) => fact.value !== '');
  const sections: ReportSection[] = [
    {
      title: null,
      blocks: [
        { kind: 'tiles', tiles },
        { kind: 'paragraph', text: PREVIEW_TEXT.openHint },
      ],
    },
  ];
  if (facts.length > 0)
    sections.push({ title: PREVIEW_TEXT.header, blocks: [{ kind: 'facts', facts }] });
  return sections;
}

export function createErrorSection(error: unknown): ReportSection {
  const { message, detail } = describeError(error);
  return {
    title: null,
    blocks: [
      { kind: 'notice', state: 'fail', text: message },
      { kind: 'paragraph', text: detail ?? '' },
    ],
  };
}
