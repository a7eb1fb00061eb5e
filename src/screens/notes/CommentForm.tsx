import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { setAuthorName, useAuthorStore } from '../../store/notes/authorStore';
import { useCommentDraftStore } from '../../store/notes/commentDraftStore';
import { addComment, type NoteKey } from '../../store/notes/noteActions';
import { layoutStyles } from '../../theme/layoutStyles';
import { AuthorField } from './AuthorField';
import { useNoteMutation } from './noteQueries';
import { COMMENT_FORM_SCHEMA } from './noteSchemas';
import { useNotesStyles } from './notesStyles';

export function CommentForm({ noteKey }: { noteKey: NoteKey }): ReactElement {
  const styles = useNotesStyles();
  const { authorName } = useAuthorStore();
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(COMMENT_FORM_SCHEMA),
    defaultValues: {
      text: useCommentDraftStore.getState()[noteKey.noteId] ?? '',
      author: authorName,
    },
  });
  // The editor can set the name while this form stays mounted under it.
  useEffect(() => setValue('author', authorName), [setValue, authorName]);

  const saveDraft = (text: string): void =>
    useCommentDraftStore.setState({ [noteKey.noteId]: text });
  const submission = useNoteMutation(
    async (services, { text, author }: { text: string; author: string }) => {
      setAuthorName(author);
      await addComment(services, noteKey, text);
      saveDraft('');
      reset({ text: '', author });
    },
  );

  return (
    <View style={layoutStyles.column}>
      <FormTextField
        control={control}
        name="text"
        label={NOTES_TEXT.comment}
        multiline
        onChangeText={saveDraft}
      />
      <AuthorField control={control} name="author" />
      <Button
        icon="comment-plus-outline"
        label={NOTES_TEXT.addComment}
        variant="quiet"
        isBusy={submission.isPending}
        onPress={() => void handleSubmit((values) => submission.mutate(values))()}
        style={styles.commentButton}
      />
    </View>
  );
}
