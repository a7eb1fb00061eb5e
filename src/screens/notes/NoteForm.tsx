import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FooterButton } from '../../components/common/FooterButton';
import { FormTextField } from '../../components/common/FormTextField';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { EditableValues } from '../../engine/bcf/bcfTopic';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { AppServices } from '../../services/appServices';
import { setAuthorName, useAuthorStore } from '../../store/notes/authorStore';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { AuthorField } from './AuthorField';
import { useNoteMutation } from './noteQueries';
import { NOTE_FORM_SCHEMA } from './noteSchemas';
import { useNotesStyles } from './notesStyles';
import { NoteValueSelect } from './NoteValueSelect';

interface NoteFormProps {
  modelId: string;
  screenTitle: string;
  discardTitle: string;
  initialValues: EditableValues;
  /** True when `children` hold an unsaved change. */
  hasOtherChanges?: boolean;
  saveValues: (services: AppServices, values: EditableValues) => Promise<unknown>;
  /** Shown under the fields, or beside them on a wide screen. */
  children?: ReactNode;
}

/** The editor's screen. It closes once `saveValues` has resolved. */
export function NoteForm({
  modelId,
  screenTitle,
  discardTitle,
  initialValues,
  hasOtherChanges = false,
  saveValues,
  children,
}: NoteFormProps): ReactElement {
  const styles = useNotesStyles();
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(NOTE_FORM_SCHEMA),
    defaultValues: { ...initialValues, author: useAuthorStore.getState().authorName },
  });
  const { mutate: save, isPending: isSaving, isSuccess: isSaved } = useNoteMutation(saveValues);
  const submitForm = handleSubmit(({ author, ...values }) => {
    setAuthorName(author);
    save(values);
  });

  // An effect runs after the render that disables the DiscardGuard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  const footer = (
    <FooterButton
      label={COMMON_TEXT.save}
      isBusy={isSaving || isSaved}
      onPress={() => void submitForm()}
    />
  );
  const columnStyle = [styles.editorColumn, isWide && layoutStyles.fill];
  return (
    <ScreenFrame title={screenTitle} isScrollable footer={footer}>
      <View style={isWide ? styles.editorColumns : styles.editorColumn}>
        <View style={columnStyle}>
          <FormTextField
            control={control}
            name="title"
            label={NOTES_TEXT.fields.title}
            autoFocus={initialValues.title === ''}
          />
          <FormTextField
            control={control}
            name="description"
            label={NOTES_TEXT.fields.description}
            multiline
          />
          <View style={styles.valueRow}>
            {(['status', 'priority'] as const).map((name) => (
              <Controller
                key={name}
                control={control}
                name={name}
                render={({ field }) => (
                  <NoteValueSelect
                    modelId={modelId}
                    field={name}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            ))}
          </View>
          <AuthorField control={control} name="author" />
        </View>
        {children ? <View style={columnStyle}>{children}</View> : null}
      </View>
      <DiscardGuard
        title={discardTitle}
        hasUnsavedChanges={(formState.isDirty || hasOtherChanges) && !isSaved}
      />
    </ScreenFrame>
  );
}
