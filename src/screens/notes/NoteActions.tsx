import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { removeNote, type NoteKey } from '../../store/notes/noteActions';
import { showNotice } from '../../utils/showNotice';
import { useNote, useNoteMutation } from './noteQueries';

interface NoteActionsProps {
  noteKey: NoteKey;
  onDeleted?: () => void;
}

export function NoteActions({ noteKey, onDeleted }: NoteActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const title = useNote(noteKey).data?.topic.title || NOTES_TEXT.untitled;
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useNoteMutation(async (services) => {
    setIsConfirming(false);
    await removeNote(services, noteKey);
    showNotice('info', NOTES_TEXT.deleted);
    onDeleted?.();
  });
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={NOTES_TEXT.editNote}
        onPress={() => navigation.navigate('NoteEditor', noteKey)}
      />
      <IconButton
        icon="trash-can-outline"
        label={NOTES_TEXT.deleteNote}
        isDisabled={removal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={NOTES_TEXT.deleteTitle}
          message={NOTES_TEXT.deleteMessage(title)}
          confirmLabel={NOTES_TEXT.delete}
          isDestructive
          onConfirm={() => removal.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
