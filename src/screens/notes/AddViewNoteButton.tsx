import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import { useServices } from '../../services/servicesContext';
import { useViewPicture } from '../viewer/useViewPicture';
import { useViewer } from '../viewer/viewerContext';
import { captureViewer } from './captureView';
import { useStartNote } from './useStartNote';

/** Starts a note on what the 3D screen shows. */
export function AddViewNoteButton(): ReactElement {
  const viewer = useViewer();
  const services = useServices();
  const saveViewPicture = useViewPicture();
  const startNote = useStartNote();
  const capture = useMutation({
    mutationFn: () => captureViewer(services, viewer, saveViewPicture),
    onSuccess: (view) => {
      const entitySet = createEntitySetOfIds(viewer.modelId, view.viewpoint.selectedIds);
      startNote(viewer.modelId, { view, entitySet });
    },
  });
  return (
    <IconButton
      icon="note-plus-outline"
      label={NOTES_TEXT.addNote}
      isDisabled={capture.isPending || !viewer.isLoaded}
      onPress={() => capture.mutate()}
    />
  );
}
