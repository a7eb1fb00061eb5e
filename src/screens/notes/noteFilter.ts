import type { NoteSummary } from '../../database/notes/notesDao';
import { foldCase } from '../../engine/model/foldCase';
import { formatValueLabel } from './noteLabels';

export interface NoteFilter {
  searchText: string;
  /** A label as `formatValueLabel` gives it. Null matches every note. */
  status: string | null;
  priority: string | null;
}

export const NO_NOTE_FILTER: NoteFilter = { searchText: '', status: null, priority: null };

export function filterNotes(notes: NoteSummary[], filter: NoteFilter): NoteSummary[] {
  const searchTerm = foldCase(filter.searchText.trim());
  return notes.filter(
    (note) =>
      (filter.status === null || formatValueLabel(note.status) === filter.status) &&
      (filter.priority === null || formatValueLabel(note.priority) === filter.priority) &&
      [note.title, note.description, note.author].some((text) =>
        foldCase(text).includes(searchTerm),
      ),
  );
}
