import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { QueryState } from '../../components/common/QueryState';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { EditableValues } from '../../engine/bcf/bcfTopic';
import type { Note } from '../../engine/bcf/note';
import { useServices } from '../../services/servicesContext';
import { changeNote, type NoteKey } from '../../store/notes/noteActions';
import { findComponents } from '../../store/notes/noteViewpoints';
import { layoutStyles } from '../../theme/layoutStyles';
import { CommentForm } from './CommentForm';
import { CommentList } from './CommentList';
import { ConflictBanner } from './ConflictBanner';
import { NoteElements } from './NoteElements';
import { NoteFacts } from './NoteFacts';
import { useNote, useNoteMutation } from './noteQueries';
import { useNotesStyles } from './notesStyles';
import { NoteValueSelect } from './NoteValueSelect';
import { ViewpointGallery } from './ViewpointGallery';

interface NoteDetailViewProps {
  noteKey: NoteKey;
  /** Icon buttons beside the title, for a pane that has no header of its own. */
  actions?: ReactNode;
}

function NoteContent({
  noteKey,
  actions,
  note,
}: NoteDetailViewProps & { note: Note }): ReactElement {
  const { modelId } = noteKey;
  const { topic } = note;
  const styles = useNotesStyles();
  const { cache } = useServices().databases;
  const change = useNoteMutation((services, values: Partial<EditableValues>) =>
    changeNote(services, noteKey, values),
  );
  const elementsQuery = useQuery({
    queryKey: ['noteElements', modelId, topic.guid, topic.viewpoints.map(({ guid }) => guid)],
    queryFn: () => {
      const components = topic.viewpoints.flatMap(
        ({ visualization }) => visualization?.selection ?? [],
      );
      return findComponents(cache, modelId, components);
    },
  });
  return (
    <ScrollView
      role="region"
      aria-label={NOTES_TEXT.note}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.content, styles.readingColumn]}
    >
      <View style={styles.section}>
        <View style={layoutStyles.row}>
          <AppText
            role="heading"
            aria-level={2}
            variant="title"
            selectable
            style={layoutStyles.fill}
          >
            {topic.title || NOTES_TEXT.untitled}
          </AppText>
          {actions}
        </View>
        {topic.description !== '' && <AppText selectable>{topic.description}</AppText>}
      </View>
      <ConflictBanner noteKey={noteKey} conflictingValues={note.conflictingValues} />
      <ViewpointGallery modelId={modelId} viewpoints={topic.viewpoints} />
      <View style={styles.valueRow}>
        <NoteValueSelect
          modelId={modelId}
          field="status"
          value={topic.status}
          onChange={(status) => change.mutate({ status })}
        />
        <NoteValueSelect
          modelId={modelId}
          field="priority"
          value={topic.priority}
          onChange={(priority) => change.mutate({ priority })}
        />
      </View>
      <NoteFacts topic={topic} />
      <QueryState query={elementsQuery}>
        {(matches) => <NoteElements modelId={modelId} {...matches} />}
      </QueryState>
      <CommentList modelId={modelId} topic={topic} />
      <CommentForm noteKey={noteKey} />
    </ScrollView>
  );
}

export function NoteDetailView(props: NoteDetailViewProps): ReactElement {
  const noteQuery = useNote(props.noteKey);
  return (
    <QueryState query={noteQuery}>{(note) => <NoteContent {...props} note={note} />}</QueryState>
  );
}
