import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { useIsMetric } from '../../../store/settingsStore';
import { getClassIcon } from '../../../utils/classIcons';
import { formatEntityName } from '../../../utils/formatEntityName';
import { describeElement, summarizeChange } from '../describeChange';
import { FieldChanges } from '../FieldChanges';
import { ChangeActions, type ChangeProps } from './ChangeActions';
import { ChangeBadgeRow } from './ChangeBadgeRow';

interface ChangeCardProps extends ChangeProps {
  isSelected: boolean;
  /** Without a detail pane, the selected card holds its own detail. */
  isExpandable: boolean;
  onPress: () => void;
}

export function ChangeCard({
  comparison,
  change,
  isSelected,
  isExpandable,
  onPress,
}: ChangeCardProps): ReactElement {
  const summary = summarizeChange(change, useIsMetric());
  const isExpanded = isExpandable && isSelected;
  return (
    <Card
      title={formatEntityName(change)}
      subtitle={describeElement(change)}
      icon={getClassIcon(change.className)}
      trailing={isExpandable && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      isSelected={isSelected}
      onPress={onPress}
      footer={
        isExpanded && (
          <>
            {change.fields.length > 0 && <FieldChanges fields={change.fields} />}
            <ChangeActions comparison={comparison} change={change} />
          </>
        )
      }
    >
      {summary !== null && !(isExpanded && change.kind === 'modified') && (
        <AppText numberOfLines={2}>{summary}</AppText>
      )}
      <ChangeBadgeRow change={change} />
    </Card>
  );
}
