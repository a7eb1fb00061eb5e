import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { PaneFrame } from '../../components/common/PaneFrame';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TREE_TEXT } from '../../constants/text/treeText';
import { useModelId } from '../../navigation/useModelId';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useShowIn3d } from '../../navigation/useShowIn3d';
import { useUnitDisplay } from '../../store/useUnitDisplay';
import { useLayout } from '../../theme/useLayout';
import { ElementDetailView } from '../element-detail/ElementDetailView';
import { FilteredElementList } from '../element-list/FilteredElementList';
import type { OutlineRow, TreeTarget } from './treeNode';
import { TreeRow } from './TreeRow';
import { useTreeStyles } from './treeStyles';
import { useOutline } from './useOutline';

export function TreeScreen(): ReactElement {
  const styles = useTreeStyles();
  const modelId = useModelId();
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  const { showStoreyPlan } = useShowIn3d();
  const units = useUnitDisplay(modelId);
  const { rowsQuery, togglePath } = useOutline(modelId);
  const [selection, setSelection] = useState<{ path: string; target: TreeTarget } | null>(null);

  function openRow({ path, node: { target } }: OutlineRow): void {
    if (!target) return;
    if (isWide) setSelection({ path, target });
    else if (target.route === 'ElementList') navigation.navigate('ElementList', target.params);
    else navigation.navigate('ElementDetail', target.params);
  }

  function renderOutline(rows: OutlineRow[]): ReactElement {
    if (rows.length === 0) return <EmptyState icon="file-tree-outline" message={TREE_TEXT.empty} />;
    return (
      <ListBesideDetail
        listPaneStyle={styles.outlinePane}
        emptyDetailMessage={TREE_TEXT.selectStorey}
        detail={selection && <TargetPane {...selection} />}
        list={
          <FlatList
            role="group"
            aria-label={TREE_TEXT.outlineLabel}
            data={rows}
            keyExtractor={(row) => row.path}
            initialNumToRender={20}
            windowSize={7}
            renderItem={({ item: row }) => (
              <TreeRow
                row={row}
                units={units}
                isSelected={isWide && row.path === selection?.path}
                onToggle={() => togglePath(row.path)}
                onOpen={() => openRow(row)}
                onShowPlan={(storeyId) => showStoreyPlan(modelId, storeyId)}
              />
            )}
          />
        }
      />
    );
  }

  return (
    <ScreenFrame title={TREE_TEXT.title}>
      <QueryState query={rowsQuery}>{renderOutline}</QueryState>
    </ScreenFrame>
  );
}

function TargetPane({ path, target }: { path: string; target: TreeTarget }): ReactElement {
  const { hasThreePanes } = useLayout();
  return target.route === 'ElementDetail' ? (
    <ElementDetailView {...target.params} hasSearchShortcut />
  ) : (
    <FilteredElementList
      key={path}
      {...target.params}
      Frame={PaneFrame}
      hasDetailPane={hasThreePanes}
    />
  );
}
