import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ListBesideDetail } from '../../../components/common/ListBesideDetail';
import { QueryState } from '../../../components/common/QueryState';
import { SearchBar } from '../../../components/common/SearchBar';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import {
  listKindsWithChanges,
  type ChangeKind,
  type Comparison,
  type ElementChange,
} from '../../../database/compare/comparison';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useLayout } from '../../../theme/useLayout';
import { useCompareStyles } from '../compareStyles';
import { useCompareLayout } from '../useCompareLayout';
import { ChangeCard } from './ChangeCard';
import { ChangeDetail } from './ChangeDetail';
import { ComparisonSummary } from './ComparisonSummary';
import { NoChanges } from './NoChanges';
import { useChanges } from './useChanges';
import { useShapeComparison } from './useShapeComparison';

/** A shorter list needs no search. */
const MIN_SEARCHABLE_ROW_COUNT = 6;

function getChangeKey({ kind, side, id }: ElementChange): string {
  return `${kind}:${side}:${id}`;
}

export function ComparisonResult({ comparison }: { comparison: Comparison }): ReactElement {
  const styles = useCompareStyles();
  const { isWide } = useLayout();
  const { isTabletSize } = useCompareLayout();
  const shapeComparison = useShapeComparison(comparison);
  const [chosenKind, setChosenKind] = useState<ChangeKind | null>(null);
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');

  const kind = chosenKind ?? listKindsWithChanges(comparison)[0] ?? 'added';
  const isSearchable = comparison.counts[kind] >= MIN_SEARCHABLE_ROW_COUNT;
  const changesQuery = useChanges(comparison.id, kind, isSearchable ? searchText : '');
  const changes = changesQuery.data ?? [];
  const selectedChange =
    changes.find((change) => getChangeKey(change) === chosenKey) ??
    (isWide ? changes[0] : undefined);

  const pressChange = (change: ElementChange): void =>
    setChosenKey(change === selectedChange && !isWide ? null : getChangeKey(change));

  const summary = (
    <ComparisonSummary
      comparison={comparison}
      shapeComparison={shapeComparison}
      selectedKind={kind}
      onSelectKind={setChosenKind}
    />
  );
  const listHeader = (
    <View style={layoutStyles.column}>
      {!isTabletSize && summary}
      {isSearchable && (
        <SearchBar
          label={COMPARE_TEXT.searchChanges}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );

  return (
    <>
      {isTabletSize && <View style={styles.pinnedSummary}>{summary}</View>}
      <ListBesideDetail
        isSplit={isWide && comparison.counts[kind] > 0}
        detail={selectedChange && <ChangeDetail comparison={comparison} change={selectedChange} />}
        list={
          <FlatList
            // Under pinned tiles, each list starts at its top.
            key={isTabletSize ? kind : null}
            role="group"
            aria-label={COMPARE_TEXT.kinds[kind]}
            data={changes}
            keyExtractor={getChangeKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            windowSize={7}
            onEndReached={() => void changesQuery.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={isSearchable || !isTabletSize ? listHeader : null}
            ListEmptyComponent={
              <QueryState query={changesQuery}>
                {() => <NoChanges comparison={comparison} kind={kind} />}
              </QueryState>
            }
            renderItem={({ item: change }) => (
              <ChangeCard
                comparison={comparison}
                change={change}
                isSelected={change === selectedChange}
                isExpandable={!isWide}
                onPress={() => pressChange(change)}
              />
            )}
          />
        }
      />
    </>
  );
}
