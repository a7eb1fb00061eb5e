import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListBesideDetail } from '../../components/common/ListBesideDetail';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QueryState } from '../../components/common/QueryState';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/servicesContext';
import { useModelFile } from '../../store/libraryStore';
import { exportBcfFile } from '../../store/notes/bcfActions';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { ExportProgress } from '../export/ExportProgress';
import { describeExportFile } from '../export/fileExport';
import { useFileExport } from '../export/useFileExport';
import { NoteActions } from './NoteActions';
import { NoteDetailView } from './NoteDetailView';
import { filterNotes, NO_NOTE_FILTER } from './noteFilter';
import { NoteList } from './NoteList';
import { useNoteSummaries } from './noteQueries';
import { useBcfImport } from './useBcfImport';
import { useStartNote } from './useStartNote';

export function NotesScreen({ route, navigation }: RootScreenProps<'Notes'>): ReactElement {
  const { modelId } = route.params;
  const services = useServices();
  const { isWide } = useLayout();
  const modelName = useModelFile(modelId)?.name ?? '';
  const startNote = useStartNote();
  const { progress: importProgress, pickFile } = useBcfImport(modelId);
  const fileExport = useFileExport();
  const [filter, setFilter] = useState(NO_NOTE_FILTER);
  const [selectedNoteId, setSelectedNoteId] = useState<string>();

  const notesQuery = useNoteSummaries(modelId);
  const notes = notesQuery.data ?? [];
  const matchingNotes = filterNotes(notes, filter);
  const selectedNote = notes.find(({ guid }) => guid === selectedNoteId) ?? matchingNotes.at(0);
  const selectedKey = isWide && selectedNote ? { modelId, noteId: selectedNote.guid } : null;
  const isBusy = importProgress !== null || fileExport.isExporting;

  const openNote = (noteId: string): void => {
    if (isWide) setSelectedNoteId(noteId);
    else navigation.navigate('NoteDetail', { modelId, noteId });
  };
  const exportMatchingNotes = (): void => {
    const noteIds = matchingNotes.map(({ guid }) => guid);
    fileExport.startExport({
      ...describeExportFile('bcf', modelName, NOTES_TEXT.title),
      writeFile: (outputPath, options) =>
        exportBcfFile(services, modelId, noteIds, outputPath, options),
    });
  };

  const actions = (
    <>
      <IconButton
        icon="tray-arrow-down"
        label={NOTES_TEXT.importBcf}
        isDisabled={isBusy}
        onPress={pickFile}
      />
      <IconButton
        icon="export-variant"
        label={NOTES_TEXT.exportBcf(matchingNotes.length)}
        isDisabled={isBusy || matchingNotes.length === 0}
        onPress={exportMatchingNotes}
      />
    </>
  );
  const progressBar = (
    <View style={layoutStyles.fill}>
      {importProgress ? (
        <ProgressBar
          label={NOTES_TEXT.importing}
          fraction={importProgress.fraction}
          onCancel={importProgress.cancel}
        />
      ) : (
        <ExportProgress state={fileExport} />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="note-text-outline"
      message={NOTES_TEXT.empty}
      detail={NOTES_TEXT.emptyDetail}
      action={
        <>
          <Button icon="plus" label={NOTES_TEXT.addNote} onPress={() => startNote(modelId)} />
          <Button
            icon="tray-arrow-down"
            label={NOTES_TEXT.importBcf}
            variant="quiet"
            isDisabled={isBusy}
            onPress={pickFile}
          />
        </>
      }
    />
  );
  const list = (
    <>
      <NoteList
        notes={notes}
        matchingNotes={matchingNotes}
        filter={filter}
        selectedNoteId={selectedKey?.noteId}
        onFilterChange={setFilter}
        onSelect={openNote}
      />
      <ActionButton icon="plus" label={NOTES_TEXT.addNote} onPress={() => startNote(modelId)} />
    </>
  );
  const detail = selectedKey && (
    <NoteDetailView
      key={selectedKey.noteId}
      noteKey={selectedKey}
      actions={<NoteActions noteKey={selectedKey} />}
    />
  );

  return (
    <ScreenFrame
      title={NOTES_TEXT.title}
      actions={notes.length > 0 && actions}
      footer={isBusy && progressBar}
    >
      <QueryState query={notesQuery}>
        {({ length: noteCount }) =>
          noteCount === 0 ? (
            emptyState
          ) : (
            <ListBesideDetail
              list={list}
              detail={detail}
              emptyDetailMessage={NOTES_TEXT.selectNote}
            />
          )
        }
      </QueryState>
    </ScreenFrame>
  );
}
