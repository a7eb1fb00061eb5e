import { REPORT_TEXT } from '../../../constants/text/reportText';
import type { ReportSection } from '../../../engine/export/report/report';
import { JobCancelledError } from '../../../services/engine/engineHost';
import { getTemporaryPath } from '../../../services/storagePaths';
import { cancelMeshBuild } from '../../../store/viewer/meshBuildActions';
import { useMeshBuildStore } from '../../../store/viewer/meshBuildStore';
import { saveModelPicture } from '../../../store/viewer/saveModelPicture';
import { describeError } from '../../../utils/describeError';
import type { SectionContext } from './sectionBuilder';

const PICTURE_PATH = getTemporaryPath('report-picture.png');

/** Builds the model's shapes if need be. When they cannot be drawn, the report says so instead. */
export async function buildPictureSection({
  services,
  modelFile,
  signal,
  onProgress,
}: SectionContext): Promise<ReportSection | null> {
  const cancelBuild = (): void => cancelMeshBuild(modelFile.id);
  signal?.addEventListener('abort', cancelBuild);
  const unsubscribe = useMeshBuildStore.subscribe((builds) => {
    const build = builds[modelFile.id];
    if (build?.status === 'building') onProgress?.(build.fraction);
  });

  try {
    if (!(await saveModelPicture(services, modelFile.id, PICTURE_PATH, { signal }))) return null;
    const pngBase64 = await services.files.readBase64(PICTURE_PATH);
    return {
      title: null,
      blocks: [{ kind: 'picture', pngBase64, description: REPORT_TEXT.pictureDescription }],
    };
  } catch (error) {
    if (error instanceof JobCancelledError) throw error;
    const { message, detail } = describeError(error);
    return {
      title: null,
      blocks: [{ kind: 'paragraph', text: REPORT_TEXT.noPicture(detail ?? message) }],
    };
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', cancelBuild);
  }
}
