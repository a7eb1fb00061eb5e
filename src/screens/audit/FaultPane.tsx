import type { ReactElement } from 'react';
import { AUDIT_TEXT } from '../../constants/text/auditText';
import { createFaultSet } from '../../database/audit/auditDao';
import type { FaultKind } from '../../database/audit/auditResult';
import { ResultPane } from '../entities/ResultPane';

interface FaultPaneProps {
  modelId: string;
  faultKind: FaultKind;
  hasDetailPane?: boolean;
}

export function FaultPane({ modelId, faultKind, hasDetailPane }: FaultPaneProps): ReactElement {
  return (
    <ResultPane
      title={AUDIT_TEXT.faults[faultKind].listTitle}
      entitySet={createFaultSet(modelId, faultKind)}
      describeCount={AUDIT_TEXT.faultCount}
      emptyMessage={AUDIT_TEXT.noFaults}
      subtitleKind={faultKind === 'duplicateGuid' ? 'guid' : undefined}
      hasDetailPane={hasDetailPane}
    />
  );
}
