import type { ReactElement } from 'react';
import { AUDIT_TEXT } from '../../constants/text/auditText';
import { createFaultSet } from '../../database/audit/auditDao';
import type { FaultKind } from '../../database/audit/auditResult';
import { ResultPane } from '../entities/ResultPane';
import { AddNoteButton } from '../notes/AddNoteButton';

interface FaultPaneProps {
  modelId: string;
  faultKind: FaultKind;
  hasDetailPane?: boolean;
}

export function FaultPane({ modelId, faultKind, hasDetailPane }: FaultPaneProps): ReactElement {
  const { listTitle, reason } = AUDIT_TEXT.faults[faultKind];
  const entitySet = createFaultSet(modelId, faultKind);
  const noteDraft = { title: `${AUDIT_TEXT.title}: ${listTitle}`, description: reason, entitySet };
  return (
    <ResultPane
      title={listTitle}
      entitySet={entitySet}
      actions={<AddNoteButton modelId={modelId} draft={noteDraft} />}
      describeCount={AUDIT_TEXT.faultCount}
      emptyMessage={AUDIT_TEXT.noFaults}
      subtitleKind={faultKind === 'duplicateGuid' ? 'guid' : undefined}
      hasDetailPane={hasDetailPane}
    />
  );
}
