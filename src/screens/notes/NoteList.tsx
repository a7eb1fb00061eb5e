import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchBar } from '../../components/common/SearchBar';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { NoteSummary } from '../../database/notes/notesDao';
import { NoteCard } from './NoteCard';
import { NO_NOTE_FILTER, type NoteFilter } from './noteFilter';
import { NoteFilterDialog } from './NoteFilterDialog';
import { useNotesStyles } from './notesStyles';

interface NoteListProps {
  notes: NoteSummary[];
  matchingNotes: NoteSummary[];
  filter: NoteFilter;
  selectedNoteId: string | undefined;
  onFilterChange: (filter: NoteFilter) => void;
  onSelect: (noteId: string) => void;
}

export function NoteList({
  notes,
  matchingNotes,
  filter,
  selectedNoteId,
  onFilterChange,
  onSelect,
}: NoteListProps): ReactElement {
  const styles = useNotesStyles();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterLabels = [filter.status, filter.priority].filter(Boolean);
  return (
    <>
      <View style={styles.listHeader}>
        <SearchBar
          label={NOTES_TEXT.search}
          value={filter.searchText}
          onChangeText={(searchText) => onFilterChange({ ...filter, searchText })}
          isFilterActive={filterLabels.length > 0}
          onFilterPress={() => setIsFilterOpen(true)}
        />
        <AppText variant="caption" color="textSecondary">
          {[NOTES_TEXT.noteCount(matchingNotes.length, notes.length), ...filterLabels].join(' · ')}
        </AppText>
      </View>
      <FlatList
        data={matchingNotes}
        keyExtractor={({ guid }) => guid}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        // Each mounted card holds a whole snapshot in memory.
        windowSize={5}
        renderItem={({ item }) => (
          <NoteCard
            note={item}
            isSelected={item.guid === selectedNoteId}
            onPress={() => onSelect(item.guid)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            message={NOTES_TEXT.noMatches}
            action={
              <Button
                label={NOTES_TEXT.clearFilter}
                variant="quiet"
                onPress={() => onFilterChange(NO_NOTE_FILTER)}
              />
            }
          />
        }
      />
      {isFilterOpen && (
        <NoteFilterDialog
          notes={notes}
          filter={filter}
          onChange={onFilterChange}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}
