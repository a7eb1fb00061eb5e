import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import type { AuditResult, FaultKind } from '../../database/audit/auditResult';
import { layoutStyles } from '../../theme/layoutStyles';
import { TONES } from '../../theme/tones';
import { auditStyles } from './auditStyles';
import { describeOutsideTree, describeResult } from './describeResult';

interface AuditCardProps {
  result: AuditResult;
  outsideTreeCount: number;
  isSelected: boolean;
  onOpenFaults: (faultKind: FaultKind) => void;
}

function OutsideTreeLine({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  return count > 0 ? (
    <Button label={describeOutsideTree(count)} icon="file-tree" variant="quiet" onPress={onPress} />
  ) : (
    <AppText variant="captionLabel">{describeOutsideTree(count)}</AppText>
  );
}

export function AuditCard({
  result,
  outsideTreeCount,
  isSelected,
  onOpenFaults,
}: AuditCardProps): ReactElement {
  const { check, count, state } = result;
  const { title, reason, figure, finding, stateLabel } = describeResult(result);
  return (
    <Card
      title={title}
      trailing={
        state ? (
          <Badge label={stateLabel} tone={state} icon={TONES[state].icon} />
        ) : (
          <Badge label={stateLabel} />
        )
      }
      isSelected={isSelected || undefined}
      onPress={count > 0 ? () => onOpenFaults(check) : undefined}
      footer={
        check === 'rooted' && (
          <OutsideTreeLine count={outsideTreeCount} onPress={() => onOpenFaults('outsideTree')} />
        )
      }
    >
      <View style={auditStyles.finding}>
        {figure !== null && (
          <AppText variant="display" color="primary">
            {figure}
          </AppText>
        )}
        <AppText variant="row" style={layoutStyles.fill}>
          {finding}
        </AppText>
        {count > 0 && <Icon name="chevron-right" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {reason}
      </AppText>
    </Card>
  );
}
