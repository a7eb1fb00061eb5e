import type { ReactElement } from 'react';
import { IconButton } from '../../components/common/IconButton';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { NoteDraft } from './noteDraft';
import { useStartNote } from './useStartNote';

interface AddNoteButtonProps {
  modelId: string;
  draft: NoteDraft;
  label?: string;
}

export function AddNoteButton({
  modelId,
  draft,
  label = NOTES_TEXT.addNote,
}: AddNoteButtonProps): ReactElement {
  const startNote = useStartNote();
  return (
    <IconButton icon="note-plus-outline" label={label} onPress={() => startNote(modelId, draft)} />
  );
}
