import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { SearchBar } from '../../components/common/SearchBar';
import { SectionHeading } from '../../components/common/SectionHeading';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { IdsRun } from '../../database/ids/idsRunDao';
import { layoutStyles } from '../../theme/layoutStyles';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { FailureCard } from './FailureCard';
import { useIdsFailures } from './idsQueries';
import { useIdsStyles } from './idsStyles';
import { RequirementList } from './RequirementList';
import { SpecificationSummary } from './SpecificationSummary';
import { useShowFailuresIn3d } from './useShowFailuresIn3d';

interface SpecificationViewProps {
  run: IdsRun;
  specificationIndex: number;
}

const MIN_SEARCHABLE_COUNT = 6;

/** One specification over its failures, which are read a page at a time. */
export function SpecificationView({
  run,
  specificationIndex,
}: SpecificationViewProps): ReactElement {
  const specification = run.specifications[specificationIndex];
  const styles = useIdsStyles();
  const [searchText, setSearchText] = useState('');
  const [requirementIndex, setRequirementIndex] = useState<number>();
  const filter = {
    specificationIndex,
    requirementIndex,
    searchText: useDebouncedValue(searchText),
  };
  const failuresQuery = useIdsFailures(run.id, filter);
  const showFailuresIn3d = useShowFailuresIn3d(
    run,
    filter,
    IDS_TEXT.failuresOf(specification.name),
  );
  const hasFailures = specification.failedCount > 0;

  const header = (
    <View style={styles.header}>
      <SpecificationSummary specification={specification} />
      <RequirementList
        specification={specification}
        selectedIndex={requirementIndex}
        onSelect={setRequirementIndex}
      />
      {hasFailures && (
        <SectionHeading
          title={IDS_TEXT.failures}
          action={
            <Button
              label={COMMON_TEXT.showIn3d}
              icon="cube-outline"
              variant="quiet"
              isDisabled={!failuresQuery.data?.length}
              onPress={showFailuresIn3d}
            />
          }
        />
      )}
      {specification.failedCount >= MIN_SEARCHABLE_COUNT && (
        <SearchBar
          label={IDS_TEXT.searchFailures}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );
  const listStatus = (
    <QueryState query={failuresQuery}>
      {(failures) =>
        failures.length === 0 && <EmptyState icon="magnify" message={COMMON_TEXT.noMatches} />
      }
    </QueryState>
  );
  return (
    <FlatList
      role="group"
      aria-label={IDS_TEXT.specification}
      tabIndex={0}
      data={failuresQuery.data}
      keyExtractor={({ id }) => String(id)}
      contentContainerStyle={[layoutStyles.content, styles.cardList]}
      keyboardShouldPersistTaps="handled"
      windowSize={9}
      onEndReachedThreshold={4}
      onEndReached={() => void failuresQuery.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={header}
      ListFooterComponent={hasFailures ? listStatus : null}
      renderItem={({ item }) => (
        <FailureCard
          modelId={run.modelId}
          specification={specification}
          failure={item}
          requirementIndex={requirementIndex}
        />
      )}
    />
  );
}
