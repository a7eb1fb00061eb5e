import type { ReactElement } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { EDITABLE_FIELDS, type EditableValues } from '../../engine/bcf/bcfTopic';
import type { ConflictChoice } from '../../engine/bcf/note';
import { resolveNoteConflicts, type NoteKey } from '../../store/notes/noteActions';
import { formatValueLabel } from './noteLabels';
import { useNoteMutation } from './noteQueries';

interface ConflictBannerProps {
  noteKey: NoteKey;
  conflictingValues: Partial<EditableValues>;
}

export function ConflictBanner({
  noteKey,
  conflictingValues,
}: ConflictBannerProps): ReactElement | null {
  const resolution = useNoteMutation((services, choice: ConflictChoice) =>
    resolveNoteConflicts(services, noteKey, choice),
  );
  const lines = EDITABLE_FIELDS.flatMap((field) => {
    const value = conflictingValues[field];
    if (value === undefined) return [];
    const isFreeText = field === 'title' || field === 'description';
    return `${NOTES_TEXT.fields[field]}: ${isFreeText && value ? value : formatValueLabel(value)}`;
  });
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warn"
      title={NOTES_TEXT.conflictTitle}
      message={lines.join('\n')}
      action={
        <>
          <Button label={NOTES_TEXT.keepLocal} onPress={() => resolution.mutate('local')} />
          <Button
            label={NOTES_TEXT.useImported}
            variant="quiet"
            onPress={() => resolution.mutate('imported')}
          />
        </>
      }
    />
  );
}
