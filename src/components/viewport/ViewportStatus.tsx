import type { ReactElement } from 'react';
import { View } from 'react-native';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { cancelMeshBuild } from '../../store/viewer/meshBuildActions';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { ProgressBar } from '../common/ProgressBar';
import type { ViewportHandle } from './useViewport';
import { useViewportStyles } from './viewportStyles';

export function ViewportStatus({ viewport }: { viewport: ViewportHandle }): ReactElement | null {
  const styles = useViewportStyles();
  const { loadState, modelIds, retryLoading } = viewport;

  switch (loadState.status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <View style={styles.passiveOverlay}>
          <LoadingState />
        </View>
      );
    case 'building':
      return (
        <View style={[styles.floating, styles.progress]}>
          <ProgressBar
            label={VIEWER_TEXT.buildingShapes}
            fraction={loadState.fraction}
            onCancel={() => modelIds.forEach(cancelMeshBuild)}
          />
        </View>
      );
    case 'empty':
      return (
        <View style={styles.cover}>
          <EmptyState
            icon="cube-off-outline"
            message={VIEWER_TEXT.noShapes}
            detail={VIEWER_TEXT.noShapesDetail}
          />
        </View>
      );
    case 'cancelled':
      return (
        <View style={styles.cover}>
          <EmptyState
            icon="cube-outline"
            message={VIEWER_TEXT.buildCancelled}
            action={<Button label={VIEWER_TEXT.buildShapes} onPress={retryLoading} />}
          />
        </View>
      );
    case 'failed':
      return (
        <View style={styles.cover}>
          <ErrorState error={loadState.error} onRetry={retryLoading} />
        </View>
      );
  }
}
