import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { CountTiles } from '../../components/common/CountTiles';
import { CutShortBanner } from '../../components/common/CutShortBanner';
import { EmptyState } from '../../components/common/EmptyState';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { getRunState, type SpecificationState } from '../../engine/ids/idsResult';
import type { RootScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { countInState, STATES } from './describeResults';
import { useIdsStyles } from './idsStyles';
import { RunActions } from './RunActions';
import { RunFrame } from './RunFrame';
import { RunSummary } from './RunSummary';
import { SpecificationCard } from './SpecificationCard';
import { SpecificationView } from './SpecificationView';

function RunView({ run }: { run: IdsRun }): ReactElement {
  const { specifications } = run;
  const navigation = useRootNavigation();
  const styles = useIdsStyles();
  const { isWide } = useLayout();
  const runState = getRunState(specifications);
  const [stateFilter, setStateFilter] = useState<SpecificationState | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(
    specifications.findIndex(({ state }) => state === runState),
  );

  const visibleIndexes = specifications.flatMap(({ state }, index) =>
    stateFilter === null || state === stateFilter ? [index] : [],
  );
  const tiles = STATES.map((state) => ({
    label: IDS_TEXT.states[state],
    count: countInState(specifications, state),
    isSelected: state === stateFilter,
    onPress: () => setStateFilter(state === stateFilter ? null : state),
  }));
  const openSpecification = (specificationIndex: number): void => {
    if (isWide) setSelectedIndex(specificationIndex);
    else navigation.push('IdsSpecification', { runId: run.id, specificationIndex });
  };

  const header = (
    <View style={layoutStyles.column}>
      <AppText role="heading" aria-level={2} variant="heading">
        {run.idsName}
      </AppText>
      <RunSummary run={run} />
      <CutShortBanner modelId={run.modelId} />
      {runState === 'pass' &&
        specifications.every(({ applicableCount }) => applicableCount === 0) && (
          <Banner message={IDS_TEXT.nothingChecked} />
        )}
      <CountTiles tiles={tiles} />
    </View>
  );
  return (
    <ListBesideDetail
      list={
        <FlatList
          role="group"
          aria-label={IDS_TEXT.specifications}
          data={visibleIndexes}
          keyExtractor={String}
          contentContainerStyle={[layoutStyles.content, styles.cardList]}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState icon="filter-off-outline" message={IDS_TEXT.noSpecificationsInState} />
          }
          renderItem={({ item: index }) => (
            <SpecificationCard
              specification={specifications[index]}
              isSelected={isWide && index === selectedIndex}
              onPress={() => openSpecification(index)}
            />
          )}
        />
      }
      detail={
        <SpecificationView key={selectedIndex} run={run} specificationIndex={selectedIndex} />
      }
    />
  );
}

export function IdsRunScreen({ route }: RootScreenProps<'IdsRun'>): ReactElement {
  return (
    <RunFrame
      runId={route.params.runId}
      title={IDS_TEXT.results}
      renderActions={(run) => <RunActions run={run} />}
    >
      {(run) => <RunView run={run} />}
    </RunFrame>
  );
}
