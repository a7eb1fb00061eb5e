import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { SideEntity } from '../../../database/compare/comparison';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useCompareStyles } from '../compareStyles';
import { useCompareLayout } from '../useCompareLayout';

interface ViewButtonsProps {
  comparisonId: string;
  /** The element to select. Without it, the view shows the whole model. */
  entity?: SideEntity;
}

export function ViewButtons({ comparisonId, entity }: ViewButtonsProps): ReactElement {
  const styles = useCompareStyles();
  const navigation = useRootNavigation();
  const { isTabletSize, canSplitView } = useCompareLayout();
  const openView = (layout: 'overlay' | 'split'): void =>
    navigation.navigate('ComparisonView', { comparisonId, layout, entity });
  return (
    <>
      <Button
        variant={entity ? 'quiet' : 'primary'}
        icon="cube-outline"
        label={entity ? COMMON_TEXT.showIn3d : COMPARE_TEXT.changesIn3d}
        onPress={() => openView('overlay')}
        style={!isTabletSize && styles.growing}
      />
      {canSplitView && (
        <Button
          variant="quiet"
          icon="view-split-vertical"
          label={entity ? COMPARE_TEXT.showSideBySide : COMPARE_TEXT.sideBySide}
          onPress={() => openView('split')}
        />
      )}
    </>
  );
}
