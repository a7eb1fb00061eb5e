import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/common/Badge';
import { BadgeRow } from '../../../components/common/BadgeRow';
import { Card } from '../../../components/common/Card';
import { DeleteButton } from '../../../components/dialogs/DeleteButton';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { deleteComparison } from '../../../database/compare/compareDao';
import { listKindsWithChanges, SIDES, type Comparison } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { formatDateTime } from '../../../utils/formatDate';
import { ChangeBadge } from '../ChangeBadge';
import { useCompareStyles } from '../compareStyles';
import { formatPairName } from '../describeChange';
import { ModelName } from '../ModelName';
import { refreshComparisons } from '../useComparison';

interface ComparisonCardProps {
  comparison: Comparison;
  onOpen: () => void;
}

export function ComparisonCard({ comparison, onOpen }: ComparisonCardProps): ReactElement {
  const { id, createdAt, counts, hasShapes } = comparison;
  const styles = useCompareStyles();
  const { user } = useServices().databases;
  const deletion = useMutation({
    mutationFn: () => deleteComparison(user, id),
    onSuccess: refreshComparisons,
  });
  const kinds = listKindsWithChanges(comparison);

  return (
    <Card
      title={formatDateTime(createdAt)}
      onPress={onOpen}
      style={styles.growing}
      actions={
        <DeleteButton
          label={COMPARE_TEXT.deleteComparison(formatPairName(comparison))}
          dialogTitle={COMPARE_TEXT.deleteTitle}
          dialogMessage={COMPARE_TEXT.deleteMessage}
          confirmLabel={COMPARE_TEXT.delete}
          onConfirm={() => deletion.mutate()}
        />
      }
    >
      {SIDES.map((side) => (
        <ModelName key={side} comparison={comparison} side={side} />
      ))}
      <BadgeRow>
        {kinds.map((kind) => (
          <ChangeBadge key={kind} kind={kind} count={counts[kind]} />
        ))}
        {kinds.length === 0 && (
          <Badge label={hasShapes ? COMPARE_TEXT.noChanges : COMPARE_TEXT.noDataChanges} />
        )}
      </BadgeRow>
    </Card>
  );
}
