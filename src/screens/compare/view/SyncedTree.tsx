import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryState } from '../../../components/common/QueryState';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { TREE_TEXT } from '../../../constants/text/treeText';
import type { Side } from '../../../database/compare/comparison';
import { useUnitDisplay } from '../../../store/useUnitDisplay';
import type { OutlineRow } from '../../tree/treeNode';
import { TreeRow } from '../../tree/TreeRow';
import { ChangeBadge } from '../ChangeBadge';
import { useRevealedOutline } from './useRevealedOutline';
import type { ViewState } from './viewState';
import { useViewStyles } from './viewStyles';

/** Rows have one height, so that the list can scroll to one that it has not rendered. */
const ROW_HEIGHT = 56;
const ROW_COUNT_ABOVE_SELECTION = 3;

export function SyncedTree({ view, side }: { view: ViewState; side: Side }): ReactElement {
  const { comparison, changeStyle, selection, selectEntity } = view;
  const styles = useViewStyles();
  const modelId = comparison.modelIds[side];
  const units = useUnitDisplay(modelId);
  const rowHeight = Math.ceil(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const listRef = useRef<FlatList<OutlineRow>>(null);
  const pressedIdRef = useRef<number>(null);
  const selectedId = selection?.entityIds[side] ?? null;

  const { rowsQuery, togglePath } = useRevealedOutline(modelId, selectedId, (rowIndex) => {
    const offset = Math.max(0, rowIndex - ROW_COUNT_ABOVE_SELECTION) * rowHeight;
    // A row that was pressed here stays under the finger.
    if (pressedIdRef.current !== selectedId) {
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    pressedIdRef.current = null;
  });
  const kindById = useMemo(
    () =>
      new Map(
        changeStyle.changedIds.flatMap(({ kind, ids }) =>
          ids[side].map((id) => [id, kind] as const),
        ),
      ),
    [changeStyle.changedIds, side],
  );

  function renderRow({ item: row }: { item: OutlineRow }): ReactElement {
    const { target } = row.node;
    const id = target?.route === 'ElementDetail' ? target.params.entityId : null;
    const kind = id === null ? undefined : kindById.get(id);
    return (
      <TreeRow
        row={row}
        units={units}
        isSelected={id !== null && id === selectedId}
        trailing={kind && <ChangeBadge kind={kind} />}
        maxLineCount={row.node.subtitle ? 1 : 2}
        style={{ height: rowHeight }}
        onToggle={() => togglePath(row.path)}
        onOpen={() => {
          pressedIdRef.current = id;
          if (id === null) togglePath(row.path);
          else selectEntity({ side, id });
        }}
      />
    );
  }

  return (
    <QueryState query={rowsQuery}>
      {(rows) => (
        <FlatList
          ref={listRef}
          role="group"
          aria-label={COMPARE_TEXT.treeOf(side)}
          data={rows}
          keyExtractor={(row) => row.path}
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          windowSize={5}
          contentContainerStyle={styles.treeRows}
          ListEmptyComponent={<EmptyState icon="file-tree-outline" message={TREE_TEXT.empty} />}
          renderItem={renderRow}
        />
      )}
    </QueryState>
  );
}
