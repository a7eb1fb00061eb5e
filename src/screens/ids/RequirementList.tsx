import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { RowText } from '../../components/common/RowText';
import { Touchable } from '../../components/common/Touchable';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { SpecificationResult } from '../../engine/ids/idsResult';
import { useIdsStyles } from './idsStyles';
import { StateBadge } from './StateBadge';

interface RequirementListProps {
  specification: SpecificationResult;
  selectedIndex: number | undefined;
  onSelect: (requirementIndex: number | undefined) => void;
}

/** Keeps the failures within reach under a specification with dozens of requirements. */
const COLLAPSED_COUNT = 4;

/** Lists the most failed requirements first. One of several can be selected as a filter. */
export function RequirementList({
  specification,
  selectedIndex,
  onSelect,
}: RequirementListProps): ReactElement | null {
  const styles = useIdsStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const requirements = specification.requirements
    .map((requirement, index) => ({ ...requirement, index }))
    .sort((first, second) => second.failedCount - first.failedCount);
  if (requirements.length === 0) return null;
  const canFilter = requirements.length > 1 && specification.failedCount > 0;
  const visibleRequirements = isExpanded ? requirements : requirements.slice(0, COLLAPSED_COUNT);
  const hiddenCount = requirements.length - visibleRequirements.length;

  return (
    <View style={styles.textGroup}>
      <AppText variant="captionLabel" color="textSecondary">
        {IDS_TEXT.requirements}
      </AppText>
      {visibleRequirements.map(({ index, expected, instructions, failedCount }) => {
        const isSelected = index === selectedIndex;
        const content = (
          <>
            {isSelected && <Icon name="filter" size={20} />}
            <RowText title={expected} subtitle={instructions} />
            {failedCount > 0 && (
              <Badge label={IDS_TEXT.requirementFailures(failedCount)} tone="fail" />
            )}
            {failedCount === 0 && specification.applicableCount > 0 && <StateBadge state="pass" />}
          </>
        );
        return canFilter && failedCount > 0 ? (
          <Touchable
            key={index}
            isToggledOn={isSelected}
            onPress={() => onSelect(isSelected ? undefined : index)}
            style={[styles.requirement, isSelected && styles.selectedRequirement]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={index} style={styles.requirement}>
            {content}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          label={IDS_TEXT.showMore(hiddenCount)}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {canFilter && (
        <AppText variant="caption" color="textSecondary">
          {IDS_TEXT.filterHint}
        </AppText>
      )}
    </View>
  );
}
