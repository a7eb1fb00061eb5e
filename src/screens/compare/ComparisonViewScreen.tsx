import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import type { ModelPair } from '../../database/compare/comparison';
import type { RootScreenProps } from '../../navigation/routes';
import { JobCancelledError } from '../../services/engine/engineHost';
import { useServices } from '../../services/servicesContext';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatPairName } from './describeChange';
import { ImportProgressBars } from './ImportProgressBars';
import { openModels } from './pairTasks';
import { useCompareLayout } from './useCompareLayout';
import { useComparison } from './useComparison';
import { ComparisonView } from './view/ComparisonView';

export function ComparisonViewScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ComparisonView'>): ReactElement {
  const comparisonQuery = useComparison(params.comparisonId);
  const { canSplitView } = useCompareLayout();
  const isSplit = canSplitView && params.layout === 'split';
  const [ghostsUnchanged, setGhostsUnchanged] = useState(true);
  const [showsSpaces, setShowsSpaces] = useState(false);

  return (
    <ScreenFrame
      title={isSplit ? COMPARE_TEXT.sideBySide : COMPARE_TEXT.changesIn3d}
      subtitle={comparisonQuery.data && !isSplit ? formatPairName(comparisonQuery.data) : null}
      actions={
        <>
          <IconButton
            icon="circle-opacity"
            label={COMPARE_TEXT.ghostUnchanged}
            isSelected={ghostsUnchanged}
            onPress={() => setGhostsUnchanged(!ghostsUnchanged)}
          />
          <IconButton
            icon="floor-plan"
            label={COMPARE_TEXT.showSpaces}
            isSelected={showsSpaces}
            onPress={() => setShowsSpaces(!showsSpaces)}
          />
          {canSplitView && (
            <IconButton
              icon="view-split-vertical"
              label={COMPARE_TEXT.sideBySide}
              isSelected={isSplit}
              onPress={() => navigation.setParams({ layout: isSplit ? 'overlay' : 'split' })}
            />
          )}
        </>
      }
    >
      <QueryState query={comparisonQuery}>
        {(comparison) => (
          <OpenedModels modelIds={comparison.modelIds}>
            <ComparisonView
              comparison={comparison}
              initialEntity={params.entity}
              isSplit={isSplit}
              ghostsUnchanged={ghostsUnchanged}
              showsSpaces={showsSpaces}
            />
          </OpenedModels>
        )}
      </QueryState>
    </ScreenFrame>
  );
}

interface OpenedModelsProps {
  modelIds: ModelPair;
  children: ReactElement;
}

/** Renders `children` once both models are parsed, which after Clear Cache they are not. */
function OpenedModels({ modelIds, children }: OpenedModelsProps): ReactElement {
  const services = useServices();
  const openingQuery = useQuery({
    queryKey: ['openedModels', modelIds],
    queryFn: () => openModels(services, Object.values(modelIds)).then(() => true),
    staleTime: 'static',
    gcTime: 0,
  });
  if (openingQuery.isSuccess) return children;
  if (openingQuery.error instanceof JobCancelledError) {
    return (
      <EmptyState
        icon="cube-outline"
        message={COMPARE_TEXT.readingCancelled}
        action={<Button label={COMMON_TEXT.retry} onPress={() => openingQuery.refetch()} />}
      />
    );
  }
  return (
    <View style={layoutStyles.content}>
      <ImportProgressBars />
      <QueryState query={openingQuery}>{() => null}</QueryState>
    </View>
  );
}
