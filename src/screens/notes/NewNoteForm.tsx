import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { QueryState } from '../../components/common/QueryState';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { EntitySet } from '../../database/entity-set/entitySet';
import { createEntitySetOfIds, listOrderedIds } from '../../database/viewer/viewerDao';
import type { EditableValues } from '../../engine/bcf/bcfTopic';
import { useServices } from '../../services/servicesContext';
import { addNote } from '../../store/notes/noteActions';
import { showNotice } from '../../utils/showNotice';
import { CapturePreview } from './CapturePreview';
import { captureElements } from './captureView';
import { ElementPickerDialog } from './ElementPickerDialog';
import type { NoteDraft } from './noteDraft';
import { NoteElements } from './NoteElements';
import { NoteForm } from './NoteForm';

interface NewNoteFormProps {
  modelId: string;
  draft: NoteDraft;
}

export function NewNoteForm({ modelId, draft }: NewNoteFormProps): ReactElement {
  const { title = '', description = '' } = draft;
  const services = useServices();
  const formId = useId();
  const [chosenElements, setChosenElements] = useState<EntitySet | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const elements = chosenElements ?? draft.entitySet ?? createEntitySetOfIds(modelId, []);
  const elementsQuery = useQuery({
    queryKey: ['orderedIds', elements],
    queryFn: () => listOrderedIds(services.databases.cache, elements),
    // Keeps Choose Elements mounted, so that the focus can return to it from the dialog.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const captureQuery = useQuery({
    queryKey: ['noteCapture', formId, elements],
    queryFn: async () => draft.view ?? captureElements(services, elements),
    staleTime: 'static',
    gcTime: 0,
  });

  const saveNewNote = async (values: EditableValues): Promise<void> => {
    // Waits for a running capture. A failed one is shown in the preview, and does not stop the save.
    const capture = captureQuery.isPending
      ? await captureQuery.refetch({ cancelRefetch: false })
      : captureQuery;
    await addNote(services, values, elements, capture.data ?? null);
    showNotice('pass', NOTES_TEXT.saved, capture.data ? null : NOTES_TEXT.savedWithoutSnapshot);
  };
  const chooseElements = (ids: number[]): void => {
    setChosenElements(createEntitySetOfIds(modelId, ids));
    setIsPickerOpen(false);
  };

  return (
    <NoteForm
      modelId={modelId}
      screenTitle={NOTES_TEXT.newNote}
      discardTitle={NOTES_TEXT.discardNote}
      initialValues={{ title, description, status: 'Open', priority: 'Normal' }}
      hasOtherChanges={chosenElements !== null}
      saveValues={(_services, values) => saveNewNote(values)}
    >
      <CapturePreview modelId={modelId} query={captureQuery} />
      <QueryState query={elementsQuery}>
        {(ids) => (
          <>
            <NoteElements modelId={modelId} ids={ids} />
            <Button
              icon="playlist-check"
              label={NOTES_TEXT.chooseElements}
              variant="quiet"
              onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
              <ElementPickerDialog
                modelId={modelId}
                initialIds={ids}
                onConfirm={chooseElements}
                onCancel={() => setIsPickerOpen(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </NoteForm>
  );
}
