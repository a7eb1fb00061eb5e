import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { SearchBar } from '../../components/common/SearchBar';
import { ELEMENT_DETAIL_TEXT as TEXT } from '../../constants/text/elementDetailText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { filterDetailSections } from './detailSection';
import { DetailSections } from './DetailSections';
import { DetailSummary } from './DetailSummary';
import { useElementDetail } from './useElementDetail';

interface ElementDetailViewProps {
  modelId: string;
  entityId: number;
  /** Whether the search shortcut focuses the filter. Beside a list, the list's search has it. */
  hasSearchShortcut?: boolean;
  canShowIn3d?: boolean;
}

/** The filter outlives a change of `entityId`, so that one property can be read down a list. */
export function ElementDetailView({
  modelId,
  entityId,
  hasSearchShortcut = false,
  canShowIn3d = true,
}: ElementDetailViewProps): ReactElement {
  const navigation = useRootNavigation();
  const contentQuery = useElementDetail(modelId, entityId);
  const [filterText, setFilterText] = useState('');
  const openRecord = (): void => navigation.push('RecordDetail', { modelId, recordId: entityId });
  return (
    <QueryState query={contentQuery}>
      {(content) =>
        content === null ? (
          <EmptyState
            icon="cube-off-outline"
            message={TEXT.notAnElement}
            action={<Button label={TEXT.showRecord} onPress={openRecord} />}
          />
        ) : (
          <DetailSections
            entityId={content.detail.id}
            modelId={modelId}
            sections={filterDetailSections(content.sections, filterText)}
            header={
              <View style={layoutStyles.column}>
                <DetailSummary
                  modelId={modelId}
                  detail={content.detail}
                  canShowIn3d={canShowIn3d}
                />
                <SearchBar
                  label={TEXT.filter}
                  value={filterText}
                  onChangeText={setFilterText}
                  hasShortcut={hasSearchShortcut}
                />
              </View>
            }
          />
        )
      }
    </QueryState>
  );
}
