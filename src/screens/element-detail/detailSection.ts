import type { IconName } from '../../components/common/Icon';
import { foldCase } from '../../engine/model/foldCase';

export type DetailLink =
  | { kind: 'entity'; entityId: number }
  | { kind: 'record'; recordId: number }
  | { kind: 'parts'; parentId: number; title: string };

export interface DetailLine {
  label: string;
  value: string;
  isFromType?: boolean;
  /** A line with a link opens it. Any other line copies its value. */
  link?: DetailLink;
}

export interface DetailSection {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  /** Named as React Native's SectionList requires. */
  data: DetailLine[];
  /** Shown when there are no lines. */
  emptyMessage?: string;
}

/** Keeps the lines whose label, value or section title contains `filterText`. */
export function filterDetailSections(
  sections: DetailSection[],
  filterText: string,
): DetailSection[] {
  const term = foldCase(filterText.trim());
  if (term === '') return sections;
  return sections
    .map((section) => ({
      ...section,
      data: section.data.filter(({ label, value }) =>
        foldCase([section.title, label, value].join('\n')).includes(term),
      ),
    }))
    .filter((section) => section.data.length > 0);
}
