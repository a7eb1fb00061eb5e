import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { QueryState } from '../../components/common/QueryState';
import { RECORDS_TEXT } from '../../constants/text/recordsText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { RecordRow } from './RecordRow';
import { RecordView } from './RecordView';
import { useClassRecords } from './useRecords';

interface RecordListProps {
  modelId: string;
  className: string;
  /** Stays above the rows. */
  header?: ReactNode;
  hasDetailPane: boolean;
}

export function RecordList({
  modelId,
  className,
  header,
  hasDetailPane,
}: RecordListProps): ReactElement {
  const navigation = useRootNavigation();
  const recordsQuery = useClassRecords(modelId, className);
  const [selectedId, setSelectedId] = useState<number | null>(null);

  const openRecord = useCallback(
    (recordId: number): void => {
      if (hasDetailPane) setSelectedId(recordId);
      else navigation.push('RecordDetail', { modelId, recordId });
    },
    [hasDetailPane, navigation, modelId],
  );

  return (
    <ListBesideDetail
      isSplit={hasDetailPane}
      emptyDetailMessage={RECORDS_TEXT.selectRecord}
      detail={selectedId !== null && <RecordView modelId={modelId} recordId={selectedId} />}
      list={
        <>
          {header}
          <QueryState query={recordsQuery}>
            {(records) => (
              <FlatList
                data={records}
                extraData={selectedId}
                keyExtractor={({ id }) => String(id)}
                onEndReachedThreshold={2}
                onEndReached={() => void recordsQuery.fetchNextPage({ cancelRefetch: false })}
                ListEmptyComponent={
                  <EmptyState icon="file-hidden" message={RECORDS_TEXT.noRecords} />
                }
                windowSize={7}
                renderItem={({ item }) => (
                  <RecordRow
                    record={item}
                    isSelected={hasDetailPane && item.id === selectedId}
                    onSelect={openRecord}
                  />
                )}
              />
            )}
          </QueryState>
        </>
      }
    />
  );
}
