export type ReportState = 'pass' | 'warn' | 'fail' | 'neutral';

/** A number gets separators, a `state` makes a badge, and a `percent` (0 to 100) makes a bar. */
export type ReportCell =
  | string
  | number
  | null
  | { text: string; secondaryText: string | null }
  | { text: string; state: ReportState }
  | { text: string; percent: number };

export interface ReportColumn {
  header: string;
  isNumeric?: boolean;
}

export interface ReportTable {
  kind: 'table';
  columns: ReportColumn[];
  /** The rows, or for a long table the name of the row source that gives them in pages. */
  rows: ReportCell[][] | { sourceName: string };
}

export interface LabelledValue {
  label: string;
  value: string;
}

export type ReportBlock =
  | ReportTable
  | { kind: 'heading'; text: string; badge?: { text: string; state: ReportState } }
  | { kind: 'paragraph'; text: string }
  | { kind: 'notice'; state: ReportState; text: string }
  | { kind: 'facts'; facts: LabelledValue[] }
  | { kind: 'tiles'; tiles: LabelledValue[] }
  | { kind: 'picture'; pngBase64: string; description: string };

export interface ReportSection {
  title: string | null;
  blocks: ReportBlock[];
}

/** Every string is plain text. The renderer escapes all of it. */
export interface Report {
  /** The kind of document, printed above the title. */
  documentType: string;
  title: string;
  subtitle: string;
  footer: string;
  sections: ReportSection[];
}
