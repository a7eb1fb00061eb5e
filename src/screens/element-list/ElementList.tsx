import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { QueryState } from '../../components/common/QueryState';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import { hasPosition } from '../../database/entity-set/entityGroup';
import type { EntitySet } from '../../database/entity-set/entitySet';
import type { ListedEntityRow } from '../../database/entity-set/entitySetDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useLayout } from '../../theme/useLayout';
import { ElementDetailView } from '../element-detail/ElementDetailView';
import { useElementOrder } from './elementListQueries';
import type { RowSubtitleKind } from './formatRowSubtitle';
import { GroupedElements } from './GroupedElements';

interface ElementListProps {
  entitySet: EntitySet;
  emptyMessage?: string;
  /** Stays above the rows, in the loading, empty and error states too. */
  header?: ReactNode;
  subtitleKind?: RowSubtitleKind;
  /** Whether an element opens beside the list. By default it does in the wide layout. */
  hasDetailPane?: boolean;
}

export function ElementList({
  entitySet,
  emptyMessage = ELEMENT_LIST_TEXT.empty,
  header,
  subtitleKind = 'storeyAndType',
  hasDetailPane,
}: ElementListProps): ReactElement {
  const { modelId } = entitySet;
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  const isSplit = hasDetailPane ?? isWide;
  const orderQuery = useElementOrder(entitySet);
  const [pressedRow, setPressedRow] = useState<ListedEntityRow | null>(null);
  const isPressedListed = pressedRow && hasPosition(orderQuery.data?.groups ?? [], pressedRow);
  const selectedId = isSplit && isPressedListed ? pressedRow.id : null;

  const openElement = useCallback(
    (row: ListedEntityRow) => {
      if (isSplit) setPressedRow(row);
      else navigation.push('ElementDetail', { modelId, entityId: row.id });
    },
    [isSplit, navigation, modelId],
  );

  return (
    <ListBesideDetail
      isSplit={isSplit}
      emptyDetailMessage={ELEMENT_LIST_TEXT.selectElement}
      detail={selectedId !== null && <ElementDetailView modelId={modelId} entityId={selectedId} />}
      list={
        <>
          {header}
          <QueryState query={orderQuery}>
            {(order) =>
              order.elementCount === 0 ? (
                <EmptyState icon="cube-off-outline" message={emptyMessage} />
              ) : (
                <GroupedElements
                  key={order.key}
                  order={order}
                  subtitleKind={subtitleKind}
                  selectedId={selectedId}
                  onSelect={openElement}
                />
              )
            }
          </QueryState>
        </>
      }
    />
  );
}
