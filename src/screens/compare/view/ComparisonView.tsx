import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useViewCamera } from '../../../components/viewport/useViewCamera';
import { listChangedIds } from '../../../database/compare/compareDao';
import { SIDES, type Comparison, type SideEntity } from '../../../database/compare/comparison';
import { useServices } from '../../../services/servicesContext';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useShortcut } from '../../../utils/useShortcut';
import { useToggledSet } from '../../../utils/useToggledSet';
import { COMPARISONS_KEY } from '../useComparison';
import { ChangeLegend } from './ChangeLegend';
import { COLORED_KINDS, type ColoredKind } from './changeStyleRules';
import { ChangeViewport } from './ChangeViewport';
import { SelectionCard } from './SelectionCard';
import { SplitPane } from './SplitPane';
import { useSyncedSelection } from './useSyncedSelection';
import type { ViewState } from './viewState';
import { useViewStyles } from './viewStyles';

interface ComparisonViewProps {
  comparison: Comparison;
  initialEntity?: SideEntity;
  isSplit: boolean;
  ghostsUnchanged: boolean;
  showsSpaces: boolean;
}

export function ComparisonView({
  comparison,
  initialEntity,
  isSplit,
  ghostsUnchanged,
  showsSpaces,
}: ComparisonViewProps): ReactElement {
  const { id, modelIds } = comparison;
  const { user } = useServices().databases;
  const { selection, selectEntity } = useSyncedSelection(comparison, initialEntity);
  const [hiddenKinds, toggleKind] = useToggledSet<ColoredKind>();
  useShortcut('back', () => selectEntity(null), selection !== null);

  const { data: allChangedIds } = useQuery({
    queryKey: [COMPARISONS_KEY, id, 'changedIds'],
    queryFn: () =>
      Promise.all(
        COLORED_KINDS.map(async (kind) => ({ kind, ids: await listChangedIds(user, id, kind) })),
      ),
    throwOnError: true,
  });
  const changeStyle = useMemo(() => {
    const changedIds = allChangedIds?.filter(({ kind }) => !hiddenKinds.has(kind)) ?? [];
    return { modelIds, changedIds, ghostsUnchanged };
  }, [modelIds, allChangedIds, hiddenKinds, ghostsUnchanged]);
  const view = { comparison, changeStyle, showsSpaces, selection, selectEntity };

  return (
    <>
      <View style={layoutStyles.fill}>
        {isSplit ? <SplitView view={view} /> : <OverlayView view={view} />}
        {selection && (
          <SelectionCard
            comparison={comparison}
            selection={selection}
            onClose={() => selectEntity(null)}
          />
        )}
      </View>
      <ChangeLegend comparison={comparison} hiddenKinds={hiddenKinds} onToggle={toggleKind} />
    </>
  );
}

function OverlayView({ view }: { view: ViewState }): ReactElement {
  return <ChangeViewport view={view} camera={useViewCamera()} />;
}

function SplitView({ view }: { view: ViewState }): ReactElement {
  const styles = useViewStyles();
  const camera = useViewCamera();
  return (
    <View style={styles.panes}>
      {SIDES.map((side) => (
        <SplitPane key={side} view={view} side={side} camera={camera} />
      ))}
    </View>
  );
}
