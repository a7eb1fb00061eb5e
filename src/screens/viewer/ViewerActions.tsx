import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { EXPORT_TEXT } from '../../constants/text/exportText';
import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { useServices } from '../../services/servicesContext';
import { getExportPath } from '../../services/storagePaths';
import { useModelFile } from '../../store/libraryStore';
import { showNotice } from '../../utils/showNotice';
import { AddViewNoteButton } from '../notes/AddViewNoteButton';
import { useViewPicture } from './useViewPicture';
import { resetView } from './viewerCommands';
import { useViewer } from './viewerContext';

/** The actions in the 3D screen's header. */
export function ViewerActions(): ReactElement {
  const viewer = useViewer();
  const { sharing } = useServices();
  const saveViewPicture = useViewPicture();
  const modelName = useModelFile(viewer.modelId)?.name ?? VIEWER_TEXT.title;

  const sharePicture = useMutation({
    mutationFn: async () => {
      const path = getExportPath(`${modelName.replace(/\.\w+$/, '')}.png`);
      await saveViewPicture(path);
      const outcome = await sharing.shareFile(path, 'image/png');
      if (outcome === 'unavailable') {
        showNotice('warn', COMMON_TEXT.sharingUnavailable, EXPORT_TEXT.keptInCache);
      }
    },
  });

  return (
    <>
      <IconButton
        icon="home-outline"
        label={VIEWER_TEXT.resetView}
        onPress={() => resetView(viewer)}
      />
      <IconButton
        icon="camera-outline"
        label={VIEWER_TEXT.sharePicture}
        isDisabled={sharePicture.isPending}
        onPress={() => sharePicture.mutate()}
      />
      <AddViewNoteButton />
    </>
  );
}
