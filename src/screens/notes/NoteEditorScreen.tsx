import type { ReactElement } from 'react';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { RootScreenProps } from '../../navigation/routes';
import { changeNote, type NoteKey } from '../../store/notes/noteActions';
import { NewNoteForm } from './NewNoteForm';
import { NoteForm } from './NoteForm';
import { useNote } from './noteQueries';

function ExistingNoteForm({ noteKey }: { noteKey: NoteKey }): ReactElement {
  const noteQuery = useNote(noteKey);
  if (!noteQuery.data) {
    return (
      <ScreenFrame title={NOTES_TEXT.editNote}>
        <QueryState query={noteQuery}>{() => null}</QueryState>
      </ScreenFrame>
    );
  }
  const { title, description, status, priority } = noteQuery.data.topic;
  return (
    <NoteForm
      modelId={noteKey.modelId}
      screenTitle={NOTES_TEXT.editNote}
      discardTitle={NOTES_TEXT.discardChanges}
      initialValues={{ title, description, status, priority }}
      saveValues={(services, values) => changeNote(services, noteKey, values)}
    />
  );
}

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>): ReactElement {
  const { modelId, noteId, draft = {} } = route.params;
  if (noteId) return <ExistingNoteForm noteKey={{ modelId, noteId }} />;
  return <NewNoteForm modelId={modelId} draft={draft} />;
}
