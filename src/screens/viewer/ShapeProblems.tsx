import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { QueryState } from '../../components/common/QueryState';
import { Touchable } from '../../components/common/Touchable';
import { Dialog } from '../../components/dialogs/Dialog';
import { useViewportStyles } from '../../components/viewport/viewportStyles';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { listShapeProblems, type ShapeProblem } from '../../database/viewer/shapeDao';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useServices } from '../../services/servicesContext';
import { useMeshBuildStore } from '../../store/viewer/meshBuildStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatEntityName } from '../../utils/formatEntityName';
import { useViewer } from './viewerContext';
import { useViewerStyles } from './viewerStyles';

const TEXT = VIEWER_TEXT.problems;

function ShapeProblemsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const { cache } = useServices().databases;
  const { modelIds } = useViewer();
  const query = useQuery({
    queryKey: ['shapeProblems', ...modelIds],
    queryFn: () => listShapeProblems(cache, modelIds),
  });

  const renderProblem = ({ item }: { item: ShapeProblem }): ReactElement => (
    <ListRow
      title={formatEntityName(item)}
      subtitle={item.problem}
      maxLineCount={4}
      trailing={
        item.triangleCount === 0 ? (
          <Badge tone="fail" label={TEXT.missing} />
        ) : (
          <Badge tone="warn" label={TEXT.uncut} />
        )
      }
      onPress={() => {
        onClose();
        navigation.push('ElementDetail', { modelId: item.modelId, entityId: item.id });
      }}
    />
  );

  return (
    <Dialog
      title={TEXT.title}
      onClose={onClose}
      isScrollable={false}
      actions={
        <Button
          label={COMMON_TEXT.close}
          variant="quiet"
          onPress={onClose}
          style={layoutStyles.fill}
        />
      }
    >
      <QueryState query={query}>
        {(problems) => (
          <FlatList
            data={problems}
            keyExtractor={({ modelId, id }) => `${modelId}/${id}`}
            renderItem={renderProblem}
          />
        )}
      </QueryState>
    </Dialog>
  );
}

function useProblemCount(countName: 'missingCount' | 'incompleteCount'): number {
  const { modelIds } = useViewer();
  return useMeshBuildStore((builds) =>
    modelIds
      .map((modelId) => builds[modelId])
      .reduce((sum, build) => sum + (build?.status === 'ready' ? build.summary[countName] : 0), 0),
  );
}

/** Says how many shapes are missing or uncut, and opens their list. */
export function ShapeProblems(): ReactElement | null {
  const styles = useViewerStyles();
  const { floating } = useViewportStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const missingCount = useProblemCount('missingCount');
  const uncutCount = useProblemCount('incompleteCount');
  const label = [
    ...(missingCount > 0 ? [TEXT.formatMissing(missingCount)] : []),
    ...(uncutCount > 0 ? [TEXT.formatUncut(uncutCount)] : []),
  ].join(', ');
  if (!label) return null;

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsListOpen(true)}
        style={[floating, styles.chip]}
      >
        <Icon name="alert-outline" size={18} color="warnText" />
        <AppText variant="captionLabel" color="warnText" style={styles.shrinking}>
          {label}
        </AppText>
      </Touchable>
      {isListOpen && <ShapeProblemsDialog onClose={() => setIsListOpen(false)} />}
    </>
  );
}
