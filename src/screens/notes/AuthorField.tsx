import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '../../components/common/FormTextField';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { useAuthorStore } from '../../store/notes/authorStore';

interface AuthorFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Asks for the author that BCF requires, until the user has given one. */
export function AuthorField<Values extends FieldValues>(
  props: AuthorFieldProps<Values>,
): ReactElement | null {
  const hasAuthor = useAuthorStore(({ authorName }) => authorName !== '');
  if (hasAuthor) return null;
  return (
    <FormTextField
      {...props}
      label={NOTES_TEXT.author}
      hint={NOTES_TEXT.authorHint}
      autoCorrect={false}
    />
  );
}
