export const AUDIT_CHECKS = [
  'rooted',
  'propertyCoverage',
  'materials',
  'classification',
  'duplicateGuid',
  'missingName',
  'emptyPset',
] as const;

export type AuditCheck = (typeof AUDIT_CHECKS)[number];

/** `outsideTree` is the second line of the Rooted check. */
export type FaultKind = AuditCheck | 'outsideTree';

export type AuditState = 'pass' | 'warn' | 'fail';

export interface FaultCounts {
  /** The number of faults. For `duplicateGuid` it counts GUIDs, not records. */
  count: number;
  /** Null for a check that is a count, not a percentage. */
  checkedCount: number | null;
}

export interface AuditResult extends FaultCounts {
  check: AuditCheck;
  /** The share of checked records without a fault, from 0 to 100, unrounded. */
  percent: number | null;
  /** Null when there is nothing to check. */
  state: AuditState | null;
}

export interface Audit {
  results: AuditResult[];
  outsideTreeCount: number;
}

const MIN_PASS_PERCENT = 90;
const MIN_WARN_PERCENT = 50;

function gradePercent(percent: number): AuditState {
  if (percent >= MIN_PASS_PERCENT) return 'pass';
  return percent >= MIN_WARN_PERCENT ? 'warn' : 'fail';
}

export function gradeCheck(check: AuditCheck, { count, checkedCount }: FaultCounts): AuditResult {
  const result = { check, count, checkedCount };
  if (checkedCount === null) return { ...result, percent: null, state: count ? 'fail' : 'pass' };
  if (checkedCount === 0) return { ...result, percent: null, state: null };
  const percent = (100 * (checkedCount - count)) / checkedCount;
  return { ...result, percent, state: gradePercent(percent) };
}
