import type { SelectOption } from '../../components/common/selectOption';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { Tone } from '../../theme/tones';

const STATUS_TONES = new Map<string, Tone | 'neutral'>([
  ['Open', 'warn'],
  ['Active', 'warn'],
  ['Reopened', 'warn'],
  ['Resolved', 'pass'],
  ['Solved', 'pass'],
  ['Done', 'pass'],
  ['Closed', 'neutral'],
  [NOTES_TEXT.notSet, 'neutral'],
]);

/** Gives one label to the spellings of a status or priority: IN_PROGRESS, InProgress, in progress. */
export function formatValueLabel(value: string): string {
  if (value === '') return NOTES_TEXT.notSet;
  const words = value
    .toLowerCase()
    .replace('inprogress', 'in progress')
    .split(/[\s_]+/);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

export function getStatusTone(status: string): Tone | 'neutral' {
  return STATUS_TONES.get(formatValueLabel(status)) ?? 'info';
}

/** One option for each label. Of several spellings the last wins, at the position of the first. */
export function listValueOptions(values: string[]): SelectOption<string>[] {
  const valuesByLabel = new Map(values.map((value) => [formatValueLabel(value), value]));
  return [...valuesByLabel].map(([label, value]) => ({ label, value }));
}
