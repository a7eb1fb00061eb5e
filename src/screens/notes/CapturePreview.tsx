import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { LoadingState } from '../../components/common/LoadingState';
import { ProgressBar } from '../../components/common/ProgressBar';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { JobCancelledError } from '../../services/engine/engineHost';
import type { CapturedView } from '../../store/notes/noteActions';
import { cancelMeshBuild } from '../../store/viewer/meshBuildActions';
import { useMeshBuildStore } from '../../store/viewer/meshBuildStore';
import { describeError } from '../../utils/describeError';
import { useNotesStyles } from './notesStyles';
import { SnapshotImage } from './SnapshotImage';

interface CapturePreviewProps {
  modelId: string;
  query: UseQueryResult<CapturedView | null>;
}

/** The snapshot of a new note, or the reason why it has none. */
export function CapturePreview({ modelId, query }: CapturePreviewProps): ReactElement {
  const styles = useNotesStyles();
  const meshBuild = useMeshBuildStore((builds) => builds[modelId]);
  if (query.isPending) {
    return (
      <View style={[styles.picture, styles.snapshot]}>
        {meshBuild?.status === 'building' ? (
          <View style={styles.snapshotProgress}>
            <ProgressBar
              label={NOTES_TEXT.takingSnapshot}
              fraction={meshBuild.fraction}
              onCancel={() => cancelMeshBuild(modelId)}
            />
          </View>
        ) : (
          <LoadingState />
        )}
      </View>
    );
  }
  if (query.isError) {
    return (
      <Banner
        tone="warn"
        title={NOTES_TEXT.noSnapshot}
        message={
          query.error instanceof JobCancelledError ? null : describeError(query.error).message
        }
        action={
          <Button label={COMMON_TEXT.retry} variant="quiet" onPress={() => void query.refetch()} />
        }
      />
    );
  }
  if (!query.data) return <Banner title={NOTES_TEXT.noSnapshot} message={NOTES_TEXT.noShapes} />;
  return <SnapshotImage path={query.data.picturePath} variant="snapshot" />;
}
