type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; withDecimalComma: number; withGroupingComma: number }
  | { kind: 'notNumeric' };

/** One comma before exactly three digits: a decimal mark in Berlin, and a group mark in London. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Groups of three digits, then an optional decimal mark that differs from the group mark. */
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,'\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function readUngroupedNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function removeGroupMarks(text: string): string {
  const groupMark = GROUPED_PATTERN.exec(text)?.[1];
  return groupMark === undefined ? text : text.split(groupMark).join('');
}

/** Reads a number as a person types it, with a decimal point or a decimal comma. */
export function parseTypedNumber(typedText: string): TypedNumber {
  const text = typedText.trim().replace('−', '-');
  if (AMBIGUOUS_PATTERN.test(text)) {
    return {
      kind: 'ambiguous',
      withDecimalComma: readUngroupedNumber(text),
      withGroupingComma: readUngroupedNumber(removeGroupMarks(text)),
    };
  }

  const ungroupedText = UNGROUPED_PATTERN.test(text) ? text : removeGroupMarks(text);
  const value = UNGROUPED_PATTERN.test(ungroupedText) ? readUngroupedNumber(ungroupedText) : NaN;
  return Number.isFinite(value) ? { kind: 'number', value } : { kind: 'notNumeric' };
}
