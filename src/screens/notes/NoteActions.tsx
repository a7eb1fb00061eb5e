import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { DeleteButton } from '../../components/dialogs/DeleteButton';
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
  const removal = useNoteMutation(async (services) => {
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
      <DeleteButton
        label={NOTES_TEXT.deleteNote}
        dialogTitle={NOTES_TEXT.deleteTitle}
        dialogMessage={NOTES_TEXT.deleteMessage(title)}
        confirmLabel={NOTES_TEXT.delete}
        isDisabled={removal.isPending}
        onConfirm={() => removal.mutate()}
      />
    </>
  );
}
