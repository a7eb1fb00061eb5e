import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { SpecificationResult } from '../../engine/ids/idsResult';
import { layoutStyles } from '../../theme/layoutStyles';
import { TONES } from '../../theme/tones';
import { countUncheckedElements, describeOutcome } from './describeResults';
import { StateBadge } from './StateBadge';

interface SpecificationCardProps {
  specification: SpecificationResult;
  isSelected: boolean;
  onPress: () => void;
}

export function SpecificationCard({
  specification,
  isSelected,
  onPress,
}: SpecificationCardProps): ReactElement {
  const { name, state, instructions, description } = specification;
  const authorText = instructions ?? description;
  const uncheckedCount = countUncheckedElements(specification);
  return (
    <Card
      title={name}
      trailing={<StateBadge state={state} />}
      isSelected={isSelected || undefined}
      onPress={onPress}
    >
      <View style={layoutStyles.row}>
        <AppText variant="row" style={layoutStyles.fill}>
          {describeOutcome(specification)}
        </AppText>
        <Icon name="chevron-right" />
      </View>
      {authorText !== null && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {authorText}
        </AppText>
      )}
      {uncheckedCount > 0 && (
        <BadgeRow>
          <Badge
            label={IDS_TEXT.uncheckedBadge(uncheckedCount)}
            tone="warn"
            icon={TONES.warn.icon}
          />
        </BadgeRow>
      )}
    </Card>
  );
}
