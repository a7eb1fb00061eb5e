import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SearchBar } from '../../components/common/SearchBar';
import { ENTITIES_TEXT } from '../../constants/text/entitiesText';
import { createSearchSet } from '../../database/entities/entitiesDao';
import { useModelId } from '../../navigation/useModelId';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useModelSummary } from '../../store/useModelSummary';
import { ClassBrowser } from './ClassBrowser';
import { useEntitiesStyles } from './entitiesStyles';
import { ResultPane } from './ResultPane';
import { NO_SEARCH_FILTER, SearchFilterDialog } from './SearchFilterDialog';

export function EntitiesScreen(): ReactElement {
  const styles = useEntitiesStyles();
  const navigation = useRootNavigation();
  const modelId = useModelId();
  const summaryQuery = useModelSummary(modelId);
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState(NO_SEARCH_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const text = typedText.trim();
  const isFilterActive = filter.groupClass !== null || filter.storey !== 'all';

  return (
    <ScreenFrame
      title={ENTITIES_TEXT.title}
      actions={
        <Button
          label={ENTITIES_TEXT.query}
          icon="database-search-outline"
          variant="text"
          onPress={() => navigation.push('Query', { modelId })}
        />
      }
    >
      <SearchBar
        label={ENTITIES_TEXT.search}
        value={typedText}
        onChangeText={setTypedText}
        isFilterActive={isFilterActive}
        onFilterPress={() => setIsFilterOpen(true)}
        style={styles.searchBar}
      />
      <QueryState query={summaryQuery}>
        {({ classCounts }) => (
          <>
            {text || isFilterActive ? (
              <ResultPane
                title={ENTITIES_TEXT.searchResults}
                entitySet={createSearchSet(modelId, { ...filter, text })}
                describeCount={
                  isFilterActive ? ENTITIES_TEXT.filteredMatchCount : ENTITIES_TEXT.matchCount
                }
                emptyMessage={
                  isFilterActive ? ENTITIES_TEXT.noFilteredMatches : ENTITIES_TEXT.noMatches
                }
              />
            ) : (
              <ClassBrowser modelId={modelId} classCounts={classCounts} />
            )}
            {isFilterOpen && (
              <SearchFilterDialog
                modelId={modelId}
                classCounts={classCounts}
                filter={filter}
                onChange={setFilter}
                onClose={() => setIsFilterOpen(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </ScreenFrame>
  );
}
