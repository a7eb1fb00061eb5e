import type { ReactElement } from 'react';
import { Grid } from '../../components/common/Grid';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import type { RootScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { ComparisonCard } from './pick/ComparisonCard';
import { ModelPairPicker } from './pick/ModelPairPicker';
import { useComparisons } from './useComparison';

export function CompareScreen({ navigation, route }: RootScreenProps<'Compare'>): ReactElement {
  const { isWide } = useLayout();
  const comparisonsQuery = useComparisons();
  const openComparison = (comparisonId: string): void =>
    navigation.navigate('Comparison', { comparisonId });

  return (
    <ScreenFrame title={COMPARE_TEXT.title} isScrollable>
      <ModelPairPicker
        initialModelAId={route.params.modelAId}
        offersSamples={comparisonsQuery.data?.length === 0}
        onCompared={openComparison}
      />
      <QueryState query={comparisonsQuery}>
        {(comparisons) =>
          comparisons.length > 0 && (
            <>
              <SectionHeading title={COMPARE_TEXT.storedComparisons} />
              <Grid columnCount={isWide ? 2 : 1}>
                {comparisons.map((comparison) => (
                  <ComparisonCard
                    key={comparison.id}
                    comparison={comparison}
                    onOpen={() => openComparison(comparison.id)}
                  />
                ))}
              </Grid>
            </>
          )
        }
      </QueryState>
    </ScreenFrame>
  );
}
