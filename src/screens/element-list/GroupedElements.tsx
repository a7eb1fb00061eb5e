import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  VirtualizedList,
  type ListRenderItemInfo,
  type NativeScrollEvent,
} from 'react-native';
import { GroupHeader } from '../../components/common/GroupHeader';
import { ELEMENT_LIST_TEXT } from '../../constants/text/elementListText';
import type { ListedEntityRow } from '../../database/entity-set/entitySetDao';
import { layoutStyles } from '../../theme/layoutStyles';
import { getClassIcon } from '../../utils/classIcons';
import { getPluralClassLabel } from '../../utils/classLabels';
import { useToggledSet } from '../../utils/useToggledSet';
import type { ElementOrder } from './elementListQueries';
import { BASE_ITEM_HEIGHTS, useElementListStyles } from './elementListStyles';
import { ElementRow } from './ElementRow';
import type { RowSubtitleKind } from './formatRowSubtitle';
import { ListLayout, type ListItem } from './listLayout';
import { SkeletonRow } from './SkeletonRow';

interface GroupedElementsProps {
  order: ElementOrder;
  subtitleKind: RowSubtitleKind;
  selectedId: number | null;
  onSelect: (row: ListedEntityRow) => void;
}

/**
 * Rows of one known height let VirtualizedList open and seek in constant time. FlashList would
 * build a layout object for each of 100,000 rows first, and its recycling breaks the Tab order.
 */
export const GroupedElements = memo(function GroupedElements({
  order,
  subtitleKind,
  selectedId,
  onSelect,
}: GroupedElementsProps): ReactElement {
  const styles = useElementListStyles();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const headerHeight = Math.ceil(BASE_ITEM_HEIGHTS.header * Math.max(fontScale, 1));
  const rowHeight = Math.ceil(BASE_ITEM_HEIGHTS.row * Math.max(fontScale, 1));
  const visibleRowCount = Math.ceil(windowHeight / rowHeight);
  const [isBetweenEnds, setIsBetweenEnds] = useState(false);
  const [collapsedClassNames, toggleClassName] = useToggledSet<string>();
  const listRef = useRef<VirtualizedList<ListItem>>(null);
  const scrollOffsetRef = useRef(0);
  const layout = useMemo(
    () =>
      new ListLayout(order.groups, collapsedClassNames, { header: headerHeight, row: rowHeight }),
    [order, collapsedClassNames, headerHeight, rowHeight],
  );

  function trackScroll({
    contentOffset: { y },
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    scrollOffsetRef.current = y;
    setIsBetweenEnds(y > 0 && y < contentSize.height - layoutMeasurement.height);
  }

  function toggleGroup(className: string, headerIndex: number): void {
    // A header that is stuck to the top stays in view when the rows under it go.
    const { offset } = layout.getItemLayout(headerIndex);
    if (offset < scrollOffsetRef.current)
      listRef.current?.scrollToOffset({ offset, animated: false });
    toggleClassName(className);
  }

  function renderItem({
    item: { group, elementIndex },
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    return elementIndex === null ? (
      <GroupHeader
        title={getPluralClassLabel(group.className)}
        subtitle={group.className}
        icon={getClassIcon(group.className)}
        count={group.entityCount}
        isExpanded={!collapsedClassNames.has(group.className)}
        onToggle={() => toggleGroup(group.className, index)}
        style={{ height: headerHeight }}
      />
    ) : (
      <ElementRow
        order={order}
        elementIndex={elementIndex}
        height={rowHeight}
        subtitleKind={subtitleKind}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={layoutStyles.fill}>
      {/* Shows through where a drag of the scroll bar outruns rendering. */}
      {isBetweenEnds && (
        <View style={styles.backdrop}>
          {Array.from({ length: visibleRowCount }, (_, index) => (
            <SkeletonRow key={index} height={rowHeight} />
          ))}
        </View>
      )}
      <VirtualizedList<ListItem>
        ref={listRef}
        role="group"
        aria-label={ELEMENT_LIST_TEXT.listLabel}
        data={layout}
        getItemCount={() => layout.itemCount}
        getItem={(_, index) => layout.getItem(index)}
        getItemLayout={(_, index) => layout.getItemLayout(index)}
        keyExtractor={({ group, elementIndex }) => String(elementIndex ?? group.className)}
        renderItem={renderItem}
        stickyHeaderIndices={layout.headerIndices}
        // Later items wait for an idle callback, so the first ones fill the window even as headers.
        initialNumToRender={Math.ceil(windowHeight / headerHeight)}
        maxToRenderPerBatch={16}
        updateCellsBatchingPeriod={16}
        windowSize={9}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
});
