import { AUDIT_TEXT } from '../../constants/text/auditText';
import type { AuditResult, FaultCounts, FaultKind } from '../../database/audit/auditResult';
import { formatCount, formatPercent } from '../../utils/formatNumber';

/** A check's result in words, for its card and for the report. */
interface ResultDescription {
  title: string;
  reason: string;
  /** A percentage or a count. Null when there is nothing to check. */
  figure: string | null;
  finding: string;
  stateLabel: string;
}

function describeFinding(faultKind: FaultKind, { count, checkedCount }: FaultCounts): string {
  const text = AUDIT_TEXT.faults[faultKind];
  if (checkedCount === 0) return AUDIT_TEXT.nothingToCheck;
  if (count === 0) return text.noFaults;
  return text.describeFaults(count, AUDIT_TEXT.share(count, checkedCount ?? count));
}

function formatFigure({ count, checkedCount, percent }: AuditResult): string | null {
  if (checkedCount === null) return formatCount(count);
  return percent === null ? null : formatPercent(percent);
}

export function describeResult(result: AuditResult): ResultDescription {
  const { title, reason } = AUDIT_TEXT.faults[result.check];
  return {
    title,
    reason,
    figure: formatFigure(result),
    finding: describeFinding(result.check, result),
    stateLabel: result.state ? AUDIT_TEXT.states[result.state] : AUDIT_TEXT.notChecked,
  };
}

export function describeOutsideTree(count: number): string {
  return describeFinding('outsideTree', { count, checkedCount: null });
}
