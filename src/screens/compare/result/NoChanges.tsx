import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import {
  getChangeCount,
  listKindsWithChanges,
  type ChangeKind,
  type Comparison,
} from '../../../database/compare/comparison';

interface NoChangesProps {
  comparison: Comparison;
  kind: ChangeKind;
}

/** Says why the list of `kind` is empty. */
export function NoChanges({ comparison, kind }: NoChangesProps): ReactElement {
  const count = getChangeCount(comparison, kind);
  if (count === null)
    return <EmptyState icon="cube-outline" message={COMPARE_TEXT.shapesPending} />;
  if (count > 0) return <EmptyState icon="magnify" message={COMMON_TEXT.noMatches} />;
  if (listKindsWithChanges(comparison).length > 0) {
    return <EmptyState icon="equal" message={COMPARE_TEXT.emptyKinds[kind]} />;
  }
  return (
    <EmptyState
      tone="pass"
      icon="check-circle-outline"
      message={comparison.hasShapes ? COMPARE_TEXT.noChanges : COMPARE_TEXT.noDataChanges}
      detail={COMPARE_TEXT.noChangesDetail(comparison.sharedGuidCount)}
    />
  );
}
